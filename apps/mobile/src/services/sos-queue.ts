import type { LatLng } from '@ride/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { toast, toastFailure } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { usePosition } from '@/stores/position';
import { isFinalRefusal } from '@/utils/final-refusal';

import { api } from './api';

interface Sos {
  rideId: string;
  key: string;
  position: LatLng | null;
}
type Delivery = ReturnType<typeof api.raiseSos>;

const retryMs = 3000;

/** Reports that the server has not confirmed. Unlike a tap, none is given up for its age. */
export const useUnsentSos = create<{ reports: Sos[] }>(() => ({ reports: [] }));

/** The sheets that wait for an outcome, by ride. */
const waiting = new Map<string, (delivery: Delivery) => void>();
const sending = new Set<string>();

export function ownPoint(): LatLng | null {
  const { fix } = usePosition.getState();
  return fix && { lat: fix.lat, lng: fix.lng };
}

async function deliver({ rideId, key, position }: Sos): Promise<void> {
  if (sending.has(key)) return;
  sending.add(key);
  const delivery = api.raiseSos({ rideId, key, position: position ?? ownPoint() });
  const isOver = await delivery.then(() => true, isFinalRefusal);
  sending.delete(key);
  if (!isOver) return;
  useUnsentSos.setState(({ reports }) => ({ reports: reports.filter((report) => report.key !== key) }));
  waiting.get(rideId)?.(delivery);
  if (!waiting.delete(rideId)) delivery.then(() => toast(t('trip.sos.sent')), toastFailure);
}

function flush(): void {
  for (const report of useUnsentSos.getState().reports) void deliver(report);
}

/** Settles when the server has answered, however long that takes. A report that still waits is not doubled. */
export function reportSos(rideId: string): Delivery {
  const { reports } = useUnsentSos.getState();
  if (!reports.some((report) => report.rideId === rideId))
    useUnsentSos.setState({ reports: [...reports, { rideId, key: randomUUID(), position: ownPoint() }] });
  return new Promise((resolve) => {
    waiting.set(rideId, resolve);
    flush();
  });
}

/** For a sheet that closes: the outcome is then told by a toast. */
export function stopAwaitingSos(rideId: string): void {
  waiting.delete(rideId);
}

/** Returns a function that stops. */
export function startSosQueue(): () => void {
  flush();
  const timer = setInterval(flush, retryMs);
  return () => {
    clearInterval(timer);
    sending.clear();
  };
}
