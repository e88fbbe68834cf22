import { InstrumentedServer } from './instrumented-server';
import type { RpcResponse, RpcRequest } from './fork-server';
import { UsageMeter } from './usage-meter';

let lastTurn = performance.now();
let longestStallMs = 0;
let meter: UsageMeter | undefined;

function noteTurn(): void {
  const now = performance.now();
  longestStallMs = Math.max(longestStallMs, now - lastTurn);
  lastTurn = now;
}

const server = Object.assign(new InstrumentedServer(), {
  async takeStall(): Promise<number> {
    noteTurn();
    const taken = longestStallMs;
    longestStallMs = 0;
    return taken;
  },
  takeUsage: async () => (meter ??= new UsageMeter()).take(),
});

setInterval(noteTurn, 1);
process.on('message', async ({ id, method, args }: RpcRequest) => {
  const answer: RpcResponse = await Reflect.apply(server[method], server, args).then(
    (result: unknown) => ({ id, result }),
    (error: unknown) => ({ id, error }),
  );
  process.send?.(answer);
});

// However the benchmark ends, its database goes with it.
process.on('SIGINT', () => undefined);
process.on('disconnect', () => server.close().finally(() => process.exit()));
