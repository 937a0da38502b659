import { durationOf, measurementsInWords, type Language, type Plan } from '#contract';

import { measuredAs } from '../../utils/measuredAs';
import type { Translate } from '../../utils/i18n';

/** `3 jobs · 9 work days + 2 days of waiting` */
export function durationInWords(jobs: Plan['jobs'], t: Translate): string {
  const { workDays, waitDays } = durationOf(jobs);
  const [first, second] = jobs;
  return [
    second
      ? t('jobs.count', { count: jobs.length })
      : t('common.workers', { count: first?.workerCount ?? 0 }),
    [
      t('plan.card.workDays', { count: workDays }),
      ...(waitDays > 0 ? [t('plan.card.waitDays', { count: waitDays })] : []),
    ].join(' + '),
  ].join(' · ');
}

/** The room, and for each of the plan's jobs the work that was measured. */
export function workInWords(
  { jobs, measurements }: Pick<Plan, 'jobs' | 'measurements'>,
  language: Language,
): { room: string | null; byJob: string[][] } {
  const words = measurements && measurementsInWords(measurements, language);
  return {
    room: words?.room ?? null,
    byJob: jobs.map((job, index) => measuredAs(job, words?.jobs[index])?.lines ?? []),
  };
}
