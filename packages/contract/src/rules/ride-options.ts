import type { VehicleType } from '../models/basics';
import { type Drawing, drawingsOf, type RideOption } from '../models/ride-option';

/** Every service has these two. Their ids are their vehicle types, and apps translate them by themselves. */
export const standardOptions: Record<VehicleType, RideOption> = {
  bike: {
    optionId: 'bike',
    vehicleType: 'bike',
    names: { en: 'Bike' },
    descriptions: {},
    seats: 1,
    drawing: 'motorbike',
  },
  car: {
    optionId: 'car',
    vehicleType: 'car',
    names: { en: 'Car' },
    descriptions: {},
    seats: 4,
    drawing: 'saloon',
  },
};

export function isStandardOption(optionId: string): optionId is VehicleType {
  return Object.hasOwn(standardOptions, optionId);
}

export function vehicleTypeOfDrawing(drawing: Drawing): VehicleType {
  return drawingsOf.bike.some((own) => own === drawing) ? 'bike' : 'car';
}

/** An operator's text in the reader's language, or else in English, or else in any that it has. */
export function inLanguage(texts: Record<string, string>, language: string): string {
  return texts[language] ?? texts.en ?? Object.values(texts).at(0) ?? '';
}

/** What a booking names. One that gives only a vehicle type means the first of that type, which is the standard one. */
export function findOption<Option extends Pick<RideOption, 'optionId' | 'vehicleType'>>(
  options: readonly Option[],
  { optionId, vehicleType }: { optionId?: string; vehicleType?: VehicleType },
): Option | undefined {
  return options.find(
    (option) =>
      (optionId ?? option.optionId) === option.optionId &&
      (vehicleType ?? option.vehicleType) === option.vehicleType,
  );
}

/** A driver takes all that they are allowed but for what they have turned off, and never nothing. */
export function takenOptionIds(allowed: string[], skipped: string[]): string[] {
  const taken = allowed.filter((optionId) => !skipped.includes(optionId));
  return taken.length > 0 ? taken : allowed;
}
