import { foldText, parsePhone, type Page, type Role } from '#contract';

import { notFound } from '../../basics/refusal';
import { contains, readPage } from '../../database';
import type { Services } from '../../services';
import type { Call } from '../../services/handlers';
import type { UserRow } from './users';

/** People of these roles by name. `q` is part of a name or of a number. */
export function listPeople(
  { db }: Services,
  roles: readonly Role[],
  { q, ...paging }: Call<'listStaff'>['query'],
): Promise<Page<UserRow>> {
  let people = db.selectFrom('users').selectAll().where('role', 'in', roles);
  if (q && /^[\d\s()+.-]+$/.test(q)) {
    const whole = parsePhone(q);
    const part = whole.ok ? whole.value : q.replace(/[^\d+]/g, '').replace(/^0+/, '');
    people = people.where((eb) =>
      eb.or([
        eb.and([contains('phone', part), eb('formerPhone', 'is', null)]),
        contains('formerPhone', part),
      ]),
    );
  } else if (q) {
    people = people.where(contains('foldedName', foldText(q)));
  }
  return readPage(people, { by: { foldedName: 'text', id: 'text' }, direction: 'asc', ...paging });
}

export function findPerson({ db }: Services, roles: readonly Role[], id: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('role', 'in', roles)
    .executeTakeFirstOrThrow(notFound);
}
