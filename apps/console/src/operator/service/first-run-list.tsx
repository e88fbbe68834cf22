import './first-run.css';

import type { FirstRun } from '@ride/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router';
import { CityContext } from '../city-formats';
import { ChangeButton } from '../parts/change-button';
import { Tag } from '../parts/tag';
import { operatorApi, operatorQuery } from '../server-data';

const POLL_MS = 60_000;

export function useFirstRun(): UseQueryResult<FirstRun> {
  return useQuery({
    ...operatorQuery('first-run'),
    queryFn: () => operatorApi.getFirstRun(),
    refetchInterval: POLL_MS,
  });
}

/** A service can run without mail, so only mail that fails counts. */
export function stepsLeft({ mail, startingFaresApply: _, ...steps }: FirstRun): number {
  return Object.values(steps).filter((isDone) => !isDone).length + Number(mail === 'failing');
}

interface StepProps {
  title: string;
  isDone: boolean;
  state?: string;
  /** What to do about it. */
  children: ReactNode;
}

function Step({ title, isDone, state = isDone ? 'Done' : 'To do', children }: StepProps): ReactElement {
  return (
    <li className={isDone ? 'done' : undefined}>
      <h3>
        {title} <Tag alarming={state === 'Failing'}>{state}</Tag>
      </h3>
      {!isDone && children}
    </li>
  );
}

const mailStates = { working: 'Working', failing: 'Failing', off: 'Off' };

/** The steps to opening a service, each with its state. */
export function FirstRunList({ steps }: { steps: FirstRun }): ReactElement {
  const { emergencyNumber: number = '' } = use(CityContext) ?? {};
  return (
    <section className="card op-stack" aria-labelledby="first-run">
      <h2 id="first-run">{stepsLeft(steps) > 0 ? 'Before you open' : 'Ready to open'}</h2>
      <ol className="op-first-run">
        <Step title="Fares" isDone={steps.fares}>
          <p>
            {steps.startingFaresApply ? 'An option has the starting figures' : 'Nobody can book an option'}{' '}
            until you <Link to="/console/fares">confirm its fares</Link>.
          </p>
        </Step>
        <Step title={`Emergency number: ${number}`} isDone={steps.emergencyNumber}>
          <p>
            SOS dials it. If it is wrong, correct <code>emergencyNumber</code> in the city’s{' '}
            <code>settings.json</code> and restart.
          </p>
          <div className="op-actions">
            <ChangeButton
              label={`${number} is right`}
              send={() => operatorApi.confirmEmergencyNumber({ number })}
            />
          </div>
        </Step>
        <Step title="Support contact" isDone={steps.supportContact}>
          <p>
            Riders and drivers can’t reach you until you{' '}
            <Link to="/console/service">give a phone or email</Link>.
          </p>
        </Step>
        <Step title="Privacy policy" isDone={steps.privacyPolicy}>
          <p>
            People see only what the app collects until you{' '}
            <Link to="/console/service">publish a policy</Link>.
          </p>
        </Step>
        <Step title="Mail" isDone={steps.mail === 'working'} state={mailStates[steps.mail]}>
          {steps.mail === 'failing' ? (
            <p>
              Nobody can confirm an address or reset a password. Check <code>SMTP_URL</code>; the server’s log
              has the cause.
            </p>
          ) : (
            <p>
              Optional. Without <code>SMTP_URL</code>, addresses are not confirmed, and you issue reset links
              under Users.
            </p>
          )}
        </Step>
        <Step title="A first driver" isDone={steps.firstDriver}>
          <p>
            Drivers apply in the app, under Account. Then <Link to="/console/drivers">approve one</Link>.
          </p>
        </Step>
      </ol>
      <p>
        Give riders and drivers this address: <a href="/app/">{location.origin}/app/</a>
      </p>
    </section>
  );
}
