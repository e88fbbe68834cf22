import type { LatLng } from '@ride/contract';
import { sql } from 'kysely';
import type { Db } from '../../database/open-database';
import { type Placeholders, precompiledForRows } from '../../database/precompiled';

interface LastPosition extends LatLng {
  id: string;
  seenAt: number;
}

const updatePositions = precompiledForRows((db, positions: Placeholders<LastPosition>[]) => {
  const rows = positions.map(({ id, lat, lng, seenAt }) => sql`(${id}, ${lat}, ${lng}, ${seenAt})`);
  const statement = sql`
    with latest (id, lat, lng, "seenAt") as (values ${sql.join(rows)})
    update driver_profiles
    set "lastLat" = cast(latest.lat as double precision),
      "lastLng" = cast(latest.lng as double precision),
      "lastSeenAt" = cast(latest."seenAt" as bigint)
    from latest
    where "userId" = latest.id and coalesce("lastSeenAt", 0) <= cast(latest."seenAt" as bigint)
  `;
  return { compile: () => statement.compile(db) };
});

/** In the order of their ids, so that two servers' batches can't deadlock. */
export function saveLastPositions(db: Db, positions: LastPosition[]): Promise<void> {
  return updatePositions(
    db,
    positions.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
  );
}
