import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { useBannersHeight } from '@/components/common/toasts';
import { Touchable } from '@/components/common/touchable';
import { RequestBanner } from '@/components/driver/request-banner';
import { pressedStyle, radius, space, touchSize } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { useOnline } from '@/stores/connectivity';
import { otherName, unreadBy, useConversation } from '@/stores/conversation';
import { useActiveRide, useLive } from '@/stores/live';
import { useSession } from '@/stores/session';

import { navigationRef, routeOfRide, showRide } from './follow-ride';

interface Props {
  /** The name of the screen on show. */
  current?: string;
  children: ReactNode;
}

/** The demo's mark, the offline banner and the pill back to the ride. They push the screen down, so they cover nothing. */
export function StatusBanners({ current, children }: Props): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const demo = useSession((state) => state.city?.demo ?? false);
  const ride = useActiveRide();
  const onRideScreen =
    current === routeOfRide(ride)?.name || current === 'ChangeDropoff' || current === 'Messages';
  const away = ride !== null && current !== undefined && !onRideScreen;
  const hasUnread = useConversation((state) => away && unreadBy(ride.viewer, state).length > 0);
  const backLabel =
    ride && hasUnread ? t('messages.from', { name: otherName(ride) }) : t('common.backToRide');
  const missedOffer = useLive(({ offer }) => (current === 'Home' ? null : offer));
  const shown = demo || !online || away || missedOffer !== null;
  return (
    <>
      <View
        onLayout={({ nativeEvent }) => useBannersHeight.setState(nativeEvent.layout.height)}
        style={shown && { paddingTop: insets.top }}
      >
        {demo && (
          <View style={[styles.demo, { backgroundColor: palette.goldTint }]}>
            <AppText kind="caption" tone="goldText" weight="medium" centered maxFontSizeMultiplier={1.2}>
              {t('common.demo.mark')}
            </AppText>
          </View>
        )}
        {!online && (
          <View role="alert" testID="offline-banner" style={[styles.row, { backgroundColor: palette.text }]}>
            <Icon name="wifi-off" size={18} tone="inverse" />
            <AppText kind="small" weight="medium" tone="inverse" style={styles.text}>
              {t('common.offline')}
            </AppText>
          </View>
        )}
        {missedOffer && (
          <RequestBanner
            offer={missedOffer}
            onPress={() => navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true })}
          />
        )}
        {away && (
          <Touchable
            role="button"
            aria-label={`${backLabel}: ${t(`common.status.${ride.status}`)}`}
            onPress={showRide}
            style={({ pressed }) => [
              styles.row,
              styles.pill,
              { backgroundColor: palette.gold },
              pressed && pressedStyle,
            ]}
          >
            <Icon name={ride.vehicleType === 'bike' ? 'motorbike' : 'car-side'} tone="onGold" />
            <AppText weight="semibold" tone="onGold" style={styles.text}>
              {backLabel}
            </AppText>
            <Icon name="chevron-right" tone="onGold" />
          </Touchable>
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
