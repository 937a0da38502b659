import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import type { EstimatorCatalogue } from '#contract';

import type { PlanDraft } from './planDraft';
import { figuresOf, type PlanFigures } from './planFigures';

/** A job or a line that an edit leaves as it was stays the same object, so it is not drawn again. */
export function useFigures(draft: PlanDraft, catalogue: EstimatorCatalogue): PlanFigures {
  const [last, setLast] = useState(() => ({
    draft,
    catalogue,
    figures: figuresOf(draft, catalogue),
  }));
  if (last.draft === draft && last.catalogue === catalogue) return last.figures;

  const figures = replaceEqualDeep(last.figures, figuresOf(draft, catalogue));
  setLast({ draft, catalogue, figures });
  return figures;
}
