import { randomUUID } from 'node:crypto';

import type { CalendarDate, ChangeInput } from '#contract';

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

/** The steps that are about a booking's jobs, its materials and its changes. */
export function workOn(booking: Booking, { customer, operator }: Cast) {
  const { record, job, act, write, note } = booking;
  const { materialId } = customer.order.materials![0]!;
  const byPhone = record.customerId !== customer.user.id;

  async function hire() {
    const id = randomUUID();
    const body = { id, name: id, phone: newPhone(), city: 'Jakarta', tradeId: job.tradeId };
    await write(operator, 'createWorker', { body });
    return id;
  }

  async function change(by: ApiUser, input: ChangeInput, status: keyof typeof answers) {
    const id = randomUUID();
    const { pendingChange } = await act(by, { action: 'proposeChange', id, reason, ...input });
    const { differenceIdr, jobs } = pendingChange!;
    const other = by === customer || byPhone ? operator : customer;
    const answer = { action: answers[status], changeId: id, ...(byPhone && { byPhone }) };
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
      for (const one of record.jobs) one.workerId = await hire();
      const crews = record.jobs.map(({ id, workerId }) => ({ jobId: id, workerIds: [workerId!] }));
      await act(operator, { action: 'assignWorkers', crews });
      await act(operator, { action: 'confirm' }, { kind: 'charge', amountIdr: record.totalIdr });
    },

    /** Sacks come off the latest delivery, and more are a further one. */
    async changeCement(by: ApiUser, quantity: number, status: keyof typeof answers) {
      await change(by, { materials: [{ materialId, quantity }] }, status);
      if (status !== 'accepted') return;
      let left = quantity;
      for (const one of record.deliveries) left -= one.sacks = Math.min(one.sacks, left);
      record.deliveries.push({ id: record.changes.at(-1)!.id, sacks: left, isTicked: false });
      record.deliveries = record.deliveries.filter(({ sacks }) => sacks > 0);
    },

    /** Ticks the earliest that has not come, and gives its sacks. */
    async deliver() {
      const due = record.deliveries.find(({ isTicked }) => !isTicked)!;
      const lines = [{ materialId, quantity: due.sacks }];
      await act(operator, { action: 'markDelivered', deliveryId: due.id, lines });
      due.isTicked = true;
      return due.sacks;
    },

    /** For one day of a job that has several. */
    async replaceSickWorker({ id: jobId, workerId }: JobRecord, day: CalendarDate) {
      const standInId = await hire();
      const body = { from: day, to: day, jobs: [{ bookingId: booking.id, jobId, standInId }] };
      await write(operator, 'addTimeOff', { params: { id: workerId! }, body });
      note(operator, 'restaffDays');
      record.timeOff.push({ workerId: workerId!, day, standInId });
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

    /** Gives its new last day. */
    async extend(one: JobRecord) {
      const { jobs } = await act(operator, {
        action: 'extendJob',
        id: randomUUID(),
        jobId: one.id,
        days: 2,
      });
      one.days += 2;
      return jobs!.find(({ id }) => id === one.id)!.endDate;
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
