/** The parts of a phone that refuse, or never answer, leave the rest of the app working. */
import { openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { phone } from './support/phone';
import {
  dialogsClose,
  fillInAddress,
  seeHome,
  signIn,
  signOut,
  uploadProof,
} from './support/steps';
import { press, see, until } from './support/user';

const firm = openFirm();

test('a call that is refused says so, and one that hangs can be tried again', async () => {
  const her = await firm.newCustomer();
  const { id } = await firm.order(her);
  await openAppAs(firm.operator, `orders/${id}`);
  phone.system.opensUrls = false;
  await press(/^Call/);
  await see(/no app/i);
  phone.system.opensUrls = 'hangs';
  await press(/^Call/);
  phone.system.opensUrls = true;
  await press(/^Call/);
  await until(() => expect(phone.system.openedUrls).toEqual([`tel:${her.user.phone}`]));
});

test.each([/^Save invoice/, /^Share invoice/])('she can pay while %s hangs', async (action) => {
  const her = await firm.newCustomer();
  const order = await firm.order(her, 'confirmed');
  phone.documents.saveDialog = phone.system.shareSheet = 'hangs';
  await openAppAs(her, `orders/${order.id}`);
  await press(action);
  await uploadProof();
  expect((await firm.read(order)).payments).toHaveLength(1);
});

test('an address is saved while the map never loads and the position never comes', async () => {
  const her = await firm.newCustomer();
  phone.system.loadsMap = false;
  phone.location.state = 'silent';
  await openAppAs(her, 'addresses');
  await fillInAddress('Bandung');
  await press('Use my current location');
  await press('Save');
  await dialogsClose();
  const { items } = await her.call('listAddresses');
  expect(items).toContainEqual(expect.objectContaining({ city: 'Bandung', pinPlaced: false }));
});

// Last, since a deletion that never ends is waited for until the app is restarted.
test('she signs out and in while Firebase never answers', async () => {
  const her = await firm.newCustomer();
  phone.push.reachesFirebase = 'hangs';
  await openAppAs(her);
  await signOut();
  await signIn(her.user.phone);
  await seeHome();
});
