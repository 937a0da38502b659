import * as z from 'zod';

import { commonJobInput, issueMessage, type CommonJob, type MaterialLine } from '#contract';

import type { EditedJob } from '../../../components/booking/JobFields';

export interface TypedJob extends EditedJob {
  /** Keeps a job's fields its own when one above it is removed. */
  key: number;
}

export function newJob(key: number): TypedJob {
  return { key, trade: null, workerCount: 1, days: 1, alongside: false, waitDays: 0 };
}

export function typedJobsOf(entry: CommonJob | undefined): TypedJob[] {
  if (!entry) return [newJob(0)];
  return entry.jobs.map(({ tradeId, trade, workerCount, days, alongside, waitDays }, key) => ({
    key,
    trade: { ...trade, id: tradeId },
    workerCount,
    days,
    alongside,
    waitDays,
  }));
}

/** The form holds whole trades and priced lines, to show them. The server is sent their ids. */
export const typedCommonJob = commonJobInput.extend({
  jobs: z
    .custom<TypedJob[]>()
    .refine((jobs) => jobs.every(({ trade }) => trade), issueMessage('REQUIRED'))
    .transform((jobs) =>
      jobs.flatMap(({ key: _key, trade, ...job }, index) =>
        trade
          ? { ...job, ...(index === 0 && { alongside: false, waitDays: 0 }), tradeId: trade.id }
          : [],
      ),
    ),
  // A line stepped down to nothing stays in view until the form is saved.
  materials: z
    .custom<MaterialLine[]>()
    .transform((lines) =>
      lines.flatMap(({ materialId, quantity }) => (quantity > 0 ? { materialId, quantity } : [])),
    ),
});
