import { AppState } from 'react-native';

import { t } from '@/locales/i18n';
import { notifier } from '@/services/notifier';
import { serverNow } from '@/services/server-time';
import { useBackground } from '@/stores/background';
import { isOnDuty } from '@/stores/duty';
import { useLive } from '@/stores/live';

// An app that the system has frozen or ended can't say so. So in the background it leaves a notification with the
// system, and goes on postponing it for as long as it runs.

const postponeEveryMs = 30_000;
const pausedAfterMs = 90_000;

interface Reminder {
  text: 'driverPaused' | 'riderPaused' | 'searchOver' | 'driverDue';
  afterMs: number;
}

function currentReminder(): Reminder | null {
  const live = useLive.getState();
  const { ride, location } = live;
  if (AppState.currentState !== 'background') return null;
  if (isOnDuty(live)) return { text: 'driverPaused', afterMs: pausedAfterMs };
  if (ride?.status !== 'requested' && ride?.status !== 'matched') return null;
  if (useBackground.getState().status === 'running') return { text: 'riderPaused', afterMs: pausedAfterMs };

  // Without location the app will be frozen in seconds, and the best that it can leave is an estimate.
  const eta = location && location.etaS !== null ? location.at + location.etaS * 1000 : ride.promisedPickupAt;
  const searching = ride.status === 'requested';
  const afterMs = ((searching ? ride.searchEndsAt : eta) ?? 0) - serverNow();
  return { text: searching ? 'searchOver' : 'driverDue', afterMs: Math.max(afterMs, postponeEveryMs) };
}

let scheduledAt = 0;
/** One call at a time, so that a cancel can't overtake what it cancels. */
let queue: Promise<unknown> = Promise.resolve();

function schedule(reminder: Reminder | null): void {
  scheduledAt = Date.now();
  const change = (): Promise<void> => {
    if (!reminder) return notifier.cancel('reminder');
    const [title, body] = [
      t(`alerts.reminder.${reminder.text}.title`),
      t(`alerts.reminder.${reminder.text}.body`),
    ];
    return notifier.schedule({ kind: 'reminder', title, body }, reminder.afterMs);
  };
  queue = queue.then(change).catch(() => undefined);
}

export function postponeReminder(): void {
  const reminder = currentReminder();
  if (reminder?.afterMs === pausedAfterMs && Math.abs(Date.now() - scheduledAt) >= postponeEveryMs)
    schedule(reminder);
}

/** Returns a function that stops. */
export function startReminder(): () => void {
  let text = currentReminder()?.text;
  function follow(): void {
    const reminder = currentReminder();
    if (reminder?.text !== text) schedule(reminder);
    text = reminder?.text;
  }
  // An earlier run may have left one.
  schedule(currentReminder());
  const appState = AppState.addEventListener('change', follow);
  // iOS runs timers in the background, and may send a parked phone no fix.
  const timer = setInterval(postponeReminder, postponeEveryMs / 2);
  const stops = [useLive.subscribe(follow), useBackground.subscribe(follow)];
  return () => {
    appState.remove();
    clearInterval(timer);
    stops.forEach((stop) => stop());
    schedule(null);
  };
}
