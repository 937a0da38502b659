import type { AssignedWorker, BookingDetail, JobDetail } from '#contract';

/** The jobs under way, or else those that start next, and then the one after them. */
export function visitsOf({ status, jobs }: BookingDetail): {
  current: JobDetail[];
  next?: JobDetail;
} {
  if (status === 'completed' || status === 'cancelled') return { current: [] };
  const started = jobs.filter(({ state }) => state === 'started');
  const planned = jobs
    .filter(({ state }) => state === 'planned')
    .sort((a, b) => Date.parse(a.startDate) - Date.parse(b.startDate));
  const current =
    started.length > 0
      ? started
      : planned.filter(({ startDate }) => startDate === planned[0]?.startDate);
  return { current, next: planned.find((job) => !current.includes(job)) };
}

/** The crew, and then those who stand in on some days. */
export function workersOn(job: JobDetail, { workers }: BookingDetail): AssignedWorker[] {
  const standInIds = job.standIns.map(({ workerId }) => workerId);
  return [job.assignedWorkerIds, standInIds].flatMap((ids) =>
    workers.filter(({ id }) => ids.includes(id)),
  );
}
