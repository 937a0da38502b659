import type { SchemaModule } from 'kysely';

import { belongsTo, column, mayReferTo, primaryKey, required } from '../columns';

export async function createUploadTables(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('uploads')
    .addColumn('id', column.text, primaryKey)
    .addColumn('userId', column.text, mayReferTo('users'))
    .addColumn('status', column.text, required)
    .addColumn('createdAt', column.integer, required)
    .addColumn('sweepAt', column.integer)
    .execute();
  await schema
    .createIndex('uploadsByUser')
    .on('uploads')
    .columns(['userId', 'createdAt'])
    .execute();

  await schema
    .createIndex('uploadsToSweep')
    .on('uploads')
    .column('sweepAt')
    .where('sweepAt', 'is not', null)
    .execute();

  await schema
    .createTable('attachments')
    .addColumn('recordId', column.text, required)
    .addColumn('uploadId', column.text, belongsTo('uploads'))
    .addPrimaryKeyConstraint('attachmentsKey', ['recordId', 'uploadId'])
    .execute();
  await schema.createIndex('attachmentsByUpload').on('attachments').column('uploadId').execute();
}
