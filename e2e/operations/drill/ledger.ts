import type { BookingAction, Role } from '#contract';

/** What the server has acknowledged, as its users noted it. */
export interface Ledger {
  bookings: Map<string, BookingRecord>;
  /** By consultation. */
  messages: Map<string, MessageRecord[]>;
}

export interface BookingRecord {
  customerId: string;
  totalIdr: number;
  steps: { action: BookingAction; by: Role }[];
  proofs: { id: string; uploadId: string }[];
}

export interface MessageRecord {
  id: string;
  seq: number;
  text: string;
}
