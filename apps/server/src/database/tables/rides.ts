import type {
  CancelReason,
  Rates,
  Ride,
  RideFlag,
  RideStatus,
  VehicleColour,
  VehicleType,
} from '@ride/contract';
import type { Generated } from 'kysely';

export interface RideRow extends Rates {
  id: string;
  version: number;
  status: RideStatus;
  vehicleType: VehicleType;
  optionId: string;
  /** JSON: the option's names and drawing at booking. */
  optionLabel: string | null;
  riderId: string;
  bookingKey: string;
  /** A keyed hash of the rider's phone number at booking. */
  phoneHash: string | null;
  note: string | null;
  messageRevision: number;

  pickupAddress: string;
  pickupLat: number;
  pickupLng: number;
  dropoffAddress: string;
  dropoffLat: number;
  dropoffLng: number;
  /** The rider has changed the drop-off since booking. */
  dropoffChanged: boolean;
  plannedDistanceM: number;
  plannedDurationS: number;
  plannedPolyline: string;

  currency: string;
  /** Null on a ride booked before release 0.3.0. */
  fareStep: number | null;
  surgeBp: number;
  commissionBp: number;
  estFare: number;
  /** Null when the fare has no cap. */
  maxFare: number | null;
  finalFare: number | null;
  cancelCharge: number;
  /** The part of `cancelCharge` that the driver gets no share of. */
  unsharedFee: number;
  /** What the meter showed beyond `finalFare`, until an operator approves or drops it. */
  heldFare: number;
  /** What the distance of a trip cancelled after its start would add, until an operator bills it. */
  unbilledFare: number | null;
  balanceDue: number;
  /** What the driver took in cash, if they completed the trip offline. */
  cashCollected: number | null;
  paymentMethod: Ride['paymentMethod'];
  cardBrand: string | null;
  cardLast4: string | null;

  searchEndsAt: number | null;
  offersMade: number;
  offeredDriverId: string | null;
  /** When the pending offer expires, or else the search ends. Null outside a search. */
  dueAt: number | null;

  driverId: string | null;
  /** The vehicle and the selfie as they were at the match. */
  driverMake: string | null;
  driverPlate: string | null;
  driverColour: VehicleColour | null;
  driverTrips: number | null;
  driverPhotoId: string | null;
  pin: string;
  pinAttemptsLeft: number;
  pinLockedUntil: number | null;
  riderShareToken: string | null;
  driverShareToken: string | null;

  requestedAt: number;
  acceptedAt: number | null;
  promisedPickupAt: number | null;
  arrivedAt: number | null;
  startedAt: number | null;
  startLat: number | null;
  startLng: number | null;
  completedAt: number | null;
  cancelledAt: number | null;
  cancelledBy: Ride['cancelledBy'];
  cancelReason: CancelReason | null;

  actualDistanceM: number | null;
  actualDurationS: number | null;
  actualPolyline: string | null;
  actualTrusted: boolean | null;

  /** The driver whose cancel sent the ride back to searching, which happens once at most. */
  formerDriverId: string | null;
  formerCancelledAt: number | null;
  formerCancelReason: CancelReason | null;
  /** The fare for what that driver drove, before and after an operator bills it. */
  formerUnbilledFare: number | null;
  formerCharge: number;
  /** Where that driver's stretch began. It ended at what is now the pickup. Not kept before release 0.3.0. */
  firstPickupAddress: string | null;
  firstPickupLat: number | null;
  firstPickupLng: number | null;
  /** The cap as it was before that driver left mid-trip. It holds for both stretches together. */
  journeyCap: number | null;
  /** When the rider, reported as a no-show by that driver, said that they still want the ride. */
  stillWantedAt: number | null;
}

export interface RideEventTable {
  id: Generated<number>;
  rideId: string;
  at: number;
  event: string;
  detail: string | null;
  actorId: string | null;
  /** The idempotency key of the tap that caused it. */
  tapKey: string | null;
  /** Of the tap or the booking, to tell a repeat from another request under the same key. */
  requestDigest: string | null;
}

export interface RideFlagRow {
  rideId: string;
  flag: RideFlag;
  queue: 'flagged' | 'refunds' | 'ratings';
  raisedAt: number;
  clearedAt: number | null;
}

export interface RatingRow {
  rideId: string;
  fromUserId: string;
  toUserId: string;
  stars: number;
  comment: string | null;
  createdAt: number;
}

export interface OfferRow {
  id: string;
  rideId: string;
  driverId: string;
  sentAt: number;
  expiresAt: number;
  /** An offer that is withdrawn counts as expired. */
  response: 'pending' | 'accepted' | 'declined' | 'expired';
  pickupDistanceM: number;
  pickupDurationS: number;
  /** Emptied once the offer is answered, since it shows where the driver was. */
  pickupPolyline: string;
}

export interface RideTables {
  rides: RideRow;
  ride_events: RideEventTable;
  ride_flags: RideFlagRow;
  ride_offers: OfferRow;
  ratings: RatingRow;
  /** One row: when a server was last known to be serving rides. */
  heartbeat: { id: number; at: number };
  outages: { startedAt: number; endedAt: number };
}
