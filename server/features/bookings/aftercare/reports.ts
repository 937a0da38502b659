import { limits, type Job, type Report, type ReportInput } from '#contract';

import { invalidInput } from '../../../basics/refusal';
import type { Services } from '../../../services';
import type { Call } from '../../../services/handlers';
import { transactAs } from '../../../services/transactAs';
import { todayOf } from '../actions/work';
import { lockBooking } from '../change';
import { about, jobOf } from '../jobs';
import { tellCustomer } from '../notices';
import type { BookingRow } from '../rows';
import type { Acting } from '../step';
import { presentReport, reportsOf, type ReportRow } from './reading';
import { saveSummary } from './summary';
import { attachPhotos, refuseIfEdited, refuseIfFull, refuseUnlessAllowed } from './writing';

export function postReport(
  services: Services,
  { user: caller, params: { id }, body }: Call<'postReport'>,
): Promise<Report> {
  return transactAs(services, caller, async (tx, user) => {
    const booking = await lockBooking(tx, { user, id });
    const saved = await reportsOf(tx.db, id).where('id', '=', body.id).executeTakeFirst();
    if (saved) refuseIfEdited(saved, body);
    return presentReport(tx, saved ?? (await addReport({ tx, user, booking }, body)));
  });
}

async function addReport(acting: Acting, input: ReportInput): Promise<ReportRow> {
  const { tx, user, booking } = acting;
  refuseUnlessAllowed(acting, 'postReport');
  refuseIfFull(booking.reportCount, limits.reportsPerOrder);

  const job = jobReportedOn(booking, input.jobId);
  const report = await tx.db
    .insertInto('reports')
    .values({
      bookingId: booking.id,
      id: input.id,
      position: booking.reportCount + 1,
      jobId: job?.id,
      text: input.text,
      photoIds: JSON.stringify(await attachPhotos(acting, input.photoUrls)),
      authorName: user.name,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await saveSummary(acting, { reportCount: report.position, reportedOn: todayOf(acting) });
  await tellCustomer(tx, 'reportPosted', booking, {
    note: report.text,
    ...(job && about(job, booking)),
  });
  return report;
}

function jobReportedOn(booking: BookingRow, jobId: string | undefined): Job | undefined {
  if (!jobId) {
    const underWay = booking.jobs.filter(({ state }) => state === 'started');
    return underWay.length === 1 ? underWay[0] : undefined;
  }
  const job = jobOf(booking, jobId);
  if (job.state === 'planned') throw invalidInput({ path: 'jobId', issue: 'INVALID' });
  return job;
}
