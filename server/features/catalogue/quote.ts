import {
  laborOf,
  priceOrder,
  type ContentInput,
  type JobInput,
  type MaterialLine,
  type PackageTerms,
  type PlannedJob,
  type Price,
  type WantedLine,
} from '#contract';

import { invalidInput } from '../../basics/refusal';
import type { Database } from '../../database';
import { lookUp, type Offers } from './lookups';

/** An order or plan at today's catalogue, with a copy of every name and price that went into it. */
interface Quote {
  jobs: PlannedJob[];
  materials: MaterialLine[];
  premiumPackage: PackageTerms | null;
  promises: Offers['promises'];
  price: Price;
}

interface Request {
  jobs: readonly JobInput[];
  materials?: readonly WantedLine[];
  customLines?: readonly MaterialLine[];
  premiumPackageId?: string | null;
}

export async function quote(
  db: Database,
  { jobs: wanted, materials = [], ...rest }: Request,
): Promise<Quote> {
  const offers = await lookUp(db, {
    ...rest,
    materials,
    tradeIds: wanted.map(({ tradeId }) => tradeId),
  });
  const jobs = pricedJobs(wanted, offers.tradeOf);
  return {
    jobs,
    materials: offers.materials,
    premiumPackage: offers.premium?.terms ?? null,
    promises: offers.promises,
    price: priceOrder({ jobs, materials: offers.materials, premiumIdr: offers.premium?.priceIdr }),
  };
}

export function pricedJobs(wanted: readonly JobInput[], tradeOf: Offers['tradeOf']): PlannedJob[] {
  return wanted.map(({ tradeId, workerCount, days, ...link }, index) => {
    const { name, nameEn, icon, dayRateIdr } = tradeOf(tradeId);
    const job = { tradeId, trade: { name, nameEn, icon, dayRateIdr }, workerCount, days };
    return Object.assign(job, linked(link, index), { laborIdr: laborOf(job) });
  });
}

/** The first job follows nothing, and one that runs alongside waits for nothing. */
export function linked(
  link: Pick<JobInput, 'alongside' | 'waitDays'>,
  index: number,
): Pick<PlannedJob, 'alongside' | 'waitDays'> {
  const alongside = index > 0 && link.alongside === true;
  return { alongside, waitDays: index === 0 || alongside ? 0 : (link.waitDays ?? 0) };
}

const flatFields = ['tradeId', 'workerCount', 'days'] as const;

/** The jobs that a request names, as a list or by the flat fields, which change the first of `earlier`. */
export function jobsIn(
  input: Omit<ContentInput, 'materials'>,
  earlier: readonly JobInput[] = [],
): readonly JobInput[] {
  if (input.jobs) {
    const extra = flatFields.filter((field) => input[field] !== undefined);
    if (extra.length > 0)
      throw invalidInput(...extra.map((path) => ({ path, issue: 'INVALID' as const })));
    return input.jobs;
  }
  const [first, ...others] = earlier;
  const { tradeId = first?.tradeId, workerCount = first?.workerCount, days = first?.days } = input;
  if (tradeId && workerCount && days) return [{ tradeId, workerCount, days }, ...others];
  const missing = flatFields.filter((field) => input[field] === undefined);
  throw invalidInput(...missing.map((path) => ({ path, issue: 'REQUIRED' as const })));
}

/** What the flat fields of a booking or plan say. */
export function flatFieldsOf({
  jobs: [first],
}: {
  jobs: readonly PlannedJob[];
}): Pick<PlannedJob, 'tradeId' | 'trade' | 'workerCount' | 'days'> {
  if (!first) throw new Error('There is always a job');
  return {
    tradeId: first.tradeId,
    trade: first.trade,
    workerCount: first.workerCount,
    days: first.days,
  };
}
