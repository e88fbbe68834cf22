import { limits, Refusal } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { CardHold } from './ride-payments';

const selectUnpaid = precompiled((db, { riderId }: Placeholders<{ riderId: string }>) =>
  db
    .selectFrom('claims')
    .innerJoin('rides', 'rides.id', 'claims.rideId')
    .select(['rides.id', 'cardBrand', 'cardLast4'])
    .distinct()
    .where('claims.riderId', '=', riderId)
    .where('state', '=', 'due'),
);

/** A ride that is paid collects the earlier ones too, so those that are still unpaid ended so in a row. */
export async function isBookingPaused(db: Db, riderId: string): Promise<boolean> {
  return (await selectUnpaid(db, { riderId })).length >= limits.unpaidRides;
}

export async function assertMayBook(db: Db, riderId: string): Promise<void> {
  if (await isBookingPaused(db, riderId)) throw new Refusal('balance_unpaid');
}

/** Goes by the card's face, so that deleting it and adding it again changes nothing. */
export async function assertCardOwesNothing(db: Db, riderId: string, card: CardHold['card']): Promise<void> {
  const unpaid = await selectUnpaid(db, { riderId });
  if (unpaid.some(({ cardBrand, cardLast4 }) => cardBrand === card.brand && cardLast4 === card.last4))
    throw new Refusal('card_owes');
}
