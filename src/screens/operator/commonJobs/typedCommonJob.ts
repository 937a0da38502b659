import * as z from 'zod';

import { commonJobInput, issueMessage, type CommonJob, type MaterialLine } from '#contract';

import { blankEditedJob, editedJobOf, quantityOf, type EditedJob } from '../../../utils/orderParts';

export interface TypedJob extends EditedJob {
  /** Keeps a job's fields its own when one above it is removed. */
  key: number;
}

export function newJob(key: number): TypedJob {
  return { key, ...blankEditedJob };
}

export function typedJobsOf(entry: CommonJob | undefined): TypedJob[] {
  if (!entry) return [newJob(0)];
  return entry.jobs.map((job, key) => ({ key, ...editedJobOf(job) }));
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
    .transform((lines) => lines.filter(({ quantity }) => quantity > 0).map(quantityOf)),
});
