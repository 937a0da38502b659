import type { Generated } from 'kysely';

import type { AccountChange, Language, Role } from '#contract';

export interface AccountTables {
  users: {
    id: string;
    /** Once a former employee's number has gone to someone else, her own id stands here. */
    phone: string;
    /** That number. Null for everyone who can still be reached. */
    formerPhone: string | null;
    name: string | null;
    /** The name as it is searched and sorted. Empty while there is none. */
    foldedName: string;
    role: Role;
    language: Language;
    notificationsEnabled: boolean;
    active: boolean;
    isBlocked: Generated<boolean>;
    /** The client's id for the request that made her staff, by which a repeat is known. */
    appointmentId: string | null;
    createdAt: number;
  };
  sessions: {
    id: string;
    userId: string;
    tokenHash: string;
    pushToken: string | null;
    deviceHash: string | null;
    createdAt: number;
    /** Moves on while the session is in use. */
    expiresAt: number;
  };
  /** The devices on which a user has signed in. They outlast her sessions. */
  knownDevices: { userId: string; deviceHash: string; signedInAt: number };
  accountChanges: {
    id: string;
    userId: string;
    kind: AccountChange['kind'];
    operatorName: string | null;
    phone: string;
    at: number;
  };
  /** A number's current code and tries, for each who asks. Signing in removes its rows. */
  signInCodes: {
    phone: string;
    asker: string;
    codeHash: string;
    expiresAt: number;
    triesLeft: number;
    wrongTriesInARow: number;
  };
  codeSends: {
    id: string;
    phone: string | null;
    /** Null once it has led to a sign-in. */
    asker: string | null;
    ipHash: string;
    /** Whether it counts against its IP address and the firm's budget. */
    isBudgeted: Generated<boolean>;
    sentAt: number;
  };
}
