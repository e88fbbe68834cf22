import type { VehicleColour } from '@ride/contract';

import type { Translate } from '@/locales/i18n';

/** The colour leads, since that is what a rider sees first down the street. */
export function vehicleName(
  { make, colour }: { make: string; colour?: VehicleColour | null },
  t: Translate,
): string {
  return colour ? `${t(`pickup.colour.names.${colour}`)} · ${make}` : make;
}
