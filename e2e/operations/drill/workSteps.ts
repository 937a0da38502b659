import { randomUUID } from 'node:crypto';

import type { ChangeInput } from '#contract';

import type { ApiUser } from '../../support/apiUser';
import { inDays, newPhone } from '../support/business';
import type { BookingRecord } from './acknowledged';
import { reason, type Booking, type Cast } from './bookingSteps';

type JobRecord = BookingRecord['jobs'][number];

const answers = {
  accepted: 'acceptChange',
  declined: 'declineChange',
  withdrawn: 'withdrawChange',
} as const;

/** The steps that are about a booking's jobs and its changes. */
export function workOn({ record, job, act, write }: Booking, { customer, operator }: Cast) {
  async function change(by: ApiUser, input: ChangeInput, status: keyof typeof answers) {
    const id = randomUUID();
    const { pendingChange } = await act(by, { action: 'proposeChange', id, reason, ...input });
    const { differenceIdr, jobs } = pendingChange!;
    const other = by === customer ? operator : customer;
    const answer = { action: answers[status], changeId: id };
    record.changes.push({ id, status });
    if (status !== 'accepted') return void (await act(status === 'withdrawn' ? by : other, answer));

    const kind = differenceIdr > 0 ? 'charge' : 'credit';
    await act(other, answer, { kind, amountIdr: Math.abs(differenceIdr) });
    record.totalIdr += differenceIdr;
    for (const { after } of jobs.filter(({ before }) => !before))
      record.jobs.push({ id: after!.id, days: job.days, state: 'planned', workerId: null });
  }

  return {
    /** Days that were worked stay held, so each job gets a worker of its own. */
    async confirm() {
      for (const one of record.jobs) {
        const id = (one.workerId = randomUUID());
        const body = { id, name: id, phone: newPhone(), city: 'Jakarta', tradeId: job.tradeId };
        await write(operator, 'createWorker', { body });
      }
      const crews = record.jobs.map(({ id, workerId }) => ({ jobId: id, workerIds: [workerId!] }));
      await act(operator, { action: 'assignWorkers', crews });
      await act(operator, { action: 'confirm' }, { kind: 'charge', amountIdr: record.totalIdr });
    },

    changeCement(by: ApiUser, quantity: number, status: keyof typeof answers) {
      const materials = customer.order.materials!.map((line) => ({ ...line, quantity }));
      return change(by, { materials }, status);
    },

    addJob() {
      const kept = record.jobs.map(({ id }) => ({ ...job, id }));
      return change(operator, { jobs: [...kept, job] }, 'accepted');
    },

    async startToday(one: JobRecord) {
      await act(operator, { action: 'reschedule', jobId: one.id, startDate: inDays(0) });
      await act(operator, { action: 'start', jobId: one.id });
      one.state = 'started';
    },

    async extend(one: JobRecord) {
      await act(operator, { action: 'extendJob', id: randomUUID(), jobId: one.id, days: 2 });
      one.days += 2;
    },

    async finish(one: JobRecord) {
      await act(operator, { action: 'finishJob', jobId: one.id });
      one.state = 'finished';
    },

    async complete() {
      await act(customer, { action: 'complete', rating: 5 });
      for (const one of record.jobs) if (one.state === 'started') one.state = 'finished';
    },
  };
}
