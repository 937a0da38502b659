import { expect, it, vi } from 'vitest';

import { hour } from '../basics/time';
import { serverForTest } from '../testing';
import { runDueChores } from './housekeeping';

it('runs a chore once an hour however many try, and goes on past one that fails', async () => {
  const { services, clock } = await serverForTest();
  const chores = { broken: () => Promise.reject(new Error('Broken')), tidy: vi.fn(async () => {}) };
  const tryTogether = () =>
    Promise.all(Array.from({ length: 8 }, () => runDueChores(services, chores)));

  await tryTogether();
  clock.advance(hour - 1);
  await tryTogether();
  expect(chores.tidy).toHaveBeenCalledTimes(1);

  clock.advance(1);
  await tryTogether();
  expect(chores.tidy).toHaveBeenCalledTimes(2);
});
