import { foldText } from '#contract';

import { contains, startsWith, type Database, type Row } from '../../database';
import type { Tx } from '../../services/transact';
import { tellOfMany } from './wholesale';

interface Customer {
  id: string;
  name: string | null;
  phone: string;
}

const shortestPhonePart = 4;
const searchedWords = 4;

/** Up to this many customers are looked up one by one. More than that fill a page quickly. */
const fewCustomers = 100;
/** Among up to this many, the few who ordered last can be picked out. */
const mostToPickFrom = 500;

function wordsOf(text: string): string[] {
  const plain = foldText(text)
    .normalize('NFD')
    .replace(/[\p{M}'’`]/gu, '');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** What a customer is found by: her terms, and the text that her bookings are matched by. */
export function searchEntryOf({ id, name, phone }: Customer): {
  searchText: string;
  terms: Omit<Row<'customerTerms'>, 'latestAt'>[];
} {
  const words = wordsOf(name ?? '');
  const digits = phone.slice('+62'.length);
  const endings = Array.from({ length: digits.length - shortestPhonePart + 1 }, (_, start) =>
    digits.slice(start),
  );
  const searchText = ` ${[...words, digits].join(' ')}`;
  const terms = [...words, ...endings].map((term) => ({ term, searchText, customerId: id }));
  return { searchText, terms };
}

/** Makes a customer findable on the board, and gives her search text. */
export async function indexCustomer(
  { db }: Tx,
  customer: Customer,
  latestAt: number,
): Promise<string> {
  const { searchText, terms } = searchEntryOf(customer);
  await db
    .insertInto('customerTerms')
    .values(terms.map((term) => ({ ...term, latestAt })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .updateTable('customerTerms')
    .set({ latestAt })
    .where('customerId', '=', customer.id)
    .where('latestAt', '<', latestAt)
    .execute();
  return searchText;
}

export async function renameCustomer(tx: Tx, customer: Customer): Promise<void> {
  const former = await tx.db
    .deleteFrom('customerTerms')
    .where('customerId', '=', customer.id)
    .returning('latestAt')
    .executeTakeFirst();
  if (!former) return;
  const searchText = await indexCustomer(tx, customer, former.latestAt);
  const renamed = await tx.db
    .updateTable('bookings')
    .set({ customerName: customer.name, customerPhone: customer.phone, searchText })
    .where('customerId', '=', customer.id)
    .returning(['id', 'status'])
    .execute();
  // An operator with her order open would otherwise ring the old number.
  const ids = renamed.filter(({ status }) => status !== 'draft').map(({ id }) => id);
  tellOfMany(tx, { roles: ['operator'] }, ids);
}

/** What was typed, as the start of one term and as pieces that the search text must hold. */
interface Sought {
  term: string;
  pieces: string[];
}

function readName(typed: string): Sought | null {
  const words = wordsOf(typed).slice(0, searchedWords);
  const [longest] = words.toSorted((a, b) => b.length - a.length);
  return longest ? { term: longest, pieces: words.map((word) => ` ${word}`) } : null;
}

/** `6281…` may be a part from the middle of a number or its start, so both are tried. */
function readPhoneParts(typed: string): Sought[] {
  const digits = wordsOf(typed).join('');
  if (digits.length < shortestPhonePart) return [];
  const anywhere = { term: digits, pieces: [digits] };
  const start = /^(?:(?:00)?620?|0)([1-9]\d*)$/.exec(digits)?.[1];
  return start ? [anywhere, { term: start, pieces: [` ${start}`] }] : [anywhere];
}

/** The few customers who match or, where they are many, what their bookings' search text holds. */
type Match = { customerIds: string[] } | { pieces: string[] };

/** All that is wanted are the newest `count` bookings from before an instant, whatever their state. */
export interface Newest {
  count: number;
  before: number;
}

/** The ways in which a booking's customer can match a name, or a phone or part of one. */
export async function matchCustomers(
  db: Database,
  typed: string,
  newest?: Newest,
): Promise<Match[]> {
  const sought = /\p{L}/u.test(typed) ? [readName(typed)] : readPhoneParts(typed);
  const matches = await Promise.all(sought.map((each) => each && matchOne(db, each, newest)));
  return matches.filter((match) => match !== null);
}

async function matchOne(
  db: Database,
  { term, pieces }: Sought,
  newest?: Newest,
): Promise<Match | null> {
  const holdsPieces = pieces.map((piece) => contains('searchText', piece));
  const most = newest ? mostToPickFrom : fewCustomers;
  const found = await db
    .selectFrom('customerTerms')
    .select(['customerId', 'latestAt'])
    .where((eb) => eb.and([startsWith('term', term), ...holdsPieces]))
    .orderBy('term')
    .limit(most + 1)
    .execute();
  if (found.length === 0) return null;

  const latestOf = new Map(found.map(({ customerId, latestAt }) => [customerId, latestAt]));
  const ids = newest ? whoOrderedLast(latestOf, newest) : [...latestOf.keys()];
  return found.length > most || ids.length > fewCustomers ? { pieces } : { customerIds: ids };
}

/** Once enough customers have a later booking to offer, those who last ordered before them have none. */
function whoOrderedLast(latestOf: Map<string, number>, { count, before }: Newest): string[] {
  const offered = [...latestOf.values()].filter((at) => at < before).sort((a, b) => b - a);
  const earliest = offered[count - 1] ?? 0;
  return [...latestOf].filter(([, at]) => at >= earliest).map(([id]) => id);
}
