import { foldText, parsePhone, staffRoles, type CheckedOf, type StaffMember } from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import { toInstant } from '../../basics/time';
import { contains, mapPage, readPage } from '../../database';
import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { lock, transact, type Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { countAddresses } from './addresses';
import { lockPhone } from './codes';
import { endSessions } from './sessions';
import {
  changeUser,
  createUser,
  lockUserByPhone,
  nameColumns,
  type AccountHooks,
  type UserRow,
} from './users';

export function staffHandlers(
  services: Services,
  hooks: AccountHooks,
): Handlers<'listStaff' | 'addStaff' | 'updateStaff'> {
  return {
    async listStaff({ query: { q, ...paging } }) {
      let staff = services.db.selectFrom('users').selectAll().where('role', 'in', staffRoles);
      if (q) {
        const phone = parsePhone(q);
        staff = phone.ok
          ? staff.where('phone', '=', phone.value)
          : staff.where(contains('foldedName', foldText(q)));
      }
      const by = { foldedName: 'text', id: 'text' } as const;
      return mapPage(await readPage(staff, { by, direction: 'asc', ...paging }), present);
    },

    addStaff: ({ user, body }) => transactAs(services, user, (tx) => appointStaff(tx, hooks, body)),

    updateStaff: ({ user, params: { id }, body: { name, active } }) =>
      transactAs(
        services,
        user,
        async (tx) => {
          // Two operators who deactivate each other must not both see the other as remaining.
          await lock(tx, 'staff');
          let member = await tx.db
            .selectFrom('users')
            .selectAll()
            .where('id', '=', id)
            .where('role', 'in', staffRoles)
            .executeTakeFirstOrThrow(notFound);

          if (name !== undefined) member = await changeUser(tx, id, nameColumns(name));
          if (active !== undefined && active !== member.active) {
            member = await changeUser(tx, id, { active });
            if (!active) await dismiss(tx, hooks, member);
          }
          return present(member);
        },
        id,
      ),
  };
}

/** Makes a new account, promotes a customer who has no records, or takes back former staff. */
export function appointStaff(
  services: Services,
  hooks: AccountHooks,
  { phone, name, role }: CheckedOf<'addStaff', 'body'>,
): Promise<StaffMember> {
  return transact(services, async (tx) => {
    await lockPhone(tx, phone);
    const existing = await lockUserByPhone(tx, phone);
    if (!existing) return present(await createUser(tx, { phone, name, role }));

    const isInUse =
      existing.role === 'customer'
        ? (await countAddresses(tx, existing.id)) > 0 || (await hooks.hasRecords(tx, existing.id))
        : existing.active;
    if (isInUse) throw new Refusal('PHONE_IN_USE');

    // A session opened in another role must not gain this one's rights.
    await endSessions(tx, { userId: existing.id });
    return present(await changeUser(tx, existing.id, { ...nameColumns(name), role, active: true }));
  });
}

async function dismiss(tx: Tx, hooks: AccountHooks, member: UserRow): Promise<void> {
  if (member.role === 'operator') {
    await tx.db
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'operator')
      .where('active', '=', true)
      .limit(1)
      .executeTakeFirstOrThrow(() => new Refusal('LAST_OPERATOR'));
  }
  await endSessions(tx, { userId: member.id });
  await hooks.onStaffDeactivated(tx, member.id);
}

function present({ id, phone, name, role, active, createdAt }: UserRow): StaffMember {
  return { id, phone, name, role, active, createdAt: toInstant(createdAt) };
}
