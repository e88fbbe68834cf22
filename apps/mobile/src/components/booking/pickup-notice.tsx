import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { OpenSettingsButton } from '@/components/common/open-settings-button';
import { PillButton } from '@/components/common/pill-button';
import { useMapAvailable } from '@/components/map/city-map';
import { useCity } from '@/hooks/use-account';
import type { CurrentLocation } from '@/hooks/use-current-location';
import { useTranslation } from '@/hooks/use-translation';

/** Says why the rider's own position can't be the pickup. Renders nothing while it is usable or still loading. */
export function PickupNotice({ here }: { here: CurrentLocation }): ReactElement | null {
  const t = useTranslation();
  const city = useCity().name;
  const navigation = useNavigation();
  const mapAvailable = useMapAvailable();
  if (here.state === 'ready' || here.state === 'locating') return null;
  if (here.state === 'vague' || here.state === 'old') {
    const placePin = (): void => navigation.navigate('SetOnMap', { editing: 'pickup' });
    return (
      <Notice icon="map-marker-radius-outline" text={t(`stops.${here.state}`)}>
        {mapAvailable && (
          <PillButton kind="tinted" size="small" label={t('stops.placePin')} onPress={placePin} />
        )}
      </Notice>
    );
  }
  return (
    <Notice icon="map-marker-off-outline" text={t(`booking.here.${here.state}`, { city })}>
      {here.state === 'denied' && <OpenSettingsButton />}
    </Notice>
  );
}
