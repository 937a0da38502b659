import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatPhone, isLandline, parsePhone } from './phone';

describe('a phone number', () => {
  it.each([
    '+6281234567890',
    '0812-3456-7890',
    '6281234567890',
    '81234567890',
    '(+62) 0812 3456 7890',
    '0062 812.3456.7890',
    '\u202A+62 812\u20113456\u20117890\u202C',
    '\uFEFF0812\u00A03456\u200B7890\n',
    '０８１２３４５６７８９０',
  ])('typed as %j is +6281234567890', (typed) => {
    expect(parsePhone(typed)).toEqual({ ok: true, value: '+6281234567890' });
  });

  it.each([
    [' ', 'REQUIRED'],
    ['0812-3456-789O', 'PHONE_LETTERS'],
    ['+65 8123 4567', 'PHONE_COUNTRY'],
    ['+81 90 1234 5678', 'PHONE_COUNTRY'],
    ['0060123456789', 'PHONE_COUNTRY'],
    ['081234567', 'PHONE_LENGTH'],
    ['+6281234567890123', 'PHONE_LENGTH'],
  ])('typed as %j is refused as %s', (typed, issue) => {
    expect(parsePhone(typed)).toEqual({ ok: false, issue });
  });

  it.each([
    ['+6281234567890', '+62 812 3456 7890', false],
    ['+62215551234', '(021) 555 1234', true],
    ['+622129345678', '(021) 2934 5678', true],
    ['+62318765432', '(031) 876 5432', true],
    ['+62274512345', '(0274) 512 345', true],
    ['+623614701234', '(0361) 470 1234', true],
  ])('%s is shown as %s, which reads back', (phone, shown, landline) => {
    expect([formatPhone(phone), isLandline(phone)]).toEqual([
      shown.replaceAll(' ', '\u00a0'),
      landline,
    ]);
    expect(parsePhone(formatPhone(phone))).toEqual({ ok: true, value: phone });
  });

  it('is the same number under every prefix and separator', () => {
    const spellings = fc.tuple(
      fc.stringMatching(/^8\d{8,12}$/),
      fc.constantFrom('', '0', '62', '+62', '+62 0', '(+62) '),
      fc.constantFrom('', ' ', '-', '.', '\u200E'),
    );
    fc.assert(
      fc.property(spellings, ([digits, prefix, separator]) => {
        const typed = prefix + digits.replace(/\d{3}/g, `$&${separator}`);
        expect(parsePhone(typed)).toEqual({ ok: true, value: `+62${digits}` });
      }),
      { seed: 62 },
    );
  });
});
