import { readFile } from 'node:fs/promises';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createClient, createStorage, runCommand, sampleAddress, serverForTest } from '../testing';
import { serveOptions } from './options';

function renovasi(args: string[], settings?: Record<string, string>) {
  const command = runCommand(args, settings);
  onTestFinished(async () => void (await command.kill('SIGKILL')));
  return command;
}

async function failureOf(args: string[], settings?: Record<string, string>) {
  const { exitCode, output } = renovasi(args, settings);
  expect(await exitCode).toBe(1);
  return output.stderr;
}

async function emptyStorage() {
  const storage = await createStorage('template0');
  onTestFinished(storage.remove);
  return storage.environment;
}

const trial = { OTP_PROVIDER: 'console' };

describe('demo', () => {
  it('stays on loopback, shows codes, keeps its data over a restart, and is refused by serve', async () => {
    const settings = { ...(await emptyStorage()), HOST: '0.0.0.0', OTP_PROVIDER: 'twilio' };
    const first = renovasi(['demo'], settings);
    const url = await first.url();
    expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);

    const { call } = createClient(url);
    const phone = '+628000000001';
    expect((await call('getServerInfo')).demoAccounts).toContainEqual({ role: 'customer', phone });
    const { demoCode: code = '' } = await call('requestCode', { body: { phone } });
    const { token } = await call('verifyCode', { body: { phone, code } });
    await createClient(url, token).call('createAddress', { body: sampleAddress });
    const addresses = await createClient(url, token).call('listAddresses');
    expect(await first.kill('SIGINT')).toBe(0);

    const second = renovasi(['demo'], settings);
    expect(await createClient(await second.url(), token).call('listAddresses')).toEqual(addresses);
    expect(await failureOf(['serve'], { ...settings, ...trial, HOST: '' })).toContain(
      'belongs to the demo',
    );
  });

  it('refuses a real database', async () => {
    const { storage } = await serverForTest();
    expect(await failureOf(['demo'], storage.environment)).toContain('is a real one');
  });
});

describe('serve', () => {
  it('starts empty, lets in the operator made on the command line, and stops on SIGTERM', async () => {
    const settings = await emptyStorage();
    expect(
      await renovasi(['add-operator', '0812-3456-7890', 'Budi', 'Santoso'], settings).exitCode,
    ).toBe(0);

    const server = renovasi(['serve'], { ...settings, ...trial });
    const url = await server.url();
    const phone = '+6281234567890';
    expect(await createClient(url).call('requestCode', { body: { phone } })).toEqual({
      retryAfterSeconds: 60,
    });
    const code = await server.printed(/code for \S+ (\d{6})/);
    const { token, user } = await createClient(url).call('verifyCode', { body: { phone, code } });
    expect(user).toMatchObject({ role: 'operator', name: 'Budi Santoso' });
    expect((await createClient(url, token).call('listTrades')).items).toEqual([]);

    await createClient(url, token).connect();
    expect(await server.kill('SIGTERM')).toBe(0);
    const log = server.output.stderr
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(log).toContainEqual(expect.objectContaining({ route: '/auth/verify', status: 200 }));
  });

  it('does not start without a way to deliver codes', async () => {
    expect(await failureOf(['serve'], await emptyStorage())).toMatch(/^OTP_PROVIDER is not set/);
  });

  it('names PORT when it is taken', async () => {
    const PORT = new URL((await serverForTest()).url).port;
    expect(await failureOf(['serve'], { ...(await emptyStorage()), ...trial, PORT })).toMatch(
      /^PORT is taken/,
    );
  });

  it('lists in its help exactly the settings of the example file', async () => {
    const help = renovasi(['serve', '--help']);
    await help.exitCode;
    const example = await readFile(new URL('../../.env.example', import.meta.url), 'utf8');
    const listed = help.output.stdout.match(/(?<=^ {2})[A-Z][A-Z0-9_]+/gm);
    expect(listed).toContain('DATABASE_URL');
    expect(example.match(/(?<=^#?)[A-Z][A-Z0-9_]+(?==)/gm)?.sort()).toEqual(listed?.sort());
  });
});

describe('add-operator', () => {
  it('refuses a foreign number, and one that is in use', async () => {
    const server = await serverForTest();
    const { user } = await server.signIn('consultant');
    const { environment } = server.storage;
    expect(await failureOf(['add-operator', '+6591234567', 'Budi'], environment)).toMatch(
      /^PHONE must/,
    );
    expect(await failureOf(['add-operator', user.phone, 'Budi'], environment)).toContain(
      'already staff',
    );
  });
});

describe('settings', () => {
  it.each([
    [{ PORT: '80a' }, 'PORT is not valid'],
    [{ PORT: '65536' }, 'PORT is not valid'],
    [{ HOST: 'http://localhost' }, 'HOST is not valid'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY is not valid'],
    [{ TRUST_PROXY: '10.0.0.0/33' }, 'TRUST_PROXY is not valid'],
    [{ MAP_TILE_URL: 'https://tiles.example' }, 'MAP_TILE_URL is not valid'],
    [{ UPLOADS_PER_DAY_PER_USER: '0' }, 'UPLOADS_PER_DAY_PER_USER is not valid'],
    [{ OTP_PROVIDER: 'sms' }, 'OTP_PROVIDER is not valid'],
    [{ OTP_PROVIDER: 'twilio' }, 'TWILIO_AUTH_TOKEN is not set'],
    [{ OTP_PROVIDER: 'whatsapp' }, 'WHATSAPP_TEMPLATE is not set'],
    [{ S3_ACCESS_KEY_ID: 'id' }, 'S3_BUCKET_URL is not set'],
    [{ FCM_PROJECT_ID: 'firm', FCM_KEY_FILE: 'missing.json' }, 'FCM_KEY_FILE is not valid'],
  ])('name the bad one in %o', (settings, message) => {
    expect(() => serveOptions({ ...trial, ...settings })).toThrow(message);
  });

  it('tell a storage key to list the bucket, without which S3 refuses to say that a photo is missing', () => {
    expect(() => serveOptions({ ...trial, S3_BUCKET_URL: 'https://photos.example' })).toThrow(
      /S3_ACCESS_KEY_ID is not set.*list the bucket/,
    );
  });

  it('never repeat a value, which may hold a password', () => {
    expect(() => serveOptions({ ...trial, DATABASE_URL: 'mysql://firm:hunter2@db' })).toThrow(
      /^DATABASE_URL is not valid(?!.*hunter2)/,
    );
  });

  it('default to loopback with no proxy, and a blank one counts as unset', () => {
    expect(serveOptions({ ...trial, PORT: ' ', DATABASE_URL: '' })).toMatchObject({
      http: { host: '127.0.0.1', port: 3000, trustedProxies: [] },
      database: { kind: 'sqlite' },
    });
  });
});
