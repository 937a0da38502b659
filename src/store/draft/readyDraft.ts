import type { JobPicture, MaterialLine, PlannedJob } from '#contract';

import { newId } from '../../utils/device/ids';
import { emptyDraft, hasDetails, jobInputsOf } from './draft';
import type { Draft } from './draftFormat';
import { plannedJobsOf } from './draftJobs';
import { draftJobOf } from './draftPlan';

/** Work that someone has already put together, at today's prices. */
export interface ReadyWork {
  title: string;
  picture?: JobPicture;
  jobs: readonly PlannedJob[];
  materials: readonly MaterialLine[];
}

export function draftOfCommonJob({ title, picture, jobs, materials }: ReadyWork): Draft {
  const content = {
    title,
    jobs: jobs.map((job) => draftJobOf(job, newId())),
    materials: [...materials],
  };
  return readyDraft('commonJob', content, picture);
}

export function readyDraft(
  kind: NonNullable<Draft['origin']>['kind'],
  content: Partial<Draft>,
  picture?: JobPicture,
): Draft {
  const draft = { ...emptyDraft(), ...content };
  return { ...draft, origin: { kind, picture, fingerprint: fingerprintOf(draft) } };
}

/** Ready content that she has only looked at is one tap away again, so it needs no question. */
export function isWorthKeeping(draft: Draft): boolean {
  if (draft.phoneIn?.address) return true;
  return hasDetails(draft) && draft.origin?.fingerprint !== fingerprintOf(draft);
}

function fingerprintOf(draft: Draft): string {
  return JSON.stringify([
    draft.title,
    jobInputsOf(plannedJobsOf(draft)),
    draft.materials.map(({ materialId, quantity }) => [materialId, quantity]),
    draft.description,
    draft.photos.length,
    draft.premiumPackage?.id,
  ]);
}
