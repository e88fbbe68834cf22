import { readFile } from 'node:fs/promises';
import { decimalsOf } from '@ride/contract';
import { z } from 'zod';
import { CityError } from '../city-error';

const code = z.string().trim().toUpperCase();
const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

const timeZone = z.string().transform((name, context) => {
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: name.trim() }).resolvedOptions().timeZone;
    // The runtime mends the case, but also swaps some current names for old ones.
    return known.toLowerCase() === name.trim().toLowerCase() ? known : name.trim();
  } catch {
    context.addIssue('must be a time zone such as Europe/Berlin');
    return z.NEVER;
  }
});

const settingsSchema = z.strictObject({
  name: z.string().trim().min(1, 'must not be empty').max(100),
  country: code.refine(
    (country) => /^[A-Z]{2}$/.test(country) && country !== 'ZZ' && regionNames.of(country) !== undefined,
    'must be a two-letter country code such as DE',
  ),
  currency: code.refine(
    (currency) => Intl.supportedValuesOf('currency').includes(currency),
    'must be a three-letter currency code such as EUR',
  ),
  /** What fares are rounded down to, as written on the coin: 50 or 0.05. By default, the currency's. */
  smallestCoin: z.number('must be a number, such as 50 or 0.05').positive().max(1_000_000).optional(),
  timeZone,
  emergencyNumber: z
    .string()
    .transform((number) => number.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\+?\d{2,15}$/, 'must be digits, such as 112')),
  centre: z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) }),
  /** Unless it is 1, this multiple of free flow stands in for the default times. */
  trafficFactor: z.number('must be a number from 0.5 to 5').min(0.5).max(5).default(1),
});
const choicesSchema = settingsSchema
  .extend({ trafficFactor: settingsSchema.shape.trafficFactor.unwrap() })
  .partial();

const wholeSettingsSchema = settingsSchema.refine(
  ({ currency, smallestCoin }) =>
    smallestCoin === undefined || Number(smallestCoin.toFixed(decimalsOf(currency))) === smallestCoin,
  { path: ['smallestCoin'], error: 'has more decimals than the currency' },
);

export type CitySettings = z.output<typeof settingsSchema>;

function checked<Output>(schema: z.ZodType<Output>, value: unknown, source: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => [...path, message].join(': '));
  throw new CityError(`${source}: ${faults.join('; ')}.`);
}

/** Checks and tidies the settings that an operator chose, and leaves out the ones not given. */
export function checkChoices(choices: Partial<CitySettings>): Partial<CitySettings> {
  const given = Object.entries(choices).filter(([, value]) => value !== undefined);
  return checked(choicesSchema, Object.fromEntries(given), 'Wrong city settings');
}

export function checkSettings(settings: CitySettings): CitySettings {
  return checked(wholeSettingsSchema, settings, 'Wrong city settings');
}

export async function readSettings(path: string): Promise<CitySettings> {
  let value: unknown;
  try {
    value = JSON.parse((await readFile(path, 'utf8')).trim());
  } catch (cause) {
    throw new CityError(`Can't read ${path}: ${(cause as Error).message}`, { cause });
  }
  return checked(wholeSettingsSchema, value, `Wrong settings in ${path}`);
}
