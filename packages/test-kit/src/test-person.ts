import { deepStrictEqual } from 'node:assert';
import { EventEmitter, once } from 'node:events';
import { createApi, type LiveLink, openLiveLink, type RideApi } from '@ride/client';
import {
  type RouteName,
  routes,
  type ServerEventName,
  type ServerEventPayload,
  serverEventSchemas,
} from '@ride/contract';
import { vi } from 'vitest';
import type { z } from 'zod';

export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 15_000, interval: 5 });

/** Fails on a missing field, and on one that the contract doesn't have, which could be a leak. */
function assertFits(schema: z.ZodType, value: unknown) {
  deepStrictEqual(value, schema.parse(value));
}

/** The real client, with every reply checked against the contract. */
export function checkedApi(baseUrl: string, token?: string): RideApi {
  const credentials = token ? { accessToken: () => token, refresh: async () => null } : undefined;
  // A kept-alive connection would be dead after a restart.
  const api = createApi({ baseUrl, credentials, headers: { connection: 'close' } });
  const calls = (Object.keys(routes) as RouteName[]).map((name) => [
    name,
    async (...args: unknown[]) => {
      const reply = await (api[name] as (...args: unknown[]) => Promise<unknown>)(...args);
      assertFits(routes[name].reply, reply);
      return reply;
    },
  ]);
  return { ...api, ...Object.fromEntries(calls) };
}

/** A signed-in user, with the real client and, after `connect()`, the real live link. */
export class TestPerson {
  readonly api: RideApi;
  readonly events: { name: ServerEventName; payload: unknown }[] = [];
  link?: LiveLink;
  signedOut = false;
  private readonly taken = new Set<object>();

  constructor(
    private readonly baseUrl: string,
    readonly id: string,
    readonly token: string,
    readonly details: { email: string; name: string; phone: string },
  ) {
    this.api = checkedApi(baseUrl, token);
  }

  async connect() {
    this.disconnect();
    const listeners = Object.entries(serverEventSchemas).map(([name, schema]) => [
      name,
      (payload: unknown) => {
        assertFits(schema, payload);
        this.events.push({ name: name as ServerEventName, payload });
      },
    ]);
    // Not `eventually`, which works only inside Vitest.
    const socket = new EventEmitter();
    this.link = openLiveLink(
      {
        baseUrl: this.baseUrl,
        credentials: { accessToken: () => this.token, refresh: async () => null },
        onSignedOut: () => (this.signedOut = true),
      },
      { ...Object.fromEntries(listeners), connection: (connected) => connected && socket.emit('connect') },
    );
    await once(socket, 'connect', { signal: AbortSignal.timeout(15_000) });
    return this;
  }

  disconnect() {
    this.link?.close();
    this.link = undefined;
  }

  /** Waits until all that the server has sent so far has arrived: an answer comes after it. */
  async flush() {
    if (this.link?.connected) await this.link.ping(null as never).catch(() => undefined);
  }

  received<Name extends ServerEventName>(name: Name) {
    return this.events
      .filter((event) => event.name === name)
      .map((event) => event.payload as ServerEventPayload<Name>);
  }

  /** The oldest such event that no earlier call has returned. Waits for it if need be. */
  next<Name extends ServerEventName>(
    name: Name,
    fits: (payload: ServerEventPayload<Name>) => boolean = () => true,
  ) {
    return eventually(() => {
      const payload = this.received(name).find((each) => !this.taken.has(each) && fits(each));
      if (!payload) throw new Error(`No such "${name}" came. Got: ${this.events.map((event) => event.name)}`);
      this.taken.add(payload);
      return payload;
    });
  }

  /** A request that the typed client would not make. */
  fetch(path: string, init: RequestInit & { headers?: Record<string, string> } = {}) {
    return fetch(this.baseUrl + path, {
      ...init,
      headers: { authorization: `Bearer ${this.token}`, ...init.headers },
    });
  }
}
