import type { BookingAction, CalendarDate, EntryKind, JobState, Role } from '#contract';

/** What the server has acknowledged, as its users noted it. */
export interface Acknowledged {
  bookings: Map<string, BookingRecord>;
  /** By consultation. */
  messages: Map<string, MessageRecord[]>;
}

/** Money that a user knows to have moved. It is negative where she took a mistake back. */
export interface Movement {
  kind: EntryKind;
  amountIdr: number;
}

export interface BookingRecord {
  customerId: string;
  customerPhone: string;
  totalIdr: number;
  depositIdr: number | null;
  /** `days` includes those added at no charge. */
  jobs: { id: string; days: number; state: JobState; workerId: string | null }[];
  changes: { id: string; status: 'pending' | 'accepted' | 'declined' | 'withdrawn' }[];
  /** The sacks of cement that each one brings. */
  deliveries: { id: string; sacks: number; isTicked: boolean }[];
  timeOff: { workerId: string; day: CalendarDate; standInId: string }[];
  steps: { action: BookingAction; by: Role; moved: Movement[] }[];
  /** Cash has no upload. */
  payments: { id: string; uploadId: string | null }[];
  /** Each ledger entry as an answer first showed it, by its id. */
  seenEntries: Map<string, Movement & { at: number }>;
}

export interface MessageRecord {
  id: string;
  seq: number;
  text: string;
}

const signs = { charge: 1, credit: -1, receipt: -1, refund: 1 };

/** Above zero the customer owes, below zero the firm does. */
export const balanceOf = (moved: Movement[]): number =>
  moved.reduce((sum, { kind, amountIdr }) => sum + signs[kind] * amountIdr, 0);

export const sumOf = (moved: Movement[], kind: EntryKind): number =>
  moved.reduce((sum, each) => sum + (each.kind === kind ? each.amountIdr : 0), 0);
