import { isDeepStrictEqual } from 'node:util';

import type { Insertable } from 'kysely';

import {
  defaultRestDays,
  defaultWorkingHours,
  roles,
  type BankAccount,
  type CheckedOf,
  type DepositRule,
  type Settings,
} from '#contract';

import { Refusal } from '../../basics/refusal';
import { toInstant } from '../../basics/time';
import type { Database, Row, Tables } from '../../database';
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

export function depositRuleOf({
  depositPercent: percent,
  depositFromIdr: fromIdr,
}: Pick<Row<'settings'>, 'depositPercent' | 'depositFromIdr'>): DepositRule | null {
  return percent === null || fromIdr === null ? null : { percent, fromIdr };
}

type Calendar = Pick<Settings, 'restDays' | 'closedDates' | 'workingHours'>;

export function calendarOf(row: Partial<Pick<Row<'settings'>, keyof Calendar>> = {}): Calendar {
  return {
    restDays: row.restDays ?? defaultRestDays,
    closedDates: row.closedDates ?? [],
    workingHours: row.workingHours ?? defaultWorkingHours,
  };
}

export async function readCalendar(db: Database): Promise<Calendar> {
  return calendarOf(await readRow(db));
}

export async function readSettings(db: Database, user: Pick<Caller, 'role'>): Promise<Settings> {
  const row = await readRow(db);
  const account = user.role === 'operator' ? row?.bankAccount : null;
  return {
    firm: row?.firm ?? null,
    bankAccount: account ? { ...account, changedAt: toInstant(account.changedAt) } : null,
    supportPhone: row?.supportPhone ?? null,
    deposit: row ? depositRuleOf(row) : null,
    ...calendarOf(row),
    warrantyDays: row?.warrantyDays ?? 0,
  };
}

/** What other features do when a setting changes, inside that change's transaction. */
export interface FirmHooks {
  onBankAccountChanged(tx: Tx): Promise<void>;
}

type Changes = CheckedOf<'updateSettings', 'body'>;
type Seen = NonNullable<Changes['seen']>;

export function updateSettings(
  services: Services,
  hooks: FirmHooks,
  user: Caller,
  { bankAccount, bankAccountChangedAt, seen, ...changes }: Changes,
): Promise<Settings> {
  changes.closedDates?.sort((a, b) => a.from.localeCompare(b.from));
  const { supportPhone, deposit, warrantyDays, ...asJson } = changes;
  return transactAs(services, user, async (tx) => {
    await lock(tx, 'settings');
    if (seen) refuseUnseen(changes, seen, await readSettings(tx.db, user));
    if (supportPhone) await store(tx, { supportPhone });
    for (const [name, value] of Object.entries(asJson))
      await store(tx, { [name]: JSON.stringify(value) });
    if (warrantyDays !== undefined) await store(tx, { warrantyDays });
    if (deposit !== undefined) {
      await store(tx, {
        depositPercent: deposit?.percent ?? null,
        depositFromIdr: deposit?.fromIdr ?? null,
      });
    }
    if (bankAccount && (await changeBankAccount(tx, user, bankAccount, bankAccountChangedAt))) {
      await hooks.onBankAccountChanged(tx);
    }
    tx.emit({ roles }, 'settings:changed', {});
    return readSettings(tx.db, user);
  });
}

/** A setting is saved whole, so it would undo a colleague's change. A repeat undoes nothing. */
function refuseUnseen(changes: Pick<Changes, keyof Seen>, seen: Seen, current: Settings): void {
  for (const name of Object.keys(changes) as (keyof Seen)[]) {
    const isCurrent = (value: unknown): boolean => isDeepStrictEqual(value, current[name]);
    if (name in seen && !isCurrent(seen[name]) && !isCurrent(changes[name]))
      throw new Refusal('SETTINGS_CHANGED');
  }
}

/** Customers' money goes to this account, so no one changes it unseen. False if it stays as it is. */
async function changeBankAccount(
  tx: Tx,
  user: Caller,
  account: BankAccount,
  seenAt: string | null | undefined,
): Promise<boolean> {
  const { bank, holder, number } = account;
  const current = (await readSettings(tx.db, user)).bankAccount;
  if (current?.bank === bank && current.holder === holder && current.number === number)
    return false;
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
  return true;
}

async function store(tx: Tx, change: Omit<Insertable<Tables['settings']>, 'id'>): Promise<void> {
  await tx.db
    .insertInto('settings')
    .values({ id: 'business', ...change })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(change))
    .execute();
}
