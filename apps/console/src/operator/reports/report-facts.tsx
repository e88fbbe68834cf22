import { type SafetyReport, timing } from '@ride/contract';
import { formatDistanceStrict } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from '../city-formats';
import { Facts } from '../parts/facts';
import { UserLink } from '../parts/user-link';

/** An old position must not pass for where the person is now. */
function PositionAge({ at, raisedAt }: { at: number; raisedAt: number }): ReactElement {
  const { clockTime } = useCityFormats();
  if (raisedAt - at <= timing.reachableMs) return <>{clockTime(at)}</>;
  if (raisedAt - at >= millisecondsInDay) return <strong>A day or more before the SOS, or not known</strong>;
  return (
    <strong>
      {clockTime(at)}, {formatDistanceStrict(at, raisedAt)} before the SOS
    </strong>
  );
}

const dial = (phone: string | null): ReactNode =>
  phone && (
    <a className="op-whole" href={`tel:${phone}`}>
      {phone}
    </a>
  );

function Party({
  id,
  name,
  phone,
  asDriver,
}: NonNullable<SafetyReport['rider']> & { asDriver?: boolean }): ReactElement {
  return (
    <>
      <UserLink id={id} name={name} asDriver={asDriver} /> {phone && <>· {dial(phone)}</>}
    </>
  );
}

export function ReportFacts({ report }: { report: SafetyReport }): ReactElement {
  const { dateTime, clockTime } = useCityFormats();
  const { position, positionAt, rideId, rider, driver, reporterRole, repeatedAt } = report;
  const reporter = { id: report.reporterId, name: report.reporterName, phone: report.reporterPhone };
  return (
    <Facts
      of={{
        [reporterRole ? `From the ${reporterRole}` : 'From']: (
          <Party {...reporter} asDriver={reporterRole === 'driver'} />
        ),
        'Emergency contact': report.category === 'sos' && (dial(report.emergencyContact) ?? 'None saved'),
        Rider: reporterRole === 'driver' && rider && <Party {...rider} />,
        'Driver then': reporterRole === 'rider' && driver && <Party {...driver} asDriver />,
        'Plate then': driver?.plate && <span className="op-plate">{driver.plate}</span>,
        // In one row, so that a repeat does not move what is below.
        Raised: (
          <>
            {dateTime(report.createdAt)}
            {repeatedAt !== null && <strong> · Sent again {clockTime(repeatedAt)}</strong>}
          </>
        ),
        Position: position && `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`,
        'Position taken': positionAt !== null && (
          <PositionAge at={positionAt} raisedAt={repeatedAt ?? report.createdAt} />
        ),
        Answer: report.answer && <span className="op-typed">{report.answer}</span>,
        Ride: rideId && <Link to={`/console/rides/${rideId}`}>Open the ride</Link>,
      }}
    />
  );
}
