import type { VehicleType } from '@ride/contract';
import type { Tags } from '../osm/extract';
import { isRoadClass } from './speeds';

/** `local` roads may be used to reach or leave an address on them, not to cut through. */
export type Access = 'open' | 'local' | 'closed';
export type Direction = 'forward' | 'backward';

interface VehicleTraits {
  /** OpenStreetMap's names for the vehicle, the most specific first. */
  modes: readonly string[];
  heightM: number;
  widthM: number;
  lengthM: number;
  tonnes: number;
  passableBarriers: ReadonlySet<string>;
}

const OPENINGS = [
  ...['no', 'gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'entrance', 'arch', 'sally_port'],
  ...['cattle_grid', 'toll_booth', 'border_control', 'height_restrictor'],
];

const VEHICLES: Record<VehicleType, VehicleTraits> = {
  car: {
    modes: ['motorcar', 'motor_vehicle', 'vehicle'],
    heightM: 2,
    widthM: 1.9,
    lengthM: 4.8,
    tonnes: 2,
    passableBarriers: new Set(OPENINGS),
  },
  bike: {
    modes: ['motorcycle', 'motor_vehicle', 'vehicle'],
    heightM: 1.6,
    widthM: 0.9,
    lengthM: 2.2,
    tonnes: 0.4,
    passableBarriers: new Set([...OPENINGS, 'bus_trap', 'sump_buster']),
  },
};

const GRANTED = new Set(['yes', 'permissive', 'designated', 'official']);
const LOCAL = new Set(['destination', 'private', 'customers', 'delivery', 'permit', 'residents']);
const DENIED = new Set(['no', 'agricultural', 'forestry', 'emergency', 'psv', 'bus', 'military']);
const NEVER_DRIVEN = new Set(['steps', 'construction', 'proposed', 'abandoned', 'platform', 'elevator']);
/** Built for vehicles, so that `access=yes` means them too. On a footway it means people on foot. */
const UNCLASSED_ROADS = new Set(['track', 'road']);
/** The ramps of a motorroad are mapped as trunk links, mostly without its tag. */
const NO_STOPPING = new Set<string | undefined>(['motorway', 'motorway_link', 'trunk_link']);

/** A vehicle's `weight` in tonnes, or its `length`, `width` or `height` in metres. */
export function sizeOf(vehicle: VehicleType, measure: string): number {
  const { tonnes, lengthM, widthM, heightM } = VEHICLES[vehicle];
  return { length: lengthM, width: widthM, height: heightM }[measure] ?? tonnes;
}

export function modesOf(vehicle: VehicleType): readonly string[] {
  return VEHICLES[vehicle].modes;
}

function mostSpecific(tags: Tags, keys: readonly string[]): string | undefined {
  for (const key of keys) if (tags[key] !== undefined) return tags[key];
  return undefined;
}

function tagKeys(vehicle: VehicleType): Record<Direction | 'node' | 'oneway', string[]> {
  const node = [...modesOf(vehicle), 'access'];
  return {
    node,
    forward: node.flatMap((key) => [`${key}:forward`, key]),
    backward: node.flatMap((key) => [`${key}:backward`, key]),
    oneway: [...modesOf(vehicle).map((mode) => `oneway:${mode}`), 'oneway'],
  };
}
const KEYS = { car: tagKeys('car'), bike: tagKeys('bike') };

/** A list such as `agricultural;destination` grants the most that any of its values does. */
function statedAccess(value: string | undefined): Access | undefined {
  if (value === undefined) return undefined;
  const values = value.split(';').map((part) => part.trim());
  if (values.some((part) => GRANTED.has(part))) return 'open';
  if (values.some((part) => LOCAL.has(part))) return 'local';
  return values.some((part) => DENIED.has(part)) ? 'closed' : undefined;
}

/** A length tag in metres (`2.1`, `2,1 m`, `6'6"`), or NaN. */
export function metresIn(value: string | undefined): number {
  if (value === undefined) return NaN;
  const imperial = /^(\d+)\s*(?:'|ft)\s*(\d*)/.exec(value);
  if (imperial) return Number(imperial[1]) * 0.3048 + Number(imperial[2]) * 0.0254;
  return parseFloat(value.replace(',', '.'));
}

function tooLarge(tags: Tags, { heightM, widthM, tonnes }: VehicleTraits): boolean {
  return (
    metresIn(tags['maxheight:physical'] ?? tags.maxheight) < heightM ||
    metresIn(tags['maxwidth:physical'] ?? tags.maxwidth) < widthM ||
    parseFloat(tags.maxweight?.replace(',', '.') ?? '') < tonnes
  );
}

/** The only direction allowed, if there is one. */
export function onewayDirection(tags: Tags, vehicle: VehicleType): Direction | undefined {
  const oneway = mostSpecific(tags, KEYS[vehicle].oneway);
  if (oneway === '-1' || oneway === 'reverse') return 'backward';
  if (oneway === 'yes' || oneway === '1' || oneway === 'true') return 'forward';
  const implied =
    tags.junction === 'roundabout' || tags.junction === 'circular' || tags.highway === 'motorway';
  return implied && oneway !== 'no' ? 'forward' : undefined;
}

function isUnusable(tags: Tags): boolean {
  return (
    tags.area === 'yes' ||
    // Its direction changes with the hour, which a fixed graph can't follow.
    tags.oneway === 'reversible' ||
    tags.impassable === 'yes' ||
    tags.smoothness === 'impassable' ||
    tags.service === 'emergency_access' ||
    (tags.construction !== undefined && !['no', 'minor', 'widening'].includes(tags.construction))
  );
}

export function wayAccess(tags: Tags, vehicle: VehicleType, direction: Direction): Access {
  const { highway } = tags;
  if (highway === undefined || NEVER_DRIVEN.has(highway)) return 'closed';
  const isForVehicles = isRoadClass(highway) || UNCLASSED_ROADS.has(highway);
  const keys = KEYS[vehicle][direction];
  const stated = statedAccess(
    mostSpecific(tags, isForVehicles ? keys : keys.filter((key) => !key.startsWith('access'))),
  );
  // Tracks, paths and pedestrian streets count only where a tag opens them.
  if (!isRoadClass(highway) && stated !== 'open') return 'closed';
  if (isUnusable(tags) || tooLarge(tags, VEHICLES[vehicle])) return 'closed';
  if ((onewayDirection(tags, vehicle) ?? direction) !== direction) return 'closed';
  return stated ?? 'open';
}

/** A private driveway or yard: a ride may pass its gate, but is never made to start or end there. */
export function isPrivateYard(tags: Tags, vehicle: VehicleType): boolean {
  return tags.highway === 'service' && mostSpecific(tags, KEYS[vehicle].node) === 'private';
}

function canBePassed(tags: Tags, barrier: string, vehicle: VehicleType): boolean {
  const flatKerb =
    barrier === 'kerb' && (tags.kerb === 'lowered' || tags.kerb === 'flush' || tags.highway === 'crossing');
  return VEHICLES[vehicle].passableBarriers.has(barrier) || tags.bollard === 'rising' || flatKerb;
}

/** Permission doesn't move a block or raise a bar, though a tag that names the vehicle says that it fits. */
export function nodeAccess(tags: Tags, vehicle: VehicleType): Access {
  const stated = statedAccess(mostSpecific(tags, KEYS[vehicle].node)) ?? 'open';
  if (tags.barrier === undefined) return stated === 'closed' ? 'closed' : 'open';
  if (tags.locked === 'yes' || tooLarge(tags, VEHICLES[vehicle])) return 'closed';
  if (canBePassed(tags, tags.barrier, vehicle)) return stated;
  return statedAccess(mostSpecific(tags, modesOf(vehicle))) === 'open' ? 'open' : 'closed';
}

export function forbidsStopping({ highway, motorroad, tunnel }: Tags): boolean {
  return NO_STOPPING.has(highway) || motorroad === 'yes' || (tunnel !== undefined && tunnel !== 'no');
}
