import type { SchemaModule } from 'kysely';

import { column, primaryKey, required } from '../columns';

export async function createInstallationTables(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('installation')
    .addColumn('id', column.integer, primaryKey)
    .addColumn('isDemo', column.boolean, required)
    .addColumn('signingKey', column.text, required)
    .execute();

  await schema
    .createTable('housekeeping')
    .addColumn('job', column.text, primaryKey)
    .addColumn('nextRunAt', column.integer, required)
    .execute();
}
