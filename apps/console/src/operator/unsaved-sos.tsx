import type { SafetyReport } from '@ride/contract';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from './city-formats';
import { Facts } from './parts/facts';

/** All that an operator needs is here, since the server may be unable to answer anything else. */
export function UnsavedSos({ report, onDismiss }: { report: SafetyReport; onDismiss(): void }): ReactElement {
  const { clockTime } = useCityFormats();
  const { reporterName, reporterPhone, position, positionAt, rideId } = report;
  return (
    <section className="card op-stack op-urgent" role="alert">
      <h2>SOS from {reporterName ?? 'someone on a ride'}</h2>
      <p>
        The server could not store it, so it is not under Safety and goes when this page is closed. Check the
        server’s disk and database.
      </p>
      <Facts
        of={{
          Phone: reporterPhone && <a href={`tel:${reporterPhone}`}>{reporterPhone}</a>,
          Received: clockTime(report.createdAt),
          Position: position && `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`,
          'Position taken': positionAt !== null && clockTime(positionAt),
          Ride: <Link to={`/console/rides/${rideId}`}>Open the ride</Link>,
        }}
      />
      <div className="op-actions">
        <button type="button" className="button outline" onClick={onDismiss}>
          Dismiss
        </button>
      </div>
    </section>
  );
}
