import { memo, type ReactElement } from 'react';

import { PriceLines } from '../../../components/booking/PriceLines';
import { durationInWords } from '../../../components/chat/planWords';
import { Card, Section } from '../../../components/ui';
import type { PlanFigures } from '../../../store/plans/planFigures';
import { useT } from '../../../utils/i18n';

function PlanPreviewView({ figures }: { figures: PlanFigures }): ReactElement | null {
  const t = useT();
  const { pricedJobs: jobs, materials, price } = figures;
  if (jobs.length === 0) return null;
  return (
    <Section title={t('plan.preview')} description={durationInWords(jobs, t)}>
      <Card>
        <PriceLines
          job={{ jobs, materials, ...price }}
          totalIdr={price.totalIdr}
          totalLabel={t('plan.total')}
        />
      </Card>
    </Section>
  );
}

/** The receipt, as the customer will see it. */
export const PlanPreview = memo(PlanPreviewView);
