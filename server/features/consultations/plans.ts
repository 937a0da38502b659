import { randomUUID } from 'node:crypto';

import type { ChangedPrice, CheckedOf, Plan } from '#contract';

import { invalidInput, notFound, Refusal } from '../../basics/refusal';
import type { Services } from '../../services';
import type { Call, Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { jobsIn, quote } from '../catalogue';
import { findOwn, lockOwn, refuseIfClosed } from './access';
import { findPlan, lockRevisions, type PlanRow } from './planReading';
import { presentPlan } from './present';
import { appendMessage } from './sending';

/** What a booked plan's order does when the plan changes, inside that change's transaction. */
export interface PlanHooks {
  lockOrder(tx: Tx, target: { user: Caller; id: string }): Promise<unknown>;
  onRevised(tx: Tx, user: Caller, bookingId: string, revision: Plan): Promise<void>;
  /** False unless the order was waiting for an answer to a revision. */
  onWithdrawn(tx: Tx, user: Caller, bookingId: string): Promise<boolean>;
}

async function findOwnPlan(services: Services, user: Caller, id: string): Promise<PlanRow> {
  const row = await findPlan(services.db, id);
  if (!row) throw notFound();
  await findOwn(services, user, row.consultationId);
  return row;
}

export async function getPlan(
  services: Services,
  { user, params }: Call<'getPlan'>,
): Promise<Plan> {
  return presentPlan(await findOwnPlan(services, user, params.id));
}

/** While this is held, the plan is neither booked nor revised by anyone else. */
async function lockPlan(tx: Tx, hooks: PlanHooks, user: Caller, id: string): Promise<PlanRow> {
  await lockRevisions(tx, (await findOwnPlan(tx, user, id)).firstId);
  const row = await findOwnPlan(tx, user, id);
  if (row.bookingId) await hooks.lockOrder(tx, { user, id: row.bookingId });
  return findOwnPlan(tx, user, id);
}

export async function revisePlan(
  tx: Tx,
  hooks: PlanHooks,
  { user, params, body }: Call<'revisePlan'>,
): Promise<Plan> {
  const earlier = await lockPlan(tx, hooks, user, params.id);
  const { consultationId, title, materials, measurements, notes, bookingId } = earlier;
  if ((body.consultationId ?? consultationId) !== consultationId) {
    throw invalidInput({ path: 'consultationId', issue: 'INVALID' });
  }
  const isRepeat = earlier.replacedById !== null;
  const lines = materials.map(({ materialId, quantity }) => ({ materialId, quantity }));
  const plan = await sendPlan(
    tx,
    user,
    { consultationId, title, materials: lines, measurements, notes, ...body },
    earlier,
  );
  if (bookingId && !isRepeat) await hooks.onRevised(tx, user, bookingId, plan);
  return plan;
}

export async function withdrawPlan(
  tx: Tx,
  hooks: PlanHooks,
  { user, params: { id } }: Call<'withdrawPlan'>,
): Promise<void> {
  const { consultationId, bookingId, replacedById, isWithdrawn } = await lockPlan(
    tx,
    hooks,
    user,
    id,
  );
  if (isWithdrawn) return;
  if (replacedById) throw new Refusal('PLAN_REPLACED');
  if (bookingId && !(await hooks.onWithdrawn(tx, user, bookingId)))
    throw new Refusal('PLAN_BOOKED', { bookingId });

  const { customerId, consultantId } = await lockOwn(tx, user, consultationId);
  await tx.db.updateTable('plans').set({ isWithdrawn: true }).where('id', '=', id).execute();
  tx.emit({ userIds: [customerId, consultantId] }, 'consultation:changed', { id: consultationId });
}

/** Prices the plan at today's catalogue and posts its card. It charges nothing. */
export async function sendPlan(
  tx: Tx,
  user: Caller,
  {
    id = randomUUID(),
    consultationId,
    expectedTotalIdr,
    ...input
  }: CheckedOf<'createPlan', 'body'>,
  replaced?: PlanRow,
): Promise<Plan> {
  const replacesId = replaced?.id ?? null;
  const wanted = jobsIn(input, replaced?.jobs);
  const consultation = await lockOwn(tx, user, consultationId);
  const earlier = await findPlan(tx.db, id);
  if (earlier?.consultationId === consultationId && earlier.replacesId === replacesId) {
    return presentPlan(earlier);
  }
  if (earlier) throw invalidInput({ path: 'id', issue: 'INVALID' });
  refuseIfClosed(consultation);
  if (replacesId) await markReplaced(tx, replacesId, id);

  const { jobs, materials, price } = await quote(tx.db, {
    jobs: wanted,
    materials: input.materials,
    customLines: replaced?.materials,
  });
  const { laborIdr, materialsIdr, serviceFeeIdr, totalIdr } = price;
  if ((expectedTotalIdr ?? totalIdr) !== totalIdr)
    throw new Refusal('PRICE_CHANGED', { totalIdr } satisfies ChangedPrice);

  const { title = null, notes = '', measurements = null } = input;
  const row = {
    id,
    consultationId,
    firstId: replaced?.firstId ?? id,
    title,
    notes,
    laborIdr,
    materialsIdr,
    serviceFeeIdr,
    estimateIdr: totalIdr,
    replacesId,
    replacedById: null,
    isWithdrawn: false,
    createdAt: tx.now,
  };
  await tx.db
    .insertInto('plans')
    .values({
      ...row,
      jobs: JSON.stringify(jobs),
      materials: JSON.stringify(materials),
      measurements: measurements && JSON.stringify(measurements),
    })
    .execute();

  const plan = presentPlan({
    ...row,
    jobs,
    materials,
    measurements,
    bookingId: replaced?.bookingId ?? null,
    onOrder: replaced?.bookingId ? 'proposed' : null,
  });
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
