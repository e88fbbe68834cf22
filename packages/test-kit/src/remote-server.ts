// A real server in a process of its own, for the app's tests, which run on Jest's fake timers.
import type { RideApi } from '@ride/client';
import { isRefusal, type Ping, type RouteName } from '@ride/contract';
import { createLocalGateway, type PaymentGateway, withLocalGateway } from '@ride/server';
import { addCard, submitCard } from './cards';
import { findMoneyFaults } from './money-audit';
import { type TestOptions, type TestPerson, TestServer } from './test-server';

let server: TestServer | undefined;
const people = new Map<string, TestPerson>();
const sockets = new Map<number, TestPerson>();
let holdRepliesToLose = 0;

function losingReplies(gateway: PaymentGateway): PaymentGateway {
  return {
    ...gateway,
    async authorise(request) {
      const answer = await gateway.authorise(request);
      if (holdRepliesToLose-- > 0) throw new Error('Timed out');
      return answer;
    },
  };
}

const methods = {
  /** Starts again with an empty database. */
  async open(startAt: number) {
    await server?.close();
    people.clear();
    sockets.clear();
    holdRepliesToLose = 0;
    server = await TestServer.start(
      withLocalGateway<TestOptions>({
        startAt,
        services: { gateway: (ctx) => losingReplies(createLocalGateway(ctx)) },
      }),
    );
  },
  async addPerson(role: 'rider' | 'driver' | 'operator') {
    const person = await server![role]();
    people.set(person.token, person);
    return { id: person.id, accessToken: person.token, ...person.details };
  },
  addCard: (token: string, kind?: Parameters<typeof addCard>[1]) => addCard(people.get(token)!, kind),
  call(token: string | null, route: RouteName, input: unknown) {
    const api: RideApi = token ? people.get(token)!.api : server!.stranger;
    return api[route](input as never);
  },
  async connect(socketId: number, token: string) {
    const device = await server!.signInAgain(people.get(token)!, token);
    sockets.set(socketId, await device.connect());
  },
  ping: (socketId: number, ping: Ping) => sockets.get(socketId)!.link!.ping(ping),
  disconnect(socketId: number) {
    sockets.get(socketId)?.disconnect();
    sockets.delete(socketId);
  },
  submitCard: async (url: string, number: string) => void (await submitCard(url, number)),
  /** The gateway grants the next holds, and its answers never arrive. */
  loseHoldReplies: (count: number) => void (holdRepliesToLose = count),
  async gatewayCalls() {
    const calls = await server!.ctx.db.selectFrom('local_gateway_calls').select('kind').execute();
    return calls.map(({ kind }) => kind);
  },
  findMoneyFaults: () => findMoneyFaults(server!.ctx.db, { settled: true }),
  /** Only lets time pass. */
  tick: () => undefined,
};

export type RemoteMethods = typeof methods;

interface Request {
  method: keyof RemoteMethods;
  args: unknown[];
  /** The server's clock is moved here first. */
  now: number;
}

/** Answers once all background work is done, with the events that each socket got meanwhile. */
async function answer({ method, args, now }: Request) {
  if (server && method !== 'open' && now > server.now()) await server.time.advance(now - server.now());
  const outcome = await (async () => Reflect.apply(methods[method], null, args))().then(
    (result: unknown) => ({ result }),
    (error: Error) => (isRefusal(error) ? { refusal: error.toBody() } : { error: error.stack }),
  );
  await server?.settle();
  const events = [...sockets].flatMap(([socketId, device]) =>
    device.events.splice(0).map((event) => ({ socketId, ...event })),
  );
  return { ...outcome, events };
}

process.on('message', async (request: Request) => process.send!(await answer(request)));
process.on('disconnect', () => void Promise.resolve(server?.close()).finally(() => process.exit()));
