import type { Mode, Phrase } from '@ride/contract';

export interface MessageRow {
  rideId: string;
  /** The ride's `messageRevision` when it was sent. */
  position: number;
  /** Whose conversation with the rider it belongs to. */
  driverId: string;
  sender: Mode;
  key: string;
  text: string;
  phrase: Phrase | null;
  sentAt: number;
  seenAt: number | null;
}

export interface MessageTables {
  ride_messages: MessageRow;
}
