import type { CreateTableBuilder, SchemaModule } from 'kysely';

import { belongsTo, column, primaryKey, required, unique } from '../columns';

function createEntryTable(schema: SchemaModule, table: string): CreateTableBuilder<string, string> {
  return schema
    .createTable(table)
    .addColumn('id', column.text, primaryKey)
    .addColumn('name', column.text, required)
    .addColumn('active', column.boolean, required)
    .addColumn('key', column.text, unique)
    .addColumn('searchText', column.text, required);
}

export async function createCatalogueTables(schema: SchemaModule): Promise<void> {
  await createEntryTable(schema, 'trades')
    .addColumn('nameEn', column.text)
    .addColumn('dayRateIdr', column.integer, required)
    .addColumn('icon', column.text, required)
    .addColumn('normTrades', column.json, required)
    .execute();

  await createEntryTable(schema, 'materials')
    .addColumn('nameEn', column.text)
    .addColumn('unit', column.text, required)
    .addColumn('priceIdr', column.integer, required)
    .addColumn('category', column.text)
    .addColumn('normMaterial', column.text, (it) => it.unique())
    .addColumn('unitHolds', column.real)
    .execute();
  await schema
    .createIndex('materialsByCategory')
    .on('materials')
    .columns(['category', 'key'])
    .execute();

  await createEntryTable(schema, 'packages')
    .addColumn('nameEn', column.text)
    .addColumn('description', column.text, required)
    .addColumn('descriptionEn', column.text)
    .addColumn('priceIdr', column.integer, required)
    .execute();

  await createEntryTable(schema, 'workers')
    .addColumn('tradeId', column.text, belongsTo('trades'))
    .addColumn('phone', column.text, required)
    .addColumn('city', column.text, required)
    .execute();
  await schema.createIndex('workersByTrade').on('workers').columns(['tradeId', 'key']).execute();

  await createEntryTable(schema, 'cities')
    .addColumn('lat', column.real, required)
    .addColumn('lng', column.real, required)
    .addColumn('timeZone', column.text, required)
    .execute();

  await schema
    .createTable('settings')
    .addColumn('id', column.text, primaryKey)
    .addColumn('bankAccount', column.json)
    .addColumn('supportPhone', column.text)
    .execute();
}
