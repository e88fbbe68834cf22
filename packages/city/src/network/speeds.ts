import type { Tags } from '../osm/extract';

/** A look-up by a tag's value, which may be anything or absent. */
export const table = (entries: Record<string, number>): ReadonlyMap<string | undefined, number> =>
  new Map(Object.entries(entries));

// Speeds are in km/h, and follow those of OSRM's car profile.
const CLASS_SPEEDS = table({
  motorway: 90,
  motorway_link: 45,
  trunk: 85,
  trunk_link: 40,
  primary: 65,
  primary_link: 30,
  secondary: 55,
  secondary_link: 25,
  tertiary: 40,
  tertiary_link: 20,
  unclassified: 25,
  residential: 25,
  living_street: 10,
  service: 15,
});
const OTHER_CLASS_SPEED = 10;

const SURFACE_LIMITS = table({
  ...{ cement: 80, compacted: 80, fine_gravel: 80, paving_stones: 60, metal: 60, bricks: 60 },
  ...{ grass: 40, wood: 40, sett: 40, grass_paver: 40, gravel: 40, unpaved: 40, ground: 40, dirt: 40 },
  ...{ pebblestone: 40, cobblestone: 30, clay: 30, earth: 20, stone: 20, rocky: 20, sand: 20, mud: 10 },
});
const TRACK_LIMITS = table({ grade1: 60, grade2: 40, grade3: 30, grade4: 25, grade5: 20 });
const SMOOTHNESS_LIMITS = table({ intermediate: 80, bad: 40, very_bad: 20, horrible: 10, very_horrible: 5 });

const NAMED_LIMITS = table({
  ...{ urban: 50, rural: 90, trunk: 110, motorway: 130, none: 140, walk: 7, living_street: 7 },
  ...{ 'de:rural': 100, 'at:rural': 100, 'ch:rural': 80, 'nl:rural': 80, 'fr:rural': 80 },
  ...{ 'ru:urban': 60, 'by:urban': 60, 'ru:living_street': 20, 'ru:motorway': 110 },
  ...{ nsl_single: 96, nsl_dual: 112 },
});
const KM_PER_MILE = 1.609344;
/** Traffic averages less than the signs allow. */
const SHARE_OF_LIMIT = 0.8;

export function isRoadClass(highway: string): boolean {
  return CLASS_SPEEDS.has(highway);
}

/** The signed limit (`50`, `30 mph`, `DE:urban`, `DE:zone30`), if there is one that can be read. */
export function speedLimit(tags: Tags, direction: 'forward' | 'backward'): number | undefined {
  const value = (tags['maxspeed:advisory'] ?? tags[`maxspeed:${direction}`] ?? tags.maxspeed)?.toLowerCase();
  if (value === undefined) return undefined;
  const figure = Number(/(?:^|zone:?)(\d+)/.exec(value)?.[1]);
  if (figure > 0) return value.includes('mph') ? figure * KM_PER_MILE : figure;
  return NAMED_LIMITS.get(value) ?? NAMED_LIMITS.get(value.slice(value.indexOf(':') + 1));
}

/** The most that the road's surface allows. */
function surfaceLimit(tags: Tags): number {
  return Math.min(
    SURFACE_LIMITS.get(tags.surface) ?? Infinity,
    TRACK_LIMITS.get(tags.tracktype) ?? Infinity,
    SMOOTHNESS_LIMITS.get(tags.smoothness) ?? Infinity,
  );
}

export function drivingSpeed(tags: Tags, direction: 'forward' | 'backward'): number {
  const limit = speedLimit(tags, direction);
  const speed = limit ? limit * SHARE_OF_LIMIT : (CLASS_SPEEDS.get(tags.highway) ?? OTHER_CLASS_SPEED);
  return Math.min(speed, surfaceLimit(tags));
}
