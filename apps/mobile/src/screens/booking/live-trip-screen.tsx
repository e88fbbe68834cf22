import { hasDriver } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapTopBar } from '@/components/booking/map-top-bar';
import { StopPill } from '@/components/booking/stop-pill';
import { Divider } from '@/components/common/card';
import { MapPanel } from '@/components/common/map-panel';
import type { TrackingSource } from '@/components/map/map-props';
import { RecentreButton } from '@/components/map/recentre-button';
import { UnreadMessage } from '@/components/messages/unread-message';
import { BackgroundNotice } from '@/components/trip/background-notice';
import { CancelControl } from '@/components/trip/cancel-control';
import { DriverIdentity } from '@/components/trip/driver-identity';
import { FareSummary } from '@/components/trip/fare-summary';
import { HelmetReminder } from '@/components/trip/helmet-reminder';
import { StillWantedQuestion } from '@/components/trip/no-show-notice';
import { PinBoxes } from '@/components/trip/pin-boxes';
import { SafetyRow } from '@/components/trip/safety-row';
import { SharedLink } from '@/components/trip/shared-link';
import { TripHeadline } from '@/components/trip/trip-headline';
import { TripMap } from '@/components/trip/trip-map';
import { useMapFrame } from '@/hooks/use-map-frame';
import { useStopPoints } from '@/hooks/use-stop-points';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { useLive } from '@/stores/live';

const driverSource: TrackingSource = {
  subscribe: useLive.subscribe,
  read() {
    const { location, route } = useLive.getState();
    return { fix: location, polyline: route?.polyline ?? null };
  },
};

export function LiveTripScreen({ navigation }: ScreenProps<'LiveTrip'>): ReactElement | null {
  const t = useTranslation();
  const ride = useLive((state) => state.ride);
  const frame = useMapFrame();
  const stops = useStopPoints(ride?.pickup ?? null, ride?.dropoff ?? null, ride?.planned.polyline);
  if (!ride?.driver || !hasDriver(ride.status)) return null;
  const riding = ride.status === 'in_progress';
  return (
    <View style={styles.screen}>
      <TripMap
        camera={{ frame: [riding ? ride.dropoff : ride.pickup], key: `${frame.cameraKey} ${riding}` }}
        padding={frame.padding}
        pickup={riding ? null : stops.pickup}
        dropoff={riding ? stops.dropoff : null}
        walks={stops.walks.filter(({ end }) => end === (riding ? 'dropoff' : 'pickup'))}
        tracked={{ vehicleType: ride.vehicleType, source: driverSource }}
        onUserPan={frame.onUserPan}
      />
      <MapTopBar onBack={navigation.goBack} onHeightChange={frame.onTopHeight}>
        <UnreadMessage ride={ride}>
          <StopPill
            end="dropoff"
            address={ride.dropoff.address}
            label={`${t('trip.reroute.action')}: ${ride.dropoff.address}`}
            onPress={() => navigation.navigate('ChangeDropoff')}
          />
        </UnreadMessage>
      </MapTopBar>
      <MapPanel
        maxShare={0.8}
        onHeightChange={frame.onPanelHeight}
        floating={frame.panned && <RecentreButton label={t('trip.live.follow')} onPress={frame.recentre} />}
        header={<TripHeadline ride={ride} />}
        footer={
          <>
            <SafetyRow ride={ride} />
            <CancelControl ride={ride} />
          </>
        }
      >
        <StillWantedQuestion ride={ride} />
        <SharedLink ride={ride} />
        <Divider />
        <DriverIdentity driver={ride.driver} />
        {ride.pin ? <PinBoxes pin={ride.pin} /> : <FareSummary ride={ride} />}
        {ride.vehicleType === 'bike' && !riding && <HelmetReminder />}
        {ride.status === 'matched' && <BackgroundNotice />}
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
