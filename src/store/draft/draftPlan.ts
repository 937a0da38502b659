import { limits, type Plan, type PlannedJob } from '#contract';

import { editedJobOf } from '../../utils/orderParts';
import type { Draft, DraftJob, LeftOut } from './draftFormat';

/** What she put into the draft herself, beyond what its plan brought. */
function ownPartsOf({
  plan,
  title,
  jobs,
  materials,
}: Draft): Pick<Draft, 'title' | 'jobs' | 'materials'> {
  return {
    title: title === plan?.title ? '' : title,
    jobs: jobs.filter(({ key, trade }) => trade && !plan?.jobKeys.includes(key)),
    materials: materials.filter(({ materialId }) => !plan?.materialIds.includes(materialId)),
  };
}

/** Whether giving the draft up would lose more than its plan. */
export function hasOwnParts(draft: Draft): boolean {
  const { title, jobs, materials } = ownPartsOf(draft);
  const parts = [title, jobs, materials, draft.description, draft.photos];
  return draft.premiumPackage !== null || parts.some(({ length }) => length > 0);
}

export function draftJobOf(job: PlannedJob, key: string): DraftJob {
  return { key, ...editedJobOf(job) };
}

export function leftOutAs(
  reason: LeftOut['reason'],
  items: readonly Omit<LeftOut, 'reason'>[],
): LeftOut[] {
  return items.map(({ name, nameEn }) => ({ name, nameEn, reason }));
}

/**
 * The plan takes the place of any that the draft had. All that she entered herself stays, as far
 * as an order has room for it, and the rest is named.
 */
export function withPlan(draft: Draft, plan: Plan): Draft {
  const own = ownPartsOf(draft);
  const planned = plan.jobs.map((job, index) => draftJobOf(job, `${plan.id} ${index}`));
  const materialIds = plan.materials.map(({ materialId }) => materialId);
  const ownMaterials = own.materials.filter(({ materialId }) => !materialIds.includes(materialId));
  const title = plan.title ?? '';
  const jobs = [...planned, ...own.jobs];
  const materials = [...plan.materials, ...ownMaterials];
  const surplus = [
    ...jobs.slice(limits.jobs).flatMap(({ trade }) => trade ?? []),
    ...materials.slice(limits.materialLines),
  ];
  return {
    ...draft,
    plan: { id: plan.id, title, jobKeys: planned.map(({ key }) => key), materialIds },
    title: own.title || title,
    jobs: jobs.slice(0, limits.jobs),
    materials: materials.slice(0, limits.materialLines),
    leftOut: [...draft.leftOut, ...leftOutAs('noRoom', surplus)],
  };
}

/** An order of her own. Lines that are not in the catalogue have a price only in their plan. */
export function withoutPlan(draft: Draft): Draft {
  return {
    ...draft,
    plan: null,
    title: ownPartsOf(draft).title,
    materials: draft.materials.filter(({ isCustom }) => !isCustom),
  };
}
