import { type Drawing, drawingsOf, limits, type RideOption, vehicleTypeOfDrawing } from '@ride/contract';
import { languageCodes } from '@ride/locales';
import { z } from 'zod';

type Texts = Record<string, string>;
export type OptionDetails = Omit<RideOption, 'optionId'>;
export interface TypedOption {
  [field: string]: unknown;
  names: Texts;
  descriptions: Texts;
  seats: string;
  drawing: Drawing;
}

function typedTexts(maxLength: number): z.ZodType<Texts, Texts> {
  return z
    .record(z.string(), z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`))
    .transform((texts) => Object.fromEntries(Object.entries(texts).filter(([, text]) => text)));
}

const seatsProblem = `Enter a number from 1 to ${limits.seats}.`;

export const typedOptionSchema: z.ZodType<OptionDetails, TypedOption> = z
  .object({
    names: typedTexts(limits.optionNameLength).refine((names) => Object.keys(names).length > 0, {
      path: [languageCodes[0]],
      error: 'Give a name in at least one language.',
    }),
    descriptions: typedTexts(limits.optionDescriptionLength),
    seats: z
      .string()
      .transform(Number)
      .pipe(z.int(seatsProblem).min(1, seatsProblem).max(limits.seats, seatsProblem)),
    drawing: z.enum([...drawingsOf.bike, ...drawingsOf.car]),
  })
  .transform((option) => ({ ...option, vehicleType: vehicleTypeOfDrawing(option.drawing) }));

export function asTypedOption({ names, descriptions, seats, drawing }: OptionDetails): TypedOption {
  const blank = Object.fromEntries(languageCodes.map((language) => [language, '']));
  return {
    names: { ...blank, ...names },
    descriptions: { ...blank, ...descriptions },
    seats: String(seats),
    drawing,
  };
}
