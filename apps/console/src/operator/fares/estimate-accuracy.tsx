import { decimalsOf, type EstimatedRide } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';
import { mean, median } from 'd3-array';
import type { ReactElement } from 'react';
import { useCityFormats } from '../city-formats';
import { Figures } from '../parts/figures';
import { Loaded } from '../parts/loaded';
import { operatorApi, operatorQuery } from '../server-data';
import { ScatterPlot } from './scatter-plot';
import './estimate-accuracy.css';

const percent = (share = 0): string => `${Math.round(share * 100)}%`;
const minutes = (seconds: number): string => `${Math.round(seconds / 60)} min`;

function timeAgainstEstimate(rides: EstimatedRide[]): string {
  const multiple = median(rides, ({ actualS, estimatedS }) => actualS / Math.max(1, estimatedS)) ?? 1;
  const difference = percent(Math.abs(multiple - 1));
  if (difference === '0%') return 'On time';
  return `${difference} ${multiple > 1 ? 'longer' : 'shorter'}`;
}

function Outcomes({ rides }: { rides: EstimatedRide[] }): ReactElement {
  const { money, currency } = useCityFormats();
  const unit = 10 ** decimalsOf(currency);
  const time = timeAgainstEstimate(rides);
  const close = percent(
    mean(rides, ({ estFare, finalFare }) => Number(Math.abs(finalFare - estFare) <= estFare / 10)),
  );
  const atCap = percent(mean(rides, (ride) => Number(ride.atCap)));
  return (
    <>
      <p className="quiet">
        {rides.length === 1 ? 'The only completed ride' : `The latest ${rides.length} completed rides`} with
        an unchanged route. A dot on the solid line came true.
      </p>
      <Figures
        of={{
          'The median trip, against its estimate': time,
          'Fares within 10% of the estimate': close,
          'Fares at the cap': atCap,
        }}
      />
      <div className="op-split">
        <ScatterPlot
          caption="Time, in minutes"
          summary={`Trip times against their estimates. The median trip: ${time.toLowerCase()}.`}
          dots={rides.map(({ rideId, estimatedS, actualS }) => ({
            id: rideId,
            estimate: estimatedS / 60,
            outcome: actualS / 60,
            title: `Estimated ${minutes(estimatedS)}, took ${minutes(actualS)}`,
          }))}
        />
        <ScatterPlot
          caption={`Fare, in ${currency}`}
          summary={`Fares against their estimates. ${close} were within 10%, and ${atCap} at the cap.`}
          limit={{ multiple: 1.2, label: 'Cap' }}
          dots={rides.map(({ rideId, estFare, finalFare, atCap: isMarked }) => ({
            id: rideId,
            estimate: estFare / unit,
            outcome: finalFare / unit,
            isMarked,
            title: `Estimated ${money(estFare)}, cost ${money(finalFare)}`,
          }))}
        />
      </div>
    </>
  );
}

export function EstimateAccuracy(): ReactElement {
  const outcomes = useQuery({
    ...operatorQuery('ride-outcomes'),
    queryFn: () => operatorApi.listRideOutcomes(),
  });
  return (
    <section className="card op-stack" aria-labelledby="estimate-accuracy">
      <h2 id="estimate-accuracy">Estimates and outcomes</h2>
      <Loaded query={outcomes}>
        {({ rides }) =>
          rides.length > 0 ? (
            <Outcomes rides={rides} />
          ) : (
            <p className="quiet">
              Once rides have been completed, this shows how close their estimates came.
            </p>
          )
        }
      </Loaded>
    </section>
  );
}
