import { metresBetween } from '@ride/contract';
import type { Router } from '../routing/router';
import type { Match } from '../tracks/match-track';
import { linksOfMatch, trustedMatches } from '../tracks/measure-track';
import { overheadS } from './default-times';
import type { Drive, DriveSample, Unusable } from './drive';
import type { Piece } from './road-cells';

const SHORTEST = { seconds: 60, metres: 300 };
/** Beyond twice the route and this, a drive had errands of its own. */
const DETOUR_SLACK_M = 500;
/** The least and the most multiple of the default time that traffic can explain. */
const PLAUSIBLE = [0.25, 4];
/** A longer wait in one place is a stop that someone asked for. */
const LONGEST_WAIT_S = 90;

const tenths = (seconds: number): number => Math.ceil(seconds * 10) / 10;
const secondsOf = (pieces: readonly Piece[]): number => pieces.reduce((sum, [, seconds]) => sum + seconds, 0);

function totalsByCell(pieces: readonly Piece[]): Map<number, number> {
  const totals = new Map<number, number>();
  for (const [cell, seconds] of pieces) totals.set(cell, (totals.get(cell) ?? 0) + seconds);
  return totals;
}

/** Shares the time between each two matches among the cells between them. */
function trackOf(router: Router, matches: readonly Match[]): DriveSample['track'] {
  const defaults: Piece[] = [];
  const actuals: Piece[] = [];
  for (const [index, match] of matches.entries()) {
    const { previous, spot, observation } = match;
    if (!previous) continue;
    const pieces = router.times.cells.piecesAlong(
      linksOfMatch(router, match),
      previous.spot.alongM,
      spot.alongM,
    );
    const pace = (observation.arrivedAt - previous.observation.leftAt) / secondsOf(pieces);
    defaults.push(...pieces);
    actuals.push(...pieces.map(([cell, seconds]): Piece => [cell, seconds * pace]));
    // Standing at the very end is overhead, not traffic.
    const waitS = index < matches.length - 1 ? observation.leftAt - observation.arrivedAt : 0;
    if (match.way !== 'turned' && actuals.length > 0) actuals[actuals.length - 1][1] += waitS;
  }
  const actualByCell = totalsByCell(actuals);
  return [...totalsByCell(defaults)].map(([cell, defaultS]) => [
    cell,
    tenths(defaultS),
    tenths(Math.min(actualByCell.get(cell) ?? 0, defaultS + LONGEST_WAIT_S)),
  ]);
}

/** The pings must be in the city, and in order. */
export function* sampleDrive(
  router: Router,
  { pings, ...drive }: Drive,
): Generator<void, DriveSample | Unusable> {
  if (pings.length < 2) return 'too_short';
  const [first, last] = [pings[0], pings[pings.length - 1]];
  const durationS = last.t - first.t;
  if (durationS < SHORTEST.seconds || metresBetween(first, last) < SHORTEST.metres) return 'too_short';
  const matches = yield* trustedMatches(router, pings);
  const path =
    matches && router.pathBetweenFixes(matches[0].observation, matches[matches.length - 1].observation);
  if (!matches || !path) return 'poor_track';
  if (matches.reduce((sum, { metres }) => sum + metres, 0) > 2 * path.metres + DETOUR_SLACK_M)
    return 'detour';

  const route = router.times.cells.piecesAlong(
    router.paths.linksOf(path),
    path.start.alongM,
    path.end.alongM,
  );
  const multiple = durationS / (secondsOf(route) + overheadS(path.metres));
  if (multiple < PLAUSIBLE[0] || multiple > PLAUSIBLE[1]) return 'implausible_time';
  return {
    ...drive,
    durationS,
    route: [...totalsByCell(route)].map(([cell, seconds]) => [cell, tenths(seconds)]),
    routeM: Math.round(path.metres),
    track: trackOf(router, matches),
  };
}
