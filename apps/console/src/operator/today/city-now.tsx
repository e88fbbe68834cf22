import type { Today } from '@ride/contract';
import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { RouteMap } from '../../common/route-map';
import { useCity } from '../city-formats';
import { driverPath } from '../parts/user-link';
import { Legend } from './legend';

const ridePath = (rideId: string): string => `/console/rides/${rideId}`;

/** From the bottom of the map up. */
const kinds = [
  { kind: 'unserved', label: 'unserved', colour: '--danger', pathTo: ridePath },
  { kind: 'free', label: 'free', colour: '--success', pathTo: driverPath },
  { kind: 'underWay', label: 'on a ride', colour: '--gold', pathTo: ridePath },
  { kind: 'searching', label: 'searching', colour: '--text', pathTo: ridePath },
] as const;

export function CityNow({ today: { map, driversOnline } }: { today: Today }): ReactElement {
  const navigate = useNavigate();
  const dots = kinds.flatMap(({ kind, colour, pathTo }) =>
    map[kind].map(({ id, ...dot }) => ({
      ...dot,
      colour,
      onOpen: id ? () => void navigate(pathTo(id)) : undefined,
    })),
  );
  const labelled = kinds.map(({ kind, label, colour }) => ({
    colour,
    // The map has only the latest of these, and the whole count is under the totals.
    label: kind === 'unserved' ? 'Unserved pickups' : `${sum(map[kind], (dot) => dot.count)} ${label}`,
  }));
  return (
    <section className="card op-stack">
      <h2>{driversOnline === 1 ? '1 driver' : `${driversOnline.toLocaleString('en')} drivers`} online</h2>
      <RouteMap centre={useCity().centre} dots={dots} />
      <Legend of={[...labelled.slice(1), labelled[0]]} />
    </section>
  );
}
