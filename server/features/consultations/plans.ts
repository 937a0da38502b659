import { randomUUID } from 'node:crypto';

import type { CheckedOf, Plan } from '#contract';

import { invalidInput, notFound, Refusal } from '../../basics/refusal';
import type { Database, Row } from '../../database';
import type { Services } from '../../services';
import type { Call, Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { quoteJob } from '../catalogue';
import { findOwn, lockOwn, refuseIfClosed } from './access';
import { presentPlan } from './present';
import { appendMessage } from './sending';

function findPlan(db: Database, id: string): Promise<Row<'plans'> | undefined> {
  return db.selectFrom('plans').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function getPlan(
  services: Services,
  { user, params }: Pick<Call<'getPlan'>, 'user' | 'params'>,
): Promise<Plan> {
  const row = await findPlan(services.db, params.id);
  if (!row) throw notFound();
  await findOwn(services, user, row.consultationId);
  return presentPlan(row);
}

/** The consultation that a plan was sent in, if that is this customer's. */
export async function consultationOfPlan(
  db: Database,
  planId: string,
  customerId: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('plans')
    .innerJoin('consultations', 'consultations.id', 'plans.consultationId')
    .select('consultationId')
    .where('plans.id', '=', planId)
    .where('customerId', '=', customerId)
    .executeTakeFirst();
  return row?.consultationId;
}

export async function revisePlan(tx: Tx, call: Call<'revisePlan'>): Promise<Plan> {
  const { id, consultationId, tradeId, workerCount, days, materials, notes } = await getPlan(
    tx,
    call,
  );
  const revision = { consultationId, tradeId, workerCount, days, materials, notes, ...call.body };
  if (revision.consultationId !== consultationId) {
    throw invalidInput({ path: 'consultationId', issue: 'INVALID' });
  }
  return sendPlan(tx, call.user, revision, id);
}

/** Prices the plan at today's catalogue and posts its card. It charges nothing. */
export async function sendPlan(
  tx: Tx,
  user: Caller,
  { id = randomUUID(), consultationId, notes = '', ...job }: CheckedOf<'createPlan', 'body'>,
  replacesId: string | null = null,
): Promise<Plan> {
  const consultation = await lockOwn(tx, user, consultationId);
  const earlier = await findPlan(tx.db, id);
  if (earlier?.consultationId === consultationId && earlier.replacesId === replacesId) {
    return presentPlan(earlier);
  }
  if (earlier) throw invalidInput({ path: 'id', issue: 'INVALID' });
  refuseIfClosed(consultation);
  if (replacesId) await markReplaced(tx, replacesId, id);

  const { trade, materials, price } = await quoteJob(tx.db, job);
  const row = {
    id,
    consultationId,
    tradeId: job.tradeId,
    trade,
    workerCount: job.workerCount,
    days: job.days,
    materials,
    notes,
    laborIdr: price.laborIdr,
    materialsIdr: price.materialsIdr,
    serviceFeeIdr: price.serviceFeeIdr,
    estimateIdr: price.totalIdr,
    replacesId,
    replacedById: null,
    createdAt: tx.now,
  };
  await tx.db
    .insertInto('plans')
    .values({ ...row, trade: JSON.stringify(trade), materials: JSON.stringify(materials) })
    .execute();

  const plan = presentPlan(row);
  await appendMessage(tx, user, { consultationId, clientId: randomUUID() }, plan);
  return plan;
}

async function markReplaced({ db }: Tx, id: string, replacedById: string): Promise<void> {
  await db
    .updateTable('plans')
    .set({ replacedById })
    .where('id', '=', id)
    .where('replacedById', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('PLAN_REPLACED'));
}
