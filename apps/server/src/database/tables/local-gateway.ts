import type { Selectable } from 'kysely';

export type TestCardKind = 'approve' | 'decline' | 'failed_capture' | 'timeout';

/** A card page, and the card once one has been entered on it. */
interface CardsTable {
  ref: string;
  setupKey: string;
  returnUrl: string;
  kind: TestCardKind | null;
  brand: string | null;
  last4: string | null;
  forgotten: boolean;
}

/** Every call about money, with its answer. Its `key` is also the `ref` of the hold or payment. */
interface CallsTable {
  key: string;
  kind: 'authorise' | 'capture' | 'void' | 'charge' | 'refund';
  cardRef: string | null;
  /** The card, hold or payment that the call named. */
  targetRef: string;
  amount: number;
  currency: string | null;
  /** Null when it was approved. */
  declinedFor: string | null;
}

/** The local gateway's own books. Only it writes them, and never in one of the service's transactions. */
export interface LocalGatewayTables {
  local_gateway_cards: CardsTable;
  local_gateway_calls: CallsTable;
}

export type LocalCard = Selectable<CardsTable>;
export type LocalCall = Selectable<CallsTable>;
