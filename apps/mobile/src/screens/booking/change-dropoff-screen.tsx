import type { Stop } from '@ride/contract';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Field } from '@/components/common/field';
import { Page } from '@/components/common/page';
import { PlaceList } from '@/components/search/place-list';
import { RerouteSheet } from '@/components/trip/reroute-sheet';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { useActiveRide, useLive } from '@/stores/live';

export function ChangeDropoffScreen({
  navigation,
  route,
}: ScreenProps<'ChangeDropoff'>): ReactElement | null {
  const t = useTranslation();
  const ride = useActiveRide();
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState<Stop | null>(null);
  const [from] = useState(() => useLive.getState().location);
  const pinned = route.params?.pinned;
  const [lastPinned, setLastPinned] = useState(pinned);
  if (pinned && pinned !== lastPinned) {
    setLastPinned(pinned);
    setPicked(pinned);
  }
  if (!ride) return null;
  return (
    <Page title={t('trip.reroute.action')} scroll={false}>
      <View style={styles.field}>
        <Field
          label={t('trip.reroute.field')}
          placeholder={t('booking.search.dropoffHint')}
          icon="magnify"
          autoFocus
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <PlaceList
        typed={typed}
        from={from ?? ride.pickup}
        onPick={(stop) => {
          Keyboard.dismiss();
          setPicked(stop);
        }}
        onCheck={(estimate) => {
          Keyboard.dismiss();
          navigation.navigate('PinPlace', { returnTo: 'ChangeDropoff', estimate });
        }}
      />
      {picked && (
        <RerouteSheet
          ride={ride}
          dropoff={picked}
          onDone={navigation.goBack}
          onClose={() => setPicked(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
