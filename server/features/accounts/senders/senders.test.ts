import { describe, expect, it } from 'vitest';

import { minute, second } from '../../../basics/time';
import { serveOptions } from '../../../cli/options';
import {
  serverForTest,
  startStandIn,
  type ReceivedRequest,
  type StandInAnswer,
} from '../../../testing';
import { hurryTimeout } from '../../../testing/standIn';

const phone = '+6281234567890';
const ask = { body: { phone } };

const graphError = (status: number, code: number): StandInAnswer => [
  status,
  { error: { message: `Not sent to ${phone}`, type: 'OAuthException', code } },
];
const twilioError = (status: number, code: number): StandInAnswer => [
  status,
  { code, message: `The 'To' number ${phone} was refused`, status },
];

const whatsApp = {
  settings: (url: string) => ({
    OTP_PROVIDER: 'whatsapp',
    WHATSAPP_API_URL: `${url}/v25.0`,
    WHATSAPP_ACCESS_TOKEN: 'graph-token',
    WHATSAPP_PHONE_NUMBER_ID: '1055',
    WHATSAPP_TEMPLATE: 'kode_masuk',
  }),
  answer({ method, path, headers }: ReceivedRequest): StandInAnswer {
    if (headers.authorization !== 'Bearer graph-token') return graphError(401, 190);
    const isMessage = method === 'POST' && path === '/v25.0/1055/messages';
    if (!isMessage || headers['content-type'] !== 'application/json') return graphError(400, 100);
    return [200, { messaging_product: 'whatsapp', messages: [{ id: 'wamid.1' }] }];
  },
};

const twilio = {
  settings: (url: string) => ({
    OTP_PROVIDER: 'twilio',
    TWILIO_API_URL: `${url}/2010-04-01`,
    TWILIO_ACCOUNT_SID: 'AC123',
    TWILIO_AUTH_TOKEN: 'secret',
    TWILIO_FROM: 'RENOVASI',
  }),
  answer({ method, path, headers }: ReceivedRequest): StandInAnswer {
    if (headers.authorization !== `Basic ${btoa('AC123:secret')}`) return twilioError(401, 20003);
    const isMessage = method === 'POST' && path === '/2010-04-01/Accounts/AC123/Messages.json';
    if (!isMessage) return twilioError(404, 20404);
    const isForm = headers['content-type']?.startsWith('application/x-www-form-urlencoded');
    return isForm ? [201, { sid: 'SM1', status: 'queued' }] : twilioError(400, 21604);
  },
};

async function sendingThrough(provider: typeof whatsApp | typeof twilio, settings = {}) {
  const bodies: string[] = [];
  const failures: StandInAnswer[] = [];
  const url = await startStandIn((request) => {
    bodies.push(request.body);
    return failures.shift() ?? provider.answer(request);
  });
  const { codeSender } = serveOptions({ ...provider.settings(url), ...settings });
  return { server: await serverForTest({ codeSender }), bodies, failures };
}

describe('WhatsApp', () => {
  it.each([
    [{}, 'id'],
    [{ WHATSAPP_LANGUAGE_EN: 'en_US' }, 'en_US'],
  ])('sends the authentication template, with %o in %s', async (settings, language) => {
    const { server, bodies } = await sendingThrough(whatsApp, settings);
    await server.anonymous.call('requestCode', { body: { phone, language: 'en' } });

    const parameters = [{ type: 'text', text: server.codes.get(phone) }];
    expect(JSON.parse(bodies.join())).toEqual({
      messaging_product: 'whatsapp',
      to: phone,
      type: 'template',
      template: {
        name: 'kode_masuk',
        language: { code: language },
        components: [
          { type: 'body', parameters },
          { type: 'button', sub_type: 'url', index: '0', parameters },
        ],
      },
    });
  });
});

describe('Twilio', () => {
  it.each([
    ['From', 'RENOVASI'],
    ['MessagingServiceSid', `MG${'a1'.repeat(16)}`],
  ])('sends a short-lived text that names the brand, by %s', async (field, sender) => {
    const { server, bodies } = await sendingThrough(twilio, { TWILIO_FROM: sender });
    await server.anonymous.call('requestCode', ask);

    expect(Object.fromEntries(new URLSearchParams(bodies.join()))).toEqual({
      To: phone,
      [field]: sender,
      Body: expect.stringContaining(`${server.codes.get(phone)} adalah kode masuk Renovasi`),
      ValidityPeriod: '300',
    });
  });
});

it('with both set up, offers the other for a resend, and turns to it when the first fails', async () => {
  const paths: string[] = [];
  let isWhatsAppDown = false;
  const url = await startStandIn((request) => {
    const isSms = request.path.includes('Accounts');
    if (!isSms && isWhatsAppDown) return graphError(500, 1);
    paths.push(isSms ? 'sms' : 'whatsapp');
    return (isSms ? twilio : whatsApp).answer(request);
  });
  const settings = { ...whatsApp.settings(url), ...twilio.settings(url) };
  const { codeSender } = serveOptions({ ...settings, OTP_PROVIDER: 'whatsapp, twilio' });
  const { anonymous, clock } = await serverForTest({ codeSender });
  async function send(channel?: 'sms') {
    clock.advance(minute);
    const sent = await anonymous.call('requestCode', { body: { phone, channel } });
    return [sent.channel, sent.otherChannel];
  }

  expect(await send()).toEqual(['whatsapp', 'sms']);
  expect(await send('sms')).toEqual(['sms', 'whatsapp']);
  isWhatsAppDown = true;
  expect(await send()).toEqual(['sms', 'whatsapp']);
  expect(paths).toEqual(['whatsapp', 'sms', 'sms']);
});

describe.each([
  ['WhatsApp', whatsApp, graphError, [190, 100, 132001, 131026, 131042, 130429, 131056]],
  ['Twilio', twilio, twilioError, [20003, 20429, 21211, 21408, 21614]],
])('when %s fails', (_name, provider, refusalWith, codes) => {
  it('tells the user to retry, uses no allowance, and logs the cause without the number', async () => {
    const { server, failures } = await sendingThrough(provider);
    failures.push(...codes.map((code) => refusalWith(400, code)), [502, '<html>'], 'hang up');

    while (failures.length > 0) {
      const refusal = await server.anonymous.refusal('requestCode', ask);
      expect(refusal).toMatchObject({ status: 503, code: 'CODE_NOT_SENT' });
    }
    expect(await server.anonymous.call('requestCode', ask)).toEqual({ retryAfterSeconds: 60 });
    const log = server.logLines.join();
    for (const code of codes) expect(log).toContain(`"code":${code}`);
    expect(log).not.toContain(phone.slice(3));
  });

  it('gives up on an answer that never comes', async () => {
    const { server, failures } = await sendingThrough(provider);
    failures.push('silence');
    hurryTimeout(10 * second);
    expect(await server.anonymous.refusal('requestCode', ask)).toMatchObject({
      code: 'CODE_NOT_SENT',
    });
  });

  it('leaves the earlier code working', async () => {
    const { server, failures } = await sendingThrough(provider);
    await server.anonymous.call('requestCode', ask);
    server.clock.advance(minute);
    failures.push([503, '']);
    await server.anonymous.refusal('requestCode', ask);

    const body = { phone, code: server.codes.get(phone) };
    expect((await server.anonymous.attempt('verifyCode', { body })).status).toBe(200);
  });
});
