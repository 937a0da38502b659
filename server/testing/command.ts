import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

interface Command {
  output: { stdout: string; stderr: string };
  /** Resolves to the pattern's first group once it is printed, and rejects if the command ends first. */
  printed(pattern: RegExp): Promise<string>;
  /** The server's address, once it listens. */
  url(): Promise<string>;
  exitCode: Promise<number | null>;
  kill(signal: NodeJS.Signals): Promise<number | null>;
}

const main = fileURLToPath(new URL('../cli/main.ts', import.meta.url));

/** Runs `renovasi` from source in a process of its own, with these settings and no others. */
export function runCommand(args: string[], settings: Record<string, string> = {}): Command {
  const child = spawn(process.execPath, ['--import', 'tsx', main, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(() => child.exitCode);

  async function printed(pattern: RegExp): Promise<string> {
    for (;;) {
      const found = pattern.exec(output.stdout)?.[1];
      if (found !== undefined) return found;
      const next = await Promise.race([once(child.stdout, 'data'), exitCode]);
      if (!Array.isArray(next)) throw new Error(`renovasi ended early: ${output.stderr}`);
    }
  }

  return {
    output,
    printed,
    exitCode,
    url: () => printed(/running at (\S+)\/app\//),
    kill(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
