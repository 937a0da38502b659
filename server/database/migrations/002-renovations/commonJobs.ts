import { column, primaryKey, required, unique } from '../columns';
import type { Untyped } from '../migration';

export async function addCommonJobs(trx: Untyped): Promise<void> {
  await trx.schema
    .createTable('commonJobs')
    .addColumn('id', column.text, primaryKey)
    .addColumn('name', column.text, required)
    .addColumn('active', column.boolean, required)
    .addColumn('key', column.text, unique)
    .addColumn('searchText', column.text, required)
    .addColumn('nameEn', column.text)
    .addColumn('keyEn', column.text, required)
    .addColumn('otherWords', column.text)
    .addColumn('picture', column.text, required)
    .addColumn('jobs', column.json, required)
    .addColumn('materials', column.json, required)
    .execute();
}
