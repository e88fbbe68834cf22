import { type FareBreakdown, NO_SURGE_BP, type Rates, type TripSize } from '@ride/contract';
import type { ReactElement } from 'react';

import { Divider } from '@/components/common/card';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';

import { AmountLine } from './amount-line';

interface Props {
  fare: FareBreakdown;
  rates: Rates;
  size: TripSize;
  surgeBp: number;
  currency: string;
  totalLabel: string;
  /** Whether the fare's adjustment is a part that still waits for an operator. */
  isHeld?: boolean;
}

/** A fare's lines, which add up to its total. Those that are zero by rule are left out. */
export function FareLines({ fare, rates, size, surgeBp, currency, totalLabel, isHeld }: Props): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const money = (amount: number): string => format.money(amount, currency);
  return (
    <>
      <AmountLine label={t('booking.fare.base')} amount={money(fare.base)} />
      <AmountLine
        label={t('booking.fare.distance')}
        note={t('booking.fare.distanceRate', {
          distance: format.billedDistance(size.distanceM),
          rate: money(rates.perKm),
        })}
        amount={money(fare.distance)}
      />
      <AmountLine
        label={t('booking.fare.time')}
        note={t('booking.fare.timeRate', {
          time: format.stopwatch(size.durationS * 1000),
          rate: money(rates.perMin),
        })}
        amount={money(fare.time)}
      />
      {fare.minimumTopUp > 0 && (
        <AmountLine
          label={t('booking.fare.minimumTopUp')}
          note={t('booking.fare.minimum', { amount: money(rates.minimum) })}
          amount={money(fare.minimumTopUp)}
        />
      )}
      {fare.surge > 0 && (
        <AmountLine
          label={t('booking.fare.surge', { factor: format.exact(surgeBp / NO_SURGE_BP) })}
          note={t('booking.fare.surgeRate', {
            percent: format.exact((surgeBp - NO_SURGE_BP) / 100),
            amount: money(fare.base + fare.distance + fare.time + fare.minimumTopUp),
          })}
          amount={money(fare.surge)}
        />
      )}
      {fare.capReduction < 0 && (
        <AmountLine label={t('booking.fare.capReduction')} amount={money(fare.capReduction)} />
      )}
      {Boolean(fare.rounding) && (
        <AmountLine label={t('booking.fare.rounding')} amount={money(fare.rounding)} />
      )}
      {fare.adjustment !== undefined && (
        <AmountLine
          label={t(isHeld ? 'fairPlay.fare.heldLine' : 'fairPlay.fare.correctedLine')}
          amount={money(fare.adjustment)}
        />
      )}
      <Divider />
      <AmountLine strong label={totalLabel} amount={money(fare.total)} />
    </>
  );
}
