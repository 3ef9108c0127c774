const { cpSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withDangerousMod,
} = require('expo/config-plugins');

/**
 * Copies in assets/android, gives the launch screen the app's ground colour, and lets devices without a phone
 * install the app.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  withAndroidManifest(config, (mod) => {
    // CALL_PHONE would otherwise make telephony a requirement.
    mod.modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.telephony', 'android:required': 'false' } },
    ];
    return mod;
  });
  withAndroidStyles(config, (mod) => {
    const item = { name: 'android:windowBackground', value: '@color/ground' };
    const parent = { name: 'Theme.App.SplashScreen', parent: 'AppTheme' };
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, { add: true, parent, ...item });
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      cpSync(join(projectRoot, 'assets/android'), join(platformProjectRoot, 'app/src/main/res'), {
        recursive: true,
      });
      return mod;
    },
  ]);
};
