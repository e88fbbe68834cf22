import { openLiveLink } from '@ride/client';
import type { CityInfo } from '@ride/contract';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Link, NavLink } from 'react-router';
import { authCall } from '../common/auth-call';
import { ChangeButton } from './parts/change-button';
import { useReload, type Overview } from './server-data';

const COUNT_CEILING = 100;

/** Reloads when a report is raised, and on each connect for those missed. False while the link is down. */
function useLiveReports(): boolean {
  const reload = useReload();
  const [live, setLive] = useState(true);
  useEffect(() => {
    const refresh = (): void => void reload();
    const link = openLiveLink(
      { baseUrl: location.origin, onSignedOut: refresh },
      { 'report.raised': refresh, snapshot: refresh, connection: setLive },
    );
    return () => link.close();
  }, [reload]);
  return live;
}

async function signOut(): Promise<void> {
  await authCall('/auth/sign-out', {});
  // A fresh page holds nobody's records in memory.
  location.assign('/console');
}

interface ConsoleFrameProps {
  city: CityInfo;
  overview: Overview;
  children: ReactNode;
}

export function ConsoleFrame({ city, overview, children }: ConsoleFrameProps): ReactElement {
  const live = useLiveReports();
  const sections = [
    { path: 'drivers', label: 'Drivers', waiting: overview.pendingDrivers },
    { path: 'reports', label: 'Safety', waiting: overview.openReports },
    { path: 'rides', label: 'Rides', waiting: overview.flaggedRides + overview.feesToRefund },
    { path: 'users', label: 'Users' },
    { path: 'fares', label: 'Fares' },
    { path: 'balances', label: 'Balances' },
    { path: 'log', label: 'Action log' },
  ];
  return (
    <div className="op-frame">
      <aside className="op-side">
        <p className="op-city">
          <strong>{city.name}</strong> Operator console
        </p>
        <nav aria-label="Console">
          {sections.map(({ path, label, waiting = 0 }) => (
            <NavLink key={path} to={`/console/${path}`}>
              {label}{' '}
              {waiting > 0 && <span className="op-count">{waiting < COUNT_CEILING ? waiting : '99+'}</span>}
            </NavLink>
          ))}
        </nav>
        <p className="quiet op-zone">Times are in {city.timeZone}</p>
        <ChangeButton label="Sign out" send={signOut} />
      </aside>
      <main className="op-stack">
        {overview.openSos > 0 && (
          <p className="op-problem op-sos" role="alert">
            <strong>
              {overview.openSos === 1 ? 'An SOS is open.' : `${overview.openSos} SOS alerts are open.`}
            </strong>
            <Link to="/console/reports">See who needs help</Link>
          </p>
        )}
        {!live && (
          <p className="notice" role="status">
            Reconnecting. New safety reports may arrive late.
          </p>
        )}
        {!overview.faresConfirmed && (
          <p className="notice">
            Some fares are not confirmed yet. <Link to="/console/fares">Check the fare tables</Link>
          </p>
        )}
        {children}
      </main>
    </div>
  );
}
