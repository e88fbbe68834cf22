import Constants from 'expo-constants';

import { buildSettings } from './build-settings';

// In development the server runs beside Metro, whose host the phone already knows.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const serverAddress = buildSettings.serverUrl ?? `http://${developmentHost}:4000`;
