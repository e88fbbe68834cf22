import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Crowd, seedPopulation, startCrowd, startServerProcess } from '@ride/test-kit/load';
import { inspectFolder } from './inspect-folder';
import { lastingWrites } from './lost-writes';

const PATIENCE_MS = 90_000;
/** Each server answers at least this many writes, and is killed up to `KILL_WITHIN_MS` later. */
const WRITES_PER_LIFE = 30;
const KILL_WITHIN_MS = 500;

export const WRITE_KINDS = [
  'acceptOffer',
  'addPlace',
  'bookRide',
  'cancelRide',
  'completeTrip',
  'finishCardSetup',
  'markArrived',
  'rateRide',
  'refundRide',
  'sendReport',
  'startCardSetup',
  'startTrip',
  'tripPing',
];

export async function until(what: string, holds: () => boolean) {
  for (const deadline = Date.now() + PATIENCE_MS; !holds(); await sleep(20)) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
  }
}

export function moreWrites({ acknowledged }: Crowd, count = WRITES_PER_LIFE) {
  const wanted = acknowledged.length + count;
  return until('the server to take writes', () => acknowledged.length >= wanted);
}

/** Kills the server again and again under a crowd, and then looks for all that it had acknowledged. */
export async function runKills(dataDir: string, kills: number, onKill = (_done: number) => {}) {
  const people = await seedPopulation({ dataDir, riders: 12, drivers: 18 });
  let server = await startServerProcess({ dataDir });
  const crowd = startCrowd({ urls: [server.url], people, variety: true, limitMs: PATIENCE_MS * (kills + 2) });
  try {
    for (let done = 1; done <= kills; done++) {
      await moreWrites(crowd);
      await sleep(randomInt(KILL_WITHIN_MS));
      if (!server.isRunning()) throw new Error(`The server ended by itself:\n${server.output()}`);
      await server.kill();
      onKill(done);
      server = await startServerProcess({ dataDir, port: server.port });
    }
    await until('a write of every kind', () => {
      const seen = new Set<string>(lastingWrites(crowd.acknowledged).map(({ name }) => name));
      return WRITE_KINDS.every((kind) => seen.has(kind));
    });
    await crowd.finish();
  } finally {
    await crowd.abandon();
    await server.kill();
  }
  return { crowd, faults: await inspectFolder(dataDir, people, crowd) };
}
