import { View } from 'react-native';
import { Icon as PaperIcon } from 'react-native-paper';
import { useColours } from './theme';

/** Decoration: hidden from screen readers. @param {{ name: string, size?: number, tone?: keyof ReturnType<typeof useColours> }} props */
export function Icon({ name, size = 24, tone = 'quiet' }) {
  return (
    <View aria-hidden>
      <PaperIcon source={name} size={size} color={useColours()[tone]} />
    </View>
  );
}
