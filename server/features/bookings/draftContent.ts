import { randomUUID } from 'node:crypto';

import {
  closureOn,
  depositTermsOf,
  scheduleJobs,
  spanOf,
  type BookingInput,
  type DepositRule,
  type DepositTerms,
  type Job,
  type Place,
  type WorkCalendar,
} from '#contract';

import { Refusal } from '../../basics/refusal';
import { precompiled, type Content, type Database, type Slots } from '../../database';
import { jobsIn, quote } from '../catalogue';
import { calendarOf, depositRuleOf } from '../firm';
import { partyOf, type Author, type Party } from './draftParty';
import { draftsOf } from './draftRemoval';
import { takeFromPlan, type PlanCopy } from './plan';
import type { BookingRow } from './rows';

/** What a customer asks for, apart from her photos. */
export type Order = Omit<BookingInput, 'id' | 'photoUrls'>;

export type PricedOrder = Content &
  DepositTerms &
  PlanCopy &
  Party &
  Pick<
    BookingRow,
    | 'title'
    | 'startDate'
    | 'endDate'
    | 'description'
    | 'premiumPackageId'
    | 'premiumPackage'
    | 'warrantyDays'
    | 'dailyReports'
  > & { city: string };

/** All that a draft depends on besides the catalogue. */
interface Surroundings {
  /** Missing where it is not hers, or is gone. */
  address: Place | undefined;
  depositRule: DepositRule | null;
  calendar: WorkCalendar;
  standardWarrantyDays: number;
  draftCount: number;
  isIdTaken: boolean;
}

type Ids = Record<'id' | 'authorId' | 'addressId', string>;

// The installation is always one row, whichever of the others there are.
const findSurroundings = precompiled((db, { id, authorId, addressId }: Slots<Ids>) => {
  const bookings = db.selectFrom('bookings');
  return db
    .selectFrom('installation')
    .leftJoin('settings', (join) => join.onTrue())
    .leftJoin('addresses', (join) =>
      join.on('addresses.id', '=', addressId).on('userId', '=', authorId),
    )
    .select(['label', 'line', 'city', 'lat', 'lng', 'pinPlaced', 'directions'])
    .select(['depositPercent', 'depositFromIdr', 'restDays', 'closedDates', 'warrantyDays'])
    .select(({ exists, fn }) => [
      exists(bookings.select('id').where('id', '=', id)).as('isTaken'),
      bookings.select(fn.countAll<number>().as('count')).where(draftsOf(authorId)).as('drafts'),
    ]);
});

export async function lookAround(db: Database, ids: Ids): Promise<Surroundings> {
  const [found] = await findSurroundings(db, ids);
  if (!found) throw new Error('The database has no installation');
  const {
    depositPercent,
    depositFromIdr,
    restDays,
    closedDates,
    warrantyDays,
    drafts,
    isTaken,
    ...address
  } = found;
  return {
    address: address.label === null ? undefined : (address as Place),
    depositRule: depositRuleOf({ depositPercent, depositFromIdr }),
    calendar: calendarOf({ restDays, closedDates }),
    standardWarrantyDays: warrantyDays ?? 0,
    draftCount: drafts ?? 0,
    isIdTaken: Boolean(isTaken),
  };
}

/** The order at today's catalogue, terms and calendar. Its jobs keep the ids of those that it had. */
export async function priceDraft(
  db: Database,
  author: Author,
  order: Order,
  { address, depositRule, calendar, standardWarrantyDays }: Surroundings,
  earlier: Job[] = [],
): Promise<PricedOrder> {
  const wanted = jobsIn(order, earlier);
  const party = await partyOf(db, author, order, address);
  if (closureOn(order.startDate, calendar)) throw new Refusal('START_DATE_CLOSED');
  const plan = await takeFromPlan(db, author.id, order.planId);
  const { premiumPackageId = null } = order;
  const quoted = await quote(db, {
    jobs: wanted,
    materials: order.materials,
    customLines: plan.lines,
    premiumPackageId,
  });

  const jobs = scheduleJobs(quoted.jobs, order.startDate, calendar).map((job, index): Job => ({
    ...job,
    id: earlier[index]?.id ?? randomUUID(),
    state: 'planned',
    stints: [],
    finishedOn: null,
  }));
  return {
    ...quoted.price,
    ...depositTermsOf(quoted.price.totalIdr, depositRule),
    ...plan.copy,
    ...spanOf(jobs),
    title: order.title ?? plan.title,
    jobs,
    materials: quoted.materials,
    premiumPackageId,
    premiumPackage: quoted.premiumPackage,
    warrantyDays: Math.max(quoted.promises.warrantyDays, standardWarrantyDays),
    dailyReports: quoted.promises.dailyReports,
    description: order.description,
    ...party,
    city: party.address.city,
  };
}
