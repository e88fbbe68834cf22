import { Refusal } from '@ride/contract';
import type { MeasuredTrack, TrackPing } from '../city';
import type { Router } from '../routing/router';
import { inOrder, plausiblePings } from './clean-track';

export function measureTrack(router: Router, pings: readonly TrackPing[]): MeasuredTrack {
  const kept = plausiblePings(inOrder(pings));
  if (kept.length === 0) throw new Refusal('no_route');
  const route = router.route(kept[0], kept[kept.length - 1]);
  return { distanceM: route.distanceM, polyline: route.polyline(), trusted: false };
}
