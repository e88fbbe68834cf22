import { inspect } from 'node:util';
import type { TestServer } from '@ride/test-kit/test-server';

export const briefly = (value: unknown) =>
  inspect(value, { maxStringLength: 60, maxArrayLength: 3, breakLength: Infinity });

/** The errors that were logged since the last call, background work included. */
export async function loggedErrors(server: TestServer) {
  await server.ctx.clock.idle();
  return server.logs.splice(0).filter((line) => JSON.parse(line).level >= 50);
}
