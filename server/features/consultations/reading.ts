import type { SelectQueryBuilder } from 'kysely';

import type { Consultation, Page } from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import { shorten } from '../../basics/shorten';
import { toInstant } from '../../basics/time';
import { mapPage, readPage, type Database } from '../../database';
import type { Services } from '../../services';
import type { Call } from '../../services/handlers';
import type { ConsultationRow } from './access';

export const excerptLength = 140;

interface Summary extends ConsultationRow {
  customerName: string | null;
  consultantName: string | null;
  lastText: string | null;
  lastPlanId: string | null;
  lastSenderId: string | null;
  lastSenderName: string | null;
  lastSentAt: number | null;
}

function summaries(
  db: Database,
): SelectQueryBuilder<{ consultations: Summary }, 'consultations', Summary> {
  const query = db
    .selectFrom('consultations')
    .innerJoin('users as customer', 'customer.id', 'consultations.customerId')
    .leftJoin('users as consultant', 'consultant.id', 'consultations.consultantId')
    .leftJoin('messages as last', (join) =>
      join
        .onRef('last.consultationId', '=', 'consultations.id')
        .onRef('last.seq', '=', 'consultations.lastSeq'),
    )
    .selectAll('consultations')
    .select([
      'customer.name as customerName',
      'consultant.name as consultantName',
      'last.text as lastText',
      'last.planId as lastPlanId',
      'last.senderId as lastSenderId',
      'last.senderName as lastSenderName',
      'last.sentAt as lastSentAt',
    ]);
  return db.selectFrom(query.as('consultations')).selectAll();
}

export function findSummary({ db }: Services, id: string): Promise<Summary> {
  return summaries(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** Its parties see all of it. Other consultants see an open one as the queue shows it. */
export async function getConsultation(
  services: Services,
  { user, params }: Call<'getConsultation'>,
): Promise<Consultation> {
  const row = await findSummary(services, params.id);
  const isInQueue = user.role === 'consultant' && row.status === 'open';
  if (!isInQueue && user.id !== row.customerId && user.id !== row.consultantId) throw notFound();
  return presentConsultation(row, user.id);
}

export async function listConsultations(
  { db }: Services,
  { user, query: { scope, ids, ...paging } }: Call<'listConsultations'>,
): Promise<Page<Consultation>> {
  const isCustomer = user.role === 'customer';
  if (scope === 'queue' && isCustomer) throw new Refusal('FORBIDDEN');
  const asked = ids ? summaries(db).where('id', 'in', ids) : summaries(db);
  const page =
    scope === 'queue'
      ? await readPage(asked.where('status', '=', 'open'), {
          by: { createdAt: 'integer', id: 'text' },
          direction: 'asc',
          ...paging,
        })
      : await readPage(asked.where(isCustomer ? 'customerId' : 'consultantId', '=', user.id), {
          by: { activeAt: 'integer', id: 'text' },
          direction: 'desc',
          ...paging,
        });
  return mapPage(page, (row) => presentConsultation(row, user.id));
}

export function presentConsultation(row: Summary, viewerId: string): Consultation {
  const inQueue: Consultation = {
    id: row.id,
    customerId: row.customerId,
    customerName: null,
    consultantId: row.consultantId,
    consultantName: row.consultantName,
    topic: row.topic,
    addressId: null,
    city: row.city,
    room: row.room,
    status: row.status,
    lastSeq: row.lastSeq,
    unreadCount: 0,
    lastMessage: null,
    milestones: [],
    waitingSince: row.waitingSince === null ? null : toInstant(row.waitingSince),
    createdAt: toInstant(row.createdAt),
  };
  if (viewerId !== row.customerId && viewerId !== row.consultantId) return inQueue;
  return {
    ...inQueue,
    customerName: row.customerName,
    addressId: row.addressId,
    unreadCount: viewerId === row.customerId ? row.customerUnread : row.consultantUnread,
    lastMessage: lastMessageOf(row),
    milestones: row.milestones,
  };
}

function lastMessageOf(row: Summary): Consultation['lastMessage'] {
  if (row.lastSenderId === null || row.lastSentAt === null) return null;
  const kindWithoutText = row.lastPlanId ? 'plan' : 'photo';
  return {
    kind: row.lastText ? 'text' : kindWithoutText,
    excerpt: shorten(row.lastText ?? '', excerptLength),
    senderId: row.lastSenderId,
    senderName: row.lastSenderName,
    sentAt: toInstant(row.lastSentAt),
  };
}
