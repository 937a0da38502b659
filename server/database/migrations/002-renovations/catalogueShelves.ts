import { column, primaryKey, required } from '../columns';
import type { Untyped } from '../migration';

/** Categories, photos, the trades' order, and the columns that `refoldEntries` goes on to fill. */
export async function addShelves({ schema }: Untyped): Promise<void> {
  await schema
    .createTable('categories')
    .addColumn('name', column.text, primaryKey)
    .addColumn('nameEn', column.text)
    .addColumn('drawing', column.text, required)
    .addColumn('tradeIds', column.json, required)
    .execute();

  await schema
    .alterTable('trades')
    .addColumn('position', column.integer, (it) => it.notNull().defaultTo(1_000_000))
    .execute();
  for (const table of ['trades', 'materials', 'packages']) {
    await schema
      .alterTable(table)
      .addColumn('keyEn', column.text, (it) => it.notNull().defaultTo(''))
      .execute();
  }

  const materials = schema.alterTable('materials');
  await materials.addColumn('photoId', column.text).execute();
  await materials
    .addColumn('searchWords', column.text, (it) => it.notNull().defaultTo(''))
    .execute();
  await schema.createIndex('materialsInEnglish').on('materials').columns(['keyEn', 'id']).execute();
  await schema
    .createIndex('materialsByCategoryInEnglish')
    .on('materials')
    .columns(['category', 'keyEn', 'id'])
    .execute();
}
