// Which way a motorbike goes. Beside a car it gains less from main roads, doesn't mind narrow ones, and shuns
// loose surfaces. The figures are fitted to the routes of Valhalla's motorcycle profile.
import type { Tags } from '../osm/extract';
import type { Direction } from './access';
import type { Turn } from './costs';
import { speedLimit, table } from './speeds';

/** In km/h, from the greatest class down. */
const CLASS_SPEEDS = table({
  motorway: 100,
  trunk: 80,
  primary: 67,
  secondary: 55,
  tertiary: 46,
  unclassified: 38,
  residential: 33,
  service: 20,
  living_street: 16,
});
const OTHER_CLASS_SPEED = 10;
const SLIP_ROAD_SHARE = 0.85;
/** On roundabouts, driveways and parking aisles. */
const CRAMPED_SHARE = 0.6;

const SURFACE_RELUCTANCE = table({
  ...{ unpaved: 8, gravel: 8, pebblestone: 8, sand: 8, grass: 8 },
  ...{ dirt: 2.6, ground: 2.6, earth: 2.6, mud: 2.6, clay: 2.6 },
  ...{ compacted: 1.8, fine_gravel: 1.8, wood: 1.8 },
});

const U_TURN_S = 30;
const NEW_STREET_S = 8;
const SERVICE_ENTRY_S = 15;
const GIVE_WAY_S = 1.5;

const CLASSES = [...CLASS_SPEEDS.keys()];
const RESIDENTIAL_RANK = CLASSES.indexOf('residential');
const classOf = (tags: Tags): string | undefined => tags.highway?.replace('_link', '');
const isSlipRoad = (tags: Tags): boolean => tags.highway?.endsWith('_link') ?? false;

/** 0 for a motorway. All that is below a residential street ranks the same. */
function rankOf(tags: Tags): number {
  const rank = CLASSES.indexOf(classOf(tags));
  return rank < 0 || rank > RESIDENTIAL_RANK ? RESIDENTIAL_RANK + 1 : rank;
}

export function bikeEffortPerMetre(tags: Tags, direction: Direction): number {
  const isCramped = tags.junction === 'roundabout' || tags.service !== undefined;
  const usual =
    (CLASS_SPEEDS.get(classOf(tags)) ?? OTHER_CLASS_SPEED) *
    (isSlipRoad(tags) ? SLIP_ROAD_SHARE : 1) *
    (isCramped ? CRAMPED_SHARE : 1);
  return (3.6 / (speedLimit(tags, direction) ?? usual)) * (SURFACE_RELUCTANCE.get(tags.surface) ?? 1);
}

function staysOnStreet(from: Tags, to: Tags): boolean {
  const [sameName, sameRef] = [from.name === to.name, from.ref === to.ref];
  return (
    (sameName && (sameRef || to.name !== undefined)) || (sameRef && to.ref !== undefined) || isSlipRoad(to)
  );
}

/** From 0, on a main road passing a lane, to 7, on a lane meeting a main road. */
function needToGiveWay({ from, to, roads }: Turn): number {
  const others = [...roads];
  for (const own of [from, to]) others.splice(others.indexOf(own), 1);
  const greatest = Math.min(RESIDENTIAL_RANK, ...others.map(rankOf));
  return Math.max(0, Math.min(7, 3 + rankOf(from) - greatest));
}

function awkwardness(angle: number): number {
  if (Math.abs(angle) < 20) return 0.5;
  if (Math.abs(angle) < 45) return 0.75;
  if (angle < 0) return angle > -135 ? 1 : 1.5;
  return angle < 135 ? 2.5 : 3.5;
}

export function bikeTurnEffort(turn: Turn): number {
  const { from, to, angle, roads, isUTurn } = turn;
  if (isUTurn) return U_TURN_S;
  return (
    (staysOnStreet(from, to) ? 0 : NEW_STREET_S) +
    (to.highway === 'service' && from.highway !== 'service' ? SERVICE_ENTRY_S : 0) +
    (roads.length > 2 ? GIVE_WAY_S * needToGiveWay(turn) * awkwardness(angle) : 0)
  );
}
