import type { Trade } from '#contract';

import type { DraftJob, PlanDraft } from '../../../store/plans/planDraft';
import type { JobFigures } from '../../../store/plans/planFigures';

interface PartProps {
  trades: readonly Trade[];
  /** Told when a stepper starts or stops holding text that cannot be used. */
  onValidChange: (valid: boolean, field: string) => void;
}

/** These stay the same from one edit to the next, so a section is drawn only when its figures change. */
export interface SectionProps extends PartProps {
  edit: (change: (draft: PlanDraft) => Partial<PlanDraft>) => void;
}

export interface JobProps extends PartProps {
  figures: JobFigures;
  index: number;
  edit: (change: (job: DraftJob) => Partial<DraftJob>) => void;
}
