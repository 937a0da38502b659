import type { BookingAction, NextStep } from '#contract';

import type { IconName } from '../../../components/ui';

interface CustomersAction {
  action: BookingAction;
  icon: IconName;
  label: `orders.${'proof.upload' | 'proof.uploadAgain' | 'complete.action' | 'rate.action' | 'refund.giveAccount'}`;
}

/** The next steps that are hers, and the button for each. */
export const customersActions: Partial<Record<NextStep, CustomersAction>> = {
  pay: { action: 'uploadProof', icon: 'upload', label: 'orders.proof.upload' },
  payAgain: { action: 'uploadProof', icon: 'upload', label: 'orders.proof.uploadAgain' },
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
