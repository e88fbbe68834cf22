import type { Rates } from '@ride/contract';

export function ratesOf({ base, perKm, perMin, minimum, cancelFee }: Rates): Rates {
  return { base, perKm, perMin, minimum, cancelFee };
}
