import type { Stop } from '@ride/contract';
import type { ReactElement } from 'react';

import { PinPicker } from '@/components/booking/pin-picker';
import { useCity } from '@/hooks/use-account';
import { useCurrentLocation, useSteadyPosition } from '@/hooks/use-current-location';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { setTripEnd, useTripDraft } from '@/stores/trip-draft';

export function SetOnMapScreen({ navigation, route }: ScreenProps<'SetOnMap'>): ReactElement {
  const { editing, estimate } = route.params;
  const other = editing === 'pickup' ? 'dropoff' : 'pickup';
  const t = useTranslation();
  const city = useCity();
  const here = useCurrentLocation();
  const position = useSteadyPosition();
  const draft = useTripDraft();
  const ends = { pickup: draft.pickup ?? here.stop, dropoff: draft.dropoff };
  // Too poor for a pickup, but the best place to start looking.
  const roughPosition = here.state === 'vague' || here.state === 'old' ? position : null;

  function confirm(stop: Stop): void {
    setTripEnd(editing, stop);
    if (ends[other]) navigation.replace('RideOptions');
    else navigation.popTo('Search', { editing: other });
  }

  return (
    <PinPicker
      title={t(estimate ? 'booking.pin.check' : `booking.pin.${editing}`)}
      address={estimate?.address}
      start={estimate ?? ends[editing] ?? roughPosition ?? ends[other] ?? city.centre}
      end={editing}
      confirmLabel={t(`booking.pin.confirm.${editing}`)}
      onConfirm={confirm}
      onBack={navigation.goBack}
    />
  );
}
