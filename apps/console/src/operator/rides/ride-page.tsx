import { rideNumber, type RideRecord, type SafetyReport, type TripSize } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { useCityFormats } from '../city-formats';
import { optionName } from '../fares/ride-options';
import { Facts } from '../parts/facts';
import { LinkedAccounts } from '../parts/linked-accounts';
import { Loaded } from '../parts/loaded';
import { PageHead } from '../parts/page-head';
import { UserLink } from '../parts/user-link';
import { RideRatings } from '../ratings/ride-ratings';
import { humanize } from '../labels';
import { ReportCard } from '../reports/report-card';
import { FlagTags } from './flag-tags';
import { RideAdjustments } from './ride-account';
import { RideActions } from './ride-actions';
import { RideHistory } from './ride-history';
import { RideMap, rideRecordQuery } from './ride-map';
import { RideMoney } from './ride-money';

function tripLength({ distanceM, durationS }: TripSize): string {
  return `${(distanceM / 1000).toFixed(1)} km, ${Math.round(durationS / 60)} min`;
}

const sosFirst = (a: SafetyReport, b: SafetyReport): number =>
  Number(b.category === 'sos') - Number(a.category === 'sos');

function RideSummary({ record }: { record: RideRecord }): ReactElement {
  const { dateTime } = useCityFormats();
  const { ride, actual } = record;
  const { driver } = ride;
  return (
    <section className="card op-split">
      <div className="op-stack">
        <h2>
          {humanize(ride.status)} <FlagTags flags={record.flags} />
        </h2>
        <Facts
          of={{
            Requested: dateTime(ride.requestedAt),
            From: (record.firstPickup ?? ride.pickup).address,
            'Changed driver at': record.firstPickup && ride.pickup.address,
            To: ride.dropoff.address,
            Rider: <UserLink id={record.riderId} name={ride.rider.name} />,
            Driver: driver && <UserLink asDriver id={record.driverId} name={driver.name} />,
            Vehicle: [optionName(ride.option), driver?.make, driver?.colour, driver?.plate]
              .filter(Boolean)
              .join(' · '),
            Planned: tripLength(ride.planned),
            Driven:
              actual && `${tripLength(actual)}${actual.trusted ? '' : ' (routed, as the GPS was too poor)'}`,
            'Cancelled by': ride.cancelledBy && humanize(ride.cancelledBy),
            Reason: ride.cancelReason && humanize(ride.cancelReason),
            'Ride number': rideNumber(ride.id),
            'Ride id': ride.id,
          }}
        />
        {record.flags.includes('returning_user') && <LinkedAccounts userId={record.riderId} />}
        <RideActions record={record} />
      </div>

      <RideMap record={record} sos={record.reports.findLast(({ position }) => position)?.position} />
    </section>
  );
}

export function RidePage(): ReactElement {
  const { rideId = '' } = useParams();
  const query = useQuery(rideRecordQuery(rideId));
  return (
    <>
      <PageHead title="Ride" />
      <Loaded query={query}>
        {(record) => (
          <>
            <RideSummary record={record} />
            {record.ride.status === 'completed' && <RideRatings rideId={rideId} />}
            {record.reports.toSorted(sosFirst).map((report) => (
              <ReportCard key={report.id} report={report} />
            ))}
            <RideMoney record={record} />
            <RideAdjustments record={record} />
            <RideHistory record={record} />
          </>
        )}
      </Loaded>
    </>
  );
}
