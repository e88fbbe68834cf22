import type { StreetClosure } from '@ride/contract';

export interface ClosureTables {
  /** One that has ended stays until the next is made. */
  street_closures: StreetClosure;
}
