import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { TestContext } from 'vitest';

const run = promisify(execFile);

/** A real file system of 48 MB. Only root can mount one. */
export async function mountSmallDisk({ skip, onTestFinished }: TestContext) {
  skip(process.getuid?.() !== 0, 'Mounting a tmpfs needs root');
  const path = await mkdtemp(join(tmpdir(), 'renovasi-disk-'));
  onTestFinished(() => rm(path, { recursive: true }));
  await run('mount', ['-t', 'tmpfs', '-o', 'size=48m', 'tmpfs', path]);
  onTestFinished(async () => void (await run('umount', ['--lazy', path])));

  const filler = join(path, 'filler');
  return {
    path,
    async fill() {
      const error: unknown = await writeFile(filler, Buffer.alloc(64e6)).catch((it: unknown) => it);
      if (!String(error).includes('ENOSPC')) throw new Error('The disk did not fill up');
    },
    free: () => rm(filler),
  };
}

/** Needs no privileges: the kernel refuses this process any write past a file's first byte. */
export function fileSizeLimit(pid: number) {
  const set = async (bytes: string) =>
    void (await run('prlimit', ['--pid', String(pid), `--fsize=${bytes}:`]));
  return { fill: () => set('1'), free: () => set('unlimited') };
}
