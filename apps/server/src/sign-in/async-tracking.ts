import { AsyncLocalStorage } from 'node:async_hooks';

/** Where better-auth keeps its stores. They belong to the process, and so does this count. */
const BETTER_AUTH = Symbol.for('better-auth:global');
let callsUnderWay = 0;

function switchOffStores(): void {
  const state = Reflect.get(globalThis, BETTER_AUTH) as { context: object };
  for (const store of Object.values(state.context)) if (store instanceof AsyncLocalStorage) store.disable();
}

/**
 * Runs a call into better-auth. Its AsyncLocalStorage slows every promise of the process for as long
 * as it is on (a query by half, on Node 20), so it is switched off between calls. The next one turns it on.
 */
export async function withAsyncTracking<T>(call: () => Promise<T>): Promise<T> {
  callsUnderWay++;
  try {
    return await call();
  } finally {
    if (--callsUnderWay === 0) switchOffStores();
  }
}
