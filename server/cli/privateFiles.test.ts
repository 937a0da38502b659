import { chmod, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { createClient, createStorage, runCommand } from '../testing';

it('keeps all that it writes from other users, and closes what was left open', async () => {
  const { dataDir, remove } = await createStorage('template0');
  onTestFinished(remove);
  const usualMask = process.umask(0o022);
  onTestFinished(() => void process.umask(usualMask));
  await chmod(dataDir, 0o755);
  const settings = { DATA_DIR: dataDir, OTP_PROVIDER: 'console' };
  const contents = async () =>
    Promise.all(
      (await readdir(dataDir, { recursive: true })).map(async (name) => ({
        name,
        stats: await stat(join(dataDir, name)),
      })),
    );
  const openToOthers = async () =>
    (await contents()).filter(({ stats }) => stats.mode & 0o077).map(({ name }) => name);

  const server = runCommand(['serve'], settings);
  onTestFinished(async () => void (await server.kill('SIGKILL')));
  const [url, phone] = [await server.url(), '+6281234567890'];
  await createClient(url).call('requestCode', { body: { phone } });
  const code = await server.printed(/code for \S+ (\d{6})/);
  const { token } = await createClient(url).call('verifyCode', { body: { phone, code } });
  await createClient(url, token).uploadPhoto();
  expect((await contents()).map(({ name }) => name).join()).toMatch(/(?=.*-wal)(?=.*\.jpg)/);
  expect(await openToOthers()).toEqual([]);

  for (const { name, stats } of await contents()) {
    await chmod(join(dataDir, name), stats.isDirectory() ? 0o755 : 0o644);
  }
  expect(await runCommand(['backup', join(dataDir, 'firm.backup')], settings).exitCode).toBe(0);
  expect(await openToOthers()).toEqual([]);
});
