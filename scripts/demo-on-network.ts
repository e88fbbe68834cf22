import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { SetupError } from '../apps/server/src/config/setup-error';
import { type DemoOptions, startDemo } from '../apps/server/src/demo/start-demo';
import type { RunningServer } from '../apps/server/src/start-server';

const PRIVATE_ADDRESS = /^(10\.|172\.(1[6-9]|2\d|3[01])\.|192\.168\.)/;

export function ownAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

/** Anyone who reaches a demo can be its operator, so a public address is never chosen unasked. */
export function chooseAddress(own: string[], asked?: string): string {
  const address = own.find((each) => (asked ? each === asked : PRIVATE_ADDRESS.test(each)));
  if (address) return address;
  const problem = asked
    ? `${asked} is not an address of this machine`
    : 'This machine is on no private network';
  throw new SetupError(
    `${problem}. Join the phone's Wi-Fi, or give --host one of: ${own.join(', ') || 'none'}.`,
  );
}

/** The demo stays on loopback, and the same port of one more address is passed on to it. */
export async function startDemoOnNetwork(
  address: string,
  options: DemoOptions & { port: number },
): Promise<RunningServer> {
  const relay = createServer({ noDelay: true }, (phone) => {
    // Either side may hang up at any time, which ends the other.
    pipeline(phone, connect({ host: '127.0.0.1', port, noDelay: true }), phone, () => undefined);
  });
  await once(relay.listen(options.port, address), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Can't listen on ${address} port ${options.port}: ${code}. Choose another with --port.`,
    );
  });
  const { port } = relay.address() as AddressInfo;

  try {
    const demo = await startDemo({
      ...options,
      port,
      // Sign-in, card pages and trip links lead to the first. This machine's browser signs in from the second.
      settings: { publicUrl: `http://${address}:${port}`, devOrigin: `http://localhost:${port}` },
    });
    return { ...demo, close: () => demo.close().finally(() => relay.close()) };
  } catch (error) {
    relay.close();
    throw error;
  }
}
