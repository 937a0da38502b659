import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { phone } from './support/phone';
import { dialogsClose, fillInAddress } from './support/steps';
import { press } from './support/user';

jest.mock('../../src/utils/device/buildSettings', () => ({
  configuredServerUrl: process.env.RENOVASI_SERVER_URL,
  hasMapsKey: false,
}));

const firm = openFirm();

test('a build with no Maps key and no Firebase files saves an address at the city centre', async () => {
  phone.push.hasFirebaseFiles = false;
  const her = await firm.newCustomer();
  await openAppAs(her, 'addresses');
  await fillInAddress('Bandung');
  expect(screen.queryAllByTestId('native-map')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);

  await press('Save');
  await dialogsClose();
  const { items } = await her.call('listAddresses');
  expect(items.at(-1)).toMatchObject({ line: 'Jl. Braga 7', ...(await firm.centreOf('Bandung')) });
});
