/** Floods a throwaway server on loopback in every known way at once, while an operator works. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { createStorage } from '../../../server/testing/storage';
import type { ApiUser } from '../../support/apiUser';
import type { ServerProcess, Settings } from '../../support/serverProcess';
import { newPhone, openBusiness, serve, signIn } from '../support/business';
import type { Tallies } from './abusers';
import { expectedOutcomes, type AbuseName, type Cast } from './abuses';

const durationMs = 30_000;
const quietMs = 5_000;
const heapMb = 256;
const maxMemoryMb = 500;
const patienceMs = 10_000;

async function gather(server: ServerProcess, settings: Settings) {
  const { operator, addCustomer, submit } = await openBusiness(server, settings);
  // The board shows one full page with and without the load.
  for (let order = 0; order < 20; order++) await submit(await addCustomer());

  const phone = newPhone();
  await operator.call('addStaff', { body: { phone, name: 'Sample', role: 'operator' } });
  const orderer = await addCustomer();
  const tokens = {
    orderer: orderer.token,
    talker: (await signIn(server)).token,
    uploader: (await signIn(server)).token,
    staller: (await signIn(server)).token,
    importer: (await signIn(server, phone)).token,
  };
  return { operator, cast: { url: server.url, tokens, order: orderer.order } satisfies Cast };
}

/** Opens the board again and again, and gives the p95 in milliseconds. Any refusal throws. */
async function workTheBoard(operator: ApiUser, forMs: number): Promise<number> {
  const waits: number[] = [];
  for (const until = Date.now() + forMs; Date.now() < until; await pause(50)) {
    const start = performance.now();
    const board = Promise.all([
      operator.call('listBookings', { query: { view: 'needsAction' } }),
      operator.call('countBookings'),
    ]);
    if (!(await Promise.race([board, pause(patienceMs, null, { ref: false })]))) {
      throw new Error('The board stopped answering.');
    }
    waits.push(performance.now() - start);
  }
  return waits.sort((a, b) => a - b)[Math.floor(waits.length * 0.95)]!;
}

async function underAbuse(cast: Cast, operator: ApiUser) {
  const abusers = fork(join(__dirname, 'abusers.ts'), [JSON.stringify({ cast, durationMs })]);
  const failed = once(abusers, 'close').then(() =>
    Promise.reject(new Error('The load broke off.')),
  );
  const nextMessage = () => Promise.race([once(abusers, 'message'), failed]);
  try {
    await nextMessage();
    const [p95, [tallies]] = await Promise.all([workTheBoard(operator, durationMs), nextMessage()]);
    return { p95, tallies: tallies as Tallies };
  } finally {
    abusers.kill();
  }
}

async function peakMemoryMb({ pid }: ServerProcess): Promise<number> {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return Math.round((Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) * 1024) / 1e6);
}

async function findProblems(server: ServerProcess, settings: Settings): Promise<string[]> {
  const { operator, cast } = await gather(server, settings);
  // The first round only warms the server up.
  await workTheBoard(operator, quietMs / 2);
  const quiet = await workTheBoard(operator, quietMs);
  const { p95, tallies } = await underAbuse(cast, operator);
  await operator.call('checkHealth');
  const memoryMb = await peakMemoryMb(server);

  const problems = server.output.filter((line) => line.includes('"level":"error"'));
  for (const [name, expected] of Object.entries(expectedOutcomes)) {
    const tally = tallies[name as AbuseName];
    const outcomes = Object.entries(tally).map(([outcome, count]) => `${count} ${outcome}`);
    console.log(`${name}: ${outcomes.join(', ')}`);
    if (!tally[expected]) problems.push(`No try of "${name}" ended as ${expected}.`);
  }
  console.log(`Peak memory: ${memoryMb} MB, with a heap of ${heapMb} MB.`);
  console.log(
    `The board's p95: ${p95.toFixed(1)} ms under load and ${quiet.toFixed(1)} ms without,`,
    `which is ${(p95 / quiet).toFixed(1)}×.`,
  );
  if (!(memoryMb < maxMemoryMb)) problems.push(`The server passed ${maxMemoryMb} MB.`);
  return problems;
}

async function main(): Promise<void> {
  const storage = await createStorage('template0', '');
  const settings = {
    ...storage.environment,
    NODE_OPTIONS: `--max-old-space-size=${heapMb}`,
    TRUST_PROXY: 'loopback',
  };
  const server = await serve(settings);
  try {
    const problems = await findProblems(server, settings);
    for (const problem of problems) console.error(problem);
    if (problems.length > 0) process.exitCode = 1;
  } catch (error) {
    console.error(`The server's last lines:\n${server.output.slice(-20).join('\n')}`);
    throw error;
  } finally {
    await server.stop();
    await storage.remove();
  }
}

void main();
