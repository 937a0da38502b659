import { foldText, staffRoles, type CheckedOf, type StaffMember } from '#contract';

import { Refusal } from '../../basics/refusal';
import { toInstant } from '../../basics/time';
import { mapPage } from '../../database';
import type { Services } from '../../services';
import type { Caller, Handlers } from '../../services/handlers';
import { lock, transact, type Tx } from '../../services/transact';
import { lockPerson, transactAs } from '../../services/transactAs';
import { countAddresses } from './addresses';
import { lockPhone } from './codes';
import { freeNumber } from './numbers';
import { findPerson, listPeople } from './people';
import { signOutEverywhere } from './sessions';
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
  const update = (caller: Caller, id: string, changes: StaffChanges): Promise<StaffMember> =>
    transactAs(services, caller, (tx) => changeStaff(tx, hooks, id, changes), id);

  return {
    listStaff: async ({ query }) => mapPage(await listPeople(services, staffRoles, query), present),

    async addStaff({ user, body }) {
      const earlier = body.id && (await findUser(services, { appointmentId: body.id }));
      if (earlier && earlier.phone !== body.phone) {
        // The answer was lost and the number then corrected. The wrong one must not keep its rights.
        await update(user, earlier.id, { active: false, appointmentId: null });
      }
      const holder = await findUser(services, { phone: body.phone });
      return transactAs(services, user, (tx) => appointStaff(tx, hooks, body), holder?.id);
    },

    updateStaff: ({ user, params, body }) => update(user, params.id, body),
  };
}

/**
 * Makes a new account, promotes a customer who has no records, or takes back former staff of the
 * same name. Under another name, a former employee's number is a new hire's.
 */
export function appointStaff(
  services: Services,
  hooks: AccountHooks,
  { id: appointmentId, phone, name, role }: CheckedOf<'addStaff', 'body'>,
): Promise<StaffMember> {
  return transact(services, async (tx) => {
    const holder = await findUser(tx, { phone });
    if (holder) await lockPerson(tx, holder.id);
    await lockPhone(tx, phone);

    const earlier = appointmentId && (await findUser(tx, { appointmentId, phone }));
    if (earlier) return changeStaff(tx, hooks, earlier.id, { name, role });

    const existing = await lockUserByPhone(tx, phone);
    if (!existing || (!existing.active && existing.foldedName !== foldText(name))) {
      await freeNumber(tx, phone);
      tx.emit({ roles: ['operator'] }, 'people:changed', {});
      return present(await createUser(tx, { phone, name, role, appointmentId }));
    }

    const isInUse =
      existing.role === 'customer'
        ? (await countAddresses(tx, existing.id)) > 0 || (await hooks.hasRecords(tx, existing.id))
        : existing.active;
    if (isInUse) throw new Refusal('PHONE_IN_USE');

    // A session opened in another role must not gain this one's rights.
    await signOutEverywhere(tx, existing.id);
    const standing = { role, active: true, isBlocked: false, appointmentId };
    return present(await changeUser(tx, existing.id, { ...nameColumns(name), ...standing }));
  });
}

type StaffChanges = CheckedOf<'updateStaff', 'body'> & { appointmentId?: null };

async function changeStaff(
  tx: Tx,
  hooks: AccountHooks,
  id: string,
  { name, ...changes }: StaffChanges,
): Promise<StaffMember> {
  // Two operators who deactivate each other must not both see the other as remaining.
  await lock(tx, 'staff');
  const before = await findPerson(tx, staffRoles, id);
  const after = await changeUser(tx, id, { ...nameColumns(name ?? before.name), ...changes });
  if (after.active && after.formerPhone !== null) throw new Refusal('PHONE_IN_USE');

  if (before.active && (!after.active || after.role !== before.role)) {
    if (before.role === 'operator') await requireAnOperator(tx);
    await signOutEverywhere(tx, id);
    await hooks.onStaffDeactivated(tx, id);
  }
  return present(after);
}

async function requireAnOperator({ db }: Tx): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'operator')
    .where('active', '=', true)
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal('LAST_OPERATOR'));
}

function findUser(
  { db }: Services,
  which: { phone?: string; appointmentId?: string },
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and(which))
    .executeTakeFirst();
}

function present({ id, phone, formerPhone, name, role, active, createdAt }: UserRow): StaffMember {
  return {
    id,
    phone: formerPhone ?? phone,
    isPhoneReassigned: formerPhone !== null,
    name,
    role,
    active,
    createdAt: toInstant(createdAt),
  };
}
