/** On the operator's order screen. Where an order has several jobs, `job` names one: "2. Painter". */
import { fireEvent, screen, within } from '@testing-library/react-native';

import type { TypedChange } from '../../support/severalJobs';
import { dialogsClose } from './steps';
import { press, see, type, until } from './user';

const on = (action: string, job?: string) => (job ? `${action} · ${job}` : action);

async function submit(label: string): Promise<void> {
  await press(label);
  await dialogsClose();
}

async function takeStep(action: string, job?: string): Promise<void> {
  await press(on(action, job));
  await submit(action);
}

export async function confirmWithSuggestedCrews(): Promise<void> {
  await press('Assign and confirm');
  await submit('Confirm booking');
}

export async function fillCrews(): Promise<void> {
  await press('Suggest crews');
  await submit('Save');
}

export const verifyPayment = () => takeStep('Verify payment');
export const startJob = (job?: string) => takeStep('Start job', job);
export const finishJob = (job?: string) => takeStep('Finish job', job);
export const acceptChange = () => takeStep('Accept change');
export const declineChange = () => takeStep('Decline change');
export const completeOrder = () => takeStep('Complete job');

export async function extendJob(days: number, job?: string): Promise<void> {
  await press(on('Add days', job));
  await type('Extra days', `${days}`);
  await submit('Add days');
}

export async function proposeChange(change: TypedChange): Promise<void> {
  const { reason, addJob, quantities = {}, customLine } = change;
  await press('Propose a change');
  if (addJob) {
    await press('Add a job');
    await press(/^Trade/);
    await press(new RegExp(`^${addJob.trade}`), 'radio');
    const cards = screen.getAllByTestId('changed-job');
    const added = within(cards.at(-1)!);
    await fireEvent.changeText(added.getByLabelText('Workers'), `${addJob.workers ?? 1}`);
    await fireEvent.changeText(added.getByLabelText('Days'), `${addJob.days ?? 1}`);
    for (let moves = 0; moves < (addJob.movesUp ?? 0); moves++) {
      await press(`Move up: ${cards.length - moves}. ${addJob.trade}`);
    }
  }
  for (const [name, quantity] of Object.entries(quantities)) await type(name, `${quantity}`);
  if (customLine) {
    await press('Add a line of your own');
    await type('Name', customLine.name);
    await type('Unit', customLine.unit);
    await type('Price per unit', `${customLine.priceIdr}`);
    await press('Add');
    await until(() => expect(screen.queryByText('A line of your own')).toBeNull());
  }
  await type('Reason', reason);
  await submit('Send proposal');
  await see('Waiting for the customer’s answer');
}
