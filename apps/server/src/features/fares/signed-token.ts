import { createHmac, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@ride/contract';
import type { Core } from '../../core/core';

interface Expiring {
  expiresAt: number;
}

function sign(ctx: Pick<Core, 'clock' | 'secret'>, purpose: string, body: string): string {
  return createHmac('sha256', ctx.secret).update(`${purpose}\n${body}`).digest('base64url');
}

/** Signs a price for the client to hand back, so that quoting writes nothing. `purpose` says whose it is. */
export function signToken(ctx: Pick<Core, 'clock' | 'secret'>, purpose: string, terms: Expiring): string {
  const body = Buffer.from(JSON.stringify(terms)).toString('base64url');
  return `${body}.${sign(ctx, purpose, body)}`;
}

/** A token that is altered or someone else's is refused like an expired one: the cure is a new quote. */
export function openToken<Terms extends Expiring>(
  ctx: Pick<Core, 'clock' | 'secret'>,
  purpose: string,
  token: string,
): Terms {
  const [body, signature = ''] = token.split('.');
  const [given, expected] = [Buffer.from(signature), Buffer.from(sign(ctx, purpose, body))];
  if (given.length !== expected.length || !timingSafeEqual(given, expected))
    throw new Refusal('quote_expired');
  return JSON.parse(Buffer.from(body, 'base64url').toString()) as Terms;
}

export function verifyToken<Terms extends Expiring>(
  ctx: Pick<Core, 'clock' | 'secret'>,
  purpose: string,
  token: string,
): Terms {
  const terms = openToken<Terms>(ctx, purpose, token);
  if (ctx.clock.now() > terms.expiresAt) throw new Refusal('quote_expired');
  return terms;
}
