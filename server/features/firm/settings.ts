import { roles, type BankAccount, type CheckedOf, type Settings } from '#contract';

import { Refusal } from '../../basics/refusal';
import { toInstant } from '../../basics/time';
import type { Database, Row } from '../../database';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import { lock, type Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { notify } from '../notifications';

function readRow(db: Database): Promise<Row<'settings'> | undefined> {
  return db.selectFrom('settings').selectAll().executeTakeFirst();
}

export async function readBankAccount(db: Database): Promise<BankAccount | null> {
  const account = (await readRow(db))?.bankAccount;
  return account ? { bank: account.bank, holder: account.holder, number: account.number } : null;
}

export async function readSettings(db: Database, user: Caller): Promise<Settings> {
  const row = await readRow(db);
  const account = user.role === 'operator' ? row?.bankAccount : null;
  return {
    bankAccount: account ? { ...account, changedAt: toInstant(account.changedAt) } : null,
    supportPhone: row?.supportPhone ?? null,
  };
}

export function updateSettings(
  services: Services,
  user: Caller,
  { bankAccount, bankAccountChangedAt, supportPhone }: CheckedOf<'updateSettings', 'body'>,
): Promise<Settings> {
  return transactAs(services, user, async (tx) => {
    await lock(tx, 'settings');
    if (supportPhone) await store(tx, { supportPhone });
    if (bankAccount) await changeBankAccount(tx, user, bankAccount, bankAccountChangedAt);
    tx.emit({ roles }, 'settings:changed', {});
    return readSettings(tx.db, user);
  });
}

/** Customers' money goes to this account, so no one changes it unseen. */
async function changeBankAccount(
  tx: Tx,
  user: Caller,
  account: BankAccount,
  seenAt: string | null | undefined,
): Promise<void> {
  const { bank, holder, number } = account;
  const current = (await readSettings(tx.db, user)).bankAccount;
  if (current?.bank === bank && current.holder === holder && current.number === number) return;
  if (seenAt !== undefined && seenAt !== (current?.changedAt ?? null))
    throw new Refusal('SETTINGS_CHANGED');

  const changedBy = user.name ?? user.phone;
  await store(tx, { bankAccount: JSON.stringify({ ...account, changedBy, changedAt: tx.now }) });
  await notify(tx, {
    to: { role: 'operator' },
    kind: 'business',
    texts: {
      id: {
        title: 'Rekening bank diubah',
        body: `${changedBy} mengubah rekening pembayaran menjadi ${bank} ${number} a.n. ${holder}.`,
      },
      en: {
        title: 'Bank account changed',
        body: `${changedBy} changed the account for payments to ${bank} ${number}, held by ${holder}.`,
      },
    },
  });
}

async function store(
  tx: Tx,
  change: { bankAccount?: string; supportPhone?: string },
): Promise<void> {
  await tx.db
    .insertInto('settings')
    .values({ id: 'business', ...change })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(change))
    .execute();
}
