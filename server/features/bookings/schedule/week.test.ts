import { expect, it } from 'vitest';

import { withStatements } from '../../../testing';
import { openFirm, type Firm } from '../../../testing/firm';
import { march } from '../../../testing/rota';

/** Each row as a word: a letter for a job, `x` for time off and a dot for a free day. */
async function readWeek({ operator }: Firm, from: number, letters: Record<string, string>) {
  const { workers, jobs } = await operator.call('getSchedule', { query: { from: march(from) } });
  const letterOf = (cell: number | 'off' | null) =>
    typeof cell === 'number' ? letters[jobs[cell]!.booking.id] : cell ? 'x' : '.';
  return {
    rows: workers.map(({ days }) => days.map(letterOf).join('')),
    short: jobs.flatMap(({ booking, missing }) =>
      missing ? `${letters[booking.id]} ${missing.join('')}` : [],
    ),
  };
}

it('shows who is where, time off, the jobs that lack workers, and one that runs over', async () => {
  const firm = await openFirm();
  const { operator, customer } = firm;
  const running = await customer.book('in_progress', { startDate: march(8), workerCount: 1 });
  const half = await customer.book('confirmed', { startDate: march(12) });
  const waiting = await customer.book('submitted', { startDate: march(11), days: 1 });
  await customer.book('cancelled');
  const [onLeave, retired] = [await firm.hire(), await firm.hire()];
  await operator.call('updateWorker', { params: retired, body: { active: false } });
  await operator.call('addTimeOff', { params: onLeave, body: { from: march(13), to: march(16) } });
  const letters = { [running.id]: 'R', [half.id]: 'H', [waiting.id]: 'W' };

  expect(await readWeek(firm, 8, letters)).toEqual({
    rows: ['RRR....', '....HH.', '.....xx'],
    short: ['W 0002000', 'H 0000110'],
  });
  await firm.travelTo('2027-03-13T03:00:00Z');
  expect(await readWeek(firm, 8, letters)).toMatchObject({ short: ['H 0000010'] });
  expect((await readWeek(firm, 15, letters)).rows).toEqual(['RRRRRRR', 'H......', 'xx.....']);

  await customer.act(running, { action: 'complete' });
  await operator.call('updateWorker', { params: running.workers[0]!, body: { active: false } });
  expect((await readWeek(firm, 8, letters)).rows[0]).toBe('RRR....');
  expect((await readWeek(firm, 15, letters)).rows).toEqual(['H......', 'xx.....']);
});

it('takes two queries, however many workers and orders there are', async () => {
  const { operator, customer } = await openFirm();
  for (const status of ['submitted', 'confirmed', 'paid'] as const) await customer.book(status);
  await operator.call('getMe');
  const { answer, statements } = await withStatements(() =>
    operator.call('getSchedule', { query: { from: march(8) } }),
  );
  expect(answer.jobs).toHaveLength(3);
  expect(statements).toHaveLength(2);
});
