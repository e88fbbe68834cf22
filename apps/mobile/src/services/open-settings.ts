import { openSettings } from 'expo-linking';

export type Permission = 'location' | 'notifications';

/** Both permissions are on the app's own page. */
export const openPermissionSettings: (permission: Permission) => Promise<void> = () => openSettings();
