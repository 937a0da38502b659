import { setupSteps, type SetupStep } from '#contract';

import type { Database } from '../../database';

export async function missingSetupSteps(db: Database): Promise<SetupStep[]> {
  const settings = db.selectFrom('settings').select('id');
  const staff = db.selectFrom('users').select('id').where('active', '=', true);
  const done = await db
    .selectNoFrom(({ exists }) => [
      ...(['cities', 'trades', 'workers', 'materials'] as const).map((table) =>
        exists(db.selectFrom(table).select('id').where('active', '=', true)).as(table),
      ),
      exists(settings.where('bankAccount', 'is not', null)).as('bankAccount'),
      exists(settings.where('supportPhone', 'is not', null)).as('supportPhone'),
      exists(staff.where('role', '=', 'consultant')).as('consultant'),
    ])
    .executeTakeFirstOrThrow();
  return setupSteps.filter((step) => !done[step]);
}
