import type { Ride } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/common/round-button';
import { toastFailure } from '@/components/common/toasts';
import { MessageButton } from '@/components/messages/message-button';
import { CallButton } from '@/components/safety/call-button';
import { SosButton } from '@/components/safety/sos-button';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { shareLink } from '@/services/share-link';
import { applyRide } from '@/stores/live';

/** Message, Call, Share trip and SOS. */
export function SafetyRow({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const rideId = ride.id;
  const share = useMutation({
    async mutationFn() {
      const { url } = await api.shareTrip({ rideId });
      await Promise.all([shareLink(url), api.getRide({ rideId }).then(applyRide)]);
    },
    onError: toastFailure,
  });
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <MessageButton ride={ride} />
      </View>
      <View style={styles.cell}>
        <CallButton rideId={rideId} />
      </View>
      <View style={styles.cell}>
        <RoundButton
          captioned
          icon="share-variant"
          label={t('trip.share.action')}
          disabled={share.isPending}
          onPress={() => share.mutate()}
        />
      </View>
      <View style={styles.cell}>
        <SosButton rideId={rideId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
});
