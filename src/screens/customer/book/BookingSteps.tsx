import type { ReactElement } from 'react';

import { StepIndicator } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

const steps = ['job', 'materials', 'review'] as const;

export function BookingSteps({ current }: { current: (typeof steps)[number] }): ReactElement {
  const t = useT();
  return (
    <StepIndicator
      steps={steps.map((step) => t(`draft.steps.${step}`))}
      current={steps.indexOf(current)}
    />
  );
}
