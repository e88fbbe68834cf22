import { type CancelReason, type Ride, riderCancelReasons } from '@ride/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Chip } from '@/components/common/chip';
import { ModalSheet } from '@/components/common/modal-sheet';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePriceChange } from '@/hooks/use-price-change';
import { useTranslation } from '@/hooks/use-translation';
import { resync } from '@/services/live-sync';
import { useOnline } from '@/stores/connectivity';

interface Props {
  ride: Ride;
  cost: number;
  freeFor: string;
  driverIsLate: boolean;
  onConfirm: (reason?: CancelReason) => void;
  onClose: () => void;
}

export function RiderCancelSheet({
  ride,
  cost,
  freeFor,
  driverIsLate,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const [reason, setReason] = useState<CancelReason>();
  const { justChanged } = usePriceChange(ride.id, cost);
  const amount = format.money(ride.rates.cancelFee, ride.currency);
  const started = ride.status === 'in_progress';
  const withoutFee = t(started ? 'trip.cancel.confirmUnderWay' : 'trip.cancel.confirmFree');

  // A link that has died says nothing, so this call finds out while the rider reads.
  useEffect(() => void resync(), []);

  function terms(): string {
    if (cost > 0)
      return t(ride.paymentMethod === 'card' ? 'trip.cancel.feeByCard' : 'trip.cancel.feeByCash', { amount });
    if (started) return t('trip.cancel.noFee');
    return ride.rates.cancelFee > 0
      ? t('trip.cancel.freeHelp', { time: freeFor, amount })
      : t('trip.cancel.alwaysFree');
  }

  return (
    <ModalSheet
      title={t('trip.cancel.title')}
      onClose={onClose}
      footer={
        <>
          <PillButton
            kind="destructive"
            label={cost > 0 ? t('trip.cancel.confirmFee', { amount }) : withoutFee}
            disabled={justChanged}
            onPress={() => onConfirm(reason)}
          />
          <PillButton kind="outline" label={t('trip.cancel.keep')} onPress={onClose} />
        </>
      }
    >
      <AppText>{terms()}</AppText>
      {cost === 0 && ride.rates.cancelFee > 0 && (
        <AppText kind="small" tone="quiet">
          {t('trip.cancel.whenItArrives')}
        </AppText>
      )}
      {started && <Notice text={t('trip.cancel.started')} />}
      {cost > 0 && driverIsLate && <Notice text={t('trip.cancel.late')} />}
      {!online && <Notice icon="wifi-off" text={t('trip.cancel.offline')} />}
      <AppText kind="small" weight="medium" tone="quiet">
        {t('trip.cancel.why')}
      </AppText>
      <View role="radiogroup" aria-label={t('trip.cancel.why')} style={styles.reasons}>
        {riderCancelReasons.map((choice) => (
          <Chip
            key={choice}
            label={t(`trip.cancel.reasons.${choice}`)}
            selected={choice === reason}
            onPress={() => setReason(choice === reason ? undefined : choice)}
          />
        ))}
      </View>
      {reason === 'driver_mismatch' && <Notice kind="danger" text={t('trip.cancel.mismatch')} />}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
