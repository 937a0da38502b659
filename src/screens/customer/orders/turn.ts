import type { BookingAction, NextStep } from '#contract';

import type { IconName } from '../../../components/ui';

interface CustomersAction {
  action: BookingAction;
  icon: IconName;
  label: `orders.${'newDate.action' | 'proof.upload' | 'proof.uploadAgain' | 'complete.action' | 'rate.action' | 'refund.giveAccount'}`;
}

const complete: CustomersAction = {
  action: 'complete',
  icon: 'check',
  label: 'orders.complete.action',
};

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
  awaitFinish: complete,
  complete,
  rate: { action: 'rate', icon: 'star-outline', label: 'orders.rate.action' },
  giveRefundAccount: {
    action: 'setRefundAccount',
    icon: 'bank-outline',
    label: 'orders.refund.giveAccount',
  },
};

export function isCustomersTurn({ nextStep }: { nextStep: NextStep }): boolean {
  // She may complete a job that ends early, but nothing urges her to.
  return nextStep in customersActions && nextStep !== 'awaitFinish';
}
