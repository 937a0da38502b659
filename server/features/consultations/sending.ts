import { randomUUID } from 'node:crypto';

import { messageProblem, type Message, type MessageInput, type Plan } from '#contract';

import { Refusal } from '../../basics/refusal';
import {
  isUniqueViolation,
  precompiled,
  type Database,
  type Row,
  type Slots,
} from '../../database';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { notify } from '../notifications';
import { attachUploads } from '../uploads';
import { findOwn, isParty, type ConsultationRow } from './access';
import { presentMessage } from './present';
import { messageTexts } from './texts';

/** A repeated `clientId` gets the message that is already stored, even once the chat is closed. */
export async function sendMessage(
  services: Services,
  user: Caller,
  input: MessageInput,
): Promise<Message> {
  const problem = messageProblem(input);
  if (problem) throw new Refusal(problem);
  try {
    return await transactAs(services, user, (tx) => appendMessage(tx, user, input));
  } catch (error) {
    // Repeats are rare, so they are looked for only after a failure, at no cost to the rest.
    if (!isUniqueViolation(error) && !(error instanceof Refusal)) throw error;
    await findOwn(services, user, input.consultationId);
    const stored = await services.db
      .selectFrom('messages')
      .selectAll()
      .where('consultationId', '=', input.consultationId)
      .where('senderId', '=', user.id)
      .where('clientId', '=', input.clientId)
      .executeTakeFirst();
    if (!stored) throw error;
    return presentMessage(services, stored, null);
  }
}

/** For text, three statements: take the next number, store the message, store its notification. */
export async function appendMessage(
  tx: Tx,
  user: Caller,
  { consultationId, clientId, text, photoUrl }: MessageInput,
  plan: Plan | null = null,
): Promise<Message> {
  const { lastSeq, customerId, consultantId } = await takeNextSeq(tx, user, consultationId);
  const [photoId = null] = await attachUploads(tx, {
    userId: user.id,
    recordId: consultationId,
    urls: photoUrl ? [photoUrl] : [],
  });
  const row = {
    id: randomUUID(),
    consultationId,
    seq: lastSeq,
    clientId,
    senderId: user.id,
    senderName: user.name,
    text: text || null,
    photoId,
    planId: plan?.id ?? null,
    sentAt: tx.now,
  };
  await insertMessage(tx.db, row);

  const message = presentMessage(tx, row, plan);
  const parties = { userIds: [customerId, consultantId] };
  tx.emit(parties, 'message:new', message);
  if (plan) tx.emit(parties, 'plan:new', plan);
  tx.emit(parties, 'consultation:changed', { id: consultationId });

  const recipientId = user.id === customerId ? consultantId : customerId;
  await notify(tx, {
    to: { userIds: recipientId ? [recipientId] : [] },
    kind: 'message',
    texts: messageTexts(user, row),
    consultationId,
    aboutUserId: recipientId === customerId ? null : customerId,
  });
  return message;
}

const insertMessage = precompiled((db, row: Slots<Row<'messages'>>) =>
  db.insertInto('messages').values(row),
);

type Turn = Pick<ConsultationRow, 'lastSeq' | 'customerId' | 'consultantId'>;
type Sending = { id: string; senderId: string; now: number };

function countingOn(isCustomer: boolean): (db: Database, sending: Sending) => Promise<Turn[]> {
  return precompiled((db, { id, senderId, now }: Slots<Sending>) =>
    db
      .updateTable('consultations')
      .set((eb) => ({
        lastSeq: eb('lastSeq', '+', 1),
        activeAt: now,
        ...(isCustomer
          ? {
              consultantUnread: eb('consultantUnread', '+', 1),
              waitingSince: eb.fn.coalesce('waitingSince', now),
            }
          : { customerUnread: eb('customerUnread', '+', 1), waitingSince: null }),
      }))
      .where('id', '=', id)
      .where(isParty(senderId))
      .where('status', '!=', 'closed')
      .returning(['lastSeq', 'customerId', 'consultantId']),
  );
}

const countOnForCustomer = countingOn(true);
const countOnForConsultant = countingOn(false);

/** Checks access, locks the chat and counts on in one statement. A rollback returns the number. */
async function takeNextSeq(tx: Tx, user: Caller, id: string): Promise<Turn> {
  const countOn = user.role === 'customer' ? countOnForCustomer : countOnForConsultant;
  const [taken] = await countOn(tx.db, { id, senderId: user.id, now: tx.now });
  if (taken) return taken;
  const { status } = await findOwn(tx, user, id);
  throw new Refusal(status === 'closed' ? 'CONSULTATION_CLOSED' : 'NOT_FOUND');
}
