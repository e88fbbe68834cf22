import { useNavigation } from '@react-navigation/native';
import { isRefusal } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { RoundButton } from '@/components/common/round-button';
import { toast, toastFailure } from '@/components/common/toasts';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';

export function CallButton({ rideId }: { rideId: string }): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  const call = useMutation({
    mutationFn: () => api.getCallRoute({ rideId }),
    // iOS also rejects when its own prompt is dismissed.
    onSuccess: ({ number }) =>
      openURL(`tel:${number}`).catch(() => toast(t('trip.sos.noDialler', { number }), 'info')),
    onError: (error) =>
      isRefusal(error, 'call_unavailable')
        ? navigation.navigate('Messages', { insteadOfCall: true })
        : toastFailure(error),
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
