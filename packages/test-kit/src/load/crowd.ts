import { type LatLng, shifted } from '@ride/contract';
import { CrowdPhone } from './crowd-phone';
import { keepDriving, keepRefunding, keepRiding } from './crowd-roles';
import type { Population } from './population';
import type { Scene, Tally } from './scene';

const AREA_M = 2400;

export interface CrowdOptions {
  /** People are spread over these, and move to the next when one is away. */
  urls: string[];
  people: Population;
  /** Adds cancels, declines, saved places, cards, reports and refunds to the plain rides. */
  variety?: boolean;
  /** Riders never give up a search, so one that is stuck shows. */
  patient?: boolean;
  /** The crowd leaves by itself after this long, finished or not. */
  limitMs?: number;
}

export interface Crowd extends Readonly<Tally> {
  /** Books no more, and resolves once every ride has ended. Rejects if the limit comes first. */
  finish(): Promise<void>;
  /** Leaves at once, with rides under way. */
  abandon(): Promise<void>;
}

function createScene(
  { urls, people, variety = false, patient = false }: CrowdOptions,
  over: AbortSignal,
): Scene {
  const offset = (): number => (Math.random() - 0.5) * AREA_M;
  const somewhere = (): LatLng => shifted(people.city.info.centre, offset(), offset());
  return {
    urls,
    over,
    closing: false,
    patient,
    sometimes: (oneIn) => variety && Math.random() * oneIn < 1,
    somewhere,
    trip: () => ({
      pickup: { address: 'Here', ...somewhere() },
      dropoff: { address: 'There', ...somewhere() },
    }),
    riderOf: new Map(),
    toRefund: [],
    acknowledged: [],
    refusals: {},
    unanswered: 0,
    completedRides: 0,
  };
}

/** Takes whole rides over HTTP and sockets, as fast as the servers allow. */
export function startCrowd(options: CrowdOptions): Crowd {
  const { riders, drivers, operator } = options.people;
  const end = new AbortController();
  const scene = createScene(options, end.signal);
  const limit = setTimeout(
    () => end.abort(new Error('The crowd ran out of time.')),
    options.limitMs ?? 240_000,
  );
  end.signal.addEventListener('abort', () => clearTimeout(limit));

  // Neighbours in the list differ in vehicle, so each server gets pairs and thereby both kinds.
  const play = (
    user: typeof operator,
    index: number,
    role: (phone: CrowdPhone) => Promise<void>,
  ): Promise<void> => {
    const phone = new CrowdPhone(scene, user, index >> 1);
    return role(phone)
      .catch((error: unknown) => end.abort(error))
      .finally(() => phone.close());
  };
  const driving = drivers.map((driver, i) => play(driver, i, (phone) => keepDriving(scene, phone)));
  const riding = riders.map((rider, i) =>
    play(rider, i, (phone) => keepRiding(scene, phone, rider, drivers[i % drivers.length].vehicleType)),
  );
  const refunding = play(operator, 0, (phone) => keepRefunding(scene, phone));

  async function abandon(): Promise<void> {
    scene.closing = true;
    end.abort();
    await Promise.all([...driving, ...riding, refunding]);
  }
  async function finish(): Promise<void> {
    scene.closing = true;
    await Promise.all([...riding, refunding]);
    const failure: unknown = end.signal.reason;
    await abandon();
    if (failure) throw failure;
  }
  return Object.assign(scene, { finish, abandon });
}
