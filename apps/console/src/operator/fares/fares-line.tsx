import type { FareFigures } from '@ride/contract';
import type { ReactElement } from 'react';
import { useCityFormats } from '../city-formats';

export function FaresLine({ fares }: { fares: FareFigures }): ReactElement {
  const { money } = useCityFormats();
  return (
    <small>
      Base {money(fares.base)}, {money(fares.perKm)} a kilometre, {money(fares.perMin)} a minute, minimum{' '}
      {money(fares.minimum)}, cancel fee {money(fares.cancelFee)}, top surge {fares.surgeCap}×, commission{' '}
      {fares.commissionBp / 100}%
    </small>
  );
}
