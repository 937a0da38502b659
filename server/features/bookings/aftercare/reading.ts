import type { SelectQueryBuilder } from 'kysely';

import {
  allowedAftercare,
  dateIn,
  isUnderWarranty,
  type BookingDetail,
  type Page,
  type Problem,
  type Report,
  type Role,
} from '#contract';

import { notFound } from '../../../basics/refusal';
import { toInstant } from '../../../basics/time';
import { mapPage, readPage, type Database, type Row, type Tables } from '../../../database';
import type { Services } from '../../../services';
import type { Call } from '../../../services/handlers';
import { photoLink } from '../../uploads';
import { bookingFor } from '../conditions';
import { standingOf, type BookingRow } from '../rows';
import type { Target } from '../step';

export type ReportRow = Row<'reports'>;
export type ProblemRow = Row<'problems'>;

export function reportsOf(
  db: Database,
  bookingId: string,
): SelectQueryBuilder<Tables, 'reports', ReportRow> {
  return db.selectFrom('reports').selectAll().where('bookingId', '=', bookingId);
}

export function problemsOf(
  db: Database,
  bookingId: string,
): SelectQueryBuilder<Tables, 'problems', ProblemRow> {
  return db.selectFrom('problems').selectAll().where('bookingId', '=', bookingId);
}

/** The part of a booking's detail. Most bookings have neither, and cost no query. */
export async function readAftercare(
  services: Services,
  booking: BookingRow,
  role: Role,
): Promise<Pick<BookingDetail, 'latestReport' | 'problems'>> {
  const { db } = services;
  const { id, reportCount, problemCount } = booking;
  const latest =
    reportCount > 0 &&
    (await reportsOf(db, id).where('position', '=', reportCount).executeTakeFirst());
  const problems =
    problemCount > 0 ? await problemsOf(db, id).orderBy('position', 'desc').execute() : [];
  return {
    latestReport: latest ? presentReport(services, latest) : null,
    problems: problems.map((problem) => presentProblem(services, problem, booking, role)),
  };
}

const newestFirst = { by: { position: 'integer' }, direction: 'desc' } as const;

export async function listReports(
  services: Services,
  { user, params: { id }, query }: Call<'listReports'>,
): Promise<Page<Report>> {
  await findBooking(services.db, { user, id });
  const page = await readPage(reportsOf(services.db, id), { ...query, ...newestFirst });
  return mapPage(page, (report) => presentReport(services, report));
}

export async function listProblems(
  services: Services,
  { user, params: { id }, query }: Call<'listProblems'>,
): Promise<Page<Problem>> {
  const booking = await findBooking(services.db, { user, id });
  const page = await readPage(problemsOf(services.db, id), { ...query, ...newestFirst });
  return mapPage(page, (problem) => presentProblem(services, problem, booking, user.role));
}

export function findBooking(db: Database, target: Target): Promise<BookingRow> {
  return bookingFor(db, target).executeTakeFirstOrThrow(notFound);
}

function linksTo(services: Services, photoIds: string[]): string[] {
  return photoIds.map((id) => photoLink(services, id));
}

export function presentReport(services: Services, row: ReportRow): Report {
  return {
    id: row.id,
    jobId: row.jobId,
    text: row.text,
    photoUrls: linksTo(services, row.photoIds),
    authorName: row.authorName,
    createdAt: toInstant(row.createdAt),
  };
}

export function presentProblem(
  services: Services,
  row: ProblemRow,
  booking: BookingRow,
  role: Role,
): Problem {
  return {
    id: row.id,
    status: row.status,
    version: row.steps.length,
    text: row.text,
    photoUrls: linksTo(services, row.photoIds),
    rating: row.rating,
    recordedBy: row.recordedBy,
    isUnderWarranty: isUnderWarranty(booking, dateIn(booking.timeZone, row.createdAt)),
    steps: row.steps.map(({ photoIds, at, ...step }) => ({
      ...step,
      photoUrls: linksTo(services, photoIds),
      at: toInstant(at),
    })),
    allowedActions: allowedAftercare(role, standingOf(booking), row.status),
    createdAt: toInstant(row.createdAt),
  };
}
