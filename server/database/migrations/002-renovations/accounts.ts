import { sql } from 'kysely';

import { belongsTo, column, primaryKey, required } from '../columns';
import type { Untyped } from '../migration';

export async function upgradeAccounts(trx: Untyped): Promise<void> {
  const { schema } = trx;
  await schema
    .alterTable('users')
    .addColumn('isBlocked', column.boolean, (it) => it.notNull().defaultTo(false))
    .execute();
  await schema.alterTable('users').addColumn('formerPhone', column.text).execute();
  await schema.alterTable('users').addColumn('appointmentId', column.text).execute();
  await schema
    .createIndex('usersByAppointment')
    .on('users')
    .column('appointmentId')
    .where('appointmentId', 'is not', null)
    .execute();
  await schema.alterTable('sessions').addColumn('deviceHash', column.text).execute();

  await schema
    .createTable('knownDevices')
    .addColumn('userId', column.text, belongsTo('users'))
    .addColumn('deviceHash', column.text, required)
    .addColumn('signedInAt', column.integer, required)
    .addPrimaryKeyConstraint('knownDevicesKey', ['userId', 'deviceHash'])
    .execute();

  await schema
    .createTable('accountChanges')
    .addColumn('id', column.text, primaryKey)
    .addColumn('userId', column.text, belongsTo('users'))
    .addColumn('kind', column.text, required)
    .addColumn('operatorName', column.text)
    .addColumn('phone', column.text, required)
    .addColumn('at', column.integer, required)
    .execute();
  await schema.createIndex('accountChangesByUser').on('accountChanges').column('userId').execute();

  await keepCodesByAsker(trx);
}

async function keepCodesByAsker(trx: Untyped): Promise<void> {
  const { schema } = trx;
  await schema
    .alterTable('codeSends')
    .addColumn('asker', column.text, (it) => it.defaultTo('anyone'))
    .execute();
  await schema
    .alterTable('codeSends')
    .addColumn('isBudgeted', column.boolean, (it) => it.notNull().defaultTo(false))
    .execute();
  await schema
    .createIndex('codeSendsByBudget')
    .on('codeSends')
    .columns(['isBudgeted', 'sentAt'])
    .execute();

  // Its key widens, which takes a new table. Nothing refers to it, so the old one can go.
  await schema.alterTable('signInCodes').renameTo('formerCodes').execute();
  await schema
    .createTable('signInCodes')
    .addColumn('phone', column.text, required)
    .addColumn('asker', column.text, required)
    .addColumn('codeHash', column.text, required)
    .addColumn('expiresAt', column.integer, required)
    .addColumn('triesLeft', column.integer, required)
    .addColumn('wrongTriesInARow', column.integer, required)
    .addPrimaryKeyConstraint('signInCodesKey', ['phone', 'asker'])
    .execute();
  await sql`
    insert into "signInCodes"
    select "phone", 'anyone', "codeHash", "expiresAt", "triesLeft", "wrongTriesInARow"
    from "formerCodes"
  `.execute(trx);
  await schema.dropTable('formerCodes').execute();
}
