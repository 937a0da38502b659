import { randomInt } from 'node:crypto';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import type { Language, Role, User } from '#contract';

import { startServer, type RunningServer, type ServerOptions } from '../app/server';
import { createLog } from '../basics/log';
import { accountHooks, chores } from '../features';
import { appointStaff } from '../features/accounts';
import { diskStore } from '../features/uploads';
import type { Allowances, Clock, CodeSender } from '../services';
import { deadlockWarning } from '../services/transact';
import { createClient, type ApiClient } from './client';
import { createStorage, type TestStorage } from './storage';

/** Stands still until it is moved. */
export interface TestClock extends Clock {
  set(instant: string): void;
  advance(ms: number): void;
}

export interface SignedInClient extends ApiClient {
  user: User;
  token: string;
}

export interface TestServer extends RunningServer {
  clock: TestClock;
  storage: TestStorage;
  anonymous: ApiClient;
  /** Everything that the server has logged. */
  logLines: string[];
  /** The last code sent to each number. */
  codes: Map<string, string>;
  /** Signs in with a code. Staff are appointed first, unless the number is staff already. */
  signIn(
    role?: Role,
    person?: { name?: string; phone?: string; language?: Language },
  ): Promise<SignedInClient>;
  runHousekeeping(): Promise<void>;
}

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'http' | 'allowances'>> {
  now?: string;
  http?: Partial<ServerOptions['http']>;
  allowances?: Partial<Allowances>;
  /** Another server's storage, which then stays when this one closes. */
  storage?: TestStorage;
}

/** Tests begin on the morning of 1 March 2027. */
export const openingTime = '2027-03-01T03:00:00Z';

const plenty = 1_000_000;

/** The real server on a loopback port, with a database of its own and a clock that the test moves. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { now = openingTime, http, allowances, storage: shared, ...chosen } = options;
  const storage = shared ?? (await createStorage());
  const clock = createClock(now);
  const logLines: string[] = [];
  const codes = new Map<string, string>();
  const codeSender: CodeSender = {
    channels: chosen.codeSender?.channels,
    async send(phone, code, ...how) {
      await chosen.codeSender?.send(phone, code, ...how);
      codes.set(phone, code);
    },
  };

  const server = await startServer({
    isDemo: false,
    database: storage.database,
    photoStore: diskStore(join(storage.dataDir, 'photos')),
    log: createLog('info', { write: (line) => keepLogLine(logLines, line) }),
    ...chosen,
    clock,
    codeSender,
    allowances: {
      requestsPerMinutePerIp: plenty,
      codesPerHourPerIp: plenty,
      codesPerHourToNewNumbers: plenty,
      socketCallsPerMinutePerUser: plenty,
      uploadsPerDayPerUser: plenty,
      ordersPerDayPerUser: plenty,
      ...allowances,
    },
    http: {
      host: '127.0.0.1',
      port: 0,
      trustedProxies: [],
      webDir: join(storage.dataDir, 'web'),
      mapTileUrl: 'https://tiles.example/{z}/{x}/{y}.png',
      mapTileCredit: '© Example Tiles',
      ...http,
    },
  });
  const { url, services } = server;
  const anonymous = createClient(url);
  let closing: Promise<void> | undefined;

  /** A retry hides a deadlock from the caller, so every test looks for one here. */
  async function close(): Promise<void> {
    await server.close();
    if (!shared) await storage.remove();
    const deadlock = logLines.find((line) => line.includes(deadlockWarning));
    if (deadlock) throw new Error(deadlock);
  }

  return {
    url,
    services,
    clock,
    storage,
    anonymous,
    logLines,
    codes,

    async signIn(role = 'customer', person = {}) {
      const { phone = `+62811${randomInt(1e9, 1e10)}`, name = `Test ${role}`, language } = person;
      const isNew = !(await services.db
        .selectFrom('users')
        .select('id')
        .where('phone', '=', phone)
        .executeTakeFirst());
      if (isNew && role !== 'customer')
        await appointStaff(services, accountHooks, { phone, name, role });

      await anonymous.call('requestCode', { body: { phone } });
      const code = codes.get(phone) ?? '';
      const { token } = await anonymous.call('verifyCode', { body: { phone, code } });
      const client = createClient(url, token);
      const user = await client.call('updateMe', { body: { language, ...(isNew && { name }) } });
      return { ...client, user, token };
    },

    async runHousekeeping() {
      for (const chore of Object.values(chores)) await chore(services);
    },

    close: () => (closing ??= close()),
  };
}

/** A server that closes when the running test ends. */
export async function serverForTest(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

function createClock(start: string): TestClock {
  let now = Date.parse(start);
  return {
    now: () => now,
    set: (instant) => void (now = Date.parse(instant)),
    advance: (ms) => void (now += ms),
  };
}

/** An unforeseen failure is shown too, since the 500 that the test sees says nothing of its cause. */
function keepLogLine(lines: string[], line: string): void {
  lines.push(line);
  if (line.includes('"msg":"A call failed"')) console.error(line);
}
