import type { ErrorCode, Message, Plan } from '#contract';

import type { MessageList } from './messageList';
import type { QueuedMessage } from './queue';

/** One bubble. The object stays the same for as long as the bubble looks the same. */
export interface ChatRow {
  /** The same before and after delivery. */
  key: string;
  clientId: string;
  isMine: boolean;
  text: string | null;
  photoUrl: string | null;
  plan: Plan | null;
  sentAt: string;
  state: 'pending' | 'refused' | 'delivered';
  refusal: ErrorCode | null;
}

/** Oldest first, with what is not yet delivered at the end. */
export type RowsOf = (delivered: MessageList, queued: readonly QueuedMessage[]) => ChatRow[];

export function createRowsOf(userId: string): RowsOf {
  const deliveredRow = remembered(
    ({ senderId, clientId, text, photoUrl, plan, sentAt }: Message) => ({
      key: `${senderId}:${clientId}`,
      clientId,
      isMine: senderId === userId,
      text,
      photoUrl,
      plan,
      sentAt,
      state: 'delivered',
      refusal: null,
    }),
  );
  const queuedRow = remembered(
    ({ clientId, text, photoUrl, queuedAt, refusal }: QueuedMessage) => ({
      key: `${userId}:${clientId}`,
      clientId,
      isMine: true,
      text,
      photoUrl,
      plan: null,
      sentAt: new Date(queuedAt).toISOString(),
      state: refusal ? 'refused' : 'pending',
      refusal,
    }),
  );
  return (delivered, queued) => delivered.map(deliveredRow).concat(queued.map(queuedRow));
}

function remembered<Source extends object>(
  toRow: (source: Source) => ChatRow,
): (source: Source) => ChatRow {
  const rows = new WeakMap<Source, ChatRow>();
  return (source) => {
    let row = rows.get(source);
    if (!row) {
      row = toRow(source);
      rows.set(source, row);
    }
    return row;
  };
}
