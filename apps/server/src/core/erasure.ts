/** The identifiers by which a text may mention a person. */
export type Identity = Record<'name' | 'email' | 'phone' | 'plate', string | null>;

/** A deleted user whose traces are still being removed. */
export interface Erasure {
  userId: string;
  identity: Identity;
}
