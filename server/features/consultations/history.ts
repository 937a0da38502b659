import type { Message, Page, Plan } from '#contract';

import { mapPage, readPage } from '../../database';
import type { Services } from '../../services';
import type { Call } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { markNotificationsRead } from '../notifications';
import { findOwn, lockOwn, unreadColumn } from './access';
import { selectPlans } from './planReading';
import { presentMessage, presentPlan } from './present';

export async function listMessages(
  services: Services,
  { user, params: { id }, query: { afterSeq, ...paging } }: Call<'listMessages'>,
): Promise<Page<Message>> {
  // Stopping at `lastSeq` keeps out whatever is written after the caller has left the chat.
  const { lastSeq } = await findOwn(services, user, id);
  const page = await readPage(
    services.db
      .selectFrom('messages')
      .selectAll()
      .where('consultationId', '=', id)
      .where('seq', '>', afterSeq ?? 0)
      .where('seq', '<=', lastSeq),
    { by: { seq: 'integer' }, direction: afterSeq === undefined ? 'desc' : 'asc', ...paging },
  );
  const plans = await findPlans(
    services,
    page.items.flatMap(({ planId }) => planId ?? []),
  );
  return mapPage(page, (row) =>
    presentMessage(services, row, plans.find((plan) => plan.id === row.planId) ?? null),
  );
}

async function findPlans({ db }: Services, ids: string[]): Promise<Plan[]> {
  if (ids.length === 0) return [];
  const rows = await selectPlans(db).where('id', 'in', ids).execute();
  return rows.map(presentPlan);
}

/** The count only falls here, so a late or repeated mark changes nothing. */
export async function markChatRead(
  tx: Tx,
  { user, params: { id }, body: { seq } }: Call<'markChatRead'>,
): Promise<void> {
  const row = await lockOwn(tx, user, id);
  const { unread } = await tx.db
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll<number>().as('unread'))
    .where('consultationId', '=', id)
    .where('seq', '>', seq)
    .where('senderId', user.id === row.customerId ? '!=' : '=', row.customerId)
    .executeTakeFirstOrThrow();

  if (unread === 0) await markNotificationsRead(tx, user.id, id);
  if (unread >= row[unreadColumn(user)]) return;
  await tx.db
    .updateTable('consultations')
    .set(unreadColumn(user), unread)
    .where('id', '=', id)
    .execute();
  tx.emit({ userIds: [user.id] }, 'consultation:changed', { id });
}
