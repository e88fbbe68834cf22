import { type City, SLOWDOWN_WINDOW_MS, type SpeedModel, type Traffic } from '@ride/city';
import type { Core } from '../../core/core';
import { SharedCache, type SharedCacheDeps } from '../../core/shared-cache';
import type { Db } from '../../database/open-database';
import type { TrafficRow } from '../../database/tables/traffic';
import { readSpeeds, readTraffic } from './stored-speeds';

export type KnownTraffic = Pick<TrafficRow, 'speedsVersion' | 'slowdown' | 'slowdownAt'> & {
  speeds: SpeedModel;
};

/** The speeds are large, so they are read only if they are newer than those known. */
export async function readKnownTraffic(db: Db, known?: KnownTraffic): Promise<KnownTraffic> {
  const { speedsVersion, slowdown, slowdownAt } = await readTraffic(db);
  const speeds = known?.speedsVersion === speedsVersion ? known.speeds : await readSpeeds(db, 'current');
  return { speedsVersion, slowdown, slowdownAt, speeds };
}

export function trafficAt({ speeds, slowdown, slowdownAt }: KnownTraffic, at: number): Traffic {
  return { at, speeds, slowdown: Math.abs(at - slowdownAt) < SLOWDOWN_WINDOW_MS ? slowdown : 1 };
}

/** What the service has learned, as every server keeps it in memory. */
export class LiveTraffic extends SharedCache<KnownTraffic> {
  constructor(private readonly deps: SharedCacheDeps & Pick<Core, 'db'>) {
    let known: KnownTraffic | undefined;
    super(deps, 'traffic', async () => (known = await readKnownTraffic(deps.db, known)));
  }

  /** The city with every route timed by the server's clock and speeds, so that no caller can use another. */
  timing(city: City): City {
    const traffic = (at = this.deps.clock.now()): Traffic => trafficAt(this.value, at);
    return {
      ...city,
      route: (vehicle, from, to, options) =>
        city.route(vehicle, from, to, { ...options, ...traffic(options?.at) }),
      table: (vehicle, sources, to, options) => city.table(vehicle, sources, to, traffic(options?.at)),
    };
  }
}
