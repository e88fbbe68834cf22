import type { ExpoConfig } from 'expo/config';

const id = 'org.bikecarride.app';
const navy = '#09111C';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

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
  name: 'Bike Car Ride',
  slug: 'bike-car-ride',
  version: '0.1.0',
  scheme: id,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: id,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleLocalizations: ['en', 'de'] },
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
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: navy },
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  locales: { de: './assets/permissions-de.json' },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-web-browser',
    ['expo-notifications', { icon: './assets/mark.png', color: '#C29D59' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: navy }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Drivers photograph their licence, registration and face to be verified.',
        photosPermission: 'Drivers choose photos of their licence, registration and face to be verified.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sets your pickup and finds drivers nearby. While you drive, it is shared with the service and your rider.',
        locationAlwaysAndWhenInUsePermission:
          'Only while you are online as a driver, your location is sent in the background so that requests reach you and your rider can follow you.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
  ],
  extra: {
    serverUrl: process.env.SERVER_URL,
    hasMapsKey: Boolean(mapsKey),
    sentryDsn: process.env.SENTRY_DSN,
  },
};

export default config;
