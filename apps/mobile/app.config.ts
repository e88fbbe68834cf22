import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import colours from '@ride/client/colours.json';
import type { ExpoConfig } from 'expo/config';

const navy = colours.dark.page;
const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;

/** Also the app's URL scheme, so it keeps to what both stores and a URL allow. */
const id = setting('APP_ID') ?? 'org.bikecarride.app';
if (!/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/.test(id))
  throw new Error('APP_ID must be lower-case words joined by dots, such as org.example.rides.');
/** The stores want a higher one with each upload. */
const buildNumber = Number(setting('BUILD_NUMBER') ?? 1);
if (!Number.isSafeInteger(buildNumber) || buildNumber < 1)
  throw new Error('BUILD_NUMBER must be a whole number from 1.');

const languagesDir = path.dirname(require.resolve('@ride/locales'));
const languages = readdirSync(languagesDir).filter((name) => !name.includes('.'));
const permissions: Record<string, Record<string, string>> = Object.fromEntries(
  languages.map((language) => [
    language,
    JSON.parse(readFileSync(path.join(languagesDir, language, 'ios-permissions.json'), 'utf8')),
  ]),
);

// Google restricts a key to Android apps or to iOS apps, never both.
const mapsKeys = {
  android: setting('GOOGLE_MAPS_ANDROID_API_KEY') ?? setting('GOOGLE_MAPS_API_KEY'),
  ios: setting('GOOGLE_MAPS_IOS_API_KEY') ?? setting('GOOGLE_MAPS_API_KEY'),
};

/** Both systems refuse plain HTTP outside development, so such an app could never reach its server. */
function serverOrigin(address: string | undefined): string | undefined {
  if (!address) return undefined;
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (!url || !/^https?:$/.test(url.protocol) || url.href !== `${url.origin}/`)
    throw new Error('SERVER_URL must be an address with no path, such as https://rides.example.org.');
  if (url.protocol === 'http:' && !/^(localhost|[\d.]+|.+\.local)$/.test(url.hostname))
    throw new Error('SERVER_URL must start with https://, unless it names a development machine.');
  return url.origin;
}

const linkedData = [
  'PreciseLocation',
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'OtherUserContactInfo',
  'PhotosorVideos',
  'CustomerSupport',
  'OtherUserContent',
  'UserID',
  'PurchaseHistory',
  'ProductInteraction',
  'CrashData',
];

const config: ExpoConfig = {
  name: setting('APP_NAME') ?? 'Bike Car Ride',
  slug: 'bike-car-ride',
  version: '0.2.0',
  scheme: id,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: id,
    buildNumber: String(buildNumber),
    config: { usesNonExemptEncryption: false },
    // Lets an offer through Driving Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { CFBundleLocalizations: languages },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: linkedData.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries({
        UserDefaults: 'CA92.1',
        SystemBootTime: '35F9.1',
        FileTimestamp: 'C617.1',
        DiskSpace: 'E174.1',
      }).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: id,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: navy },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  locales: Object.fromEntries(languages.map((language) => [language, { ios: permissions[language] }])),
  plugins: [
    './plugins/drop-unused-permissions',
    ['expo-dev-client', { addGeneratedScheme: false }],
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-web-browser',
    [
      'expo-notifications',
      { icon: './assets/mark.png', color: colours.light.gold, sounds: ['./assets/ring.wav'] },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: navy }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissions.en.NSCameraUsageDescription,
        photosPermission: permissions.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: permissions.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        // The library links Core Motion in any case, and the App Store refuses that without a text.
        motionUsagePermission: permissions.en.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        // On Android a foreground service does it, which needs no ACCESS_BACKGROUND_LOCATION.
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios }],
    // Uploads a release's source maps, without which a stack trace is bytecode offsets. It fails without a token.
    ...(setting('SENTRY_AUTH_TOKEN') ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    appId: id,
    serverUrl: serverOrigin(setting('SERVER_URL')),
    hasMapsKey: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) },
    sentryDsn: setting('SENTRY_DSN'),
  },
};

export default config;
