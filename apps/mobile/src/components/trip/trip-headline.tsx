import { type Ride, timing } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';
import { useTranslation } from '@/hooks/use-translation';
import { useLive } from '@/stores/live';
import { splitAddress } from '@/utils/addresses';

const almostS = 30;

function Headline({ title, note }: { title: string; note: string }): ReactElement {
  return (
    <View>
      <AppText kind="title" role="heading" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText kind="small" tone="quiet" numberOfLines={2}>
        {note}
      </AppText>
    </View>
  );
}

function PositionAge({ at, now }: { at: number; now: number }): ReactElement | null {
  const t = useTranslation();
  const format = useFormat();
  if (now - at <= timing.stalePositionMs) return null;
  const seconds = Math.floor((now - at) / 1000);
  const age = seconds < 60 ? t('trip.live.seconds', { seconds }) : format.duration(seconds);
  // Not a Notice, whose live region would read out every second.
  return (
    <View style={styles.age}>
      <Icon name="map-marker-alert-outline" size={18} tone="danger" />
      <AppText kind="small" weight="medium" tone="danger" style={styles.ageText}>
        {t('trip.live.stale', { age })}
      </AppText>
    </View>
  );
}

/** The ETA. Of the panel, only this listens to the driver's position. */
export function TripHeadline({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  const location = useLive((state) => state.location);
  const route = useLive((state) => state.route);
  // Just after Start, the last position still carries the ETA to the pickup.
  const onThisLeg = location && location.at >= (ride.startedAt ?? 0) ? location : null;
  const etaS = onThisLeg?.etaS ?? route?.durationS;
  const leftM = onThisLeg?.remainingM ?? route?.distanceM;
  const meet = t('trip.live.meetAt', { place: splitAddress(ride.pickup.address).name });

  function words(): { title: string; note: string } {
    if (ride.status === 'driver_arrived') {
      const waiting = t('trip.live.waiting', { time: format.stopwatch(now - (ride.arrivedAt ?? now)) });
      return { title: t('trip.live.arrived'), note: `${waiting} · ${meet}` };
    }
    const riding = ride.status === 'in_progress';
    const where = riding
      ? t('trip.live.headingTo', { place: splitAddress(ride.dropoff.address).name })
      : meet;
    if (etaS === undefined || leftM === undefined)
      return { title: t(riding ? 'trip.live.riding' : 'trip.live.coming'), note: where };
    if (etaS < almostS)
      return { title: t(riding ? 'trip.live.almostThere' : 'trip.live.almostHere'), note: where };
    const [time, distance] = [format.duration(etaS), format.distance(leftM)];
    if (!riding) return { title: t('trip.live.comingIn', { time }), note: `${distance} · ${meet}` };
    return {
      title: t('trip.live.ridingFor', { time }),
      note: t('trip.live.arriveAt', { time: format.clock(now + etaS * 1000), distance }),
    };
  }

  return (
    <View style={styles.headline}>
      <Headline {...words()} />
      {location && <PositionAge at={location.at} now={now} />}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.xs },
  age: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  ageText: { flex: 1 },
});
