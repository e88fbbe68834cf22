import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { RoundButton } from '@/components/common/round-button';
import { toastFailure } from '@/components/common/toasts';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';

export function CallButton({ rideId }: { rideId: string }): ReactElement {
  const t = useTranslation();
  const call = useMutation({
    mutationFn: async () => openURL(`tel:${(await api.getCallRoute({ rideId })).number}`),
    onError: toastFailure,
  });
  return (
    <RoundButton
      captioned
      icon="phone"
      label={t('trip.call.action')}
      disabled={call.isPending}
      onPress={() => call.mutate()}
    />
  );
}
