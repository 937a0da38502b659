import { parseDecimal } from '#contract';
import { wordsIn } from './useFormat';

const id = wordsIn('id').format;
const en = wordsIn('en').format;

function setPhoneZone(hoursFromUtc: number) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hoursFromUtc * 60);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 'Rp0', 'Rp0'],
  [999, 'Rp999', 'Rp999'],
  [1_628_000, 'Rp1.628.000', 'Rp1,628,000'],
  [2_500_000_000, 'Rp2.500.000.000', 'Rp2,500,000,000'],
  [-78_000, '−Rp78.000', '−Rp78,000'],
])('%d rupiah is %s or %s', (amount, indonesian, english) => {
  expect([id.rupiah(amount), en.rupiah(amount)]).toEqual([indonesian, english]);
});

test.each([
  [2.5, '2,5', '2.5'],
  [0.05, '0,05', '0.05'],
  [10, '10', '10'],
  [1_000, '1.000', '1,000'],
  [1_250.75, '1.250,75', '1,250.75'],
])('the quantity %d is %s or %s, and reads back the same', (value, indonesian, english) => {
  expect([id.quantity(value), en.quantity(value)]).toEqual([indonesian, english]);
  expect(parseDecimal(indonesian)).toEqual({ ok: true, value });
  expect(parseDecimal(english)).toEqual({ ok: true, value });
});

test('a calendar date is written out in each language', () => {
  expect([id.date('2027-03-09'), en.date('2027-03-09')]).toEqual([
    'Sel, 9 Mar 2027',
    'Tue, 9 Mar 2027',
  ]);
  expect([id.shortDate('2027-08-17'), en.shortDate('2027-08-17')]).toEqual([
    '17 Agu 2027',
    '17 Aug 2027',
  ]);
});

test.each([
  ['2027-03-09', '2027-03-09', 'Tue, 9 Mar 2027'],
  ['2027-03-09', '2027-03-11', '9–11 Mar 2027'],
  ['2027-03-30', '2027-04-02', '30 Mar – 2 Apr 2027'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
])('%s to %s is %s', (first, last, text) => {
  expect(en.dateRange(first, last)).toBe(text);
});

test("an instant follows the phone's clock, and a calendar date does not", () => {
  setPhoneZone(7);
  expect(id.dateTime('2027-03-10T02:05:00Z')).toBe('10 Mar 2027, 09.05');
  setPhoneZone(-8);
  expect(en.dateTime('2027-03-10T02:05:00Z')).toBe('9 Mar 2027, 18:05');
  expect(en.date('2027-03-10')).toBe('Wed, 10 Mar 2027');
});

test("yesterday ends at the phone's midnight", () => {
  setPhoneZone(7);
  const now = '2027-03-10T03:00:00Z';
  expect(en.day('2027-03-09T17:00:00Z', now)).toBe('Today');
  expect(en.recent('2027-03-09T17:00:00Z', now)).toBe('00:00');
  expect(id.recent('2027-03-09T16:59:00Z', now)).toBe('Kemarin');
  expect(en.day('2027-03-08T16:59:00Z', now)).toBe('Mon, 8 Mar 2027');
});

test.each([
  [-5, '< 1 min'],
  [0.9, '< 1 min'],
  [59, '59 min'],
  [60, '1 h'],
  [24 * 60, '1 day'],
  [72 * 60, '3 days'],
])('a wait of %d minutes is %s', (minutes, text) => {
  expect(en.waiting(0, minutes * 60_000)).toBe(text);
});

test.each([
  ['+62812345678', '+62 812 345 678'],
  ['+6281234567890', '+62 812 3456 7890'],
  ['+628123456789012', '+62 812 3456 789012'],
])('%s is shown as %s', (phone, text) => {
  expect(en.phone(phone)).toBe(text.replaceAll(' ', '\u00a0'));
});

test('an entry has its English name in English only, and only if it was given one', () => {
  const cement = { name: 'Semen', nameEn: 'Cement' };
  expect([id.name(cement), en.name(cement)]).toEqual(['Semen', 'Cement']);
  expect(en.name({ name: 'Semen', nameEn: null })).toBe('Semen');
});
