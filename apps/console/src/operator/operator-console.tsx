import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { cityQuery } from '../common/page-queries';
import { BalancesPage } from './balances-page';
import { CityContext } from './city-formats';
import { ClosuresPage } from './closures/closures-page';
import { ConsoleFrame } from './console-frame';
import { DriverPage } from './drivers/driver-page';
import { DriversPage } from './drivers/drivers-page';
import { FaresPage } from './fares/fares-page';
import { ActionLogPage } from './log/action-log-page';
import { OperatorSignIn, SessionEnded } from './operator-sign-in';
import { DialogHost } from './parts/dialog-button';
import { Loaded } from './parts/loaded';
import { dropRepeatedClick } from './parts/single-clicks';
import { TypedTextGuard } from './parts/typed-text';
import { PlacesPage } from './places/places-page';
import { ReportsPage } from './reports-page';
import { ReportPage } from './reports/report-page';
import { RidePage } from './rides/ride-page';
import { RidesPage } from './rides/rides-page';
import { useOverview, type Overview } from './server-data';
import { ServicePage } from './service/service-page';
import { TodayPage } from './today/today-page';
import { UsersPage } from './users-page';
import './operator.css';

function Sections({ overview }: { overview: Overview }): ReactElement {
  return (
    <DialogHost>
      <Routes>
        <Route path="today" element={<TodayPage overview={overview} />} />
        <Route path="drivers" element={<DriversPage overview={overview} />} />
        <Route path="drivers/:userId" element={<DriverPage />} />
        <Route path="reports" element={<ReportsPage />} />
        <Route path="reports/:reportId" element={<ReportPage />} />
        <Route path="rides" element={<RidesPage overview={overview} />} />
        <Route path="rides/:rideId" element={<RidePage />} />
        <Route path="users" element={<UsersPage />} />
        <Route path="fares" element={<FaresPage />} />
        <Route path="places" element={<PlacesPage />} />
        <Route path="closures" element={<ClosuresPage />} />
        <Route path="balances" element={<BalancesPage />} />
        <Route path="service" element={<ServicePage />} />
        <Route path="log" element={<ActionLogPage />} />
        <Route path="*" element={<Navigate to="/console/today" replace />} />
      </Routes>
    </DialogHost>
  );
}

/** `overview` is null while nobody is signed in. The pages outlast a session, behind a new sign-in. */
function Session({ overview }: { overview: Overview | null }): ReactElement {
  const city = useQuery(cityQuery);
  const [latest, setLatest] = useState(overview);
  if (overview && overview !== latest) setLatest(overview);
  if (!latest) return <OperatorSignIn isDemo={city.data?.demo ?? false} />;
  return (
    <TypedTextGuard>
      <Loaded query={city}>
        {(info) => (
          <CityContext value={info}>
            <ConsoleFrame city={info} overview={latest} isSignedIn={overview !== null}>
              <Sections overview={latest} />
            </ConsoleFrame>
          </CityContext>
        )}
      </Loaded>
      {!overview && <SessionEnded />}
    </TypedTextGuard>
  );
}

export function OperatorConsole(): ReactElement {
  return (
    <div className="op" onClickCapture={dropRepeatedClick}>
      <Loaded query={useOverview()}>{(overview) => <Session overview={overview} />}</Loaded>
    </div>
  );
}
