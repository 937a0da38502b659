import { execFile, spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

/** Where the build under test lies. Two runs at once need one each. */
export const buildDir = resolve(process.env.BUILD_DIR ?? 'dist');

const command = join(buildDir, 'server', 'renovasi.mjs');

export type Settings = Record<string, string>;

export interface ServerProcess {
  url: string;
  pid: number;
  /** Every line that it has printed. */
  output: string[];
  /** For a demo that runs from source, with a clock of its own. */
  setClock(instant: string): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

// Only these settings, so that a developer's own DATABASE_URL can never reach a test.
const environmentWith = (settings: Settings) => ({
  PATH: process.env.PATH,
  PORT: '0',
  WEB_DIR: join(buildDir, 'web'),
  ...settings,
});

export async function runCommand(args: string[], settings: Settings): Promise<string> {
  const env = environmentWith(settings);
  return (await promisify(execFile)(process.execPath, [command, ...args], { env })).stdout;
}

/** Runs the built `renovasi demo` or `renovasi serve`, as a user would. */
export async function startServerProcess(
  mode: 'demo' | 'serve',
  settings: Settings,
  entry = command,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [entry, mode], { env: environmentWith(settings) });
  const exited = once(child, 'close');
  const output: string[] = [];

  const [said, complained] = [child.stdout, child.stderr].map((input) =>
    createInterface({ input }),
  );

  const url = await new Promise<string>((started, failed) => {
    for (const lines of [said!, complained!]) {
      lines.on('line', (line) => {
        output.push(line);
        const address = /is running at (http:\/\/[^/]+)/.exec(line)?.[1];
        if (address) started(address);
      });
    }
    void exited.then(() => failed(new Error(`The server did not start:\n${output.join('\n')}`)));
  });

  return {
    url,
    pid: child.pid!,
    output,
    async setClock(instant) {
      const lines = on(said!, 'line');
      child.stdin.write(`${instant}\n`);
      for await (const [line] of lines) if (line === instant) return;
    },
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
  };
}

/** Runs the demo from source, on a clock that the test can set. */
export function startDemoAt(instant: string, settings: Settings): Promise<ServerProcess> {
  const fromSource = { ...settings, STARTS_AT: instant, NODE_OPTIONS: '--import tsx' };
  return startServerProcess('demo', fromSource, 'server/testing/demoWithPush.ts');
}

export async function createDataDir(): Promise<{ path: string; remove(): Promise<void> }> {
  const path = await mkdtemp(join(tmpdir(), 'renovasi-'));
  return { path, remove: () => rm(path, { recursive: true, force: true }) };
}
