import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Copy } from '@/components/common/copy';
import { Icon } from '@/components/common/icon';
import { useStripsHeight } from '@/components/common/toasts';
import { RequestStrip } from '@/components/driver/request-strip';
import { pressedLook, radius, space, touchSize } from '@/constants/look';
import { usePalette } from '@/hooks/use-palette';
import { useWords } from '@/hooks/use-words';
import { useOnline } from '@/stores/connectivity';
import { useActiveRide, useLive } from '@/stores/live';
import { useSession } from '@/stores/session';

import { navigationRef, routeOfRide, showRide } from './follow-ride';

interface Props {
  /** The name of the screen on show. */
  current?: string;
  children: ReactNode;
}

/** The demo's mark, the offline banner and the pill back to the ride. They push the screen down, so they cover nothing. */
export function TopStrips({ current, children }: Props): ReactElement {
  const t = useWords();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const demo = useSession((state) => state.city?.demo ?? false);
  const ride = useActiveRide();
  const onRideScreen = current === routeOfRide(ride)?.name || current === 'ChangeDropoff';
  const away = ride !== null && current !== undefined && !onRideScreen;
  const missedOffer = useLive(({ offer }) => (current === 'Home' ? null : offer));
  const shown = demo || !online || away || missedOffer !== null;
  return (
    <>
      <View
        onLayout={({ nativeEvent }) => useStripsHeight.setState(nativeEvent.layout.height)}
        style={shown && { paddingTop: insets.top }}
      >
        {demo && (
          <View style={[styles.demo, { backgroundColor: palette.goldTint }]}>
            <Copy kind="caption" tone="goldText" weight="medium" centered maxFontSizeMultiplier={1.2}>
              {t('common.demo.mark')}
            </Copy>
          </View>
        )}
        {!online && (
          <View role="alert" testID="offline-banner" style={[styles.row, { backgroundColor: palette.text }]}>
            <Icon name="wifi-off" size={18} tone="inverse" />
            <Copy kind="small" weight="medium" tone="inverse" style={styles.text}>
              {t('common.offline')}
            </Copy>
          </View>
        )}
        {missedOffer && (
          <RequestStrip
            offer={missedOffer}
            onPress={() => navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true })}
          />
        )}
        {away && (
          <Pressable
            role="button"
            aria-label={`${t('common.backToRide')}: ${t(`common.status.${ride.status}`)}`}
            onPress={showRide}
            style={({ pressed }) => [
              styles.row,
              styles.pill,
              { backgroundColor: palette.gold },
              pressed && pressedLook,
            ]}
          >
            <Icon name={ride.vehicleType === 'bike' ? 'motorbike' : 'car-side'} tone="onGold" />
            <Copy weight="semibold" tone="onGold" style={styles.text}>
              {t('common.backToRide')}
            </Copy>
            <Icon name="chevron-right" tone="onGold" />
          </Pressable>
        )}
      </View>
      <SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  demo: { paddingVertical: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  pill: {
    minHeight: touchSize,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    borderRadius: radius.pill,
  },
  text: { flexShrink: 1 },
});
