import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { type City, searchHint, type CitySettings, importCity, openCity } from '@ride/city';
import { fareStepOf, formatMoney, type LatLng, type VehicleType } from '@ride/contract';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { loadConfig } from '../config/config';
import { assertHasDatabase } from '../config/data-folder';
import { connect } from '../database/connect';
import { type KnownTraffic, readKnownTraffic, trafficAt } from '../features/traffic/live-traffic';
import { createLogger } from '../runtime/log';
import { describeFailure, instant, pings } from './city-lines';
import { cityOption, vehicleOption } from './city-option';
import { learnCommand } from './learn-command';

const point = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
const routeLine = z.object({ from: point, to: point, at: instant.nullish() });
const searchLine = z.object({ query: z.string(), near: point.optional() });
const measureLine = z.object({ pings });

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

/** Answers each line of standard input with one line, so that answers pair up with questions. */
async function answerLines(
  dir: string | undefined,
  answer: (city: City, question: unknown) => object,
): Promise<void> {
  const city = await openCity(loadConfig({ cityDir: dir }, { CITY_DIR: process.env.CITY_DIR }).cityDir);
  for (const notice of city.notices) console.error(notice);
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

async function learnedByService(dataDir: string): Promise<KnownTraffic> {
  const config = loadConfig({ dataDir }, process.env);
  if (!config.databaseUrl) assertHasDatabase(config.dataDir);
  const db = await connect(config, createLogger('silent'));
  return readKnownTraffic(db).finally(() => db.destroy());
}

async function runRoute({ city: dir, vehicle, data }: CheckOptions & { data?: string }): Promise<void> {
  const known = data === undefined ? undefined : await learnedByService(data);
  return answerLines(dir, (city, question) => {
    const line = routeLine.parse(question);
    const at = line.at ?? Date.now();
    const { distanceM, durationS } = city.route(
      vehicle,
      line.from,
      line.to,
      known ? trafficAt(known, at) : { at },
    );
    return { distanceM, durationS };
  });
}

function runSearch({ city: dir }: CheckOptions): Promise<void> {
  return answerLines(dir, (city, question) => {
    const { query, near } = searchLine.parse(question);
    const places = city
      .search(query, { near })
      .map(({ name, address, lat, lng, approximate }) => ({ name, address, lat, lng, approximate }));
    return { places, error: places.length > 0 ? undefined : searchHint(query, city)?.message };
  });
}

function runMeasure({ city: dir, vehicle }: CheckOptions): Promise<void> {
  return answerLines(dir, (city, question) => {
    const { distanceM, trusted } = city.measure(vehicle, measureLine.parse(question).pings);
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
    .option(
      '--traffic-factor <number>',
      'start from this multiple of free flow, in place of the default times',
      (text) => Number(text.replace(',', '.')),
    )
    .action(runImport);
  city.addCommand(learnCommand());

  const check = (name: string, description: string): Command =>
    city.command(name).description(description).addOption(cityOption());
  check('route', 'answer JSON Lines of {from:{lat,lng},to:{lat,lng},at?} with {distanceM,durationS}')
    .option(
      '--data <dir>',
      'use the speeds that the service with this data folder (or DATABASE_URL) has learned',
    )
    .addOption(vehicleOption())
    .action(runRoute);
  check('search', 'answer JSON Lines of {query} with {places:[{name,address,lat,lng}]}').action(runSearch);
  check('measure', 'answer JSON Lines of {pings:[{t,lat,lng,accuracyM}]} with {distanceM,trusted}')
    .addOption(vehicleOption())
    .action(runMeasure);
  return city;
}
