import type { ReactElement } from 'react';

import { PinPicker } from '@/components/booking/pin-picker';
import { useCity } from '@/hooks/use-account';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';

/** Sets a point on the map for the screen beneath, which gets it as its `pinned` parameter. */
export function PinPlaceScreen({ navigation, route }: ScreenProps<'PinPlace'>): ReactElement {
  const { returnTo, estimate } = route.params;
  const t = useTranslation();
  const city = useCity();
  const here = useCurrentLocation();
  return (
    <PinPicker
      title={t(estimate ? 'booking.pin.check' : 'booking.pin.place')}
      start={estimate ?? here.stop ?? city.centre}
      address={estimate?.address}
      end="dropoff"
      confirmLabel={t('booking.pin.confirm.place')}
      onConfirm={(pinned) => navigation.popTo(returnTo, { pinned })}
      onBack={navigation.goBack}
    />
  );
}
