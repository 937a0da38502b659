/** What the customer does on Order Detail. */
import { dialogsClose, uploadProof } from './steps';
import { press, seeIn, type } from './user';

export async function acceptChange(): Promise<void> {
  await press('Accept');
  await press('Yes, accept');
  await dialogsClose();
}

/** Picks how much more of a material she wants, and stops at the request's form. */
export async function pickMoreMaterials(name: string, more: string): Promise<void> {
  await press('Ask for more materials');
  await type('Search materials', name);
  await press(`Add ${name}`);
  await type(name, more);
  await press('Done');
}

export async function sendRequest(reason: string): Promise<void> {
  await type('Reason', reason);
  await press('Send request');
  await dialogsClose();
  await seeIn('pending-change', reason);
}

/** The request then waits for the operator. */
export async function addMaterials(name: string, more: string): Promise<void> {
  await pickMoreMaterials(name, more);
  await sendRequest('It is running out');
}

/** Checks the amount that she is asked for, such as `Rp945,000`, and sends its proof. */
export async function payWhatIsDue(amount: string): Promise<void> {
  await seeIn('payment-instructions', amount);
  await uploadProof();
}

export async function completeOrder(): Promise<void> {
  await press('Mark job complete');
  await press('Yes, complete');
  await dialogsClose();
  await seeIn('next-step', 'Completed');
}
