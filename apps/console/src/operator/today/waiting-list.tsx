import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Count } from '../parts/count';
import type { Overview } from '../server-data';

export function WaitingList({ overview }: { overview: Overview }): ReactElement {
  const queues = [
    { label: 'Open safety reports', path: 'reports', count: overview.openReports },
    { label: 'Low ratings', path: 'rides?show=ratings', count: overview.lowRatings },
    { label: 'Applications', path: 'drivers', count: overview.pendingDrivers },
    { label: 'Flagged rides', path: 'rides?show=flagged', count: overview.flaggedRides },
    { label: 'Fees to refund', path: 'rides?show=refunds', count: overview.feesToRefund },
    { label: 'Licences running out', path: 'drivers?show=expiring', count: overview.expiringLicences },
  ];
  // Every line stays, so that none moves under the pointer.
  return (
    <section className="card op-stack">
      <h2>Waiting for you</h2>
      <ul className="op-waiting">
        {queues.map(({ label, path, count }) => (
          <li key={path}>
            <Link to={`/console/${path}`}>
              {label} {count > 0 ? <Count of={count} /> : <span className="quiet">None</span>}
            </Link>
          </li>
        ))}
      </ul>
    </section>
  );
}
