import type { ReactElement } from 'react';

import type { OperatorTask } from '#contract';

import type { Tone } from '../../../components/theme';
import { Pill, type IconName } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

export const taskLooks: Record<OperatorTask, { icon: IconName; tone: Tone }> = {
  toConfirm: { icon: 'account-hard-hat-outline', tone: 'info' },
  proofToCheck: { icon: 'receipt-text-outline', tone: 'warning' },
  startsToday: { icon: 'calendar-today-outline', tone: 'trust' },
  startPassed: { icon: 'calendar-alert-outline', tone: 'error' },
  canComplete: { icon: 'flag-checkered', tone: 'success' },
  changeToAnswer: { icon: 'swap-horizontal', tone: 'info' },
  crewShort: { icon: 'account-alert-outline', tone: 'warning' },
  labourShort: { icon: 'account-clock-outline', tone: 'warning' },
  problemOpen: { icon: 'alert-circle-outline', tone: 'error' },
  reportDue: { icon: 'camera-outline', tone: 'warning' },
  balanceDue: { icon: 'cash-clock', tone: 'warning' },
  refundDue: { icon: 'cash-refund', tone: 'warning' },
};

export function TaskPill({ task }: { task: OperatorTask }): ReactElement {
  const t = useT();
  return <Pill label={t(`board.task.${task}`)} {...taskLooks[task]} />;
}
