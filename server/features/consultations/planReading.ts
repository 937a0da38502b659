import { sql, type SelectQueryBuilder } from 'kysely';

import { limits } from '#contract';

import type { Database, Row, Tables } from '../../database';
import { lock, type Tx } from '../../services/transact';

export type PlanRow = Row<'plans'> & { bookingId: string | null };

export function selectPlans(db: Database): SelectQueryBuilder<Tables, 'plans', PlanRow> {
  return db
    .selectFrom('plans')
    .selectAll('plans')
    .select((eb) =>
      eb
        .selectFrom('bookings')
        .select('bookings.id')
        .whereRef('firstPlanId', '=', 'plans.firstId')
        // Spelt as in the partial index, or it would not be used.
        .where(sql<boolean>`"firstPlanId" is not null and status not in ('draft', 'cancelled')`)
        .as('bookingId'),
    );
}

export function findPlan(db: Database, id: string): Promise<PlanRow | undefined> {
  return selectPlans(db).where('id', '=', id).executeTakeFirst();
}

/** Booking a plan and revising it take turns. */
export function lockRevisions(tx: Tx, firstId: string): Promise<void> {
  return lock(tx, `plan:${firstId}`);
}

export interface PlanToBook extends PlanRow {
  /** The latest revision, unless it was withdrawn. */
  currentId: string | null;
  /** The latest that she sent in the chat, oldest first. */
  photoIds: string[];
}

/** Nothing, unless the plan was sent to this customer. */
export async function findPlanToBook(
  db: Database,
  id: string,
  customerId: string,
): Promise<PlanToBook | undefined> {
  const hers = db.selectFrom('consultations').select('id').where('customerId', '=', customerId);
  const plan = await selectPlans(db)
    .where('id', '=', id)
    .where('consultationId', 'in', hers)
    .executeTakeFirst();
  if (!plan) return undefined;

  const current = await db
    .selectFrom('plans')
    .select('id')
    .where('consultationId', '=', plan.consultationId)
    .where('firstId', '=', plan.firstId)
    .where('replacedById', 'is', null)
    .where('isWithdrawn', '=', false)
    .executeTakeFirst();
  const photos = await db
    .selectFrom('messages')
    .select('photoId')
    .where('consultationId', '=', plan.consultationId)
    .where('senderId', '=', customerId)
    .where('photoId', 'is not', null)
    .orderBy('seq', 'desc')
    .limit(limits.planPhotos)
    .execute();
  return {
    ...plan,
    currentId: current?.id ?? null,
    photoIds: photos.flatMap(({ photoId }) => photoId ?? []).reverse(),
  };
}
