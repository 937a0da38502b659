import type { BookingAction, CalendarDate, Role } from '#contract';

import type { Row } from '../../database';
import type { Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import type { BookingChanges, BookingRow } from './rows';

export interface Target {
  user: Caller;
  /** The booking's id. */
  id: string;
}

/** A booking under lock, and who is acting on it. */
export interface Acting {
  tx: Tx;
  user: Caller;
  booking: BookingRow;
}

/** What the timeline says about a change, beside who made it and when. */
export interface EntryDetails {
  note?: string | null;
  startDate?: CalendarDate;
  endDate?: CalendarDate;
  crewSize?: number;
  workerNames?: string;
  tradeName?: string;
  tradeNameEn?: string | null;
  amountIdr?: number;
  rating?: number;
  deliveryDate?: CalendarDate;
  /** Who had proposed a change that this step overtook. */
  lapsedChangeBy?: Role | null;
}

/** A line for the ledger. Who made it, when and by which step is added as it is written. */
export type Posting = Pick<Row<'ledgerEntries'>, 'kind' | 'amountIdr'> &
  Partial<Pick<Row<'ledgerEntries'>, 'reversesId' | 'paymentId' | 'method' | 'reference'>>;

export interface Outcome {
  changes?: BookingChanges;
  postings?: Posting[];
  entry?: EntryDetails;
}

export interface Step {
  action: BookingAction;
  /** The job that it is about, where one is named. */
  jobId?: string;
  /** The client's own id for the step, and the amount that a true retry repeats. */
  retry?: { id: string; amountIdr?: number };
  /** The version that the caller was looking at. */
  version?: number;
  /** Runs once the process allows the action. Null means that it is already so. */
  perform(acting: Acting): Outcome | null | Promise<Outcome | null>;
}
