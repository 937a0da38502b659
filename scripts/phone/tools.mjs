import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'];

export const readText = (path) => readFileSync(path, 'utf8');

/** Resolves with what the program printed, and rejects when it fails. */
export async function run(program, args, env = {}) {
  const options = { env: { ...process.env, ...env }, maxBuffer: 64_000_000 };
  return (await promisify(execFile)(program, args, options)).stdout;
}

export function reactNative(args, env) {
  return run(process.execPath, ['node_modules/react-native/cli.js', ...args], env);
}

/** A folder that goes when the test ends. */
export function scratchFolder(test) {
  const folder = mkdtempSync(join(tmpdir(), 'renovasi-phone-check-'));
  test.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
