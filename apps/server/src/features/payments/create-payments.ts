import { recordOutcome } from './collect';
import { correctCash } from './correct-cash';
import { mayTakeCash } from './debt-limit';
import type { PaymentsDeps } from './deps';
import { attachHold, holdCard } from './holds';
import { balanceOf } from './ledger';
import { readRideMoney } from './ride-money';
import type { RidePayments } from './ride-payments';
import { assertMayBook } from './unpaid-rides';

export function createPayments(ctx: PaymentsDeps): RidePayments {
  return {
    balanceDue: (riderId) => balanceOf(ctx.db, 'rider', riderId),
    assertMayBook,
    mayTakeCash: (db, driverId) => mayTakeCash(ctx, db, driverId),
    holdCard: (request) => holdCard(ctx, request),
    attachHold,
    recordOutcome: (tx, ride, outcome) => recordOutcome(ctx, tx, ride, outcome),
    correctCash: (tx, ride, difference) => correctCash(ctx, tx, ride, difference),
    summary: async (rideId) => (await readRideMoney(ctx.db, rideId)).summary,
  };
}
