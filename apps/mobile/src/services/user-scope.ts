import type { StoreApi } from 'zustand';

import { useApplicationDraft } from '@/stores/application-draft';
import { useConversation } from '@/stores/conversation';
import { drivenRide } from '@/stores/duty';
import { unfinishedRide, useLive } from '@/stores/live';
import { useSos } from '@/stores/sos';
import { useTripDraft } from '@/stores/trip-draft';
import { upgradeLive } from '@/stores/upgrade-live';

import { followUnsentSos } from './background/unsent-sos';
import { startConversationSync } from './conversation-sync';
import { reportCrash, setCrashReportUser } from './crash-reports';
import { deviceStorage } from './device-storage';
import { usePhotoUploads } from './driver/application-photos';
import { startDuty } from './driver/duty';
import { useUnsentFixes } from './driver/fix-buffer';
import { startLiveSync } from './live-sync';
import { importOldQueues } from './outbox/import-old-queues';
import { startOutbox } from './outbox/outbox';
import { useOutbox } from './outbox/store';
import { queryClient } from './queries';
import { startRideAlerts } from './ride-alerts';

/** Restores part of a store and keeps it on the device. Returns a function that empties both. */
async function persistStore<State>(
  store: StoreApi<State>,
  key: string,
  pick: (state: State) => Partial<State>,
  upgrade = (stored: Partial<State>): Partial<State> => stored,
): Promise<() => void> {
  // A copy that can't be read or written costs only what a restart would have brought back.
  const ignore = (): void => undefined;
  // Work that the last user began, such as taking a photo, may have ended after they left.
  store.setState(store.getInitialState());
  await deviceStorage
    .getItem(key)
    .then((stored) => stored && store.setState(upgrade(JSON.parse(stored) as Partial<State>)))
    .catch(ignore);
  let written: string | undefined;
  const stop = store.subscribe((state) => {
    const text = JSON.stringify(pick(state));
    if (text !== written) deviceStorage.setItem(key, text).catch(ignore);
    written = text;
  });
  return () => {
    stop();
    store.setState(store.getInitialState());
    deviceStorage.removeItem(key).catch(ignore);
  };
}

/** Starts everything that belongs to one signed-in user. Returns a function that stops it and forgets them. */
export async function enterUserScope(userId: string): Promise<() => void> {
  setCrashReportUser(userId);
  usePhotoUploads.setState({}, true);
  const stops = [
    await persistStore(
      useLive,
      `live.${userId}`,
      (live) => {
        const { ride, route, location, driverProfile } = live;
        return unfinishedRide(live) ? { ride, route, location, driverProfile } : { driverProfile };
      },
      upgradeLive,
    ),
    await persistStore(useConversation, `messages.${userId}`, (state) => state),
    await persistStore(useOutbox, `outbox.${userId}`, (state) => state),
    await persistStore(useSos, `last-sos.${userId}`, ({ deliveredFor }) => ({ deliveredFor })),
    await persistStore(useUnsentFixes, `fixes.${userId}`, (state) =>
      drivenRide(useLive.getState()) ? state : {},
    ),
    await persistStore(useApplicationDraft, `application.${userId}`, (state) => state),
    await persistStore(useTripDraft, `trip.${userId}`, ({ vehicleType, optionId, payment, bookingKey }) => ({
      vehicleType,
      optionId,
      payment,
      bookingKey,
    })),
  ];
  if (!unfinishedRide(useLive.getState())) useLive.setState({ ride: null });
  await importOldQueues(userId).catch(reportCrash);
  stops.push(
    startRideAlerts(),
    startDuty(),
    startConversationSync(),
    startLiveSync(),
    startOutbox(),
    followUnsentSos(),
  );
  return () => {
    for (const stop of stops.reverse()) stop();
    queryClient.clear();
    setCrashReportUser(null);
  };
}
