import type { DriverRecord, FareFigures, RideOptionRecord, RideRecord } from '../models/operator';
import type { OperatorPlace } from '../models/place';
import type { Ride } from '../models/ride';
import type { SafetyReport } from '../models/safety';
import type { ServiceDetails } from '../models/service';
import { Refusal } from '../refusal';

/** FNV-1a of the values' JSON. It tells two states or requests apart, and guards no secret. */
export function digestOf(...values: unknown[]): string {
  let hash = 0x811c9dc5;
  for (const character of JSON.stringify(values))
    hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), 0x01000193);
  return (hash >>> 0).toString(36);
}

function ofFields<Shown>(...fields: (keyof Shown)[]): (shown: Shown | undefined) => string {
  return (shown) => digestOf(shown && fields.map((field) => shown[field]));
}

const driverFields = [
  'status',
  'appliedAt',
  'name',
  'make',
  'plate',
  'licenceNo',
  'licenceExpiresOn',
  'allowedOptionIds',
] as const;

/** What an operator may still do with a ride. */
export type RideStanding = Pick<
  RideRecord,
  'driverId' | 'flags' | 'refundable' | 'billable' | 'riderBalanceDue'
>;

/**
 * The revision of each thing that an operator acts on. The console sends that of what it showed as `seen`,
 * and the server works out its own under the lock. What changes by itself, such as being online, is left out.
 */
export const revisionOf = {
  driver: ofFields<Pick<DriverRecord, (typeof driverFields)[number]>>(...driverFields),
  user: ofFields<{ email: string | null; blocked: boolean }>('email', 'blocked'),
  option: ofFields<RideOptionRecord>('seats', 'drawing', 'names', 'descriptions', 'enabled'),
  fares: ofFields<FareFigures>('base', 'perKm', 'perMin', 'minimum', 'cancelFee', 'surgeCap', 'commissionBp'),
  balance: ofFields<{ balance: number }>('balance'),
  report: ofFields<Pick<SafetyReport, 'status' | 'repeatedAt' | 'answer'>>('status', 'repeatedAt', 'answer'),
  service: ofFields<ServiceDetails>(
    'name',
    'supportPhone',
    'supportEmail',
    'settlingUp',
    'terms',
    'privacyPolicy',
  ),
  place: ofFields<OperatorPlace>('name', 'otherNames', 'lat', 'lng'),
  closure: ofFields<{ polyline: string; endsAt: number | null }>('polyline', 'endsAt'),
  debtLimit: ({ amount, isDefault }: { amount: number | null; isDefault: boolean }): string =>
    digestOf(isDefault ? null : amount),
  ride: ({
    ride,
    ...left
  }: RideStanding & { ride: Pick<Ride, 'status' | 'finalFare' | 'heldFare'> }): string =>
    digestOf(
      ride.status,
      ride.finalFare,
      ride.heldFare,
      left.driverId,
      left.flags,
      left.refundable,
      left.billable,
      left.riderBalanceDue,
    ),
};

/** Call it under the lock of what is about to change. A client that sends no `seen` is not checked. */
export function assertSeen(seen: string | undefined, current: string): void {
  if (seen !== undefined && seen !== current) throw new Refusal('changed_meanwhile');
}

/** For a key that has been used before. `first` is null where 0.2.0 stored the request. */
export function assertSameRequest(first: string | null, again: string): void {
  if (first !== null && first !== again) throw new Refusal('key_reused');
}
