import './shared-trip.css';

import { isActive, isRefusal, type SharedTrip } from '@ride/contract';
import { interpolate } from '@ride/locales';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';

import { NarrowPage, WaitingPage, Wordmark } from '../common/page-frame';
import { publicApi } from '../common/public-api';
import { RouteMap } from '../common/route-map';
import { locale, messages } from '../locales';

const POLL_MS = 3000;
const STALE_FIX_MS = 30_000;

const words = messages.trip;
const clock = new Intl.DateTimeFormat(locale, { timeStyle: 'short' });

const isGone = (error: Error | null): boolean => isRefusal(error, 'not_found', 'invalid_input');

function DriverLine({ trip: { driver, vehicleType } }: { trip: SharedTrip }): ReactElement | null {
  if (!driver) return null;
  return (
    <div className="trip-driver">
      <div>
        <strong>{driver.name}</strong>
        <p className="quiet">
          {words.vehicles[vehicleType]} · {driver.make}
        </p>
      </div>
      <span className="trip-plate">{driver.plate}</span>
    </div>
  );
}

function Progress({
  trip: { location: fix, serverTime, status },
}: {
  trip: SharedTrip;
}): ReactElement | null {
  if (!fix) return null;
  if (serverTime - fix.at > STALE_FIX_MS)
    return <p className="notice">{interpolate(words.lastSeen, { time: clock.format(fix.at) })}</p>;
  if (fix.etaS === null || status === 'driver_arrived') return null;
  const minutes = Math.max(1, Math.round(fix.etaS / 60));
  return <p className="trip-eta">{interpolate(words.minutesLeft, { minutes })}</p>;
}

export function SharedTripPage(): ReactElement {
  const { token = '' } = useParams();
  const {
    data: trip,
    error,
    refetch,
  } = useQuery({
    queryKey: ['shared-trip', token],
    queryFn: () => publicApi.getSharedTrip({ token }),
    retry: false,
    refetchInterval: ({ state }) =>
      isGone(state.error) || (state.data && !isActive(state.data.status)) ? false : POLL_MS,
  });

  if (isGone(error)) return <NarrowPage title={words.gone} lead={words.goneText} />;
  if (!trip) return <WaitingPage failed={!!error} onRetry={refetch} />;
  if (!isActive(trip.status)) {
    return (
      <NarrowPage
        title={words.statuses[trip.status]}
        lead={`${interpolate(words.title, { rider: trip.riderName })}. ${words.ended}`}
      >
        <DriverLine trip={trip} />
      </NarrowPage>
    );
  }
  return (
    <main className="trip">
      <RouteMap
        polyline={trip.route?.polyline}
        pickup={trip.pickup}
        dropoff={trip.dropoff}
        position={trip.location}
      />
      <section className="trip-panel">
        <header>
          <p className="quiet">{interpolate(words.title, { rider: trip.riderName })}</p>
          <h1 aria-live="polite">{words.statuses[trip.status]}</h1>
          {error ? (
            <p className="notice" role="status">
              {words.reconnecting}
            </p>
          ) : (
            <Progress trip={trip} />
          )}
        </header>
        <DriverLine trip={trip} />
        <dl className="trip-stops">
          {(['pickup', 'dropoff'] as const).map((end) => (
            <div key={end} className={`trip-${end}`}>
              <dt className="quiet">{words[end]}</dt>
              <dd>{trip[end]?.address}</dd>
            </div>
          ))}
        </dl>
        <Wordmark />
      </section>
    </main>
  );
}
