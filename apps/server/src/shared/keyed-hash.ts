import { createHmac } from 'node:crypto';

/** Lets two identifiers be compared without keeping either. Only this service can work it out. */
export function keyedHash(
  { secret }: { secret: string },
  kind: 'licence' | 'email' | 'phone',
  value: string,
): string {
  return createHmac('sha256', secret).update(`${kind}:${value}`).digest('base64url');
}
