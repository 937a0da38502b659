import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, symlink, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, it, type TestContext } from 'vitest';

import { version } from '../../package.json';
import { unpackReleasedData } from '../../server/testing/releases';
import released from '../../server/testing/releases/0.1.0/answers.json';
import { demoPhones, signInToDemo } from '../support/apiUser';
import { createDataDir, startServerProcess } from '../support/serverProcess';
import { act, inDays, signIn } from './support/business';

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

async function install(home: string, source: string, { expect }: TestContext): Promise<string> {
  await mkdir(home);
  await writeFile(join(home, 'package.json'), '{}');
  await run(home, 'npm', 'install', '--no-audit', '--prefer-offline', source);

  const modules = join(home, 'node_modules');
  const installed = await readdir(modules, { recursive: true });
  const isReact = /(^|node_modules\/)(react|@?react-native[^/]*|metro)$/;
  expect(installed).toContain('fastify');
  expect(installed.filter((path) => isReact.test(path))).toEqual([]);

  const command = join(modules, '.bin', 'renovasi');
  expect((await run(home, command, '--version')).trim()).toBe(version);
  return command;
}

async function tryDemo(command: string, dataDir: string, { expect, onTestFinished }: TestContext) {
  const server = await startServerProcess('demo', { DATA_DIR: dataDir, WEB_DIR: '' }, command);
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
}

async function upgrade(command: string, dataDir: string, { expect, onTestFinished }: TestContext) {
  await unpackReleasedData(dataDir);
  const settings = { DATA_DIR: dataDir, WEB_DIR: '', OTP_PROVIDER: 'console' };
  const server = await startServerProcess('serve', settings, command);
  onTestFinished(() => server.stop());
  // By their numbers, since the sessions in that folder run out.
  const operator = await signIn(server, '+628115224423375');
  const customer = await signIn(server, '+628112486785474');

  const { id, code } = released.orders.paidInPart;
  const earlier = await customer.call('getBooking', { params: { id } });
  expect(earlier).toMatchObject({ code, totalIdr: 1_628_000, money: { dueNowIdr: 628_000 } });
  const proof = await fetch(server.url + earlier.payments[0]!.proofUrl);
  expect(proof.headers.get('content-type')).toBe('image/jpeg');

  const painter = await operator.call('createTrade', {
    body: { name: 'Tukang Cat', dayRateIdr: 160_000 },
  });
  const draft = await customer.call('createBooking', {
    body: {
      jobs: [
        { tradeId: earlier.tradeId, workerCount: 2, days: 3 },
        { tradeId: painter.id, workerCount: 1, days: 2 },
      ],
      materials: [{ materialId: released.orders.paid.materials[0]!.materialId, quantity: 10 }],
      startDate: inDays(7),
      description: 'Kamar mandi',
      addressId: released.addresses[0]!.id,
    },
  });
  await act(customer, draft, { action: 'submit', expectedTotalIdr: 1_964_000 });
  expect(await operator.call('getBooking', { params: { id: draft.id } })).toMatchObject({
    status: 'submitted',
    jobs: [{ laborIdr: 900_000 }, { laborIdr: 320_000 }],
  });
}

describe.concurrent('installed outside the checkout', { timeout: 1_500_000 }, () => {
  it.for(['tarball', 'git'] as const)(
    "from a %s source, it runs the demo, and upgrades 0.1.0's data to take an order of two trades",
    async (source, context) => {
      const home = join(root.path, source);
      const command = await install(home, await sources[source](), context);
      await tryDemo(command, join(home, 'demo'), context);
      await upgrade(command, join(home, 'live'), context);
    },
  );
});
