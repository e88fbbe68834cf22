import type { Stop } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { StopMark } from '@/components/common/stop-mark';
import { toast } from '@/components/common/toasts';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { openDirections } from '@/services/driver/directions';

import { LegProgress, WaitingTime } from './leg-progress';

interface Props {
  end: 'pickup' | 'dropoff';
  stop: Stop;
  /** Set while the driver waits at the pickup, when there is nowhere to navigate to. */
  waitingSince: number | null;
}

/** Where to go next, how far that is, and the hand-off to a navigation app. */
export function NextStop({ end, stop, waitingSince }: Props): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {waitingSince === null ? <LegProgress end={end} stop={stop} /> : <WaitingTime since={waitingSince} />}
        <View style={styles.address}>
          <View role="img" aria-label={t(`common.${end}`)} style={styles.mark}>
            <StopMark end={end} size={10} />
          </View>
          <AppText numberOfLines={waitingSince === null ? 2 : 1} style={styles.words}>
            {format.address(stop.address)}
          </AppText>
        </View>
      </View>
      {waitingSince === null && (
        <Touchable
          role="button"
          aria-label={t('driver.trip.navigate')}
          onPress={() => openDirections(stop).catch(() => toast(t('driver.trip.navigateFailed'), 'error'))}
          style={({ pressed }) => [
            styles.navigate,
            { backgroundColor: palette.text },
            pressed && pressedStyle,
          ]}
        >
          <Icon name="navigation-variant" size={24} tone="inverse" />
          <AppText kind="caption" weight="semibold" tone="inverse" maxFontSizeMultiplier={1.3}>
            {t('driver.trip.navigate')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  address: { flexDirection: 'row', gap: space.sm },
  mark: { alignSelf: 'flex-start', marginTop: 6 },
  navigate: {
    minWidth: 76,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.option,
  },
});
