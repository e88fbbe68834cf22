import type { Generated } from 'kysely';

export const counters = [
  'rides',
  'completed',
  'unserved',
  'pickups',
  'waitMs',
  'fares',
  'commission',
] as const;
export type Counters = Record<(typeof counters)[number], number>;

export interface TotalsTables {
  /** What has yet to be added to its day. Rides only insert here, so that none waits for another's lock. */
  pending_totals: { id: Generated<number>; at: number } & Record<keyof Counters, Generated<number>>;
  /** `day` is the city's date, as YYYY-MM-DD. */
  day_totals: { day: string } & Counters;
}
