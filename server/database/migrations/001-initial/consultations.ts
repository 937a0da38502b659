import type { SchemaModule } from 'kysely';

import { belongsTo, column, mayReferTo, primaryKey, required } from '../columns';

export async function createConsultationTables(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('consultations')
    .addColumn('id', column.text, primaryKey)
    .addColumn('customerId', column.text, belongsTo('users'))
    .addColumn('consultantId', column.text, mayReferTo('users'))
    .addColumn('topic', column.text, required)
    .addColumn('addressId', column.text, mayReferTo('addresses'))
    .addColumn('city', column.text)
    .addColumn('status', column.text, required)
    .addColumn('lastSeq', column.integer, required)
    .addColumn('customerUnread', column.integer, required)
    .addColumn('consultantUnread', column.integer, required)
    .addColumn('waitingSince', column.integer)
    .addColumn('activeAt', column.integer, required)
    .addColumn('createdAt', column.integer, required)
    .execute();
  const indexes = {
    consultationsByCustomer: ['customerId', 'activeAt', 'id'],
    consultationsByConsultant: ['consultantId', 'activeAt', 'id'],
    consultationsByStatus: ['status', 'createdAt', 'id'],
    consultationsByAddress: ['addressId'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.createIndex(name).on('consultations').columns(columns).execute();
  }

  await schema
    .createTable('plans')
    .addColumn('id', column.text, primaryKey)
    .addColumn('consultationId', column.text, belongsTo('consultations'))
    .addColumn('tradeId', column.text, required)
    .addColumn('trade', column.json, required)
    .addColumn('workerCount', column.integer, required)
    .addColumn('days', column.integer, required)
    .addColumn('materials', column.json, required)
    .addColumn('notes', column.text, required)
    .addColumn('laborIdr', column.integer, required)
    .addColumn('materialsIdr', column.integer, required)
    .addColumn('serviceFeeIdr', column.integer, required)
    .addColumn('estimateIdr', column.integer, required)
    .addColumn('replacesId', column.text)
    .addColumn('replacedById', column.text)
    .addColumn('createdAt', column.integer, required)
    .execute();
  await schema.createIndex('plansByConsultation').on('plans').column('consultationId').execute();

  await schema
    .createTable('messages')
    .addColumn('consultationId', column.text, belongsTo('consultations'))
    .addColumn('seq', column.integer, required)
    .addColumn('id', column.text, required)
    .addColumn('senderId', column.text, required)
    .addColumn('clientId', column.text, required)
    .addColumn('text', column.text)
    .addColumn('photoId', column.text)
    .addColumn('planId', column.text)
    .addColumn('sentAt', column.integer, required)
    .addPrimaryKeyConstraint('messagesKey', ['consultationId', 'seq'])
    .addUniqueConstraint('messagesSentOnce', ['consultationId', 'senderId', 'clientId'])
    .execute();
}
