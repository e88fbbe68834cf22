import { Refusal, type RouteArgs, type RouteName, type RouteReply, routes } from '@ride/contract';
import type { Context } from '../context';
import { parseInput } from '../http/parse-input';
import { assertAccess, type Caller } from '../sign-in/access';
import type { Handlers } from './feature';

/** One API call with no transport: access, then input, then the handler. */
export function callRoute<Name extends RouteName>(
  ctx: Context,
  handlers: Handlers,
  name: Name,
  input: unknown,
  user: Caller,
): RouteReply<Name> | Promise<RouteReply<Name>> {
  const handler = handlers[name];
  if (!handler) throw new Refusal('not_found');
  assertAccess(routes[name].access, user);
  return handler(ctx, parseInput(routes[name].input, input) as RouteArgs<Name>, user);
}
