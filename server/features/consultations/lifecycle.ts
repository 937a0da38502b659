import type { CheckedOf, Consultation, Milestone } from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import { toInstant } from '../../basics/time';
import type { Call, Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { withdrawNotifications } from '../notifications';
import { announceChange, lockOwn, refuseIfClosed, type ConsultationRow } from './access';
import { tellOfMilestone, tellOfQueued, withdrawQueued } from './notices';
import { findSummary, presentConsultation } from './reading';

/** Far above real use. It keeps a row small whatever staff do. */
const keptMilestones = 50;

type Action = CheckedOf<'actOnConsultation', 'body'>['action'];

const actions: Record<Action, (tx: Tx, user: Caller, id: string) => Promise<void>> = {
  claim,
  release,
  close,
};

export async function actOnConsultation(
  tx: Tx,
  { user, params: { id }, body: { action } }: Call<'actOnConsultation'>,
): Promise<Consultation> {
  if (action !== 'close' && user.role !== 'consultant') throw new Refusal('FORBIDDEN');
  await actions[action](tx, user, id);
  return presentConsultation(await findSummary(tx, id), user.id);
}

async function claim(tx: Tx, user: Caller, id: string): Promise<void> {
  const row = await tx.db
    .selectFrom('consultations')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  refuseIfClosed(row);
  if (row.consultantId === user.id) return;
  if (row.status !== 'open') throw new Refusal('ALREADY_CLAIMED');

  const changes = { status: 'claimed', consultantId: user.id, activeAt: tx.now } as const;
  await move(tx, row, changes, { kind: 'claimed', consultantName: user.name });
  const claimed = await findSummary(tx, id);
  for (const partyId of [row.customerId, user.id]) {
    tx.emit({ userIds: [partyId] }, 'consultation:claimed', presentConsultation(claimed, partyId));
  }
}

async function release(tx: Tx, user: Caller, id: string): Promise<void> {
  // A repeat after a lost answer finds it in the queue already.
  if ((await findSummary(tx, id)).status === 'open') return;
  refuseIfClosed(await lockOwn(tx, user, id));
  await releaseConsultations(tx, user.id, id);
}

/** All of a consultant's chats, or one. Each returns to its old place in the queue. */
export async function releaseConsultations(
  tx: Tx,
  consultantId: string,
  id?: string,
): Promise<void> {
  const rows = await tx.db
    .selectFrom('consultations')
    .selectAll()
    .select((eb) =>
      eb.selectFrom('users').select('name').where('id', '=', consultantId).as('consultantName'),
    )
    .where((eb) => eb.and({ consultantId, id }))
    .where('status', '=', 'claimed')
    .orderBy('id')
    .forUpdate()
    .execute();

  for (const { consultantName, ...row } of rows) {
    const waitingSince = row.waitingSince ?? tx.now;
    const changes = { status: 'open', consultantId: null, waitingSince } as const;
    await move(tx, row, changes, { kind: 'released', consultantName });
    await tellOfQueued(tx, row);
  }
  await withdrawNotifications(
    tx,
    consultantId,
    rows.map((row) => row.id),
  );
  // Each of her devices then asks which chats are still hers, and erases the rest.
  tx.emit({ userIds: [consultantId] }, 'resync', {});
}

async function close(tx: Tx, user: Caller, id: string): Promise<void> {
  const row = await lockOwn(tx, user, id);
  if (row.status === 'closed') return;
  await move(
    tx,
    row,
    { status: 'closed', waitingSince: null },
    user.id === row.customerId
      ? { kind: 'closedByCustomer', consultantName: null }
      : { kind: 'closedByConsultant', consultantName: user.name },
  );
}

type Changes = Pick<ConsultationRow, 'status'> &
  Partial<Pick<ConsultationRow, 'consultantId' | 'waitingSince' | 'activeAt'>>;

/** Changes a locked chat's status, marks the place in its history, and tells the other party. */
async function move(
  tx: Tx,
  row: ConsultationRow,
  changes: Changes,
  what: Pick<Milestone, 'kind' | 'consultantName'>,
): Promise<void> {
  const milestone = { ...what, afterSeq: row.lastSeq, at: toInstant(tx.now) };
  const milestones = JSON.stringify([...row.milestones, milestone].slice(-keptMilestones));
  await tx.db
    .updateTable('consultations')
    .set({ ...changes, milestones })
    .where('id', '=', row.id)
    .execute();

  const wasQueued = row.status === 'open';
  announceChange(tx, wasQueued ? row : { ...row, ...changes });
  if (wasQueued) await withdrawQueued(tx, row);
  await tellOfMilestone(tx, row, milestone);
}
