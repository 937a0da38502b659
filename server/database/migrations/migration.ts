import type { Transaction } from 'kysely';

/** Today's table types do not describe an older schema, so a migration names its own with `withTables`. */
export type Untyped = Transaction<Record<never, never>>;

export type Migration = (trx: Untyped) => Promise<void>;
