import { crewOf, firstDayLeft, isSameCrew, withCrew, type Job } from '#contract';

import { invalidInput, Refusal } from '../../../basics/refusal';
import { readCalendar } from '../../firm';
import { about, firstJobOf, jobOf, replacing } from '../jobs';
import type { Acting, EntryDetails, Outcome } from '../step';

interface Crew {
  jobId?: string;
  workerIds: string[];
}

export async function assignWorkers(
  acting: Acting,
  { jobId, workerIds, crews }: Partial<Crew> & { crews?: Crew[] },
): Promise<Outcome | null> {
  const { booking } = acting;
  const wanted = crews ?? (workerIds && [{ jobId, workerIds }]);
  if (!wanted) throw invalidInput({ path: 'workerIds', issue: 'REQUIRED' });

  const jobs = await staffed(acting, booking.jobs, wanted);
  const changed = jobs.filter((job) => !booking.jobs.includes(job));
  const [first] = changed;
  if (!first) return null;
  const entry = {
    ...(await naming(acting, changed)),
    ...(changed.length === 1 && about(first, booking)),
  };
  return { changes: { jobs }, entry };
}

/** Takes the crews as they are, or those that are given, and charges the total. */
export async function confirm(
  acting: Acting,
  { workerIds, crews = [] }: { workerIds?: string[]; crews?: Crew[] },
): Promise<Outcome> {
  const { booking } = acting;
  const forTheFirst = workerIds ? [{ jobId: firstJobOf(booking).id, workerIds }] : [];
  const jobs = await staffed(acting, booking.jobs, [...forTheFirst, ...crews]);
  if (crewOf(firstJobOf({ jobs })).length === 0) throw new Refusal('NO_WORKER_ASSIGNED');
  const amountIdr = booking.totalIdr;
  return {
    changes: { jobs },
    postings: [{ kind: 'charge', amountIdr }],
    entry: { amountIdr, ...(await naming(acting, jobs)) },
  };
}

/** A job whose crew stays the same is given back as it is. Who is free is checked as the booking is saved. */
export async function staffed({ tx, booking }: Acting, jobs: Job[], crews: Crew[]): Promise<Job[]> {
  for (const { jobId, workerIds } of crews) {
    const job = jobOf({ jobs }, jobId);
    if (isSameCrew(crewOf(job), workerIds)) continue;
    if (job.state === 'finished') throw new Refusal('INVALID_STATE');
    const needsSomeone =
      job.state === 'started' || (job === jobs[0] && booking.status !== 'submitted');
    if (needsSomeone && workerIds.length === 0) throw new Refusal('NO_WORKER_ASSIGNED');
    const { workingHours } = await readCalendar(tx.db);
    const from = firstDayLeft(booking.timeZone, tx.now, workingHours);
    jobs = replacing(jobs, withCrew(job, workerIds, from));
  }
  return jobs;
}

export function naming(acting: Acting, jobs: Job[]): Promise<EntryDetails> {
  return namingWorkers(acting, jobs.flatMap(crewOf));
}

export async function namingWorkers({ tx }: Acting, ids: string[]): Promise<EntryDetails> {
  if (ids.length === 0) return { crewSize: 0 };
  const workers = await tx.db
    .selectFrom('workers')
    .select('name')
    .where('id', 'in', ids)
    .orderBy('name')
    .execute();
  return { crewSize: workers.length, workerNames: workers.map(({ name }) => name).join('\n') };
}
