import type { LiveRoute, VehicleType } from '@ride/contract';
import { areaOf, flowOf, roadClassOf } from './road-cells';
import type { TimeOfWeek } from './week-clock';

/**
 * A learned time is the default times the exponential of some terms. This gives each kind of term its standard
 * deviation before any trip is seen. Stored models refer to the kinds by their order, so add only at the end.
 */
const SPREADS = {
  // From the time that tracks spend in each cell.
  trackPeriod: 0.5,
  roadClass: 0.2,
  area: 0.15,
  flowByPeriod: 0.2,
  cell: 0.3,
  // From whole drives, against the route that they were quoted, which drivers don't always take.
  level: 0.3,
  overhead: 0.2,
  hourOfDay: 0.06,
  hourOfWeek: 0.02,
  routeClass: 0.1,
  routeArea: 0.1,
  routeCell: 0.35,
};
type Kind = keyof typeof SPREADS;
const KIND_SLOTS = 32;
const KINDS = Object.fromEntries(Object.keys(SPREADS).map((kind, i) => [kind, i])) as Record<Kind, number>;
const VARIANCES = Object.values(SPREADS).map((spread) => spread ** 2);

/** A kind, a vehicle and what the term is about, such as a cell, packed into one number. */
export type Term = number;

export function termOf(kind: Kind, vehicle: VehicleType, subject = 0): Term {
  return (subject * 2 + Number(vehicle === 'bike')) * KIND_SLOTS + KINDS[kind];
}

export const priorVariance = (term: Term): number => VARIANCES[term % KIND_SLOTS];

export function paceTerms(vehicle: VehicleType, cell: number, period: number): Term[] {
  return [
    termOf('roadClass', vehicle, roadClassOf(cell)),
    termOf('area', vehicle, areaOf(cell)),
    termOf('flowByPeriod', vehicle, flowOf(cell) * 8 + period),
    termOf('cell', vehicle, cell),
  ];
}

export function routeTerms(vehicle: VehicleType, cell: number): Term[] {
  return [
    termOf('routeClass', vehicle, roadClassOf(cell)),
    termOf('routeArea', vehicle, areaOf(cell)),
    termOf('routeCell', vehicle, cell),
  ];
}

export function hourTerms(vehicle: VehicleType, { day, hour, isWeekend }: TimeOfWeek): Term[] {
  return [
    termOf('hourOfDay', vehicle, Number(isWeekend) * 24 + Math.floor(hour)),
    termOf('hourOfWeek', vehicle, day * 24 + Math.floor(hour)),
  ];
}

export const overheadTerm = (vehicle: VehicleType, leg: LiveRoute['leg']): Term =>
  termOf('overhead', vehicle, Number(leg === 'pickup'));
