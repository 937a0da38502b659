import type { BookingDetail, JobDetail } from '#contract';

import type { Format } from '../../../utils/format';

export interface Named {
  id: string;
  name: string;
}

export function jobIn(booking: BookingDetail, id: string | undefined): JobDetail | undefined {
  return booking.jobs.find((job) => job.id === id);
}

/** Numbered where there are several, since a trade may come twice. */
export function jobName({ jobs }: BookingDetail, job: JobDetail, format: Format): string {
  const trade = format.name(job.trade);
  return jobs.length > 1 ? `${jobs.findIndex(({ id }) => id === job.id) + 1}. ${trade}` : trade;
}

/** Words about one job. An order of one job does not need it named. */
export function aboutJob(
  words: string,
  booking: BookingDetail,
  job: JobDetail | undefined,
  format: Format,
): string {
  return job && booking.jobs.length > 1 ? `${words} · ${jobName(booking, job, format)}` : words;
}

export function crewOn({ workers }: BookingDetail, job: JobDetail): Named[] {
  return workers.filter(({ id }) => job.assignedWorkerIds.includes(id));
}

export function namesOf(workers: readonly Named[]): string {
  return workers.map(({ name }) => name).join(', ');
}

export function staffableJobs({ jobs }: BookingDetail): JobDetail[] {
  return jobs.filter(({ allowedActions }) => allowedActions.includes('assignWorkers'));
}
