import { Unreachable } from '@ride/client';
import { isRefusal, type Ride, type Stop } from '@ride/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AmountLine } from '@/components/booking/amount-line';
import { isAboutPlaces } from '@/components/booking/quote-problem';
import { AppText } from '@/components/common/app-text';
import { Card, Divider } from '@/components/common/card';
import { ModalSheet } from '@/components/common/modal-sheet';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { LoadingState } from '@/components/common/states';
import { toast } from '@/components/common/toasts';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { useOnline } from '@/stores/connectivity';
import { applyRide } from '@/stores/live';
import { errorMessage } from '@/utils/error-message';

interface Props {
  ride: Ride;
  dropoff: Stop;
  onDone: () => void;
  onClose: () => void;
}

/** The new estimate beside the old, to confirm before the drop-off changes. */
export function RerouteSheet({ ride, dropoff, onDone, onClose }: Props): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const money = (amount: number): string => format.money(amount, ride.currency);
  const quoting = useQuery({
    queryKey: ['dropoff-quote', ride.id, dropoff],
    queryFn: () => api.quoteDropoff({ rideId: ride.id, dropoff }),
    gcTime: 0,
    staleTime: Infinity,
  });
  const quote = quoting.data;
  const change = useMutation({
    mutationFn: (quoteId: string) => api.changeDropoff({ rideId: ride.id, quoteId }),
    onSuccess(changed) {
      applyRide(changed);
      toast(t('trip.reroute.done'));
    },
    onError(error) {
      // If only the reply was lost, a new quote says that this is the drop-off already.
      if (error instanceof Unreachable || isRefusal(error, 'quote_expired')) void quoting.refetch();
    },
  });
  const failure = quoting.error ?? change.error;
  if (quote?.isCurrent)
    return (
      <ModalSheet
        title={t('trip.reroute.action')}
        onClose={onClose}
        footer={<PillButton label={t('common.done')} onPress={onDone} />}
      >
        <AppText weight="medium">{dropoff.address}</AppText>
        <Notice text={t('trip.reroute.same')} />
      </ModalSheet>
    );
  return (
    <ModalSheet
      title={t('trip.reroute.title')}
      onClose={onClose}
      footer={
        quoting.isError && !isAboutPlaces(quoting.error) ? (
          <PillButton
            label={t('common.retry')}
            busy={quoting.isFetching}
            onPress={() => void quoting.refetch()}
          />
        ) : (
          quote && (
            <PillButton
              label={t('trip.reroute.confirm', { amount: money(quote.fare.total) })}
              busy={change.isPending}
              disabled={!online || quoting.isFetching}
              onPress={() => change.mutate(quote.id, { onSuccess: onDone })}
            />
          )
        )
      }
    >
      <AppText weight="medium">{dropoff.address}</AppText>
      {quoting.isPending && <LoadingState />}
      {quote && (
        <>
          <Card>
            <AmountLine label={t('trip.reroute.before')} amount={money(ride.estimate.total)} />
            <Divider />
            <AmountLine
              strong
              label={t('trip.reroute.after')}
              note={t('trip.reroute.whole', {
                distance: format.distance(quote.distanceM),
                time: format.duration(quote.durationS),
              })}
              amount={money(quote.fare.total)}
            />
          </Card>
          <Notice
            text={
              ride.maxFare === null
                ? t('trip.reroute.noCap')
                : t('trip.reroute.liftsCap', { amount: money(ride.maxFare) })
            }
          />
        </>
      )}
      {failure && <Notice kind="danger" text={errorMessage(failure, t)} />}
      <AppText kind="small" tone="quiet">
        {t('fairPlay.fare.overEstimate')}
      </AppText>
    </ModalSheet>
  );
}
