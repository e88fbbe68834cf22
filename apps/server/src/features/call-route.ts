import { Refusal, type RouteArgs, type RouteName, type RouteReply, routes } from '@ride/contract';
import type { Context } from '../context';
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
  const parsed = routes[name].input.safeParse(input);
  if (!parsed.success) throw Refusal.ofIssues(parsed.error.issues);
  return handler(ctx, parsed.data as RouteArgs<Name>, user);
}
