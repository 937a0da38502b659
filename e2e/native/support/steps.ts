import { fireEvent, screen, within } from '@testing-library/react-native';
import { addDays, dateIn } from '#contract';
import { pickDay } from './gestures';
import { images } from './images';
import { phone } from './phone';
import { button, field, openTab, press, see, seeIn, topDialog, type, until } from './user';

export const offlineBanner = 'You are offline. Reconnecting…';
export const needsConnection = 'Available once you are back online.';
export const masonTile = /^Mason, .* per day$/;
export const cement = 'Cement, 40 kg';

export const seeSignIn = () => until(() => field('Phone number'));
export const seeHome = () => see('Who do you need?');
export const dialogsClose = () => until(() => expect(topDialog()?.type).toBeUndefined());

/** The demo fills in the code. A new number is also asked for a name. */
export async function signIn(number: string, name?: string): Promise<void> {
  await type('Phone number', number);
  await press('Send code');
  await see(/Your code is/);
  await press('Sign in');
  if (!name) return;
  await type('Your name', name);
  await press('Continue');
}

export async function signOut(): Promise<void> {
  await openTab('Profile');
  await press('Sign out');
  await see('Sign out?');
  await press('Sign out');
  await seeSignIn();
}

export async function chooseStartDate(day = addDays(dateIn('Asia/Jakarta', Date.now()), 7)) {
  await press(/^Start date:/);
  await pickDay(day);
}

/** From Home: 2 masons for 3 days at her saved address. It stays on Book Job. */
export async function describeJob(startDate?: string): Promise<void> {
  await press(masonTile);
  await type('Workers', '2');
  await type('Days', '3');
  await see(/^Home · /);
  await chooseStartDate(startDate);
}

/**
 * From a chat with one plan to book to a submitted order, for a customer with a saved address.
 * The work starts on the first open day. It must take 4 presses.
 */
export async function bookPlan(): Promise<void> {
  const presses = jest.spyOn(fireEvent, 'press');
  await press('Book this plan');
  await see(/^Home · /);
  const days = within(screen.getByLabelText('The next few days')).getAllByRole('radio');
  await fireEvent.press(days[0]!);
  await press('Review order');
  await until(() => expect(button('Submit order')).not.toBeBusy());
  await press('Submit order');
  await seeIn('next-step', 'Submitted');
  expect(presses).toHaveBeenCalledTimes(4);
  presses.mockRestore();
}

/** From Saved addresses. The form stays open. */
export async function fillInAddress(city: string): Promise<void> {
  await press('Add an address');
  await press(/^City:/);
  await press(city, 'radio');
  await type('Street and number', 'Jl. Braga 7');
}

/** From Book Job to Review. */
export async function skipMaterials(): Promise<void> {
  await press('Continue');
  await press('Skip materials');
}

export async function say(text: string): Promise<void> {
  await type('Message', text);
  await press('Send');
}

export const bubbles = () => screen.queryAllByTestId('message');

export async function uploadProof(): Promise<void> {
  phone.photos.choose(await images.small());
  await press(/^Upload (proof of payment|a new proof)$/);
  await press('Choose from library');
  await press('Send proof');
  await seeIn('next-step', 'We are checking your proof');
}
