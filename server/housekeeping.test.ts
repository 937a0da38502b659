import { expect, it, vi } from 'vitest';

import { runDueJobs } from './housekeeping';
import { serverForTest } from './testing';
import { hour } from './time';

it('runs a job once an hour however many try, and goes on past one that fails', async () => {
  const { services, clock } = await serverForTest();
  const jobs = { broken: () => Promise.reject(new Error('Broken')), tidy: vi.fn(async () => {}) };
  const tryTogether = () =>
    Promise.all(Array.from({ length: 8 }, () => runDueJobs(services, jobs)));

  await tryTogether();
  clock.advance(hour - 1);
  await tryTogether();
  expect(jobs.tidy).toHaveBeenCalledTimes(1);

  clock.advance(1);
  await tryTogether();
  expect(jobs.tidy).toHaveBeenCalledTimes(2);
});
