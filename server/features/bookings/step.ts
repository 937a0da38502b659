import type { BookingAction, CalendarDate } from '#contract';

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
  crewSize?: number;
  amountIdr?: number;
  rating?: number;
}

export interface Outcome {
  changes?: BookingChanges;
  entry?: EntryDetails;
}

export interface Step {
  action: BookingAction;
  /** The version that the caller was looking at. */
  version?: number;
  /** Runs once the process allows the action. Null means that it is already so. */
  perform(acting: Acting): Outcome | null | Promise<Outcome | null>;
}
