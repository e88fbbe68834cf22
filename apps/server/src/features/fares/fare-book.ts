import { type FareTableRecord, startingFareTable, type VehicleType } from '@ride/contract';
import type { Context } from '../../context';

const RELOAD_MS = 30_000;

/** The fare tables in memory, so that a quote reads none from the database. */
export class FareBook {
  private tables!: Record<VehicleType, FareTableRecord>;
  private loadsStarted = 0;
  private newestLoad = 0;

  constructor(private readonly ctx: Context) {}

  async start(): Promise<void> {
    this.ctx.bus.subscribe('fares.changed', () => this.load());
    this.ctx.recovery.onCatchUp(() => this.load());
    await this.load();
    this.ctx.clock.every(RELOAD_MS, () => this.load());
  }

  tableFor(vehicleType: VehicleType): FareTableRecord {
    return this.tables[vehicleType];
  }

  async load(): Promise<void> {
    const load = ++this.loadsStarted;
    const { currency } = this.ctx.city.info;
    // Rates saved for a city with another currency mean nothing here.
    const saved = await this.ctx.db
      .selectFrom('fare_tables')
      .selectAll()
      .where('currency', '=', currency)
      .execute();
    if (load < this.newestLoad) return;
    const tableOf = (vehicleType: VehicleType): FareTableRecord => {
      const table = saved.find((row) => row.vehicleType === vehicleType);
      return { ...(table ?? startingFareTable(vehicleType, currency)), confirmed: table !== undefined };
    };
    this.newestLoad = load;
    this.tables = { bike: tableOf('bike'), car: tableOf('car') };
  }
}
