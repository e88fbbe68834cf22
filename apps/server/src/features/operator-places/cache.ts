import { isDeepStrictEqual } from 'node:util';
import type { OperatorPlace } from '@ride/contract';
import type { Core } from '../../core/core';
import { SharedCache, type SharedCacheDeps } from '../../core/shared-cache';

export function toPlace(row: Omit<OperatorPlace, 'otherNames'> & { otherNames: string }): OperatorPlace {
  return { ...row, otherNames: JSON.parse(row.otherNames) as string[] };
}

/** The operator's places in memory, by name, so that a search reads nothing from the database. */
export function cacheOperatorPlaces(
  ctx: SharedCacheDeps & Pick<Core, 'city' | 'db'>,
): SharedCache<OperatorPlace[]> {
  let known: OperatorPlace[] = [];
  return new SharedCache(ctx, 'operator-places', async () => {
    const rows = await ctx.db.selectFrom('operator_places').selectAll().orderBy('id').execute();
    const places = rows.map(toPlace).sort((a, b) => a.name.localeCompare(b.name));
    // The city keeps its index for as long as it is given the same array. Build it now, and not in a rider's search.
    if (isDeepStrictEqual(places, known)) return known;
    ctx.city.search('', { operatorPlaces: places });
    return (known = places);
  });
}
