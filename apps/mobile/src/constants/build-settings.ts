import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface BuildSettings {
  appId?: string;
  serverUrl?: string;
  hasMapsKey?: boolean;
  sentryDsn?: string;
}

const extra = Constants.expoConfig?.extra;

/** What app.config.ts took from the environment at build time. */
export const buildSettings: BuildSettings = { ...extra, hasMapsKey: extra?.hasMapsKey?.[Platform.OS] };
