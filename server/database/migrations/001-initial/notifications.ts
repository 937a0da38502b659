import { sql, type SchemaModule, type SqlBool } from 'kysely';

import { belongsTo, column, required } from '../columns';

export async function createNotificationTables(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('notifications')
    .addColumn('id', column.text, required)
    .addColumn('userId', column.text, belongsTo('users'))
    .addColumn('aboutUserId', column.text, (it) => it.references('users.id').onDelete('cascade'))
    .addColumn('kind', column.text, required)
    .addColumn('title', column.text, required)
    .addColumn('body', column.text, required)
    .addColumn('bookingId', column.text)
    .addColumn('consultationId', column.text)
    .addColumn('isRead', column.boolean, required)
    .addColumn('createdAt', column.integer, required)
    .addColumn('pushDueAt', column.integer)
    .addColumn('pushAttempts', column.integer, required)
    .addColumn('settledTokens', column.json)
    .addPrimaryKeyConstraint('notificationsKey', ['userId', 'createdAt', 'id'])
    .execute();

  await schema.createIndex('notificationsByAge').on('notifications').column('createdAt').execute();
  await schema
    .createIndex('unreadNotifications')
    .on('notifications')
    .columns(['userId', 'consultationId'])
    .where(sql<SqlBool>`not "isRead"`)
    .execute();
  for (const [index, key] of [
    ['notificationsAbout', 'aboutUserId'],
    ['duePushes', 'pushDueAt'],
  ] as const) {
    await schema
      .createIndex(index)
      .on('notifications')
      .column(key)
      .where(key, 'is not', null)
      .execute();
  }
}
