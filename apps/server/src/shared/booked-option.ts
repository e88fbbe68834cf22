import { type OptionLabel, standardOptions } from '@ride/contract';
import type { RideRow } from '../database/tables/rides';

/** The name and drawing that a ride was booked under. One from before there were options has the standard ones. */
export function optionLabelOf(ride: Pick<RideRow, 'vehicleType' | 'optionLabel'>): OptionLabel {
  if (ride.optionLabel !== null) return JSON.parse(ride.optionLabel) as OptionLabel;
  const { names, drawing } = standardOptions[ride.vehicleType];
  return { names, drawing };
}
