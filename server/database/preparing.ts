import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const statementNames = new Map<string, string>();

/** Has PostgreSQL plan this SQL once for each connection. Only for a fixed few, since none is dropped. */
export function keepPrepared(text: string): void {
  if (!statementNames.has(text)) statementNames.set(text, `statement${statementNames.size}`);
}

/** The pool as Kysely sees it, which by itself prepares nothing. */
export function preparing(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // With pg's own promise, V8 keeps each result until a full collection: 23 kB for every list.
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        new Promise((resolve, reject) => {
          client.query({ text, values, name: statementNames.get(text) }, (error, result) =>
            error ? reject(error) : resolve(result),
          );
        });
      // Kysely's type also asks for cursors, which nothing here uses.
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
  };
}
