import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { ActionLogPage } from './action-log-page';
import { BalancesPage } from './balances-page';
import { CityContext } from './city-formats';
import { ConsoleFrame } from './console-frame';
import { DriversPage } from './drivers/drivers-page';
import { FaresPage } from './fares/fares-page';
import { OperatorSignIn } from './operator-sign-in';
import { Loaded } from './parts/loaded';
import { ReportsPage } from './reports-page';
import { RidePage } from './rides/ride-page';
import { RidesPage } from './rides/rides-page';
import { operatorApi, useOverview, type Overview } from './server-data';
import { UsersPage } from './users-page';
import './operator.css';

function SignedIn({ overview }: { overview: Overview }): ReactElement {
  const city = useQuery({ queryKey: ['city'], queryFn: () => operatorApi.getCity(), staleTime: Infinity });
  return (
    <Loaded query={city}>
      {(info) => (
        <CityContext value={info}>
          <ConsoleFrame city={info} overview={overview}>
            <Routes>
              <Route path="drivers" element={<DriversPage />} />
              <Route path="reports" element={<ReportsPage />} />
              <Route path="rides" element={<RidesPage overview={overview} />} />
              <Route path="rides/:rideId" element={<RidePage />} />
              <Route path="users" element={<UsersPage />} />
              <Route path="fares" element={<FaresPage />} />
              <Route path="balances" element={<BalancesPage />} />
              <Route path="log" element={<ActionLogPage />} />
              <Route path="*" element={<Navigate to="/console/drivers" replace />} />
            </Routes>
          </ConsoleFrame>
        </CityContext>
      )}
    </Loaded>
  );
}

export function OperatorConsole(): ReactElement {
  return (
    <div className="op">
      <Loaded query={useOverview()}>
        {(overview) => (overview ? <SignedIn overview={overview} /> : <OperatorSignIn />)}
      </Loaded>
    </div>
  );
}
