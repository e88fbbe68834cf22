import type { PaymentSummary } from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { Tx } from '../../database/transact';

export interface HoldRequest {
  riderId: string;
  bookingKey: string;
  cardId: string;
  /** The estimate, plus the balance due that the rider saw. */
  amount: number;
}

export interface CardHold {
  id: string;
  card: { brand: string; last4: string };
}

export interface PayableRide {
  id: string;
  riderId: string;
  driverId: string | null;
  commissionBp: number;
  /** What the rider agreed to pay from earlier rides. */
  balanceDue: number;
}

export type RideOutcome =
  | { kind: 'completed'; fare: number; at: number }
  | { kind: 'cancelled'; fee: number; isShared: boolean; at: number }
  | { kind: 'no_driver' };

/** What the rides feature needs of payments. */
export interface RidePayments {
  /** What the rider owes from earlier rides. One read by primary key. */
  balanceDue(riderId: string): Promise<number>;
  /** Refuses with `balance_unpaid` while too many of the rider's rides are unpaid. */
  assertMayBook(db: Db, riderId: string): Promise<void>;
  /** False for a driver who has reached the debt limit. */
  mayTakeCash(db: Db, driverId: string): Promise<boolean>;
  /**
   * Call it outside any transaction. A rider has one hold at a time, and one that no ride takes is
   * voided. Refuses with `card_declined`, `card_owes`, `card_unconfirmed`, `cards_unavailable` or `not_found`.
   */
  holdCard(request: HoldRequest): Promise<CardHold>;
  /** In the transaction that inserts a card ride, after the insert. */
  attachHold(tx: Tx, holdId: string, rideId: string): Promise<void>;
  /**
   * Once, in the transaction that ends the ride. The gateway is called after the commit.
   * Returns the earlier balance that was collected with it, less the credit that it used. 0 unless it was completed.
   */
  recordOutcome(tx: Tx, ride: PayableRide, outcome: RideOutcome): Promise<{ balanceCollected: number }>;
  /** For a completed cash ride: what the driver took beyond what was booked. Less is a debt, more is credit. */
  correctCash(tx: Tx, ride: PayableRide, difference: number): Promise<void>;
  summary(rideId: string): Promise<PaymentSummary>;
}
