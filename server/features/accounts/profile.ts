import type { User } from '#contract';

import { Refusal } from '../../basics/refusal';
import type { Services } from '../../services';
import type { Caller, Handlers } from '../../services/handlers';
import { transactAs } from '../../services/transactAs';
import { redeemCode } from './codes';
import { moveToNumber } from './numbers';
import { setPushToken } from './pushTokens';
import { changeUser, nameColumns, presentUser, type AccountHooks } from './users';

export function profileHandlers(
  services: Services,
  hooks: AccountHooks,
): Handlers<'getMe' | 'updateMe' | 'changePhone'> {
  return {
    getMe: ({ user }) => readProfile(services, user),

    updateMe: ({ user: caller, body: { pushToken, name, ...preferences } }) =>
      transactAs(services, caller, async (tx, user) => {
        if (name !== undefined) {
          await changeUser(tx, user.id, nameColumns(name));
          await hooks.onRenamed(tx, { id: user.id, phone: user.phone, name });
        }
        if (Object.keys(preferences).length > 0) await changeUser(tx, user.id, preferences);
        if (pushToken !== undefined) await setPushToken(tx, user.sessionId, pushToken);
        return readProfile(tx, user);
      }),

    async changePhone({ user: caller, body }) {
      const outcome = await transactAs(services, caller, async (tx, user) => {
        // The same number again is a repeat, whose code the first call used up.
        if (body.phone !== user.phone) {
          const refusal = await redeemCode(tx, body);
          if (refusal) return refusal;
          await moveToNumber(tx, hooks, user, body.phone, user);
        }
        return readProfile(tx, user);
      });
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    },
  };
}

async function readProfile({ db }: Services, caller: Caller): Promise<User> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('pushToken')
    .where('sessions.id', '=', caller.sessionId)
    .executeTakeFirstOrThrow(() => new Refusal('UNAUTHORIZED'));
  return presentUser(row, row.pushToken);
}
