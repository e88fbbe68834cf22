import { useNavigation } from '@react-navigation/native';
import type { Stop } from '@ride/contract';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapTopBar } from '@/components/booking/map-top-bar';
import { PickupNotice } from '@/components/booking/pickup-notice';
import { StopPill } from '@/components/booking/stop-pill';
import { AppText } from '@/components/common/app-text';
import { MapPanel } from '@/components/common/map-panel';
import { NearbyMap } from '@/components/home/nearby-map';
import { PlaceChips } from '@/components/home/place-chips';
import { SearchPill } from '@/components/home/search-pill';
import { WhatsNear } from '@/components/home/whats-near';
import { useMapAvailable } from '@/components/map/city-map';
import { RecentreButton } from '@/components/map/recentre-button';
import { AfterRideSos } from '@/components/safety/after-ride-sos';
import { useCity, useAccount } from '@/hooks/use-account';
import { useCurrentLocation, useSteadyPosition } from '@/hooks/use-current-location';
import { useMapFrame } from '@/hooks/use-map-frame';
import { useTranslation } from '@/hooks/use-translation';
import { useActiveRide } from '@/stores/live';
import { setTripEnd, type TripEnd, useTripDraft } from '@/stores/trip-draft';
import { givenName } from '@/utils/given-name';

export function RiderHomeScreen(): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  const city = useCity();
  const firstName = givenName(useAccount().name ?? '');
  const frame = useMapFrame();
  const position = useSteadyPosition();
  const here = useCurrentLocation();
  const chosenPickup = useTripDraft((draft) => draft.pickup);
  const pickup = chosenPickup ?? here.stop;
  const ownCentre = here.state === 'outside' ? null : position;
  const centre = chosenPickup ?? ownCentre ?? city.centre;
  // Without a map there is nothing to recentre, but a chosen pickup can still be given up.
  const mayReturn = (useMapAvailable() || chosenPickup !== null) && ownCentre !== null;
  const needsPickup = !pickup && here.state !== 'locating';

  // The pickup of a booked trip must not become the pickup of the next.
  const rideId = useActiveRide()?.id;
  useEffect(() => {
    if (rideId) useTripDraft.setState({ pickup: null, dropoff: null });
  }, [rideId]);

  function search(editing: TripEnd): void {
    setTripEnd('dropoff', null);
    navigation.navigate('Search', { editing });
  }

  function goTo(stop: Stop): void {
    setTripEnd('dropoff', stop);
    if (needsPickup) navigation.navigate('Search', { editing: 'pickup' });
    else navigation.navigate('RideOptions');
  }

  function returnToMe(): void {
    setTripEnd('pickup', null);
    frame.recentre();
  }

  const pickupText =
    pickup?.address ?? t(needsPickup ? 'booking.home.searchPickup' : 'booking.here.locating');
  return (
    <View style={styles.screen}>
      <NearbyMap
        around={centre}
        camera={{ centre, zoom: 14, key: `${frame.cameraKey} ${chosenPickup?.address}` }}
        padding={frame.padding}
        ownPosition={position}
        pickup={chosenPickup}
      />
      <MapTopBar onHeightChange={frame.onTopHeight}>
        <StopPill
          end="pickup"
          address={pickupText}
          label={t('booking.home.changePickup', { address: pickupText })}
          onPress={() => search('pickup')}
        />
        <AfterRideSos />
      </MapTopBar>
      <MapPanel
        maxShare={0.8}
        onHeightChange={frame.onPanelHeight}
        floating={mayReturn && <RecentreButton label={t('booking.home.recentre')} onPress={returnToMe} />}
        header={
          <View>
            <AppText kind="title" role="heading" numberOfLines={1}>
              {t('booking.home.greeting', { name: firstName })}
            </AppText>
            {!needsPickup && <WhatsNear point={centre} />}
          </View>
        }
        footer={
          <>
            <SearchPill
              label={t('booking.home.whereTo')}
              onPress={() => search(needsPickup ? 'pickup' : 'dropoff')}
            />
            <PlaceChips onPick={goTo} />
          </>
        }
      >
        {needsPickup && <PickupNotice here={here} />}
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
