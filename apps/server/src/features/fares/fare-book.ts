import { type FareTableRecord, startingFareTable, type VehicleType } from '@ride/contract';
import type { Core } from '../../core/core';
import { SharedCache, type SharedCacheDeps } from '../../core/shared-cache';

type FareBookDeps = SharedCacheDeps & Pick<Core, 'city' | 'db'>;
type TablesByVehicle = Record<VehicleType, FareTableRecord>;

async function readTables({ city, db }: FareBookDeps): Promise<TablesByVehicle> {
  const { currency } = city.info;
  // Rates saved for a city with another currency mean nothing here.
  const saved = await db.selectFrom('fare_tables').selectAll().where('currency', '=', currency).execute();
  const tableOf = (vehicleType: VehicleType): FareTableRecord => {
    const table = saved.find((row) => row.vehicleType === vehicleType);
    return { ...(table ?? startingFareTable(vehicleType, currency)), confirmed: table !== undefined };
  };
  return { bike: tableOf('bike'), car: tableOf('car') };
}

/** The fare tables in memory, so that a quote reads none from the database. */
export class FareBook extends SharedCache<TablesByVehicle> {
  constructor(ctx: FareBookDeps) {
    super(ctx, 'fares', () => readTables(ctx));
  }

  tableFor(vehicleType: VehicleType): FareTableRecord {
    return this.value[vehicleType];
  }
}
