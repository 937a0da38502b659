import type { Customer, CustomerRecord } from '#contract';

import { toInstant } from '../../basics/time';
import { mapPage } from '../../database';
import type { Services } from '../../services';
import type { Caller, Handlers } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { nameOf, readChanges, recordChange } from './changeRecords';
import { lockPhone } from './codes';
import { blockedNotice } from './noticeTexts';
import { moveToNumber } from './numbers';
import { findPerson, listPeople } from './people';
import { signOutEverywhere } from './sessions';
import { changeUser, type AccountHooks, type UserRow } from './users';

export function customerHandlers(
  services: Services,
  hooks: AccountHooks,
): Handlers<'listCustomers' | 'getCustomer' | 'blockCustomer' | 'moveCustomer'> {
  function change(
    caller: Caller,
    id: string,
    work: (tx: Tx, customer: UserRow, operator: Caller) => Promise<void>,
  ): Promise<CustomerRecord> {
    return transactAs(
      services,
      caller,
      async (tx, operator) => {
        await work(tx, await findPerson(tx, ['customer'], id), operator);
        return readCustomer(tx, id);
      },
      id,
    );
  }

  return {
    listCustomers: async ({ query }) =>
      mapPage(await listPeople(services, ['customer'], query), present),

    getCustomer: ({ params }) => readCustomer(services, params.id),

    blockCustomer: ({ user, params, body: { isBlocked } }) =>
      change(user, params.id, async (tx, customer, operator) => {
        if (isBlocked === customer.isBlocked) return;
        if (isBlocked) {
          const cancelled = await hooks.onBlocked(tx, operator, customer.id);
          const notice = blockedNotice(nameOf(operator), nameOf(customer), cancelled);
          await hooks.tellOperators(tx, notice, customer.id);
        }
        await recordChange(tx, isBlocked ? 'blocked' : 'unblocked', customer, operator);
        await changeUser(tx, customer.id, { isBlocked });
      }),

    moveCustomer: ({ user, params, body: { phone } }) =>
      change(user, params.id, async (tx, customer, operator) => {
        if (phone === customer.phone) return;
        // The old number too, or a sign-in that is under way would outlive the move.
        for (const number of [customer.phone, phone].sort()) await lockPhone(tx, number);
        await signOutEverywhere(tx, customer.id);
        await moveToNumber(tx, hooks, customer, phone, operator);
      }),
  };
}

async function readCustomer(services: Services, id: string): Promise<CustomerRecord> {
  const customer = present(await findPerson(services, ['customer'], id));
  return { ...customer, changes: await readChanges(services, id) };
}

function present({ id, phone, name, role, isBlocked, createdAt }: UserRow): Customer {
  return { id, phone, name, role, isBlocked, createdAt: toInstant(createdAt) };
}
