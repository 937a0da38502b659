import type { ReactElement } from 'react';

import type { ProblemStatus } from '#contract';

import { useT } from '../../utils/i18n';
import type { Tone } from '../theme';
import { Pill, type IconName } from '../ui';

const looks: Record<ProblemStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'clock-outline', tone: 'warning' },
  resolved: { icon: 'check-circle-outline', tone: 'success' },
};

export function ProblemPill({ status }: { status: ProblemStatus }): ReactElement {
  const t = useT();
  return <Pill label={t(`aftercare.problem.status.${status}`)} {...looks[status]} />;
}
