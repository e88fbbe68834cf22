import { create } from 'zustand';

/** Whether location updates, which are what keeps the app running behind a locked screen, have been started. */
export type BackgroundStatus = 'off' | 'running' | 'failed';

export const useBackground = create<{ status: BackgroundStatus }>(() => ({ status: 'off' }));
