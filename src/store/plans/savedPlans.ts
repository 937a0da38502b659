import * as z from 'zod';

import type { StoredFormat } from '../session/storedValue';
import { blankDraft, blankJob, planDraft } from './planDraft';

const unsentPlans = z.object({ drafts: z.array(planDraft), shownKey: z.string() });

/** One consultation's unsent plans, and the one that the editor shows. */
export type UnsentPlans = z.infer<typeof unsentPlans>;

const savedPlans = z.object({
  unsent: z.record(z.string(), unsentPlans.optional()),
  /** The drafts of plans that version 1 sent from this device. The server lacks their measurements. */
  sent: z.array(planDraft),
});
export type SavedPlans = z.infer<typeof savedPlans>;

/** It was for one trade, and called its work items jobs. */
interface Draft1 {
  tradeId: unknown;
  jobs: object[];
  workerCount: unknown;
  days: unknown;
}

interface Version1 {
  unsent: Record<string, { drafts: Draft1[]; shownKey: string }>;
  sent: Draft1[];
}

function withOneJob({ tradeId, jobs, workerCount, days, ...rest }: Draft1): object {
  const workItems = jobs.map((item) => ({ ...item, followsRoom: false }));
  return {
    ...blankDraft(),
    ...rest,
    jobs: [{ ...blankJob(), tradeId, workItems, workerCount, days }],
  };
}

function toVersion2({ unsent, sent }: Version1): unknown {
  return {
    unsent: Object.fromEntries(
      Object.entries(unsent).map(([id, plans]) => [
        id,
        { ...plans, drafts: plans.drafts.map(withOneJob) },
      ]),
    ),
    sent: sent.map(withOneJob),
  };
}

export const savedPlansFormat: StoredFormat<SavedPlans> = {
  schema: savedPlans,
  upgrades: [toVersion2],
};
