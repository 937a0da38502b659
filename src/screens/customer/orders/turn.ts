import type { BookingAction, NextStep } from '#contract';

import type { IconName } from '../../../components/ui';

interface CustomersAction {
  action: BookingAction;
  icon: IconName;
  label: `orders.${'change.accept' | 'newDate.action' | 'proof.upload' | 'proof.uploadAgain' | 'complete.action' | 'rate.action' | 'refund.giveAccount'}`;
}

/** The main button at each step that has one. */
export const customersActions: Partial<Record<NextStep, CustomersAction>> = {
  pay: { action: 'uploadProof', icon: 'upload', label: 'orders.proof.upload' },
  payRest: { action: 'uploadProof', icon: 'upload', label: 'orders.proof.upload' },
  chooseNewDate: {
    action: 'reschedule',
    icon: 'calendar-month-outline',
    label: 'orders.newDate.action',
  },
  payAgain: { action: 'uploadProof', icon: 'upload', label: 'orders.proof.uploadAgain' },
  answerChange: { action: 'acceptChange', icon: 'check', label: 'orders.change.accept' },
  complete: { action: 'complete', icon: 'check', label: 'orders.complete.action' },
  rate: { action: 'rate', icon: 'star-outline', label: 'orders.rate.action' },
  giveRefundAccount: {
    action: 'setRefundAccount',
    icon: 'bank-outline',
    label: 'orders.refund.giveAccount',
  },
};

export function isCustomersTurn({ nextStep }: { nextStep: NextStep }): boolean {
  return nextStep in customersActions;
}

export function isAskedToPay({ nextStep }: { nextStep: NextStep }): boolean {
  return customersActions[nextStep]?.action === 'uploadProof';
}

/** A revisit, unless something has been added to it. */
export function isFree({ totalIdr }: { totalIdr: number }): boolean {
  return totalIdr === 0;
}
