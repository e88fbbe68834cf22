import type { Offer } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/common/pill-button';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';

import { useSecondsLeft } from './use-seconds-left';

/** Announces a request on any screen but Home, without taking away a receipt that still shows the cash to collect. */
export function RequestBanner({ offer, onPress }: { offer: Offer; onPress: () => void }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const seconds = useSecondsLeft(offer.expiresAt);
  return (
    <PillButton
      icon="bell-ring-outline"
      label={t('driver.request.view', { payout: format.money(offer.payout, offer.currency), seconds })}
      onPress={onPress}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: space.lg, marginVertical: space.sm },
});
