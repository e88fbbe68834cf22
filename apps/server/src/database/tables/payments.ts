import type { Earning, RideRecord } from '@ride/contract';
import type { Generated, Selectable } from 'kysely';

interface CardsTable {
  id: string;
  userId: string;
  providerRef: string;
  brand: string;
  last4: string;
  isDefault: boolean;
  createdAt: number;
}

interface CardSetupsTable {
  id: string;
  userId: string;
  setupRef: string;
  cardId: string | null;
  /** When to ask the gateway again whether a card has been entered. */
  checkAt: number | null;
  createdAt: number;
}

interface HoldsTable {
  id: string;
  riderId: string;
  bookingKey: string;
  cardId: string;
  amount: number;
  /** Null until the gateway has approved it. */
  holdRef: string | null;
  rideId: string | null;
  /** When it is voided unless a ride has taken it. */
  abandonAt: number | null;
  /** When it was declined, or it was decided to capture or void it. */
  closedAt: number | null;
}

type ShownOperation = RideRecord['payments'][number];

/** A call that the gateway must get, recorded before it is made. */
interface OperationsTable {
  id: Generated<number>;
  key: string;
  kind: ShownOperation['kind'] | 'forget';
  state: ShownOperation['state'];
  /** The gateway's name for the card, hold or payment that the call is about. */
  targetRef: string;
  amount: number;
  resultRef: string | null;
  riderId: string;
  rideId: string | null;
  cardId: string | null;
  holdId: string | null;
  claimId: number | null;
  adjustmentId: string | null;
  attempts: number;
  /** When any server may make the call again; null once it is settled. */
  retryAt: number | null;
  createdAt: number;
}

/** A part of a ride's price, and how it is being paid. */
interface ClaimsTable {
  id: Generated<number>;
  riderId: string;
  rideId: string;
  amount: number;
  /** `credit` is cash paid beyond a ride's price. It becomes `paid_in_cash` of the ride that uses it. */
  state: 'collecting' | 'paid_by_card' | 'paid_in_cash' | 'due' | 'waived' | 'credit';
  operationId: number | null;
  /** The ride on which the cash changed hands, which may be another one. */
  cashRideId: string | null;
  /** Includes refunds that the gateway has yet to confirm. */
  refunded: Generated<number>;
}

/** A refund, waiver or settlement. Its note is kept out of the ledger so that it can be erased. */
interface AdjustmentsTable {
  id: string;
  userId: string;
  operatorId: string;
  note: string | null;
  requestDigest: string | null;
}

export type LedgerAccount =
  | 'rider'
  | 'driver'
  | 'collecting'
  | 'gateway'
  | 'bank'
  | 'commission'
  | 'refunds'
  | 'waived'
  | 'corrections'
  | 'rider_credit';

interface LedgerTable {
  id: Generated<number>;
  at: number;
  kind: string;
  debit: LedgerAccount;
  credit: LedgerAccount;
  amount: number;
  rideId: string | null;
  riderId: string | null;
  driverId: string | null;
  adjustmentId: string | null;
}

/** What a rider owes, and what a driver is owed. */
interface BalancesTable {
  account: 'rider' | 'driver';
  userId: string;
  amount: number;
  /** Debt from before drivers had a limit, which does not count towards it. */
  exemptDebt: Generated<number>;
}

interface EarningsTable {
  rideId: string;
  driverId: string;
  kind: Earning['kind'];
  at: number;
  /** The city's date, as YYYY-MM-DD. */
  day: string;
  fare: number;
  commission: number;
  payout: number;
}

/** A cancel fee that its driver shares in once the rider has paid it. */
export interface PendingFeeShare {
  rideId: string;
  riderId: string;
  driverId: string;
  fee: number;
  commissionBp: number;
}

export interface PaymentTables {
  cards: CardsTable;
  card_setups: CardSetupsTable;
  holds: HoldsTable;
  payment_operations: OperationsTable;
  claims: ClaimsTable;
  adjustments: AdjustmentsTable;
  ledger: LedgerTable;
  balances: BalancesTable;
  earnings: EarningsTable;
  pending_fee_shares: PendingFeeShare;
}

export type Hold = Selectable<HoldsTable>;
export type Operation = Selectable<OperationsTable>;
export type Claim = Selectable<ClaimsTable>;
