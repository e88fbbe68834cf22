import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { InstrumentedServer } from './instrumented-server';
import type { Usage } from './usage-meter';

export type ServerControls = Pick<InstrumentedServer, keyof InstrumentedServer>;

export interface ForkedServer extends ServerControls {
  /** The longest that the server's event loop has stood still since the last call, in milliseconds. */
  takeStall(): Promise<number>;
  /** Since the last call. The first one starts the meter. */
  takeUsage(): Promise<Usage>;
}

export interface RpcRequest {
  id: number;
  method: keyof ForkedServer;
  args: unknown[];
}

export interface RpcResponse {
  id: number;
  result?: unknown;
  error?: unknown;
}

/** A `InstrumentedServer` in a process of its own, so that the client's work is no part of the server's. */
export function forkServer(): ForkedServer {
  const child = fork(join(import.meta.dirname, 'forked-entry.ts'), { serialization: 'advanced' });
  const exited = once(child, 'exit');
  const waiting = new Map<number, (answer: Omit<RpcResponse, 'id'>) => void>();
  let asked = 0;
  child.on('message', (answer: RpcResponse) => {
    waiting.get(answer.id)?.(answer);
    waiting.delete(answer.id);
  });
  child.on('exit', () => waiting.forEach((settle) => settle({ error: new Error('The server has ended.') })));

  const ask = (method: keyof ForkedServer, ...args: unknown[]): Promise<unknown> =>
    new Promise((resolve, reject) => {
      waiting.set(++asked, ({ result, error }) => (error ? reject(error) : resolve(result)));
      child.send({ id: asked, method, args } satisfies RpcRequest);
    });
  const close = (): Promise<unknown> => {
    if (child.connected) child.disconnect();
    return exited;
  };
  return new Proxy({} as ForkedServer, {
    get: (_, method: keyof ForkedServer) => (method === 'close' ? close : ask.bind(null, method)),
  });
}
