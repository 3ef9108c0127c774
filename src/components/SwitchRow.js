import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Row } from './Row';

/** The whole row is the switch's target. @param {{ title: string, detail?: string, value: boolean, onChange: (value: boolean) => unknown }} props */
export function SwitchRow({ title, detail, value, onChange }) {
  const picture = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch value={value} />
    </View>
  );
  return (
    <Row
      role="switch"
      title={title}
      detail={detail}
      checked={value}
      onPress={() => onChange(!value)}
      after={picture}
    />
  );
}
