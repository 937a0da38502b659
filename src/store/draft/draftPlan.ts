import { limits, type Plan } from '#contract';

import type { Draft } from './draftFormat';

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

/** The plan takes the place of any that the draft had. All that she entered herself stays. */
export function withPlan(draft: Draft, plan: Plan): Draft {
  const own = ownPartsOf(draft);
  const jobs = plan.jobs.map(({ tradeId, trade, laborIdr: _laborIdr, ...job }, index) => ({
    ...job,
    key: `${plan.id} ${index}`,
    trade: { ...trade, id: tradeId },
  }));
  const materialIds = plan.materials.map(({ materialId }) => materialId);
  const ownMaterials = own.materials.filter(({ materialId }) => !materialIds.includes(materialId));
  const title = plan.title ?? '';
  return {
    ...draft,
    plan: { id: plan.id, title, jobKeys: jobs.map(({ key }) => key), materialIds },
    title: own.title || title,
    jobs: [...jobs, ...own.jobs].slice(0, limits.jobs),
    materials: [...plan.materials, ...ownMaterials].slice(0, limits.materialLines),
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
