import type { ExpoConfig } from 'expo/config';

const id = 'org.bikecarride.app';
/** The stores want a higher one with each upload. */
const buildNumber = 1;
const navy = '#09111C';
const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;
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
  name: 'Bike Car Ride',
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
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: navy },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  locales: { de: './assets/permissions-de.json' },
  plugins: [
    './plugins/drop-unused-permissions',
    ['expo-dev-client', { addGeneratedScheme: false }],
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-web-browser',
    ['expo-notifications', { icon: './assets/mark.png', color: '#C29D59', sounds: ['./assets/ring.wav'] }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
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
          'Your location sets your pickup and finds drivers nearby, and stays on during a ride for alerts and SOS. While you drive, it is shared with the service and your rider.',
        locationAlwaysAndWhenInUsePermission:
          'Location runs in the background only during a ride, for alerts and SOS, or while you are online as a driver, so that requests reach you and your rider can follow you.',
        locationAlwaysPermission: false,
        // The library links Core Motion in any case, and the App Store refuses that without a text.
        motionUsagePermission: 'The app reads no motion or fitness data, from riders or from drivers.',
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
    serverUrl: serverOrigin(setting('SERVER_URL')),
    hasMapsKey: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) },
    sentryDsn: setting('SENTRY_DSN'),
  },
};

export default config;
