import type { PlanDraft } from '../../../store/plans/planDraft';
import type { PlanFigures } from '../../../store/plans/planFigures';

export interface SectionProps {
  draft: PlanDraft;
  figures: PlanFigures;
  edit: (change: (draft: PlanDraft) => Partial<PlanDraft>) => void;
  /** Told when a stepper starts or stops holding text that cannot be used. */
  onValidChange: (valid: boolean, field: string) => void;
}
