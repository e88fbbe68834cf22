import type { FareTable } from '@ride/contract';

export interface FareTables {
  /** Only those that an operator has saved. A vehicle without a row has the starting table. */
  fare_tables: FareTable;
}
