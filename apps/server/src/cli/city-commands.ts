import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { type City, searchHint, type CitySettings, importCity, openCity } from '@ride/city';
import { fareStepOf, formatMoney, type LatLng, Refusal, type VehicleType } from '@ride/contract';
import { Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { loadConfig } from '../config/config';
import { cityOption } from './city-option';

const point = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
const routeLine = z.object({ from: point, to: point });
const searchLine = z.object({ query: z.string(), near: point.optional() });
// A fix in an impossible place is the matcher's to drop, not a reason to refuse the track.
const ping = z.object({ t: z.number(), lat: z.number(), lng: z.number(), accuracyM: z.number().nullish() });
const measureLine = z.object({ pings: z.array(ping) });

interface CheckOptions {
  city?: string;
  vehicle: VehicleType;
}

const SETTING_LABELS: Record<keyof CitySettings, string> = {
  name: 'Name',
  country: 'Country',
  currency: 'Currency',
  smallestCoin: 'Smallest coin',
  timeZone: 'Time zone',
  emergencyNumber: 'Emergency number',
  centre: 'Centre',
  trafficFactor: 'Traffic factor',
};

function parseCentre(text: string): LatLng {
  const numbers = text
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  const centre = point.safeParse({ lat: numbers[0], lng: numbers[1] });
  if (!centre.success || numbers.length !== 2)
    throw new InvalidArgumentError('Write it like 53.5574,13.2603.');
  return centre.data;
}

function parseCoin(text: string): number {
  if (/^[1-9]\d{0,2}[.,]000$/.test(text.trim()))
    throw new InvalidArgumentError('Leave out the thousands separator.');
  return Number(text.replace(',', '.'));
}

async function runImport(
  file: string,
  { out, ...choices }: Partial<CitySettings> & { out: string },
): Promise<void> {
  const { settings, inferred, roadCount } = await importCity(file, out, choices, (step) =>
    console.error(`${step}…`),
  );
  console.log(`Imported ${roadCount.toLocaleString('en')} stretches of road into ${out}.`);
  const shown = {
    ...settings,
    smallestCoin: formatMoney(fareStepOf(settings), settings.currency, 'en'),
    centre: `${settings.centre.lat}, ${settings.centre.lng}`,
  };
  for (const [key, label] of Object.entries(SETTING_LABELS) as [keyof CitySettings, string][]) {
    console.log(
      `  ${label.padEnd(17)} ${shown[key]}${inferred.includes(key) || !(key in settings) ? ' (default)' : ''}`,
    );
  }
  if (inferred.length > 0) {
    console.log(
      'Check the defaults, above all the emergency number. Change them in settings.json in that folder.',
    );
  }
}

function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof SyntaxError) return 'This line is not JSON.';
  if (!(error instanceof z.ZodError)) throw error;
  const [{ path, message }] = error.issues;
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

/** Answers each line of standard input with one line, so that answers pair up with questions. */
async function answerLines(
  dir: string | undefined,
  answer: (city: City, question: unknown) => object,
): Promise<void> {
  const city = await openCity(loadConfig({ cityDir: dir }, { CITY_DIR: process.env.CITY_DIR }).cityDir);
  // A reader such as `head` may leave early.
  process.stdout.once('error', (error: NodeJS.ErrnoException) =>
    process.exit(error.code === 'EPIPE' ? 0 : 1),
  );
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim() === '') continue;
    let reply: object;
    try {
      reply = answer(city, JSON.parse(line.trim()));
    } catch (error) {
      reply = { error: describeFailure(error) };
    }
    if (!process.stdout.write(`${JSON.stringify(reply)}\n`)) await once(process.stdout, 'drain');
  }
}

function runRoute({ city: dir, vehicle }: CheckOptions): Promise<void> {
  return answerLines(dir, (city, question) => {
    const { from, to } = routeLine.parse(question);
    const { distanceM, durationS } = city.route(vehicle, from, to);
    return { distanceM, durationS };
  });
}

function runSearch({ city: dir }: CheckOptions): Promise<void> {
  return answerLines(dir, (city, question) => {
    const { query, near } = searchLine.parse(question);
    const places = city
      .search(query, { near })
      .map(({ name, address, lat, lng, approximate }) => ({ name, address, lat, lng, approximate }));
    return { places, error: places.length > 0 ? undefined : searchHint(query, city.info.centre)?.message };
  });
}

function runMeasure({ city: dir, vehicle }: CheckOptions): Promise<void> {
  return answerLines(dir, (city, question) => {
    const pings = measureLine
      .parse(question)
      .pings.map((each) => ({ ...each, accuracyM: each.accuracyM ?? 0 }));
    const { distanceM, trusted } = city.measure(vehicle, pings);
    return { distanceM, trusted };
  });
}

export function cityCommand(): Command {
  const city = new Command('city').description('import a city from OpenStreetMap, and check it');
  city
    .command('import')
    .description('build a city folder from an OpenStreetMap extract')
    .argument('<file>', 'the extract, as .osm.pbf')
    .requiredOption('--out <dir>', 'the city folder to write')
    .option('--name <name>', "the city's name")
    .option('--country <code>', 'such as DE')
    .option('--currency <code>', 'such as EUR')
    .option('--smallest-coin <amount>', 'what fares are rounded down to, such as 50 or 0.05', parseCoin)
    .option('--time-zone <zone>', 'such as Europe/Berlin')
    .option('--emergency-number <digits>', 'the number that SOS dials')
    .option('--centre <lat,lng>', 'where the map opens', parseCentre)
    .option('--traffic-factor <number>', 'multiplies driving times; 1 is free-flowing traffic', (text) =>
      Number(text.replace(',', '.')),
    )
    .action(runImport);

  const check = (name: string, description: string): Command =>
    city.command(name).description(description).addOption(cityOption());
  const vehicle = (): Option => new Option('--vehicle <type>').choices(['car', 'bike']).default('car');
  check('route', 'answer JSON Lines of {from:{lat,lng},to:{lat,lng}} with {distanceM,durationS}')
    .addOption(vehicle())
    .action(runRoute);
  check('search', 'answer JSON Lines of {query} with {places:[{name,address,lat,lng}]}').action(runSearch);
  check('measure', 'answer JSON Lines of {pings:[{t,lat,lng,accuracyM}]} with {distanceM,trusted}')
    .addOption(vehicle())
    .action(runMeasure);
  return city;
}
