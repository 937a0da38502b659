import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, StatusBar, StyleSheet } from 'react-native';
import sharp from 'sharp';
import { closeApp, openApp, openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { dragMapTo, pinPosition, pressBackButton } from './support/gestures';
import { images } from './support/images';
import { phone } from './support/phone';
import { redrawnTexts } from './support/redraws';
import {
  cement,
  describeJob,
  masonTile,
  dialogsClose,
  fillInAddress,
  seeHome,
  seeSignIn,
  skipMaterials,
} from './support/steps';
import {
  button,
  field,
  press,
  see,
  seeIn,
  topDialog,
  type,
  until,
  type Element,
} from './support/user';

// 23:30 on the 9th in Jakarta, 00:30 on the 10th in Makassar, 08:30 on the 9th in Los Angeles.
const now = '2027-03-09T16:30Z';
const firm = openFirm({ startsAt: now });

beforeEach(() => phone.clock.setTo(now));

describe('a phone in Los Angeles', () => {
  beforeEach(() => {
    phone.clock.setZone('America/Los_Angeles');
    expect(new Date(now).getHours()).toBe(8);
  });

  test('books the 10th in Jakarta, and shows the 10th', async () => {
    const her = await firm.newCustomer();
    await openAppAs(her);
    await describeJob('2027-03-10');
    expect(button('Start date: Wed, 10 Mar 2027')).toBeOnTheScreen();
    await skipMaterials();
    await press('Submit order');

    await seeIn('next-step', 'Submitted');
    await see(/10.*12 Mar 2027/);
    expect((await her.call('listBookings')).items).toMatchObject([{ startDate: '2027-03-10' }]);
  });

  test('is refused the 10th in Makassar, where it has already begun', async () => {
    const her = await firm.newCustomer();
    const body = {
      label: 'Shop',
      line: 'Jl. Nusantara 5',
      city: 'Makassar',
      lat: -5.1,
      lng: 119.4,
    };
    await openAppAs(her);
    await describeJob('2027-03-10');
    await her.call('createAddress', { body });
    await openApp('book');
    await press(/^Address:/);
    await press(/^Shop/, 'radio');

    await see('The start date is too early. Choose a later day.');
    await press('Tomorrow', 'radio');
    expect(button('Start date: Thu, 11 Mar 2027')).toBeOnTheScreen();
  });
});

describe('the map pin', () => {
  async function newAddressIn(city: string) {
    const her = await firm.newCustomer();
    await openAppAs(her, 'addresses');
    await fillInAddress(city);
    const saved = async () => {
      await press('Save');
      await dialogsClose();
      return (await her.call('listAddresses')).items.find((address) => address.city === city);
    };
    return { centre: await firm.centreOf(city), saved };
  }

  test('with location denied it stands at the city centre, and is placed by hand', async () => {
    phone.location.state = 'denied';
    const { centre, saved } = await newAddressIn('Bandung');
    await press('Use my current location');
    await see('Location access is off');
    await see('Move the map to place the pin yourself.');
    expect(pinPosition()).toEqual(centre);

    const house = { lat: -6.89, lng: 107.61 };
    await dragMapTo(house);
    expect(await saved()).toMatchObject(house);
  });

  test('with approximate location the map moves near, and the pin counts as not placed', async () => {
    phone.location.state = 'approximate';
    phone.location.position = { lat: -6.93, lng: 107.63 };
    const { saved } = await newAddressIn('Bandung');
    await press('Use my current location');
    await see('Your location is only approximate');
    await until(() => expect(pinPosition()).toEqual(phone.location.position));
    expect(await saved()).toMatchObject({ pinPlaced: false });
  });

  test('with location allowed it moves to where the phone is', async () => {
    phone.location.position = { lat: -6.93, lng: 107.63 };
    const { saved } = await newAddressIn('Bandung');
    await press('Use my current location');
    await until(() => expect(pinPosition()).toEqual(phone.location.position));
    expect(await saved()).toMatchObject(phone.location.position);
  });
});

test('the privacy page opens from sign-in, and keeps the number that was typed', async () => {
  await openApp();
  await type('Phone number', '0812');
  await press('Privacy');
  await see(/If you are owed a refund, we keep the bank/);
  await (Platform.OS === 'android' ? pressBackButton() : press('Back'));
  expect(await seeSignIn()).toHaveDisplayValue('0812');
});

describe('photos', () => {
  test.each(['denied', 'absent'] as const)(
    'a camera that is %s leads to the library',
    async (state) => {
      phone.photos.camera = state;
      await openAppAs(await firm.newCustomer(), 'book');
      await press('Add photo');
      await press('Take a photo');
      await see('The camera is not available. You can choose a photo from your library.');

      phone.photos.choose(await images.small());
      await press('Choose from library');
      await until(() => button('Photo 1'));
    },
  );

  test('a photo that could not be uploaded goes up after a restart', async () => {
    const her = await firm.newCustomer();
    await openAppAs(her);
    await describeJob();
    phone.photos.choose(await images.small());
    await press('Add photo');
    phone.network.loseServer();
    await press('Choose from library');
    await until(() => button('Upload photo 1 again'));

    await closeApp();
    phone.network.regainServer();
    await openApp('book/review');
    await press('Submit order');
    await seeIn('next-step', 'Submitted');
    expect((await her.call('listBookings')).items[0]?.photoUrls).toHaveLength(1);
  });

  test('12 megapixels, a PNG screenshot and a sideways photo end upright and below 1 MB', async () => {
    const her = await firm.newCustomer();
    await openAppAs(her);
    await describeJob();
    const { twelveMegapixels, pngScreenshot, sideways } = images;
    phone.photos.choose(...(await Promise.all([twelveMegapixels(), pngScreenshot(), sideways()])));
    await press('Add photo');
    await press('Choose from library');
    await until(() => {
      expect(button('Photo 3')).toBeOnTheScreen();
      expect(screen.queryAllByRole('progressbar')).toHaveLength(0);
    });
    await skipMaterials();
    await press('Submit order');
    await seeIn('next-step', 'Submitted');

    const [order] = (await her.call('listBookings')).items;
    const shapes = [];
    for (const link of (await firm.read(order!)).photoUrls) {
      const bytes = Buffer.from(await (await fetch(firm.url + link)).arrayBuffer());
      const { width, height, exif, orientation } = await sharp(bytes).metadata();
      expect(bytes.length).toBeLessThan(1_000_000);
      expect([exif, orientation]).toEqual([undefined, undefined]);
      shapes.push((width / height).toFixed(2));
    }
    expect(shapes).toEqual(['1.33', '0.45', '0.50']);
  });
});

test('a quantity change redraws only its row and the total', async () => {
  await openAppAs(await firm.newCustomer());
  await describeJob();
  await press('Continue');
  await type('Search materials', 'semen');
  await see('White cement, 40 kg');
  await until(() => expect(screen.queryAllByTestId('material-row').length).toBe(5));
  await press(`Add ${cement}`);
  await type(cement, '10');
  await seeIn('running-total', 'Rp1,550,000');

  const row = [cement, 'Rp65,000 / bag', 'Rp715,000'];
  const totalBar = (action: string) => ['Subtotal', 'Rp1,615,000', action];
  expect(await redrawnTexts(() => fireEvent.press(button(`Increase ${cement}`)))).toEqual([
    // Book Job lies underneath, and its total stays true.
    ...totalBar('Continue'),
    ...row,
    ...totalBar('Review order'),
  ]);
});

describe('the frame of the phone', () => {
  /** Of the status bars that are mounted, the last one wins. */
  function statusBarStyle() {
    const { _propsStack } = StatusBar as unknown as {
      _propsStack: { barStyle: { value: string } }[];
    };
    return _propsStack.at(-1)?.barStyle.value;
  }

  test.each([
    ['light', 'dark-content'],
    ['dark', 'light-content'],
  ] as const)('in %s mode the status bar is %s, and light over a photo', async (scheme, style) => {
    phone.system.colorScheme = scheme;
    const her = await firm.newCustomer();
    await openAppAs(her, `orders/${(await firm.order(her, 'proofSent')).id}`);
    await seeIn('next-step', 'We are checking');
    expect(statusBarStyle()).toBe(style);

    await press(/^Proof of payment sent/);
    expect(statusBarStyle()).toBe('light-content');
    await press('Close');
    expect(statusBarStyle()).toBe(style);
  });

  test('titles clear the notch, and tabs, main actions and dialogs the home bar, once each', async () => {
    const { top, bottom } = phone.system.insets;
    await openAppAs(await firm.newCustomer());
    await seeHome();
    expect(clearances(screen.getByText(/^Hello/), 'paddingTop', top)).toBe(1);
    expect(clearances(button('Profile', 'tab'), 'paddingBottom', bottom)).toBe(1);

    await press(masonTile);
    await see('Subtotal');
    expect(clearances(button('Back'), 'paddingTop', top)).toBe(1);
    expect(clearances(button('Continue'), 'paddingBottom', bottom)).toBe(1);
    await press('Add photo');
    expect(clearances(button('Take a photo'), 'paddingBottom', bottom)).toBe(1);
  });

  function clearances(
    element: Element | null,
    side: 'paddingTop' | 'paddingBottom',
    inset: number,
  ): number {
    if (!element) return 0;
    const isCleared = StyleSheet.flatten(element.props.style)?.[side] === inset;
    return Number(isCleared) + clearances(element.parent, side, inset);
  }
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('it steps back through sign-in, and leaves the app only from the first step', async () => {
      const number = firm.newNumber();
      await openApp();
      await type('Phone number', number);
      await press('Send code');
      await see('Enter your code');
      expect(await pressBackButton()).toBe('stays');
      expect(await seeSignIn()).toHaveDisplayValue(number);

      await press('I have a code');
      await see(/Your code is/);
      await press('Sign in');
      await see('What should we call you?');
      expect(await pressBackButton()).toBe('stays');
      await seeSignIn();
      expect(await pressBackButton()).toBe('leaves');
    });

    test('it asks before a dialog loses typed text, then goes back screen by screen', async () => {
      await openAppAs(await firm.newCustomer());
      await press('Profile', 'tab');
      await press('Saved addresses');
      await fillInAddress('Bandung');
      await pressBackButton();
      await see('Discard your changes?');
      await pressBackButton();
      expect(field('Street and number')).toHaveDisplayValue('Jl. Braga 7');
      await pressBackButton();
      await press('Discard');
      expect(topDialog()).toBeUndefined();

      await pressBackButton();
      await see('Sign out');
      await pressBackButton();
      await seeHome();
      expect(await pressBackButton()).toBe('leaves');
    });
  });
}
