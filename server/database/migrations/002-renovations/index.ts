import type { Untyped } from '../migration';
import { upgradeAccounts } from './accounts';
import { upgradeAddresses } from './addresses';
import { addAftercare } from './aftercare';
import { upgradeCatalogue } from './catalogue';
import { addCommonJobs } from './commonJobs';
import { upgradeConsultations } from './consultations';
import { addDaysOff } from './daysOff';
import { addDeliveries } from './deliveries';
import { addJobs } from './jobs';
import { addLedger } from './ledger';
import { upgradeNotifications } from './notifications';
import { addPhoneOrders } from './phoneOrders';
import { addTasks } from './tasks';
import { upgradeUploads } from './uploads';
import { addWorkerRecords } from './workers';

/** Tables are added to and never rebuilt: on SQLite, dropping one empties those that refer to it. */
export async function upgradeToRenovations(trx: Untyped): Promise<void> {
  await trx.schema.alterTable('housekeeping').renameColumn('job', 'chore').execute();
  await trx.schema.dropTable('socket_io_attachments').ifExists().execute();
  await upgradeAccounts(trx);
  await upgradeAddresses(trx);
  await upgradeUploads(trx);
  await upgradeCatalogue(trx);
  await upgradeNotifications(trx);
  await upgradeConsultations(trx);
  await addLedger(trx);
  await addTasks(trx);
  await addJobs(trx);
  await addDaysOff(trx);
  await addAftercare(trx);
  await addWorkerRecords(trx);
  await addDeliveries(trx);
  await addPhoneOrders(trx);
  await addCommonJobs(trx);
}
