import type { Ping, RouteArgs, RouteName, RouteReply } from '@ride/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { Tx } from '../database/transact';
import type { Emit } from '../live/realtime';
import type { Caller } from '../sign-in/access';
import type { Erasure } from './accounts/erasures';

type Awaitable<T> = T | Promise<T>;

/** Access and input are already checked. On a public route, `user` is nobody: its id is empty. */
export type Handler<Name extends RouteName> = (
  ctx: Context,
  input: RouteArgs<Name>,
  user: Caller,
) => Awaitable<RouteReply<Name>>;

export type Handlers = { [Name in RouteName]?: Handler<Name> };

/** All that a feature folder adds to the server. */
export interface Feature {
  routes?: Handlers;
  /** Routes outside the contract's JSON table: files, pages and hooks. Guard them with `app.guard`. */
  http?(app: FastifyInstance, ctx: Context): Awaitable<void>;
  /** What is returned, or a thrown `Refusal`, becomes the acknowledgement. */
  events?: { ping?(ctx: Context, ping: Ping, user: Caller): Awaitable<{ online: boolean }> };
  /** A socket has opened. `emit` reaches that socket alone. */
  connected?(ctx: Context, user: Caller, emit: Emit): Awaitable<void>;
  /** Before the server takes requests: load state, subscribe to the bus, set timers. */
  start?(ctx: Context): Awaitable<void>;
  /** After requests, timers and background work have ended, while the database is still open. */
  stop?(ctx: Context): Awaitable<void>;
  /** Part of an account's deletion, with the user's row locked. A thrown `Refusal` calls it all off. */
  erase?(ctx: Context, tx: Tx, userId: string): Promise<void>;
  /** The part that grows with history, after the commit. It yields after each small step, and may be run again. */
  eraseTraces?(ctx: Context, erasure: Erasure): AsyncGenerator<void>;
}

export function collectHandlers(features: readonly Feature[]): Handlers {
  return Object.assign({}, ...features.map((feature) => feature.routes));
}
