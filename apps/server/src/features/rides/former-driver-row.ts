import { freshPinGuard, priceTrip } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import { formerStopsOf } from '../../shared/first-stretch';
import { ratesOf } from '../../shared/rates';
import { plannedColumns, type PlannedColumns, plannedOf } from './planned-trip';
import {
  type DropoffColumns,
  dropoffColumns,
  dropoffOf,
  type PickupColumns,
  pickupColumns,
  pickupOf,
} from './ride-rows';

/** What stands in for the columns that are about the rider's secrets or the next driver's trip. */
const hidden = {
  ...freshPinGuard,
  bookingKey: '',
  phoneHash: null,
  heldFare: 0,
  unsharedFee: 0,
  journeyCap: null,
  stillWantedAt: null,
  pin: '',
  note: null,
  messageRevision: 0,
  offersMade: 0,
  balanceDue: 0,
  cashCollected: null,
  finalFare: null,
  unbilledFare: null,
  cardBrand: null,
  cardLast4: null,
  searchEndsAt: null,
  offeredDriverId: null,
  dueAt: null,
  driverId: null,
  driverMake: null,
  driverPlate: null,
  driverColour: null,
  driverTrips: null,
  driverPhotoId: null,
  riderShareToken: null,
  driverShareToken: null,
  acceptedAt: null,
  promisedPickupAt: null,
  arrivedAt: null,
  startedAt: null,
  startLat: null,
  startLng: null,
  completedAt: null,
  actualDistanceM: null,
  actualDurationS: null,
  actualPolyline: null,
  actualTrusted: null,
  formerUnbilledFare: null,
  firstPickupAddress: null,
  firstPickupLat: null,
  firstPickupLng: null,
} satisfies Partial<RideRow>;

type Journey = PickupColumns & DropoffColumns & PlannedColumns & Pick<RideRow, 'estFare' | 'maxFare'>;

function journeyOf(ride: RideRow): Journey {
  const stops = formerStopsOf(ride);
  const planned = stops ? { distanceM: 0, durationS: 0, polyline: '' } : plannedOf(ride);
  return {
    ...pickupColumns(stops?.pickup ?? pickupOf(ride)),
    ...dropoffColumns(stops?.dropoff ?? dropoffOf(ride)),
    ...plannedColumns(planned),
    estFare: stops ? priceTrip(ride, planned, ride.surgeBp).total : ride.estFare,
    maxFare: stops ? null : ride.maxFare,
  };
}

/**
 * A ride as the driver who left it may see it: it ended there. The stored row is never spread into this one,
 * so a new column is a type error until it is allowed here or added to `hidden`.
 */
export function formerDriverRow(ride: RideRow): RideRow {
  return {
    id: ride.id,
    version: ride.version,
    vehicleType: ride.vehicleType,
    optionId: ride.optionId,
    optionLabel: ride.optionLabel,
    riderId: ride.riderId,
    requestedAt: ride.requestedAt,
    currency: ride.currency,
    fareStep: ride.fareStep,
    surgeBp: ride.surgeBp,
    commissionBp: ride.commissionBp,
    paymentMethod: ride.paymentMethod,
    dropoffChanged: ride.dropoffChanged,
    formerDriverId: ride.formerDriverId,
    formerCancelledAt: ride.formerCancelledAt,
    formerCancelReason: ride.formerCancelReason,
    formerCharge: ride.formerCharge,
    status: 'cancelled',
    cancelledBy: 'driver',
    cancelledAt: ride.formerCancelledAt,
    cancelReason: ride.formerCancelReason,
    cancelCharge: ride.formerCharge,
    ...journeyOf(ride),
    ...ratesOf(ride),
    ...hidden,
  };
}
