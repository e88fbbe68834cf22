import { type LatLng, shifted, type VehicleType } from '@ride/contract';

/** A person who is online with no ride and no offer. */
export interface WaitingDriver extends LatLng {
  id: string;
  vehicleType: VehicleType;
  optionIds: string[];
}

/** What simulated people learn by standing in the street, which no API tells them. */
export interface Town {
  centre: LatLng;
  now(): number;
  /** From 0 up to 1. */
  random(): number;
  /** The PIN that the rider says aloud at the pickup. */
  hearPin(rideId: string): Promise<string | null>;
  waitingDrivers(): WaitingDriver[];
}

export function pointAround(
  town: Pick<Town, 'random'>,
  from: LatLng,
  nearestM: number,
  farthestM: number,
): LatLng {
  const distanceM = nearestM + town.random() * (farthestM - nearestM);
  const angle = town.random() * 2 * Math.PI;
  return shifted(from, distanceM * Math.cos(angle), distanceM * Math.sin(angle));
}
