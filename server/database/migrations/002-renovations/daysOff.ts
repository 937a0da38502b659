import { belongsTo, column, required } from '../columns';
import type { Untyped } from '../migration';

export async function addDaysOff({ schema }: Untyped): Promise<void> {
  await schema
    .createTable('daysOff')
    .addColumn('workerId', column.text, belongsTo('workers'))
    .addColumn('day', column.text, required)
    .addPrimaryKeyConstraint('daysOffKey', ['workerId', 'day'])
    .execute();
}
