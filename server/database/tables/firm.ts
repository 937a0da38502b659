import type { JSONColumnType } from 'kysely';

import type { BankAccount, ClosedDates, WorkingHours } from '#contract';

type Setting<Value extends object> = JSONColumnType<Value | null, string | undefined>;

export interface FirmTables {
  /** At most one row, made by the first change. */
  settings: {
    id: 'business';
    firm: Setting<{ name: string; address: string }>;
    bankAccount: Setting<BankAccount & { changedBy: string; changedAt: number }>;
    restDays: Setting<number[]>;
    closedDates: Setting<ClosedDates[]>;
    workingHours: Setting<WorkingHours>;
    supportPhone: string | null;
    depositPercent: number | null;
    depositFromIdr: number | null;
    warrantyDays: number | null;
  };
}
