import { type LatLng, liveEtaS, MeasuredLine, metresBetween } from '@ride/contract';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';
import { useTranslation } from '@/hooks/use-translation';
import { serverNow } from '@/services/server-time';
import { useLive } from '@/stores/live';
import { usePosition } from '@/stores/position';

const thereM = 30;

function Headline({ text }: { text: string }): ReactElement {
  return (
    <AppText kind="title" weight="semibold" role="heading" maxFontSizeMultiplier={1.4} style={styles.digits}>
      {text}
    </AppText>
  );
}

/** What is left of the leg, worked out on the phone so that it goes on without a connection. */
export function LegProgress({ end, stop }: { end: 'pickup' | 'dropoff'; stop: LatLng }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const route = useLive((live) => (live.route?.leg === end ? live.route : null));
  const fix = usePosition((state) => state.fix);
  const line = useMemo(() => route && MeasuredLine.fromPolyline(route.polyline), [route]);
  if (!route || !line) return <Headline text={t(`common.${end}`)} />;

  const { alongM, offM } = fix ? line.locate(fix) : { alongM: 0, offM: 0 };
  const leftM = line.lengthM - alongM + offM;
  // A stop can lie off the road, where its route doesn't reach.
  if (leftM < thereM || (fix && metresBetween(fix, stop) < thereM))
    return <Headline text={t(`driver.trip.there.${end}`)} />;
  const shareLeft = leftM / Math.max(line.lengthM, leftM);
  const seconds = route.timing
    ? liveEtaS(route.timing, 1 - shareLeft, serverNow())
    : route.durationS * shareLeft;
  return (
    <Headline
      text={t('driver.trip.left', { duration: format.duration(seconds), distance: format.distance(leftM) })}
    />
  );
}

export function WaitingTime({ since }: { since: number }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const wholeSeconds = Math.floor((useServerNow() - since) / 1000);
  return <Headline text={t('driver.trip.waited', { time: format.stopwatch(wholeSeconds * 1000) })} />;
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
