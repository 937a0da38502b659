import type { Logger } from 'pino';

import type { CodeChannel, Language, LiveEvents, Role } from '#contract';

import type { Database } from '../database';

/** The adapters that features work through. `openServices` builds them and hands them in. */
export interface Services {
  db: Database;
  clock: Clock;
  log: Logger;
  live: Live;
  signals: Signals;
  photoStore: PhotoStore;
  codeSender: CodeSender;
  /** Null when push is not set up. */
  pushSender: PushSender | null;
  /** The same in every process, since it is kept in the database. */
  signingKey: string;
  allowances: Allowances;
  /** The demo shows sign-in codes to whoever asks for them. */
  isDemo: boolean;
  /** Lets an app store's reviewer in as a customer, with a code that never changes. */
  reviewSignIn?: { phone: string; code: string };
}

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** Someone in both lists still gets the event once. */
export interface Audience {
  userIds?: readonly (string | null)[];
  roles?: readonly Role[];
}

export type Emit = <Event extends keyof LiveEvents>(
  audience: Audience,
  event: Event,
  payload: LiveEvents[Event],
) => void;

export interface Live {
  emit: Emit;
}

export interface SignalPayloads {
  /** What is cached about this user is stale, and the sockets of these sessions must close. */
  userChanged: { userId: string; endedSessionIds: string[] };
  /** Signals and events from other processes may have been lost, so nothing cached can be trusted. */
  changesMissed: Record<string, never>;
}

/** Messages between the parts of the server, which is how what they hold in memory stays true. */
export interface Signals {
  send<Name extends keyof SignalPayloads>(name: Name, payload: SignalPayloads[Name]): void;
  on<Name extends keyof SignalPayloads>(
    name: Name,
    listener: (payload: SignalPayloads[Name]) => void,
  ): void;
}

export interface PhotoStore {
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** Deleting what is not there succeeds. */
  delete(key: string): Promise<void>;
}

export interface CodeSender {
  /** Left out where there is no choice. */
  channels?: readonly CodeChannel[];
  /** Rejects when the provider did not take the message. */
  send(phone: string, code: string, language: Language, channel?: CodeChannel): Promise<void>;
}

export interface PushSender {
  /** Tries each stored push that is due, once. It never rejects. */
  sendDue(): Promise<void>;
}

/** The limits that an installation can change. */
export interface Allowances {
  requestsPerMinutePerIp: number;
  /** This and the next count only codes to numbers with no account. */
  codesPerHourPerIp: number;
  codesPerHourToNewNumbers: number;
  socketCallsPerMinutePerUser: number;
  uploadsPerDayPerUser: number;
  ordersPerDayPerUser: number;
}
