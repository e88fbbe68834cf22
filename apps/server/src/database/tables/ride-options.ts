import type { Drawing, FareFigures, VehicleType } from '@ride/contract';

export interface RideOptionRow {
  optionId: string;
  vehicleType: VehicleType;
  /** JSON, by language, as are the descriptions. */
  names: string;
  descriptions: string;
  seats: number;
  drawing: Drawing;
  enabled: boolean;
  createdAt: number;
}

export interface RideOptionTables {
  /** A standard option has a row only once an operator has changed it. */
  ride_options: RideOptionRow;
  /** Only those that an operator has saved. An option without a row has its vehicle's starting table. */
  fare_tables: FareFigures & { optionId: string; currency: string };
}
