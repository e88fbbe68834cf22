import { plainMoney, type Today } from '@ride/contract';
import type { ReactElement } from 'react';
import { useCityFormats } from '../city-formats';
import { Figures } from '../parts/figures';
import { DayBars } from './day-bars';

const percent = new Intl.NumberFormat('en', { style: 'percent', maximumFractionDigits: 1 });

export function DayTotals({ today }: { today: Today }): ReactElement {
  const { money, currency } = useCityFormats();
  const { rides, completed, unserved, pickupWaitS, fares, commission } = today.total;
  const major = (minorUnits: number): number => Number(plainMoney(minorUnits, currency));
  return (
    <>
      <Figures
        of={{
          'Rides requested': rides.toLocaleString('en'),
          Completed: completed.toLocaleString('en'),
          Unserved: rides > 0 ? percent.format(unserved / rides) : '–',
          'Wait for pickup': pickupWaitS === null ? '–' : `${(pickupWaitS / 60).toFixed(1)} min`,
          Fares: money(fares),
          Commission: money(commission),
        }}
      />
      {today.from < today.to && (
        <div className="op-split">
          <DayBars
            caption="Rides by day"
            today={today}
            parts={[
              { label: 'Completed', colour: '--gold', of: (day) => day.completed },
              {
                label: 'Cancelled',
                colour: '--quiet',
                of: (day) => day.rides - day.completed - day.unserved,
              },
              { label: 'Unserved', colour: '--danger', of: (day) => day.unserved },
            ]}
            describe={(day) => `${day.rides} requested, ${day.completed} completed, ${day.unserved} unserved`}
          />
          <DayBars
            caption={`Fares by day (${currency})`}
            today={today}
            parts={[
              { label: 'Commission', colour: '--text', of: (day) => major(day.commission) },
              { label: 'Drivers’ share', colour: '--gold', of: (day) => major(day.fares - day.commission) },
            ]}
            describe={(day) => `${money(day.fares)} in fares, ${money(day.commission)} commission`}
          />
        </div>
      )}
      <small className="quiet">
        A ride counts once it has ended. Fares include cancel fees, and are before refunds and waivers.
      </small>
    </>
  );
}
