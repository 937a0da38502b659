import { sql, type SchemaModule } from 'kysely';

import { belongsTo, column, primaryKey, required, unique } from '../columns';

export async function createBookingTables(schema: SchemaModule): Promise<void> {
  await createBookings(schema);
  await createPayments(schema);
  await createTimeline(schema);

  await schema
    .createTable('workerDays')
    .addColumn('workerId', column.text, belongsTo('workers'))
    .addColumn('day', column.text, required)
    .addColumn('bookingId', column.text, belongsTo('bookings'))
    .addPrimaryKeyConstraint('workerDaysKey', ['workerId', 'day'])
    .execute();
  await schema.createIndex('workerDaysByBooking').on('workerDays').column('bookingId').execute();

  await schema
    .createTable('customerTerms')
    .addColumn('term', column.text, required)
    .addColumn('searchText', column.text, required)
    .addColumn('customerId', column.text, belongsTo('users'))
    .addColumn('latestAt', column.integer, required)
    .addPrimaryKeyConstraint('customerTermsKey', ['customerId', 'term'])
    .execute();
  await schema
    .createIndex('customersByTerm')
    .on('customerTerms')
    .columns(['term', 'searchText', 'customerId', 'latestAt'])
    .execute();
}

async function createBookings(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('bookings')
    .addColumn('id', column.text, primaryKey)
    .addColumn('code', column.text, unique)
    .addColumn('status', column.text, required)
    .addColumn('version', column.integer, required)
    // No cascade: an account cannot go while a booking still holds its personal data.
    .addColumn('customerId', column.text, (it) => it.references('users.id'))
    .addColumn('customerName', column.text)
    .addColumn('customerPhone', column.text)
    .addColumn('searchText', column.text, required)
    .addColumn('tradeId', column.text, required)
    .addColumn('trade', column.json, required)
    .addColumn('workerCount', column.integer, required)
    .addColumn('days', column.integer, required)
    .addColumn('startDate', column.text, required)
    .addColumn('description', column.text, required)
    .addColumn('photoIds', column.json, required)
    .addColumn('premiumPackageId', column.text)
    .addColumn('premiumPackage', column.json)
    .addColumn('consultationId', column.text)
    .addColumn('addressId', column.text)
    .addColumn('address', column.json)
    .addColumn('city', column.text)
    .addColumn('timeZone', column.text, required)
    .addColumn('laborIdr', column.integer, required)
    .addColumn('materialsIdr', column.integer, required)
    .addColumn('premiumIdr', column.integer, required)
    .addColumn('serviceFeeIdr', column.integer, required)
    .addColumn('totalIdr', column.integer, required)
    .addColumn('assignedWorkerIds', column.json, required)
    .addColumn('rating', column.integer)
    .addColumn('cancelReason', column.text)
    .addColumn('cancelledFrom', column.text)
    .addColumn('latestProof', column.text)
    .addColumn('receivedIdr', column.integer, required)
    .addColumn('retainedIdr', column.integer, required)
    .addColumn('refundedIdr', column.integer, required)
    .addColumn('refundAccount', column.json)
    .addColumn('taskKind', column.text)
    .addColumn('taskDueAt', column.integer)
    .addColumn('createdAt', column.integer, required)
    .addColumn('submittedAt', column.integer)
    .addColumn('updatedAt', column.integer, required)
    // Last, so that SQLite reads a list's columns without passing through up to 200 lines.
    .addColumn('materials', column.json, required)
    .execute();

  const indexes: [name: string, columns: string[], onlyWith?: string][] = [
    ['bookingsByCustomer', ['customerId', 'submittedAt', 'id']],
    ['bookingsByStatus', ['status', 'submittedAt', 'id']],
    // With the search text, a search for a common name passes over bookings without opening them.
    ['bookingsBySubmission', ['submittedAt', 'id', 'searchText'], 'submittedAt'],
    ['bookingsByTotal', ['totalIdr', 'submittedAt', 'id', 'status'], 'submittedAt'],
    ['bookingsByDueTime', ['taskDueAt', 'id'], 'taskDueAt'],
    ['bookingsByStatusAndDueTime', ['status', 'taskDueAt', 'id'], 'taskDueAt'],
    ['bookingsByTask', ['taskKind', 'taskDueAt', 'id'], 'taskKind'],
  ];
  for (const [name, columns, onlyWith] of indexes) {
    const index = schema.createIndex(name).on('bookings').columns(columns);
    await (onlyWith ? index.where(sql.ref(onlyWith), 'is not', null) : index).execute();
  }
}

async function createPayments(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('payments')
    .addColumn('id', column.text, primaryKey)
    .addColumn('bookingId', column.text, belongsTo('bookings'))
    .addColumn('version', column.integer, required)
    .addColumn('amountIdr', column.integer, required)
    .addColumn('receivedIdr', column.integer)
    .addColumn('proofId', column.text)
    .addColumn('status', column.text, required)
    .addColumn('reviewedBy', column.text)
    .addColumn('note', column.text)
    .addColumn('createdAt', column.integer, required)
    .addUniqueConstraint('paymentsByBooking', ['bookingId', 'version'])
    .execute();
  await schema.createIndex('paymentsByTime').on('payments').columns(['createdAt', 'id']).execute();
}

async function createTimeline(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('timelineEntries')
    .addColumn('bookingId', column.text, belongsTo('bookings'))
    .addColumn('version', column.integer, required)
    .addColumn('action', column.text, required)
    .addColumn('status', column.text, required)
    .addColumn('actorRole', column.text, required)
    .addColumn('staffName', column.text)
    .addColumn('note', column.text)
    .addColumn('startDate', column.text)
    .addColumn('crewSize', column.integer)
    .addColumn('amountIdr', column.integer)
    .addColumn('rating', column.integer)
    .addColumn('at', column.integer, required)
    .addPrimaryKeyConstraint('timelineEntriesKey', ['bookingId', 'version'])
    .execute();
  await schema
    .createIndex('refundsByTime')
    .on('timelineEntries')
    .columns(['at', 'bookingId', 'version'])
    .where(sql.ref('action'), '=', 'recordRefund')
    .execute();
}
