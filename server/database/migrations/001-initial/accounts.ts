import type { SchemaModule } from 'kysely';

import { belongsTo, column, primaryKey, required, unique } from '../columns';

export async function createAccountTables(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', column.text, primaryKey)
    .addColumn('phone', column.text, unique)
    .addColumn('name', column.text)
    .addColumn('foldedName', column.text, required)
    .addColumn('role', column.text, required)
    .addColumn('language', column.text, required)
    .addColumn('notificationsEnabled', column.boolean, required)
    .addColumn('active', column.boolean, required)
    .addColumn('createdAt', column.integer, required)
    .execute();
  await schema.createIndex('usersByRole').on('users').columns(['role', 'foldedName']).execute();

  await schema
    .createTable('sessions')
    .addColumn('id', column.text, primaryKey)
    .addColumn('userId', column.text, belongsTo('users'))
    .addColumn('tokenHash', column.text, unique)
    .addColumn('pushToken', column.text, (it) => it.unique())
    .addColumn('createdAt', column.integer, required)
    .addColumn('expiresAt', column.integer, required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await schema
    .createTable('signInCodes')
    .addColumn('phone', column.text, primaryKey)
    .addColumn('codeHash', column.text, required)
    .addColumn('expiresAt', column.integer, required)
    .addColumn('triesLeft', column.integer, required)
    .addColumn('wrongTriesInARow', column.integer, required)
    .execute();

  await schema
    .createTable('codeSends')
    .addColumn('id', column.text, primaryKey)
    .addColumn('phone', column.text)
    .addColumn('ipHash', column.text, required)
    .addColumn('sentAt', column.integer, required)
    .execute();
  await schema.createIndex('codeSendsByPhone').on('codeSends').column('phone').execute();
  await schema.createIndex('codeSendsByIp').on('codeSends').columns(['ipHash', 'sentAt']).execute();

  await schema
    .createTable('addresses')
    .addColumn('id', column.text, primaryKey)
    .addColumn('userId', column.text, belongsTo('users'))
    .addColumn('label', column.text, required)
    .addColumn('line', column.text, required)
    .addColumn('city', column.text, required)
    .addColumn('lat', column.real, required)
    .addColumn('lng', column.real, required)
    .addColumn('directions', column.text)
    .addColumn('createdAt', column.integer, required)
    .execute();
  await schema
    .createIndex('addressesByUser')
    .on('addresses')
    .columns(['userId', 'createdAt', 'id'])
    .execute();
}
