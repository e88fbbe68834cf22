import { Refusal, type RouteArgs, type RouteName, type RouteReply, routes } from '@ride/contract';
import type { Handlers } from '../core/feature';
import { assertAccess, type Caller } from '../runtime/caller';
import { parseInput } from './parse-input';

/** One API call with no transport: access, then input, then the handler. */
export function callRoute<Name extends RouteName, Deps>(
  ctx: Deps,
  handlers: Handlers<Deps>,
  name: Name,
  input: unknown,
  user: Caller,
): RouteReply<Name> | Promise<RouteReply<Name>> {
  const handler = handlers[name];
  if (!handler) throw new Refusal('not_found');
  assertAccess(routes[name].access, user, name);
  return handler(ctx, parseInput(routes[name].input, input) as RouteArgs<Name>, user);
}
