import type { Ping, RouteArgs, RouteName, RouteReply } from '@ride/contract';
import type { FastifyInstance } from 'fastify';
import type { Tx } from '../database/transact';
import type { Caller } from '../runtime/caller';
import type { Emit } from '../runtime/realtime';
import type { Erasure } from './erasure';

type Awaitable<T> = T | Promise<T>;

/** Access and input are already checked. On a public route, `user` is `anonymous`: its id is empty. */
export type Handler<Name extends RouteName, Deps> = (
  ctx: Deps,
  input: RouteArgs<Name>,
  user: Caller,
) => Awaitable<RouteReply<Name>>;

export type Handlers<Deps> = { [Name in RouteName]?: Handler<Name, Deps> };

/** All that a feature folder adds to the server. `Deps` is all that it can reach. */
export interface Feature<Deps> {
  routes?: Handlers<Deps>;
  /** Routes outside the contract's JSON table: files, pages and hooks. Guard them with `app.guard`. */
  http?: (app: FastifyInstance, ctx: Deps) => Awaitable<void>;
  /** What is returned, or a thrown `Refusal`, becomes the acknowledgement. */
  events?: { ping?: (ctx: Deps, ping: Ping, user: Caller) => Awaitable<{ online: boolean }> };
  /** A socket has opened. `emit` reaches that socket alone. */
  connected?: (ctx: Deps, user: Caller, emit: Emit) => Awaitable<void>;
  /** Before the server takes requests: load state, subscribe to the bus, set timers. */
  start?: (ctx: Deps) => Awaitable<void>;
  /** After requests, timers and background work have ended, while the database is still open. */
  stop?: (ctx: Deps) => Awaitable<void>;
  /** Part of an account's deletion, with the user's row locked. A thrown `Refusal` calls it all off. */
  erase?: (ctx: Deps, tx: Tx, userId: string) => Promise<void>;
  /** The part that grows with history, after the commit. It yields after each small step, and may be run again. */
  eraseTraces?: (ctx: Deps, erasure: Erasure) => AsyncGenerator<void>;
}

export function collectHandlers<Deps>(features: readonly Feature<Deps>[]): Handlers<Deps> {
  return Object.assign({}, ...features.map((feature) => feature.routes));
}
