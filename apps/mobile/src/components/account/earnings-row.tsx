import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/common/menu-row';
import { useTranslation } from '@/hooks/use-translation';
import { useLive } from '@/stores/live';

/** Draws nothing for someone who has never applied to drive. */
export function EarningsRow(): ReactElement | null {
  const t = useTranslation();
  const navigation = useNavigation();
  if (!useLive((state) => Boolean(state.driverProfile))) return null;
  return (
    <MenuRow
      icon="chart-bar"
      label={t('account.earnings.title')}
      onPress={() => navigation.navigate('Earnings')}
    />
  );
}
