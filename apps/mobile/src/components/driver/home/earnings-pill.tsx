import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, radius, softShadow, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { queries } from '@/services/queries';

/** Rides invalidate the total. Polling only resets it at midnight. */
const refreshMs = 5 * 60_000;

export function EarningsPill(): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const navigation = useNavigation();
  const { data } = useQuery({ ...queries.earnings(), refetchInterval: refreshMs });
  const today = data && {
    amount: format.money(data.today.payout, data.currency),
    rides: t('driver.home.rides', { count: data.today.rides }),
  };
  return (
    <Touchable
      role="button"
      aria-label={today ? t('driver.home.earnings', today) : t('driver.home.earningsUnknown')}
      onPress={() => navigation.navigate('Earnings')}
      style={({ pressed }) => [styles.pill, { backgroundColor: palette.card }, pressed && pressedStyle]}
    >
      <AppText kind="heading" weight="semibold" maxFontSizeMultiplier={1.4}>
        {today?.amount ?? t('driver.home.earningsUnknown')}
      </AppText>
      {today && (
        <AppText
          kind="small"
          tone="quiet"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.detail}
        >
          {`${t('driver.home.today')} · ${today.rides}`}
        </AppText>
      )}
      <Icon name="chevron-right" size={20} tone="goldText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...softShadow,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.pill,
  },
  detail: { flexShrink: 1 },
});
