import { isActive } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import type { RidesDeps } from './deps';

/** Long enough for whoever was following to see that the trip ended well. */
const LINK_OUTLIVES_RIDE_MS = 24 * 60 * 60 * 1000;

export const tokenColumns = { rider: 'riderShareToken', driver: 'driverShareToken' } as const;

export function hasLinkExpired(ride: RideRow, now: number): boolean {
  const endedAt = ride.completedAt ?? ride.cancelledAt ?? ride.requestedAt;
  return !isActive(ride.status) && now > endedAt + LINK_OUTLIVES_RIDE_MS;
}

/** A side's trip link, while it works. */
export function tripLinkOf(ctx: RidesDeps, ride: RideRow, side: keyof typeof tokenColumns): string | null {
  const token = ride[tokenColumns[side]];
  return token && !hasLinkExpired(ride, ctx.clock.now()) ? `${ctx.site.origin}/trip/${token}` : null;
}
