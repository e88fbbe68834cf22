import Constants from 'expo-constants';

interface BuildSettings {
  serverUrl?: string;
  hasMapsKey?: boolean;
  sentryDsn?: string;
}

/** What app.config.ts took from the environment at build time. */
export const buildSettings: BuildSettings = Constants.expoConfig?.extra ?? {};
