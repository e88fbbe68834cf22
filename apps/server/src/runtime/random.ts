import { createHash, randomBytes, randomInt, randomUUID } from 'node:crypto';

export interface Random {
  /** A UUID. */
  id(): string;
  /** Four digits. */
  pin(): string;
  /** An unguessable string that is safe in a URL. */
  token(): string;
  /** A whole number from 0 up to, and not including, `bound`. */
  below(bound: number): number;
}

const TOKEN_BYTES = 24;
const asPin = (value: number): string => String(value).padStart(4, '0');

export const systemRandom: Random = {
  id: randomUUID,
  pin: () => asPin(randomInt(10_000)),
  token: () => randomBytes(TOKEN_BYTES).toString('base64url'),
  below: (bound) => randomInt(bound),
};

/** The same values for the same seed, so that a test or simulation can be replayed. */
export function seededRandom(seed: number): Random {
  let draws = 0;
  const draw = (): Buffer => createHash('sha256').update(`${seed}:${draws++}`).digest();
  const below = (bound: number): number => draw().readUIntBE(0, 6) % bound;
  return {
    id: () =>
      draw()
        .toString('hex', 0, 15)
        .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
    pin: () => asPin(below(10_000)),
    token: () => draw().toString('base64url', 0, TOKEN_BYTES),
    below,
  };
}
