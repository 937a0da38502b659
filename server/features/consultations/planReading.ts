import { sql, type SelectQueryBuilder } from 'kysely';

import { limits, type Plan } from '#contract';

import type { Database, Row, Tables } from '../../database';
import { lock, type Tx } from '../../services/transact';

export type PlanRow = Row<'plans'> & Pick<Plan, 'bookingId' | 'onOrder'>;

export function selectPlans(db: Database): SelectQueryBuilder<Tables, 'plans', PlanRow> {
  // The condition is spelt as in the partial index, or that would not be used.
  const ofItsOrder = sql`from bookings where "firstPlanId" = plans."firstId"
    and "firstPlanId" is not null and status not in ('draft', 'cancelled')`;
  const onOrder = sql`case when "planId" = plans.id then 'booked'
    when "changeBy" = 'consultant' and plans."replacedById" is null then 'proposed'
    else 'notTaken' end`;
  return db
    .selectFrom('plans')
    .selectAll('plans')
    .select([
      sql<PlanRow['bookingId']>`(select bookings.id ${ofItsOrder})`.as('bookingId'),
      sql<PlanRow['onOrder']>`(select ${onOrder} ${ofItsOrder})`.as('onOrder'),
    ]);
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
