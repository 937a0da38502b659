import type { CompiledQuery, PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

import { pipelining } from './pipelining';

interface Statement {
  name?: string;
  text: string;
  /** A prepared read gives each row as JSON, which V8 parses faster than pg does column by column. */
  isRead?: boolean;
}

const statements = new Map<string, Statement>();

/** Has PostgreSQL plan this query once for each connection. Only for a fixed few, since none is dropped. */
export function keepPrepared({ sql, query }: CompiledQuery): void {
  if (statements.has(sql)) return;
  const isRead = query.kind === 'SelectQueryNode';
  const text = isRead ? `select row_to_json(whole) as whole from (${sql}) whole` : sql;
  statements.set(sql, { name: `statement${statements.size}`, text, isRead });
}

function run(
  client: pg.PoolClient,
  { name, text, isRead }: Statement,
  values: unknown[],
): Promise<pg.QueryResult> {
  // With pg's own promise, V8 keeps each result until a full collection: 23 kB for every list.
  return new Promise((resolve, reject) => {
    client.query({ name, text, values }, (error, result) => {
      if (error) return reject(error);
      if (isRead) result.rows = result.rows.map(({ whole }) => whole);
      resolve(result);
    });
  });
}

/** The pool as Kysely sees it, which by itself prepares and pipelines nothing. */
export function preparing(pool: pg.Pool): PostgresPool {
  const inPipeline = pipelining(pool);
  return {
    end: () => pool.end(),
    async connect() {
      // Taken by the first statement that needs a connection of its own, such as `begin`.
      let own: pg.PoolClient | undefined;
      async function query(sql: string, values: unknown[]): Promise<pg.QueryResult> {
        const statement = statements.get(sql) ?? { text: sql };
        if (!own && statement.isRead) return inPipeline((shared) => run(shared, statement, values));
        own ??= await pool.connect();
        return run(own, statement, values);
      }
      const release = (isBroken?: boolean): void => own?.release(isBroken);
      // Kysely's type also asks for cursors, which nothing here uses.
      return { query, release } as unknown as PostgresPoolClient;
    },
  };
}
