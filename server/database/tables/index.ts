import type { Kysely, Selectable } from 'kysely';

import type { AccountTables } from './accounts';
import type { AddressTables } from './addresses';
import type { AftercareTables } from './aftercare';
import type { BookingTables } from './bookings';
import type { ConsultationTables } from './consultations';
import type { CatalogueTables } from './catalogue';
import type { CommonJobTables } from './commonJobs';
import type { DaysOffTables } from './daysOff';
import type { FirmTables } from './firm';
import type { InstallationTables } from './installation';
import type { NotificationTables } from './notifications';
import type { UploadTables } from './uploads';
import type { WorkerTables } from './workers';

export interface Tables
  extends
    InstallationTables,
    AccountTables,
    AddressTables,
    UploadTables,
    CatalogueTables,
    CommonJobTables,
    FirmTables,
    NotificationTables,
    ConsultationTables,
    BookingTables,
    WorkerTables,
    DaysOffTables,
    AftercareTables {}

export type Database = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
