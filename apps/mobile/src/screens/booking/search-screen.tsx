import type { Stop } from '@ride/contract';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { PickupNotice } from '@/components/booking/pickup-notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { useMapAvailable } from '@/components/map/city-map';
import { PlaceList } from '@/components/search/place-list';
import { HereRow, MapRow } from '@/components/search/place-row';
import { StopFields } from '@/components/search/stop-fields';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { setTripEnd, type TripEnd, useTripDraft } from '@/stores/trip-draft';

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const t = useTranslation();
  const here = useCurrentLocation();
  const mapAvailable = useMapAvailable();
  const chosenPickup = useTripDraft((draft) => draft.pickup);
  const dropoff = useTripDraft((draft) => draft.dropoff);
  const pickup = chosenPickup ?? here.stop;
  const [editing, setEditing] = useState(route.params?.editing ?? 'dropoff');
  const [typed, setTyped] = useState<string | null>(null);

  function edit(end: TripEnd): void {
    if (end !== editing) setTyped(null);
    setEditing(end);
  }

  function pick(stop: Stop | null): void {
    setTripEnd(editing, stop);
    setTyped(null);
    const other = editing === 'pickup' ? 'dropoff' : 'pickup';
    if (!{ pickup, dropoff }[other]) return setEditing(other);
    Keyboard.dismiss();
    navigation.navigate('RideOptions');
  }

  function openMap(estimate?: Stop): void {
    setTyped(null);
    Keyboard.dismiss();
    navigation.navigate('SetOnMap', { editing, estimate });
  }

  function swap(): void {
    useTripDraft.setState({ pickup: dropoff, dropoff: pickup });
    setTyped(null);
  }

  // Set on map comes back with the end that is still missing.
  const [arrivedWith, setArrivedWith] = useState(route.params);
  if (route.params !== arrivedWith) {
    setArrivedWith(route.params);
    edit(route.params?.editing ?? editing);
  }

  const isComplete = pickup !== null && dropoff !== null;
  return (
    <Page
      title={t('booking.search.title')}
      scroll={false}
      footer={
        isComplete &&
        typed === null && (
          <PillButton
            label={t('booking.search.seeFares')}
            onPress={() => navigation.navigate('RideOptions')}
          />
        )
      }
    >
      <StopFields
        addresses={{ pickup: pickup?.address, dropoff: dropoff?.address }}
        editing={editing}
        typed={typed}
        onEdit={edit}
        onType={setTyped}
        onSwap={isComplete ? swap : undefined}
      />
      <PlaceList
        key={editing}
        typed={typed ?? ''}
        from={editing === 'pickup' ? here.stop : pickup}
        suggest={editing === 'dropoff'}
        onPick={pick}
        onCheck={openMap}
      >
        {!pickup && <PickupNotice here={here} />}
        <View>
          {editing === 'pickup' && here.stop && <HereRow stop={here.stop} onPress={() => pick(null)} />}
          {mapAvailable && <MapRow onPress={openMap} />}
        </View>
      </PlaceList>
    </Page>
  );
}
