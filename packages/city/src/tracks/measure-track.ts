import { Refusal } from '@ride/contract';
import type { MeasuredTrack, TrackPing } from '../city';
import { LineWriter } from '../routing/line-writer';
import type { Router } from '../routing/router';
import { inOrder, plausiblePings } from './clean-track';
import { linksOfHop } from './hop-search';
import { matchTrack, type Match } from './match-track';
import { observationsOf } from './observations';

// A track is trusted only within all of these.
const MOST_IMPOSSIBLE_PINGS = 0.25;
const MOST_OBSERVATIONS_OFF_ROAD = 0.2;
const MOST_DISTANCE_OFF_ROAD = 0.1;
const MOST_DISTANCE_UNSEEN = 0.8;
/** A stretch between two observations that is longer than this was guessed, not seen. */
const UNSEEN_STRETCH_M = 500;
const MATCHES_PER_STEP = 100;

const metresOf = (matches: readonly Match[]): number => matches.reduce((sum, { metres }) => sum + metres, 0);

/** From the previous match's link to this one's. None where it turned round or left the roads. */
export function linksOfMatch({ paths }: Router, { way }: Match): number[] {
  if (typeof way === 'string') return [];
  return 'link' in way ? linksOfHop(way) : paths.linksOf(way);
}

/** Draws each unbroken run of links once, so that fixes which fall behind leave no zigzag. */
function* lineOf(router: Router, drive: readonly Match[]): Generator<void, string> {
  const line = new LineWriter(router.network);
  let links: number[] = [];
  let fromM = 0;
  for (const [index, match] of drive.entries()) {
    if (index > 0 && index % MATCHES_PER_STEP === 0) yield;
    const { previous, way, spot } = match;
    if (typeof way !== 'string') {
      links.push(...linksOfMatch(router, match).slice(1));
      continue;
    }
    if (previous) line.add(links, fromM, previous.spot.alongM);
    [links, fromM] = [[spot.link], spot.alongM];
  }
  return line.add(links, fromM, drive[drive.length - 1].spot.alongM).finish();
}

/** The drive along roads that pings in order show, unless they are too poor to trust. */
export function* trustedMatches(
  router: Router,
  ordered: readonly TrackPing[],
): Generator<void, Match[] | undefined> {
  const plausible = yield* plausiblePings(ordered);
  if (plausible.length === 0 || plausible.length < ordered.length * (1 - MOST_IMPOSSIBLE_PINGS))
    return undefined;
  const observations = observationsOf(plausible);
  const drive = yield* matchTrack(router, observations);
  const totalM = Math.max(0, metresOf(drive));
  const offRoadM = metresOf(drive.filter(({ way }) => way === 'off-road'));
  const unseenM = metresOf(drive.filter(({ metres }) => metres > UNSEEN_STRETCH_M));
  const isTrusted =
    drive.length >= observations.length * (1 - MOST_OBSERVATIONS_OFF_ROAD) &&
    offRoadM <= totalM * MOST_DISTANCE_OFF_ROAD &&
    unseenM <= totalM * MOST_DISTANCE_UNSEEN;
  return isTrusted ? drive : undefined;
}

export function* measureTrack(router: Router, pings: readonly TrackPing[]): Generator<void, MeasuredTrack> {
  const ordered = inOrder(pings);
  const drive = yield* trustedMatches(router, ordered);
  if (drive) {
    const distanceM = Math.round(Math.max(0, metresOf(drive)));
    return { distanceM, polyline: yield* lineOf(router, drive), trusted: true };
  }
  const plausible = yield* plausiblePings(ordered);
  if (plausible.length === 0) throw new Refusal('no_route');
  const path = router.pathBetweenFixes(plausible[0], plausible[plausible.length - 1]);
  if (!path) throw new Refusal('no_route');
  return { distanceM: Math.round(path.metres), polyline: router.lineOf(path), trusted: false };
}
