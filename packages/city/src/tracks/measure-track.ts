import { metresBetween, Refusal } from '@ride/contract';
import type { MeasuredTrack, TrackPing } from '../city';
import { LineWriter } from '../routing/line-writer';
import type { Router } from '../routing/router';
import { inOrder, plausiblePings } from './clean-track';
import { matchTrack, type Match } from './match-track';
import { sightingsOf } from './sightings';

// A track is trusted only within all of these.
const MOST_IMPOSSIBLE_PINGS = 0.25;
const MOST_SIGHTINGS_OFF_ROAD = 0.2;
const MOST_DISTANCE_OFF_ROAD = 0.1;
const MOST_DISTANCE_UNSEEN = 0.8;
/** A stretch between two sightings that is longer than this was guessed, not seen. */
const UNSEEN_STRETCH_M = 500;

function lengths(drive: readonly Match[]): { totalM: number; offRoadM: number; unseenM: number } {
  let [totalM, offRoadM, unseenM] = [0, 0, 0];
  for (const { previous, hop, sighting } of drive) {
    if (!previous) continue;
    const metres = hop ? hop.metres : metresBetween(previous.sighting, sighting);
    totalM += metres;
    if (!hop) offRoadM += metres;
    if (metres > UNSEEN_STRETCH_M) unseenM += metres;
  }
  return { totalM: Math.max(0, totalM), offRoadM, unseenM };
}

/** Draws each unbroken run of links once, so that fixes which fall behind leave no zigzag. */
function lineOf(router: Router, drive: readonly Match[]): string {
  const line = new LineWriter(router.network);
  let links: number[] = [];
  let fromM = 0;
  for (const { previous, hop, spot } of drive) {
    const hopLinks = hop?.links() ?? [];
    if (hopLinks.length > 0) {
      links.push(...hopLinks.slice(1));
      continue;
    }
    if (previous) line.add(links, fromM, previous.spot.alongM);
    [links, fromM] = [[spot.link], spot.alongM];
  }
  return line.add(links, fromM, drive[drive.length - 1].spot.alongM).finish();
}

export function measureTrack(router: Router, pings: readonly TrackPing[]): MeasuredTrack {
  const ordered = inOrder(pings);
  const plausible = plausiblePings(ordered);
  if (plausible.length === 0) throw new Refusal('no_route');

  if (plausible.length >= ordered.length * (1 - MOST_IMPOSSIBLE_PINGS)) {
    const sightings = sightingsOf(plausible);
    const drive = matchTrack(router, sightings);
    const { totalM, offRoadM, unseenM } = lengths(drive);
    if (
      drive.length >= sightings.length * (1 - MOST_SIGHTINGS_OFF_ROAD) &&
      offRoadM <= totalM * MOST_DISTANCE_OFF_ROAD &&
      unseenM <= totalM * MOST_DISTANCE_UNSEEN
    ) {
      return { distanceM: Math.round(totalM), polyline: lineOf(router, drive), trusted: true };
    }
  }
  const route = router.route(plausible[0], plausible[plausible.length - 1]);
  return { distanceM: route.distanceM, polyline: route.polyline(), trusted: false };
}
