/** What an order would hold if a proposal were accepted today. */
import {
  firstOf,
  personDaysOf,
  priceOrder,
  resized,
  startAfter,
  workDayAfter,
  workDaysOf,
  type CalendarDate,
  type Job,
  type WorkCalendar,
} from '#contract';

import { Refusal } from '../../../basics/refusal';
import type { Content, Proposal } from '../../../database';
import { daysInUse } from '../jobs';
import type { BookingRow } from '../rows';

export function contentOf(booking: Content): Content {
  const { jobs, materials, laborIdr, materialsIdr, premiumIdr, serviceFeeIdr, totalIdr } = booking;
  return { jobs, materials, laborIdr, materialsIdr, premiumIdr, serviceFeeIdr, totalIdr };
}

export function contentAfter(
  booking: BookingRow,
  proposal: Proposal,
  calendar: WorkCalendar,
  today: CalendarDate,
): Content {
  refuseIfWorkIsUndone(booking.jobs, proposal, today);
  const { materials } = proposal;
  const jobs = placed(booking, proposal, calendar, today);
  return { jobs, materials, ...priceOrder({ jobs, materials, premiumIdr: booking.premiumIdr }) };
}

function refuseIfWorkIsUndone(jobs: Job[], proposal: Proposal, today: CalendarDate): void {
  for (const job of jobs.filter(({ state }) => state !== 'planned')) {
    const wanted = proposal.jobs.find(({ id }) => id === job.id);
    if (!wanted || proposal.startDate) throw new Refusal('DAYS_WORKED');
    if (wanted.days === job.days && wanted.workerCount === job.workerCount) continue;

    const daysGone = job.workDays.slice(0, job.days).filter((day) => day <= today);
    const supplied = personDaysOf(job).filter(({ day }) => daysGone.includes(day)).length;
    const billed = job.workerCount * job.days;
    const cutsWork =
      wanted.days < daysGone.length ||
      wanted.workerCount * wanted.days < Math.min(supplied, billed);
    if (cutsWork || job.state === 'finished') throw new Refusal('DAYS_WORKED');
  }
}

/** Jobs keep their frozen days up to the first that the change disturbs. Those after it follow their links. */
function placed(
  booking: BookingRow,
  proposal: Proposal,
  calendar: WorkCalendar,
  today: CalendarDate,
): Job[] {
  const jobs: Job[] = [];
  let isDisturbed = proposal.startDate !== undefined && proposal.startDate !== booking.startDate;

  for (const [index, wanted] of proposal.jobs.entries()) {
    const kept = booking.jobs.find(({ id }) => id === wanted.id);
    isDisturbed ||=
      kept === undefined ||
      kept !== booking.jobs[index] ||
      kept.alongside !== wanted.alongside ||
      kept.waitDays !== wanted.waitDays;

    const count = wanted.days + (kept ? kept.workDays.length - kept.days : 0);
    const linked =
      index === 0
        ? (proposal.startDate ?? booking.startDate)
        : startAfter(jobs.map(daysInUse), wanted, calendar);
    const stays =
      kept && (kept.state !== 'planned' || !isDisturbed || firstOf(kept.workDays) === linked);
    // A job cannot be put on days that have gone by.
    const start = linked >= today ? linked : workDayAfter(today, calendar);
    const workDays = stays
      ? resized(kept.workDays, count, calendar)
      : workDaysOf(start, count, calendar);

    jobs.push({ state: 'planned', stints: [], finishedOn: null, ...kept, ...wanted, workDays });
    isDisturbed ||= kept?.days !== wanted.days;
  }
  return jobs;
}
