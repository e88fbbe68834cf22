import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapTopBar } from '@/components/booking/map-top-bar';
import { Divider } from '@/components/common/card';
import { MapPanel } from '@/components/common/map-panel';
import { PillButton } from '@/components/common/pill-button';
import { RouteLine } from '@/components/common/route-line';
import { CityMap } from '@/components/map/city-map';
import { RideNote } from '@/components/messages/ride-note';
import { BackgroundNotice } from '@/components/trip/background-notice';
import { SosPill } from '@/components/safety/sos-button';
import { FareSummary } from '@/components/trip/fare-summary';
import { NoDriverPanel } from '@/components/trip/no-driver-panel';
import { StillWantedQuestion } from '@/components/trip/no-show-notice';
import { PendingCancel } from '@/components/trip/pending-cancel';
import { SearchProgress } from '@/components/trip/search-progress';
import { useCancelRide } from '@/hooks/use-cancel-ride';
import { useMapFrame } from '@/hooks/use-map-frame';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { useLive } from '@/stores/live';

function SearchingPanel({
  ride,
  onHeightChange,
}: {
  ride: Ride;
  onHeightChange: (height: number) => void;
}): ReactElement {
  const t = useTranslation();
  const { cancel, pending } = useCancelRide(ride.id);
  return (
    <MapPanel
      onHeightChange={onHeightChange}
      header={<SearchProgress ride={ride} />}
      footer={
        pending ? (
          <PendingCancel />
        ) : (
          <PillButton kind="danger" size="small" label={t('trip.cancel.free')} onPress={() => cancel()} />
        )
      }
    >
      <StillWantedQuestion ride={ride} />
      <RouteLine pickup={ride.pickup.address} dropoff={ride.dropoff.address} />
      <Divider />
      <FareSummary ride={ride} />
      <RideNote ride={ride} />
      <BackgroundNotice />
    </MapPanel>
  );
}

export function SearchingScreen({ navigation }: ScreenProps<'Searching'>): ReactElement | null {
  const ride = useLive((state) => state.ride);
  const frame = useMapFrame();
  if (ride?.status !== 'requested' && ride?.status !== 'no_driver') return null;
  const searching = ride.status === 'requested';
  const Panel = searching ? SearchingPanel : NoDriverPanel;
  return (
    <View style={styles.screen}>
      <CityMap
        camera={{ centre: ride.pickup, zoom: 14.5, key: ride.id }}
        padding={frame.padding}
        pickup={ride.pickup}
        pulseAt={searching ? ride.pickup : null}
      />
      <MapTopBar onBack={navigation.goBack} onHeightChange={frame.onTopHeight}>
        <SosPill rideId={ride.id} />
      </MapTopBar>
      <Panel key={ride.id} ride={ride} onHeightChange={frame.onPanelHeight} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
