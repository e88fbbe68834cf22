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

export interface DispatchTables {
  ride_offers: OfferRow;
}
