import type { LatLng } from '@ride/contract';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/app-text';
import { useCity } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { usePickupEtas } from '@/hooks/use-nearby';
import { useTranslation } from '@/hooks/use-translation';

/** Such as "Bike 3 min · no cars". */
export function WhatsNear({ point }: { point: LatLng }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const city = useCity();
  const etas = usePickupEtas(point);

  function summary(): string {
    if (!etas) return city.name;
    if (etas.every(({ etaS }) => etaS === null)) return t('booking.home.noDriversNear');
    const parts = [
      ...etas.flatMap(({ vehicleType, etaS }) =>
        etaS === null ? [] : `${t(`common.vehicle.${vehicleType}`)} ${format.duration(etaS)}`,
      ),
      ...etas.flatMap(({ vehicleType, etaS }) => (etaS === null ? t(`options.none.${vehicleType}`) : [])),
    ];
    return parts.join(' · ');
  }

  return (
    <AppText kind="small" tone="quiet">
      {summary()}
    </AppText>
  );
}
