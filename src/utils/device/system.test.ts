import { Platform } from 'react-native';
import { phone } from '../../../e2e/native/support/phone';
import { copyText } from './clipboard';
import { deviceLanguage } from './language';
import { dial, openWhatsApp } from './links';
import { shareText } from './share';

test.each([
  ['id-ID', 'id'],
  ['in-ID', 'id'],
  ['jv-ID', 'id'],
  ['en-ID', 'en'],
  ['it-IT', 'en'],
])('a phone set to %s gets %s', (locale, language) => {
  phone.system.locale = locale;
  expect(deviceLanguage()).toBe(language);
});

test('text is copied', async () => {
  expect(await copyText('1234567890')).toBe(true);
  expect(phone.system.clipboard).toBe('1234567890');
});

test('sharing says how it ended', async () => {
  expect(await shareText('Rencana')).toBe('shared');
  expect(phone.system.shared).toEqual(['Rencana']);
  phone.system.shareSheet = 'dismissed';
  expect(await shareText('Rencana')).toBe(Platform.OS === 'ios' ? 'cancelled' : 'shared');
  phone.system.shareSheet = 'fails';
  expect(await shareText('Rencana')).toBe('failed');
});

test('numbers and text stay intact in a link', async () => {
  await dial('+62 812-3456-7890');
  await openWhatsApp('+6281234567890', 'Pesanan #12 & bukti');
  expect(phone.system.openedUrls).toEqual([
    'tel:+6281234567890',
    'https://wa.me/6281234567890?text=Pesanan%20%2312%20%26%20bukti',
  ]);
});

test('a device that cannot dial says so', async () => {
  phone.system.opensUrls = false;
  expect(await dial('+6281234567890')).toBe(false);
});
