import { type CancelReason, driverCancelReasons, noShowFrom, type RideStatus } from '@ride/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { MenuRow } from '@/components/common/menu-row';
import { ModalSheet } from '@/components/common/modal-sheet';
import { PillButton } from '@/components/common/pill-button';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';

import { useSecondsLeft } from '../use-seconds-left';

interface Props {
  status: RideStatus;
  waitingSince: number | null;
  onConfirm: (reason: CancelReason) => void;
  onClose: () => void;
}

export function DriverCancelSheet({ status, waitingSince, onConfirm, onClose }: Props): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const waitS = useSecondsLeft(noShowFrom({ status, arrivedAt: waitingSince }));
  const mustWait = (candidate: CancelReason): boolean => candidate === 'rider_no_show' && waitS > 0;
  const [reason, setReason] = useState<CancelReason>();
  const reasons = driverCancelReasons.filter(
    (candidate) => candidate !== 'rider_no_show' || status === 'driver_arrived',
  );
  return (
    <ModalSheet
      title={t('driver.cancel.title')}
      onClose={onClose}
      footer={
        <>
          <PillButton
            kind="destructive"
            label={t('driver.cancel.confirm')}
            disabled={!reason}
            onPress={() => reason && onConfirm(reason)}
          />
          <PillButton kind="outline" label={t('driver.cancel.keep')} onPress={onClose} />
        </>
      }
    >
      <AppText tone="quiet">
        {t(status === 'in_progress' ? 'driver.cancel.bodyStarted' : 'driver.cancel.body')}
      </AppText>
      <View role="radiogroup" aria-label={t('driver.cancel.title')} style={styles.reasons}>
        {reasons.map((candidate) => (
          <MenuRow
            key={candidate}
            label={t(`driver.cancel.reasons.${candidate}`)}
            detail={
              mustWait(candidate)
                ? t('fairPlay.noShow.wait', { time: format.stopwatch(waitS * 1000) })
                : undefined
            }
            disabled={mustWait(candidate)}
            selected={candidate === reason}
            onPress={() => setReason(candidate)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: space.sm },
});
