import type { Offer, Ride } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { toastFailure } from '@/components/common/toasts';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { applyRide } from '@/stores/live';

/** For a rider whose driver gave up waiting. The other answer is the screen's own Cancel. */
export function StillWantedQuestion({ ride }: { ride: Ride }): ReactElement | null {
  const t = useTranslation();
  const keep = useMutation({
    mutationFn: () => api.keepRide({ rideId: ride.id }),
    onSuccess: applyRide,
    onError: toastFailure,
  });
  if (ride.noShow !== 'unanswered' || ride.status === 'in_progress') return null;
  return (
    <Notice icon="account-cancel-outline" text={t('fairPlay.noShow.question')}>
      <PillButton
        size="small"
        label={t('fairPlay.noShow.keep')}
        busy={keep.isPending}
        onPress={() => keep.mutate()}
      />
    </Notice>
  );
}

/** For the driver who comes next. */
export function NoShowNotice({ noShow }: Pick<Offer, 'noShow'>): ReactElement | null {
  const t = useTranslation();
  return noShow ? <Notice icon="account-cancel-outline" text={t(`fairPlay.noShow.${noShow}`)} /> : null;
}
