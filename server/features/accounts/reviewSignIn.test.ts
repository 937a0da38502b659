import { expect, it } from 'vitest';

import { minute } from '../../basics/time';
import { demoOptions, serveOptions } from '../../cli/options';
import { createClient, serverForTest } from '../../testing';

const phone = '+6281234567890';
const code = '482915';
const trial = { OTP_PROVIDER: 'console' };
const settings = { ...trial, REVIEW_PHONE: '0812-3456-7890', REVIEW_CODE: code };
const ask = { body: { phone } };
const answer = { body: { phone, code } };

const reviewedServer = () => serverForTest({ reviewSignIn: serveOptions(settings).reviewSignIn });

it('is off unless both settings are given, and in the demo', () => {
  expect(serveOptions(trial).reviewSignIn).toBeUndefined();
  expect(demoOptions(settings).reviewSignIn).toBeUndefined();
  expect(() => serveOptions({ ...settings, REVIEW_CODE: '' })).toThrow('REVIEW_CODE is not set');
  expect(() => serveOptions({ ...settings, REVIEW_CODE: '1234' })).toThrow('CODE is not valid');
  expect(() => serveOptions({ ...settings, REVIEW_PHONE: '+65912' })).toThrow('PHONE is not valid');
});

it('signs in one number as a customer with no message, under the usual limits', async () => {
  const { anonymous, codes, clock } = await reviewedServer();
  expect(await anonymous.refusal('verifyCode', answer)).toMatchObject({ code: 'CODE_EXPIRED' });
  expect(await anonymous.call('requestCode', ask)).toEqual({ retryAfterSeconds: 60 });
  expect(await anonymous.refusal('requestCode', ask)).toMatchObject({ code: 'RATE_LIMITED' });
  for (let tries = 0; tries < 5; tries++) {
    await anonymous.refusal('verifyCode', { body: { phone, code: '000000' } });
  }
  expect(await anonymous.refusal('verifyCode', answer)).toMatchObject({ code: 'CODE_EXPIRED' });

  clock.advance(minute);
  await anonymous.call('requestCode', ask);
  expect((await anonymous.call('verifyCode', answer)).user.role).toBe('customer');
  expect(codes.size).toBe(0);

  const other = '+6281234567891';
  await anonymous.call('requestCode', { body: { phone: other } });
  expect([...codes.keys()]).toEqual([other]);
});

it('opens nothing once the number is staff, by session, by waiting code or by a new one', async () => {
  const server = await reviewedServer();
  const { anonymous, codes, clock } = server;
  await anonymous.call('requestCode', ask);
  const reviewer = createClient(server.url, (await anonymous.call('verifyCode', answer)).token);
  await reviewer.call('getMe', {});
  clock.advance(minute);
  await anonymous.call('requestCode', ask);

  const operator = await server.signIn('operator');
  await operator.call('addStaff', { body: { phone, name: 'Budi', role: 'operator' } });
  expect((await reviewer.attempt('getMe', {})).status).toBe(401);
  expect(await anonymous.refusal('verifyCode', answer)).toMatchObject({ code: 'CODE_EXPIRED' });

  clock.advance(minute);
  await anonymous.call('requestCode', ask);
  expect(await anonymous.refusal('verifyCode', answer)).toMatchObject({ code: 'CODE_WRONG' });
  const { user } = await anonymous.call('verifyCode', { body: { phone, code: codes.get(phone)! } });
  expect(user.role).toBe('operator');
});
