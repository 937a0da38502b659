import type { SchemaModule } from 'kysely';

import { createAccountTables } from './accounts';
import { createBookingTables } from './bookings';
import { createConsultationTables } from './consultations';
import { createCatalogueTables } from './catalogue';
import { createInstallationTables } from './installation';
import { createNotificationTables } from './notifications';
import { createUploadTables } from './uploads';

/** A table refers only to those made before it. */
export async function createInitialTables(schema: SchemaModule): Promise<void> {
  await createInstallationTables(schema);
  await createAccountTables(schema);
  await createUploadTables(schema);
  await createCatalogueTables(schema);
  await createNotificationTables(schema);
  await createConsultationTables(schema);
  await createBookingTables(schema);
}
