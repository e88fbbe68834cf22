import { once } from 'node:events';
import { createReadStream, fstatSync, statSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { CityError, openCity, SpeedLearner, type Unusable, writeSpeeds } from '@ride/city';
import type { VehicleType } from '@ride/contract';
import { SingleBar } from 'cli-progress';
import { Command, Option } from 'commander';
import { z } from 'zod';
import { describeFailure, instant, pings } from './city-lines';
import { vehicleOption } from './city-option';

const tripLine = z.object({
  startedAt: instant,
  pings,
  driver: z.union([z.string(), z.number()]).transform(String).nullish(),
});

const REASONS: Record<Unusable, string> = {
  too_short: 'The trip took under a minute, or ended within 300 m of its start.',
  outside_city: 'The trip starts or ends outside the map.',
  poor_track: "The track can't be matched to roads.",
  detour: 'The trip went more than twice as far as the route between its ends.',
  implausible_time:
    'The trip took under a quarter of the usual time, or over four times as long. Is t in seconds?',
};

type Skipped = Map<string, { count: number; firstLine: number }>;

const figure = (count: number): string => count.toLocaleString('en');

function learnLine(learner: SpeedLearner, vehicle: VehicleType, line: string): string | undefined {
  try {
    const { driver, ...trip } = tripLine.parse(JSON.parse(line));
    const unusable = learner.add({ ...trip, vehicle, leg: 'dropoff' }, driver ?? undefined);
    return unusable && REASONS[unusable];
  } catch (error) {
    // The same fault in another ping is the same reason.
    return describeFailure(error).replace(/^pings\.\d+/, 'pings');
  }
}

/** Goes by the first bytes, since standard input has no name. Windows PowerShell writes UTF-16. */
async function decoded(source: Readable): Promise<Readable> {
  await once(source, 'readable');
  const start = source.read() as Buffer | null;
  if (!start) return Readable.from([]);
  source.unshift(start);
  const mark = start.toString('hex', 0, 2);
  // The interface of lines hears of a failure through the last stream.
  if (mark === '1f8b') return pipeline(source, createGunzip(), () => undefined);
  return mark === 'fffe' ? source.setEncoding('utf16le') : source;
}

/** The lines of a file or of standard input, with a bar on standard error. A pipe has no known length. */
async function* linesWithProgress(file: string | undefined): AsyncGenerator<string> {
  const source = file ? createReadStream(file) : process.stdin;
  let bar: SingleBar | undefined;
  let lines = 0;
  try {
    const input = await decoded(source);
    const stats = file ? statSync(file) : fstatSync(0);
    const format = `Learning ${stats.isFile() ? '{bar} {percentage}%, ' : ''}{lines} lines`;
    bar = new SingleBar({ format, noTTYOutput: true, notTTYSchedule: 10_000 });
    bar.start(stats.size, 0, { lines });
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      yield line.trim();
      bar.update(source.bytesRead, { lines: figure(++lines) });
    }
  } catch (cause) {
    throw new CityError(`Can't read the trips: ${(cause as Error).message}. Nothing was learned.`, { cause });
  } finally {
    bar?.stop();
  }
}

async function learn(
  file: string | undefined,
  options: { city: string; vehicle: VehicleType },
): Promise<void> {
  const city = await openCity(options.city);
  const learner = new SpeedLearner(city);
  const skipped: Skipped = new Map();
  let [lineNumber, used] = [0, 0];
  for await (const line of linesWithProgress(file)) {
    lineNumber++;
    if (line === '') continue;
    const reason = learnLine(learner, options.vehicle, line);
    if (reason === undefined) used++;
    else {
      const { count, firstLine } = skipped.get(reason) ?? { count: 0, firstLine: lineNumber };
      skipped.set(reason, { count: count + 1, firstLine });
    }
  }
  for (const [reason, { count, firstLine }] of skipped) {
    console.log(`Skipped ${figure(count)}, first at line ${figure(firstLine)}. ${reason}`);
  }
  const speeds = learner.learned();
  if (speeds === city.speeds) {
    throw new CityError(
      `Nothing was learned: it takes usable trips of 3 drivers. Usable trips: ${figure(used)}.`,
    );
  }
  await writeSpeeds(options.city, speeds);
  console.log(
    `Learned from ${figure(used)} ${options.vehicle} trips. A running server takes this up when restarted.`,
  );
}

export function learnCommand(): Command {
  return new Command('learn')
    .description("learn the city's speeds from JSON Lines of driven trips, {startedAt,pings,driver?}")
    .argument('[file]', 'the trips, which may be gzipped (default: standard input)')
    .addOption(
      new Option('--city <dir>', 'the imported city that keeps what is learned')
        .env('CITY_DIR')
        .makeOptionMandatory(),
    )
    .addOption(vehicleOption())
    .action(learn);
}
