import { sql, type Expression, type RawBuilder } from 'kysely';

import { byDialect } from '../../dialect';
import { column } from '../columns';
import type { Untyped } from '../migration';

/** 0.1 saved an untouched pin as a served city's centre, or Jakarta's while none was served. */
function wasPlaced(lat: Expression<unknown>, lng: Expression<unknown>): RawBuilder<boolean> {
  return sql`not exists (
    select 1 from (select lat, lng from cities union all select -6.1754, 106.8272) as centres
    where abs(centres.lat - ${lat}) + abs(centres.lng - ${lng}) < 0.0000001
  )`;
}

export async function upgradeAddresses(trx: Untyped): Promise<void> {
  await trx.schema
    .alterTable('addresses')
    .addColumn('pinPlaced', column.boolean, (it) => it.notNull().defaultTo(false))
    .execute();
  const saved = wasPlaced(sql`addresses.lat`, sql`addresses.lng`);
  await sql`update addresses set "pinPlaced" = ${saved}`.execute(trx);

  const copied = wasPlaced(
    sql`cast(bookings.address ->> 'lat' as double precision)`,
    sql`cast(bookings.address ->> 'lng' as double precision)`,
  );
  const marked = byDialect(
    sql`(address::jsonb || jsonb_build_object('pinPlaced', ${copied}))::json`,
    sql`json_set(address, '$.pinPlaced', json(iif(${copied}, 'true', 'false')))`,
  );
  await sql`update bookings set address = ${marked} where address is not null`.execute(trx);
}
