import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@ride/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/common/round-button';
import { ownVehicle } from '@/components/driver/own-vehicle';
import { DriverTripPanel } from '@/components/driver/trip/trip-panel';
import { useTripSteps } from '@/components/driver/trip/use-trip-steps';
import { CityMap } from '@/components/map/city-map';
import { RecentreButton } from '@/components/map/recentre-button';
import { SosPill } from '@/components/safety/sos-button';
import { UnreadMessage } from '@/components/messages/unread-message';
import { space } from '@/constants/theme';
import { useStopPoints } from '@/hooks/use-stop-points';
import { useTranslation } from '@/hooks/use-translation';
import { drivenRide } from '@/stores/duty';
import { useLive } from '@/stores/live';

const leaveRoom = 60;
const smallPhoneHeight = 740;

export function DriverTripScreen(): ReactElement | null {
  const ride = useLive(drivenRide);
  return ride && <Driving key={ride.id} ride={ride} />;
}

function Driving({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const steps = useTripSteps(ride);
  const [panelHeight, setPanelHeight] = useState(0);
  const [recentred, setRecentred] = useState(0);
  const [panned, setPanned] = useState<string>();
  const cameraKey = `${steps.step} ${recentred}`;
  const stops = useStopPoints(ride.pickup, ride.dropoff, ride.planned.polyline);
  const { carrying, queued, expired } = steps;
  // On a small phone, the notices of unsent taps push the panel's own SOS out of view.
  const isPanelCrowded =
    useWindowDimensions().height < smallPhoneHeight && (queued.length > 0 || expired !== undefined);
  // Until the server has received Start, it has sent no route to the drop-off.
  const planned =
    carrying && ride.status !== 'in_progress' ? [{ polyline: ride.planned.polyline }] : undefined;

  return (
    <View style={styles.fill}>
      <CityMap
        camera={{ key: cameraKey, frame: [carrying ? ride.dropoff : ride.pickup] }}
        padding={{ top: top + leaveRoom, bottom: panelHeight }}
        pickup={carrying ? null : stops.pickup}
        dropoff={carrying ? stops.dropoff : null}
        lines={planned}
        tracked={{ vehicleType: ride.vehicleType, source: ownVehicle }}
        onUserPan={() => setPanned(cameraKey)}
      />
      <RoundButton
        kind="floating"
        icon="chevron-down"
        label={t('driver.trip.minimise')}
        onPress={() => navigation.goBack()}
        style={[styles.leave, { top: top + space.md }]}
      />
      {isPanelCrowded && (
        <View style={[styles.sos, { top: top + space.md }]}>
          <SosPill rideId={ride.id} />
        </View>
      )}
      <View style={[styles.message, { top: top + space.md }]}>
        <UnreadMessage ride={ride} />
      </View>
      <DriverTripPanel
        ride={ride}
        steps={steps}
        onHeightChange={setPanelHeight}
        floating={
          panned === cameraKey && (
            <RecentreButton label={t('driver.home.recentre')} onPress={() => setRecentred(recentred + 1)} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sos: { position: 'absolute', right: space.lg },
  message: {
    position: 'absolute',
    left: space.lg + leaveRoom,
    right: space.lg,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  leave: { position: 'absolute', left: space.lg },
});
