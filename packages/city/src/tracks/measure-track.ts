import { Refusal } from '@ride/contract';
import type { MeasuredTrack, TrackPing } from '../city';
import { LineWriter } from '../routing/line-writer';
import type { Router } from '../routing/router';
import { inOrder, plausiblePings } from './clean-track';
import { linksOfHop } from './hop-search';
import { matchTrack, type Match } from './match-track';
import { sightingsOf } from './sightings';

// A track is trusted only within all of these.
const MOST_IMPOSSIBLE_PINGS = 0.25;
const MOST_SIGHTINGS_OFF_ROAD = 0.2;
const MOST_DISTANCE_OFF_ROAD = 0.1;
const MOST_DISTANCE_UNSEEN = 0.8;
/** A stretch between two sightings that is longer than this was guessed, not seen. */
const UNSEEN_STRETCH_M = 500;

const metresOf = (matches: readonly Match[]): number => matches.reduce((sum, { metres }) => sum + metres, 0);

/** Draws each unbroken run of links once, so that fixes which fall behind leave no zigzag. */
function lineOf({ network, paths }: Router, drive: readonly Match[]): string {
  const line = new LineWriter(network);
  let links: number[] = [];
  let fromM = 0;
  for (const { previous, way, spot } of drive) {
    if (typeof way !== 'string') {
      links.push(...('link' in way ? linksOfHop(way) : paths.linksOf(way)).slice(1));
      continue;
    }
    if (previous) line.add(links, fromM, previous.spot.alongM);
    [links, fromM] = [[spot.link], spot.alongM];
  }
  return line.add(links, fromM, drive[drive.length - 1].spot.alongM).finish();
}

export function* measureTrack(router: Router, pings: readonly TrackPing[]): Generator<void, MeasuredTrack> {
  const ordered = inOrder(pings);
  const plausible = plausiblePings(ordered);
  if (plausible.length === 0) throw new Refusal('no_route');

  if (plausible.length >= ordered.length * (1 - MOST_IMPOSSIBLE_PINGS)) {
    const sightings = sightingsOf(plausible);
    const drive = yield* matchTrack(router, sightings);
    const totalM = Math.max(0, metresOf(drive));
    const offRoadM = metresOf(drive.filter(({ way }) => way === 'off-road'));
    const unseenM = metresOf(drive.filter(({ metres }) => metres > UNSEEN_STRETCH_M));
    if (
      drive.length >= sightings.length * (1 - MOST_SIGHTINGS_OFF_ROAD) &&
      offRoadM <= totalM * MOST_DISTANCE_OFF_ROAD &&
      unseenM <= totalM * MOST_DISTANCE_UNSEEN
    ) {
      return { distanceM: Math.round(totalM), polyline: lineOf(router, drive), trusted: true };
    }
  }
  const route = router.routeBetweenFixes(plausible[0], plausible[plausible.length - 1]);
  return { distanceM: route.distanceM, polyline: route.polyline(), trusted: false };
}
