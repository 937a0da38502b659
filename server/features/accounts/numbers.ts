import { Refusal } from '../../basics/refusal';
import type { Caller } from '../../services/handlers';
import { lock, type Tx } from '../../services/transact';
import { nameOf, recordChange } from './changeRecords';
import { lockPhone } from './codes';
import { movedNotice } from './noticeTexts';
import { changeUser, type AccountHooks, type UserRow } from './users';

/** Gives an account a new number. Operators are told, unless a customer changed her own. */
export async function moveToNumber(
  tx: Tx,
  hooks: AccountHooks,
  user: Pick<UserRow, 'id' | 'name' | 'phone'>,
  phone: string,
  by: Caller,
): Promise<void> {
  await lockPhone(tx, phone);
  // The notice refers to every operator's row, so two who move at once would wait for each other.
  if (by.role !== 'customer') await lock(tx, 'staff');
  await freeNumber(tx, phone);

  await hooks.onRenamed(tx, { id: user.id, name: user.name, phone });
  await recordChange(tx, 'moved', user, by);
  if (by.role !== 'customer') {
    await hooks.tellOperators(
      tx,
      movedNotice(nameOf(by), nameOf(user), user.phone, phone),
      user.id,
    );
  }
  await changeUser(tx, user.id, { phone });
}

/** A former employee gives up her number, and keeps her account and history. Nobody else does. */
export async function freeNumber(tx: Tx, phone: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set((eb) => ({ formerPhone: phone, phone: eb.ref('id') }))
    .where('phone', '=', phone)
    .where('active', '=', false)
    .execute();
  const holder = tx.db.selectFrom('users').select('id').where('phone', '=', phone);
  if (await holder.executeTakeFirst()) throw new Refusal('PHONE_IN_USE');
}
