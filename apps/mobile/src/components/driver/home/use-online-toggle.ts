import { assertMayGoOnline, type DriverProfile } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';

import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { acceptsBackgroundLocation } from '@/services/background/disclosure';
import { toWireFix } from '@/services/driver/fix-buffer';
import { freshFix } from '@/services/driver/fresh-fix';
import { serverNow } from '@/services/server-time';
import { applyDriverProfile } from '@/stores/live';
import { startPosition } from '@/stores/position';
import { errorMessage } from '@/utils/error-message';

class NoPosition extends Error {}

async function toggle({ online, status }: DriverProfile): Promise<void> {
  if (online) return applyDriverProfile(await api.goOffline());
  assertMayGoOnline(status);
  if (!(await acceptsBackgroundLocation())) return;
  // A refused permission has a notice of its own, with the link to settings.
  if ((await startPosition()) === 'denied') return;
  const fix = await freshFix();
  if (!fix) throw new NoPosition();
  applyDriverProfile(await api.goOnline({ fix: toWireFix(fix, serverNow()) }));
}

interface OnlineToggle {
  onToggle: () => void;
  busy: boolean;
  /** Why the last tap changed nothing. */
  problem: string | null;
}

export function useOnlineToggle(profile: DriverProfile): OnlineToggle {
  const t = useTranslation();
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: () => toggle(profile) });
  useEffect(() => reset(), [profile.status, profile.online, reset]);
  function onToggle(): void {
    Haptics.impactAsync().catch(() => undefined);
    mutate();
  }
  return {
    onToggle,
    busy: isPending,
    problem: error && (error instanceof NoPosition ? t('driver.location.noFix') : errorMessage(error, t)),
  };
}
