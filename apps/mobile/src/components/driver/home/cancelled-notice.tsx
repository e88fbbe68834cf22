import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import { useLive } from '@/stores/live';

import { useSecondsLeft } from '../use-seconds-left';

/** Long enough for a driver who was looking at the road. */
const shownMs = 2 * 60_000;

/** The ride that someone else has just cancelled, if there is one. */
export function useJustCancelled(): Ride | null {
  const ride = useLive(({ ride }) =>
    ride?.viewer === 'driver' && ride.status === 'cancelled' && ride.cancelledBy !== 'driver' ? ride : null,
  );
  return useSecondsLeft(ride && ride.serverTime + shownMs) > 0 ? ride : null;
}

export function CancelledNotice({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const who = t(ride.cancelledBy === 'rider' ? 'driver.ended.rider' : 'driver.ended.operator', {
    name: ride.rider.name,
  });
  const share = ride.payout
    ? `${t('driver.ended.fee', { amount: format.money(ride.payout, ride.currency) })} ${t('fairPlay.fee.shareLater')}`
    : ride.cancelCharge > 0 && t('fairPlay.fee.noShare');
  return <Notice icon="close-circle-outline" text={share ? `${who} ${share}` : who} />;
}
