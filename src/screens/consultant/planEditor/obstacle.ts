import { limits, readRoom } from '#contract';

import { isFromRoom, isUnused } from '../../../store/plans/draftJobs';
import type { PlanDraft } from '../../../store/plans/planDraft';
import { isTooMuch, type PlanFigures } from '../../../store/plans/planFigures';
import type { Translate } from '../../../utils/i18n';

/** The first thing, from the top of the editor down, that keeps a plan from being sent. */
export function obstacleOf(
  draft: PlanDraft,
  { jobs, materials }: PlanFigures,
  t: Translate,
): string | undefined {
  const isEmpty = draft.jobs.every(isUnused);
  const lacksRoomSize = draft.room.template !== null && !readRoom(draft.room).room;
  if (lacksRoomSize && (isEmpty || draft.jobs.some(isFromRoom))) return t('plan.needs.room');
  if (isEmpty) return t('plan.needs.start');
  if (jobs.some(({ trade }) => !trade)) return t('plan.needs.trade');
  if (jobs.some(({ lacksSize }) => lacksSize)) return t('plan.needs.measurements');
  if (jobs.some(({ lacksOwnFigure }) => lacksOwnFigure)) return t('plan.needs.ownFigure');
  if (jobs.some(({ tooLong }) => tooLong) || materials.some(isTooMuch)) {
    return t('plan.needs.smaller');
  }
  if (jobs.length > limits.jobs) return t('plan.needs.fewerJobs', { limit: limits.jobs });
  if (materials.length > limits.materialLines) {
    return t('plan.needs.fewerLines', { limit: limits.materialLines });
  }
  return undefined;
}
