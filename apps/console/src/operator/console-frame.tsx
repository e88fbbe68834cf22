import type { ServiceInfo } from '@ride/contract';
import { sum } from 'd3-array';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Link, NavLink, ScrollRestoration, useMatch } from 'react-router';
import { Count } from './parts/count';
import { TabAlertContext } from './parts/page-head';
import type { Overview } from './server-data';
import { stepsLeft, useFirstRun } from './service/first-run-list';
import { SignOutButton } from './sign-out-button';
import { useSosWatch } from './sos-watch';
import { UnsavedSos } from './unsaved-sos';

function tabAlerts(openSos: number, isSignedIn: boolean, isCutOff: boolean): string[] {
  const alerts = [
    openSos > 0 && `🚨 SOS (${openSos})`,
    !isSignedIn && '⚠️ Signed out',
    isCutOff && '⚠️ No connection',
  ];
  return alerts.filter((alert) => alert !== false);
}

interface ConsoleFrameProps {
  city: ServiceInfo;
  overview: Overview;
  isSignedIn: boolean;
  children: ReactNode;
}

export function ConsoleFrame({ city, overview, isSignedIn, children }: ConsoleFrameProps): ReactElement {
  const { isCutOff, isMuted, unsaved, dismiss } = useSosWatch(overview.openSos, isSignedIn);
  const isOnFares = useMatch('/console/fares') !== null;
  const firstRun = useFirstRun().data;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sections = [
    { path: 'today', label: 'Today' },
    { path: 'drivers', label: 'Drivers', waiting: overview.pendingDrivers + overview.expiringLicences },
    { path: 'reports', label: 'Safety', waiting: overview.openReports },
    {
      path: 'rides',
      label: 'Rides',
      waiting: overview.flaggedRides + overview.feesToRefund + overview.lowRatings,
    },
    { path: 'users', label: 'Users' },
    { path: 'fares', label: 'Fares' },
    { path: 'places', label: 'Places' },
    { path: 'closures', label: 'Closed streets' },
    { path: 'balances', label: 'Balances' },
    { path: 'service', label: 'Service', waiting: firstRun && stepsLeft(firstRun) },
    { path: 'log', label: 'Action log' },
  ];
  return (
    <div className="op-frame">
      <aside className="op-side" data-open={isMenuOpen || undefined}>
        <p className="op-city">
          <strong>{city.service.name}</strong> <span>Operator console, {city.name}</span>
        </p>
        <button
          type="button"
          className="button outline op-menu"
          aria-expanded={isMenuOpen}
          onClick={() => setIsMenuOpen(!isMenuOpen)}
        >
          Menu <Count of={sum(sections, ({ waiting }) => waiting)} />
        </button>
        <nav aria-label="Console">
          {sections.map(({ path, label, waiting = 0 }) => (
            <NavLink key={path} to={`/console/${path}`} onClick={() => setIsMenuOpen(false)}>
              {label} <Count of={waiting} />
            </NavLink>
          ))}
        </nav>
        <p className={isMuted ? 'op-sound muted' : 'op-sound quiet'}>
          {isMuted ? 'Click to allow the SOS sound' : 'The SOS sound is on'}
        </p>
        <p className="quiet op-zone">Times are in {city.timeZone}</p>
        <SignOutButton />
      </aside>
      <main className="op-stack">
        <ScrollRestoration />
        <div className="op-alerts">
          {unsaved.map((report) => (
            <UnsavedSos key={report.reporterId} report={report} onDismiss={() => dismiss(report)} />
          ))}
          {overview.openSos > 0 && (
            <p className="op-problem op-sos" role="alert">
              <strong>
                {overview.openSos === 1 ? 'An SOS is open.' : `${overview.openSos} SOS alerts are open.`}
              </strong>
              <Link to="/console/reports">See who needs help</Link>
            </p>
          )}
          {isCutOff && (
            <p className="op-problem" role="alert">
              No connection to the server, so no SOS can reach this console. Reconnecting…
            </p>
          )}
        </div>
        {firstRun?.mail === 'failing' && (
          <p className="op-problem" role="alert">
            Mail is failing, so nobody can confirm an address or reset a password.
            <Link to="/console/service">What to check</Link>
          </p>
        )}
        {!overview.faresConfirmed && !isOnFares && (
          <p className="notice">
            Some fares are not confirmed yet
            {firstRun?.startingFaresApply === false && ', so those rides can’t be booked'}.{' '}
            <Link to="/console/fares">Check the fare tables</Link>
          </p>
        )}
        <TabAlertContext value={tabAlerts(overview.openSos + unsaved.length, isSignedIn, isCutOff)}>
          {children}
        </TabAlertContext>
      </main>
    </div>
  );
}
