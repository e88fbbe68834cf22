import type { LinkedAccount } from '@ride/contract';
import { keyedHash } from '../../shared/keyed-hash';
import type { StandingDeps } from './deps';

export type IdentifierKind = LinkedAccount['matchedBy'][number];

export interface Person {
  id: string;
  email: string | null;
  phone: string | null;
  licenceHash?: string;
}

export function hashesOf(
  ctx: Pick<StandingDeps, 'secret'>,
  { email, phone, licenceHash }: Person,
): Record<IdentifierKind, string | null> {
  return {
    licence: licenceHash ?? null,
    // Mail for name+anything@ reaches name@.
    email: email && keyedHash(ctx, 'email', email.toLowerCase().replace(/\+[^@]*@/, '@')),
    phone: phone && keyedHash(ctx, 'phone', phone),
  };
}
