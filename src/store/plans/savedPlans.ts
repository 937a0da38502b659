import * as z from 'zod';

import type { StoredFormat } from '../session/storedValue';
import { planDraft } from './planDraft';

const unsentPlans = z.object({ drafts: z.array(planDraft), shownKey: z.string() });

/** One consultation's unsent plans, and the one that the editor shows. */
export type UnsentPlans = z.infer<typeof unsentPlans>;

const savedPlans = z.object({
  unsent: z.record(z.string(), unsentPlans.optional()),
  /** The measurements of sent plans. Version 1 did not record their consultation. */
  sent: z.array(z.object({ consultationId: z.string().nullable(), draft: planDraft })),
});
export type SavedPlans = z.infer<typeof savedPlans>;

interface Version1 {
  unsent: Record<string, { drafts: { jobs: unknown }[]; shownKey: string }>;
  sent: { jobs: unknown }[];
}

function toVersion2({ unsent, sent }: Version1): unknown {
  const renamed = ({ jobs, ...draft }: { jobs: unknown }): object => ({
    ...draft,
    workItems: jobs,
  });
  return {
    unsent: Object.fromEntries(
      Object.entries(unsent).map(([id, plans]) => [
        id,
        { ...plans, drafts: plans.drafts.map(renamed) },
      ]),
    ),
    sent: sent.map((draft) => ({ consultationId: null, draft: renamed(draft) })),
  };
}

export const savedPlansFormat: StoredFormat<SavedPlans> = {
  schema: savedPlans,
  upgrades: [toVersion2],
};
