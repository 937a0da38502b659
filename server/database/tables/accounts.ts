import type { Language, Role } from '#contract';

export interface AccountTables {
  users: {
    id: string;
    phone: string;
    name: string | null;
    /** The name as it is searched and sorted. Empty while there is none. */
    foldedName: string;
    role: Role;
    language: Language;
    notificationsEnabled: boolean;
    active: boolean;
    createdAt: number;
  };
  sessions: {
    id: string;
    userId: string;
    tokenHash: string;
    pushToken: string | null;
    createdAt: number;
    /** Moves on while the session is in use. */
    expiresAt: number;
  };
  /** A number's current code and its allowances. Signing in removes the row. */
  signInCodes: {
    phone: string;
    codeHash: string;
    expiresAt: number;
    triesLeft: number;
    wrongTriesInARow: number;
  };
  /** Recent sends, counted by number and by the caller's address. */
  codeSends: { id: string; phone: string | null; ipHash: string; sentAt: number };
}
