import { type Ride, timing } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useServerNow } from '@/hooks/use-server-now';
import { useOptionText } from '@/hooks/use-option-text';
import { useTranslation } from '@/hooks/use-translation';

const longWaitMs = 40_000;

/** What the search is doing, and a bar for its 120 s. */
export function SearchProgress({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const optionText = useOptionText();
  const format = useFormat();
  const palette = usePalette();
  const now = useServerNow(250);
  const leftMs = Math.min(timing.searchMs, Math.max(0, (ride.searchEndsAt ?? now) - now));
  const spentMs = timing.searchMs - leftMs;
  const asking = spentMs < longWaitMs ? 'asking' : 'stillAsking';
  return (
    <>
      <View>
        <AppText kind="title" role="heading">
          {optionText.isPlain(ride.optionId, ride.option)
            ? t(`trip.searching.title.${ride.vehicleType}`)
            : t('options.searching', { name: optionText.name(ride.optionId, ride.option) })}
        </AppText>
        <AppText kind="small" tone="quiet">
          {t(`trip.searching.${ride.searchedAgain ? 'again' : asking}`)}
        </AppText>
      </View>
      <View style={styles.progress}>
        <View
          accessible
          role="progressbar"
          aria-label={t('trip.searching.progress')}
          aria-valuemin={0}
          aria-valuemax={timing.searchMs / 1000}
          aria-valuenow={Math.floor(spentMs / 1000)}
          style={[styles.track, { backgroundColor: palette.goldTint }]}
        >
          <View
            style={[
              styles.done,
              { width: `${(spentMs / timing.searchMs) * 100}%`, backgroundColor: palette.gold },
            ]}
          />
        </View>
        <AppText kind="small" tone="quiet" style={styles.left}>
          {t('trip.searching.left', { time: format.stopwatch(leftMs) })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { flex: 1, height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  done: { height: 6, minWidth: 6, borderRadius: radius.pill },
  left: { fontVariant: ['tabular-nums'] },
});
