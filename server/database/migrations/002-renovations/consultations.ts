import { sql } from 'kysely';

import { column } from '../columns';
import type { Untyped } from '../migration';

export async function upgradeConsultations(trx: Untyped): Promise<void> {
  await trx.schema
    .alterTable('consultations')
    .addColumn('milestones', column.json, (it) => it.notNull().defaultTo('[]'))
    .execute();
  await trx.schema.alterTable('consultations').addColumn('room', column.json).execute();

  await trx.schema.alterTable('messages').addColumn('senderName', column.text).execute();
  await sql`
    update "messages"
    set "senderName" = (select "name" from "users" where "users"."id" = "messages"."senderId")
  `.execute(trx);
}
