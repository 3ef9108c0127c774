import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import { test } from 'node:test';
import { prebuild } from '../../scripts/prebuild.js';

const read = (path) => readFileSync(path, 'utf8');
const IOS = 'ios/AutomaticLifelogging';
const RES = 'android/app/src/main/res';

function assertHolds(path, entries) {
  const text = read(path).replace(/>\s+</g, '><');
  assert.deepEqual(
    entries.filter((entry) => !text.includes(entry)),
    [],
    `missing from ${path}`,
  );
}

test('android/ and ios/ are what the app config generates (after a change, run `npm run native`)', async () => {
  const folder = await prebuild();
  const generated = ['android', 'ios']
    .flatMap((name) => readdirSync(join(folder, name), { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
  const differing = generated.filter((path) => !readFileSync(path).equals(readFileSync(join(folder, path))));
  rmSync(folder, { recursive: true });
  assert.ok(generated.includes(join('ios', 'Podfile')));
  assert.deepEqual(differing, []);
});

test('Android has its permissions, notification icon, Mapbox repository and ProGuard rule', () => {
  const permissions = [
    'ACCESS_FINE_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'CALL_PHONE',
  ];
  assertHolds(
    'android/app/src/main/AndroidManifest.xml',
    permissions.map((name) => `<uses-permission android:name="android.permission.${name}"/>`),
  );
  assertHolds('node_modules/expo-location/android/src/main/AndroidManifest.xml', [
    'android:foregroundServiceType="location"',
  ]);
  assertHolds(`${RES}/drawable/notification_icon.xml`, ['<vector']);
  assertHolds('android/build.gradle', ['api.mapbox.com/downloads/v2/releases/maven']);
  assertHolds('android/gradle.properties', ['newArchEnabled=true', 'hermesEnabled=true']);
  assertHolds('android/app/proguard-rules.pro', ['-keep class com.rt2zz.reactnativecontacts.**']);
});

test('iOS has its usage texts, background mode, permission handlers and Mapbox hooks', () => {
  const texts = ['NSLocationWhenInUse', 'NSLocationAlwaysAndWhenInUse', 'NSContacts'].map(
    (name) => `<key>${name}UsageDescription</key><string>`,
  );
  assertHolds(`${IOS}/Info.plist`, [
    ...texts,
    '<key>UIBackgroundModes</key><array><string>fetch</string><string>location</string>',
  ]);
  assertHolds('ios/Podfile', [
    'scripts/setup',
    'setup_permissions',
    "'Contacts'",
    "'LocationWhenInUse'",
    "'LocationAlways'",
    "'LocationAccuracy'",
    '$RNMapboxMaps.pre_install',
    '$RNMapboxMaps.post_install',
  ]);
  assertHolds(`${IOS}/AppDelegate.swift`, ['class AppDelegate: ExpoAppDelegate', 'initializeReactHost(']);
});

test('the diary is left out of Android’s and iCloud’s backups', () => {
  assertHolds('android/app/src/main/AndroidManifest.xml', [
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ]);
  const everything = '<exclude domain="root" path="." /><exclude domain="file" path="." />';
  assertHolds(`${RES}/xml/data_extraction_rules.xml`, [
    `<cloud-backup>${everything}`,
    `<device-transfer>${everything}`,
  ]);
  assertHolds(`${IOS}/AppDelegate.swift`, ['appendingPathComponent("SQLite"', 'isExcludedFromBackup = true']);
  assertHolds('node_modules/expo-sqlite/ios/SQLiteModule.swift', [
    'documentDirectory?.appendingPathComponent("SQLite")',
  ]);
});

for (const platform of ['android', 'ios']) {
  test(`${platform} links every native module`, () => {
    const autolinking = (command) =>
      JSON.parse(
        execFileSync(
          process.execPath,
          ['node_modules/expo/bin/autolinking', command, '--platform', platform, '--json'],
          { encoding: 'utf8' },
        ),
      );
    const linked = [
      ...autolinking('resolve').modules.map(({ packageName }) => packageName),
      ...Object.keys(autolinking('react-native-config').dependencies),
    ];
    const native = /^(expo-(?!build)|react-native-(?!paper|web)|@react-native-(community|vector)|@rnmapbox)/;
    const needed = Object.keys(JSON.parse(read('package.json')).devDependencies).filter((name) =>
      native.test(name),
    );
    assert.ok(needed.includes('expo-location'));
    assert.deepEqual(
      needed.filter((name) => !linked.includes(name)),
      [],
    );
  });
}
