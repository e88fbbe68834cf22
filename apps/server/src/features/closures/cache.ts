import type { StreetClosure } from '@ride/contract';
import type { Core } from '../../core/core';
import { SharedCache, type SharedCacheDeps } from '../../core/shared-cache';

/** Keeps this server's router in step with the closures in the database. */
export function cacheClosures(
  ctx: SharedCacheDeps & Pick<Core, 'city' | 'db'>,
  onChange: () => void,
): SharedCache<StreetClosure[]> {
  const read = (): Promise<StreetClosure[]> =>
    ctx.db
      .selectFrom('street_closures')
      .selectAll()
      .where((eb) => eb.or([eb('endsAt', 'is', null), eb('endsAt', '>', ctx.clock.now())]))
      .orderBy('closedAt', 'desc')
      .orderBy('id')
      .execute();
  let lines = '';
  return new SharedCache(ctx, 'closures', read, (closures) => {
    ctx.city.setClosures(closures);
    const before = lines;
    lines = closures.map(({ polyline }) => polyline).join();
    if (lines !== before) onChange();
  });
}
