import { randomBytes } from 'node:crypto';

import { SetupError } from '../basics/setupError';
import type { Database, Row } from './tables';

/** Marks a new database as a demo's or a real one, and refuses one that is marked the other way. */
export async function claimInstallation(
  db: Database,
  isDemo: boolean,
): Promise<Row<'installation'>> {
  await db
    .insertInto('installation')
    .values({ id: 1, isDemo, signingKey: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (installation.isDemo === isDemo) return installation;

  const problem = isDemo
    ? 'This database is a real one, and the demo lets anyone sign in as anyone.'
    : 'This database belongs to the demo, where anyone could sign in as anyone.';
  throw new SetupError(`${problem} Choose another with DATA_DIR or DATABASE_URL.`);
}
