import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import { freePort } from './ports';

const run = promisify(execFile);

export interface PostgresCluster {
  url: string;
  /** Drops every connection and stops. The data stays for `start`. */
  stop(): Promise<void>;
  start(): Promise<void>;
  /** Stops the cluster and deletes its data. */
  destroy(): Promise<void>;
}

/**
 * Starts a throwaway PostgreSQL on loopback. `settings` are added to its configuration.
 * Given a folder, it starts the cluster that is there, or makes one.
 */
export async function startPostgres(
  settings: string[] = [],
  folder?: string,
): Promise<PostgresCluster> {
  const programs = findPrograms();
  const dir = folder ?? (await mkdtemp(join(tmpdir(), 'renovasi-postgres-')));
  await mkdir(dir, { recursive: true });
  const owner = await unprivilegedOwner();
  if (owner) await chown(dir, owner.uid, owner.gid);
  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    ...settings,
  ].map((setting) => `-c ${setting}`);

  async function call(program: string, ...args: string[]): Promise<void> {
    await run(join(programs, program), ['-D', dir, ...args], { ...owner, cwd: dir });
  }
  const start = (): Promise<void> =>
    call('pg_ctl', 'start', '-w', '-l', join(dir, 'log'), '-o', options.join(' '));
  const stop = (): Promise<void> => call('pg_ctl', 'stop', '-w', '-m', 'fast');

  if (!existsSync(join(dir, 'PG_VERSION'))) {
    await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  }
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async destroy() {
      if (existsSync(join(dir, 'postmaster.pid'))) await stop();
      await rm(dir, { recursive: true });
    },
  };
}

/** Debian keeps the server's programs off the PATH, in a folder for each version. */
export function findPrograms(): string {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).reverse() : [];
  const found = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(debian, version, 'bin')),
  ].find((dir) => existsSync(join(dir, 'initdb')) && existsSync(join(dir, 'pg_ctl')));
  if (found) return found;
  throw new Error(
    'PostgreSQL is not installed. Install it (apt-get install postgresql, or brew install postgresql) so that initdb and pg_ctl can be found.',
  );
}

/** PostgreSQL refuses to run as root, so root runs it as the user that its package made. */
async function unprivilegedOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string): Promise<number> =>
    Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}
