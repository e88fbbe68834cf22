import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { languageCodes } from '@ride/locales';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { expoEnvironment } from '../../../../scripts/run-command';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const { default: plist } = require('@expo/plist');

const app = path.resolve(import.meta.dirname, '../..');
const settings = {
  APP_NAME: 'Moto Duitama',
  APP_ID: 'co.example.duitama',
  SERVER_URL: 'https://rides.example.org/',
  GOOGLE_MAPS_ANDROID_API_KEY: 'the-android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'the-ios-key',
  SENTRY_DSN: 'https://key@sentry.example.org/1',
  SENTRY_AUTH_TOKEN: 'the-upload-token',
};
const scheme = settings.APP_ID;

let copy;
const read = (file) => readFileSync(path.resolve(copy, file), 'utf8');
const iosFile = (name) => plist.parse(read(`ios/MotoDuitama/${name}`));
const manifestAt = (file) => AndroidConfig.Manifest.readAndroidManifestAsync(path.resolve(copy, file));
const mainManifest = () => manifestAt('android/app/src/main/AndroidManifest.xml');

function run(program, args, env = {}) {
  return execFileSync(process.execPath, [require.resolve(program), ...args], {
    cwd: copy,
    env: { ...expoEnvironment, ...settings, CI: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

beforeAll(() => {
  // Inside the app's folder, so that the copy finds the same packages.
  mkdirSync(path.join(app, '.expo'), { recursive: true });
  copy = mkdtempSync(path.join(app, '.expo/prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(path.join(app, name), path.join(copy, name), { recursive: true });
  run('expo/bin/cli', ['prebuild', '--no-install']);
});
afterAll(() => rmSync(copy, { recursive: true, force: true }));

describe('Android', () => {
  /** Gradle merges these into the app's. Those of Maven packages are out of sight until then. */
  function libraryManifests() {
    const linked = (command) =>
      JSON.parse(run('expo/bin/autolinking', [command, '--platform', 'android', '--json']));
    const folders = [
      ...linked('resolve').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.values(linked('react-native-config').dependencies).map(
        ({ platforms }) => platforms.android.sourceDir,
      ),
    ];
    return folders.map((folder) => path.join(folder, 'src/main/AndroidManifest.xml')).filter(existsSync);
  }

  test('the app and its libraries ask for exactly the permissions that it uses', async () => {
    const manifests = await Promise.all([mainManifest(), ...libraryManifests().map(manifestAt)]);
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const namesOf = (some) => some.map((entry) => entry['android:name'].replace('android.permission.', ''));
    const removed = namesOf(entries.filter((entry) => entry['tools:node'] === 'remove'));

    expect([...new Set(namesOf(entries))].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      // expo-audio's, for the ring of a request.
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      // expo-task-manager hands over each fix in a persisted job, which Android refuses without it.
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      // The camera needs it on Android 9 and older.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('it has the Maps key and the sign-in scheme, and is not backed up', async () => {
    const manifest = await mainManifest();
    const { getMainApplication, getMainApplicationMetaDataValue } = AndroidConfig.Manifest;
    expect(getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY')).toBe(
      'the-android-key',
    );
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual([scheme]);
    expect(getMainApplication(manifest).$['android:allowBackup']).toBe('false');
  });

  test('the map library is no older than 1.29.11, which takes every removed line off the map', () => {
    const { version } = require('react-native-maps/package.json');
    expect(version.localeCompare('1.29.11', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  });

  test('only a development build may use plain HTTP', () => {
    expect(read('android/app/src/main/AndroidManifest.xml')).not.toMatch(/Cleartext|networkSecurityConfig/);
    expect(read('android/app/src/debug/AndroidManifest.xml')).toContain('usesCleartextTraffic="true"');
  });
});

describe('iOS', () => {
  test('each permission has our own words, in every language', () => {
    const { NSLocalNetworkUsageDescription, ...info } = iosFile('Info.plist');
    const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Never shown. The App Store refuses an upload that links expo-location without it.
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of keys) {
      expect(info[key]).toMatch(/driver/i);
      for (const language of languageCodes)
        expect(read(`ios/MotoDuitama/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(key);
    }
    // The development client strips this one from a release, as long as the words are its own.
    expect(NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
  });

  test('location is the only background mode, and urgent notifications the only entitlement', () => {
    expect(iosFile('Info.plist').UIBackgroundModes).toEqual(['location']);
    expect(Object.keys(iosFile('MotoDuitama.entitlements'))).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  test('it has Google’s map with its key, and the sign-in scheme', () => {
    expect(read('ios/Podfile')).toContain('react-native-maps/Google');
    expect(read('ios/MotoDuitama/AppDelegate.swift')).toContain('provideAPIKey("the-ios-key")');
    const schemes = iosFile('Info.plist').CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect([...new Set(schemes)]).toEqual([scheme]);
  });

  test('plain HTTP is for the local network alone', () => {
    expect({ ...iosFile('Info.plist').NSAppTransportSecurity }).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('the privacy manifest names the six kinds of data, linked to the user and never for tracking', () => {
    const collected = {
      location: ['PreciseLocation'],
      contactInfo: ['Name', 'EmailAddress', 'PhoneNumber', 'PhysicalAddress', 'OtherUserContactInfo'],
      userContent: ['PhotosorVideos', 'CustomerSupport', 'OtherUserContent'],
      identifiers: ['UserID'],
      usageData: ['ProductInteraction', 'PurchaseHistory'],
      diagnostics: ['CrashData'],
    };
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes: types } = iosFile('PrivacyInfo.xcprivacy');
    expect(NSPrivacyTracking).toBe(false);
    expect(types.map((type) => type.NSPrivacyCollectedDataType.replace(/.*DataType/, '')).sort()).toEqual(
      Object.values(collected).flat().sort(),
    );
    for (const type of types)
      expect(type).toMatchObject({
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
      });
  });
});

describe('settings', () => {
  const extraWith = (env) =>
    JSON.parse(run('expo/bin/cli', ['config', '--type', 'public', '--json'], env)).extra;

  test('they reach the app from the environment', () => {
    expect(extraWith({})).toEqual({
      appId: settings.APP_ID,
      serverUrl: 'https://rides.example.org',
      hasMapsKey: { android: true, ios: true },
      sentryDsn: settings.SENTRY_DSN,
    });
    expect(
      extraWith({ SERVER_URL: 'http://192.168.1.20:4000', GOOGLE_MAPS_IOS_API_KEY: ' ', SENTRY_DSN: '' }),
    ).toEqual({
      appId: settings.APP_ID,
      serverUrl: 'http://192.168.1.20:4000',
      hasMapsKey: { android: true, ios: false },
    });
  });

  test('the one Maps key of 0.2.0 serves a platform that has none of its own', () => {
    const env = { GOOGLE_MAPS_API_KEY: 'old', GOOGLE_MAPS_ANDROID_API_KEY: '', GOOGLE_MAPS_IOS_API_KEY: '' };
    expect(extraWith(env).hasMapsKey).toEqual({ android: true, ios: true });
  });

  test('both builds hold the ring that a request’s notification plays', () => {
    expect(existsSync(path.join(copy, 'android/app/src/main/res/raw/ring.wav'))).toBe(true);
    expect(read('ios/MotoDuitama.xcodeproj/project.pbxproj')).toContain('ring.wav');
  });

  test('with a Sentry token both builds upload their source maps, and the token is not written down', () => {
    expect(read('android/app/build.gradle')).toContain('sentry.gradle');
    expect(read('ios/MotoDuitama.xcodeproj/project.pbxproj')).toContain('sentry-xcode.sh');
    for (const platform of ['android', 'ios'])
      expect(read(`${platform}/sentry.properties`)).not.toContain(settings.SENTRY_AUTH_TOKEN);
  });

  test.each([
    ['http://rides.example.org', 'must start with https://'],
    ['rides.example.org', 'such as https://'],
    ['https://rides.example.org/app', 'no path'],
  ])('%s is refused as the server', (SERVER_URL, reason) => {
    expect(() => extraWith({ SERVER_URL })).toThrow(reason);
  });
});
