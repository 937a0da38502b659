import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, symlink, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, it } from 'vitest';

import { demoPhones, signInToDemo } from '../support/apiUser';
import { createDataDir, startServerProcess } from '../support/serverProcess';
import { act, inDays } from './support/business';

const env = {
  ...process.env,
  BUILD_DIR: undefined,
  NODE_ENV: undefined,
  // Where better-sqlite3 has to be compiled, this takes a quarter of the time.
  CFLAGS: '-O0',
  CXXFLAGS: '-O0',
};

async function run(cwd: string, program: string, ...args: string[]): Promise<string> {
  return (await promisify(execFile)(program, args, { cwd, env, maxBuffer: 1e8 })).stdout;
}

let root: Awaited<ReturnType<typeof createDataDir>>;
let checkout: string;

/** The work tree as it stands, committed to a repository of its own, with nothing built. */
beforeAll(async () => {
  root = await createDataDir();
  checkout = join(root.path, 'checkout');
  const files = await run('.', 'git', 'ls-files', '-z', '-co', '--exclude-standard');
  for (const file of files.split('\0').filter(existsSync)) await cp(file, join(checkout, file));
  await run(checkout, 'git', 'init');
  await run(checkout, 'git', 'add', '.');
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  await run(checkout, 'git', ...author, 'commit', '--quiet', '--no-gpg-sign', '--message=All');
  await symlink(resolve('node_modules'), join(checkout, 'node_modules'));
});
afterAll(() => root.remove());

const sources = {
  async tarball() {
    const printed = await run(checkout, 'npm', 'pack', '--pack-destination', root.path);
    return join(root.path, printed.trim().split('\n').at(-1)!);
  },
  git: async () => `git+file://${checkout}`,
};

describe.concurrent('installed outside the checkout', { timeout: 1_500_000 }, () => {
  it.for(['tarball', 'git'] as const)(
    'from a %s source, the demo serves the app and takes a booking',
    async (source, { expect, onTestFinished }) => {
      const home = join(root.path, source);
      await mkdir(home);
      await writeFile(join(home, 'package.json'), '{}');
      await run(home, 'npm', 'install', '--no-audit', '--prefer-offline', await sources[source]());

      const modules = join(home, 'node_modules');
      const installed = await readdir(modules, { recursive: true });
      const isReact = /(^|node_modules\/)(react|@?react-native[^/]*|metro)$/;
      expect(installed).toContain('fastify');
      expect(installed.filter((path) => isReact.test(path))).toEqual([]);

      const server = await startServerProcess(
        'demo',
        { DATA_DIR: join(home, 'data'), WEB_DIR: '' },
        join(modules, '.bin', 'renovasi'),
      );
      onTestFinished(() => server.stop());
      const page = await (await fetch(server.url)).text();
      const script = await fetch(`${server.url}${/src="(\/app\/[^"]+\.js)"/.exec(page)?.[1]}`);
      expect(script.headers.get('content-type')).toContain('javascript');

      const customer = await signInToDemo(server.url, demoPhones.customer);
      const [trade] = (await customer.call('listTrades')).items;
      const addresses = (await customer.call('listAddresses')).items;
      const draft = await customer.call('createBooking', {
        body: {
          tradeId: trade!.id,
          workerCount: 2,
          days: 3,
          startDate: inDays(7),
          description: 'Dinding retak',
          addressId: addresses.find(({ label }) => label === 'Rumah')!.id,
          photoUrls: [await customer.uploadPhoto()],
        },
      });
      const submit = { action: 'submit', expectedTotalIdr: draft.totalIdr } as const;
      expect(await act(customer, draft, submit)).toMatchObject({ status: 'submitted' });

      // The price list is read by a second bundle, which has to be in the package too.
      const operator = await signInToDemo(server.url, demoPhones.operator);
      const file = { name: 'list.csv', bytes: Buffer.from('name,unit,price\nPaku,kg,20000\n') };
      expect((await operator.call('importPriceList', { file })).rows).toHaveLength(1);
    },
  );
});
