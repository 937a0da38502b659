import type { ErrorCode, Message, Milestone, Plan } from '#contract';

import type { MessageList } from './messageList';
import type { QueuedMessage } from './queue';

/** One bubble. The object stays the same for as long as the bubble looks the same. */
export interface ChatRow {
  /** The same before and after delivery. */
  key: string;
  clientId: string;
  /** Null until it is delivered. */
  seq: number | null;
  senderId: string;
  senderName: string | null;
  isMine: boolean;
  text: string | null;
  photoUrl: string | null;
  /** Its photo is still a file on this device. */
  hasFile: boolean;
  plan: Plan | null;
  sentAt: string;
  state: 'pending' | 'refused' | 'delivered';
  refusal: ErrorCode | null;
}

/** Oldest first, with what is not yet delivered at the end. */
export type RowsOf = (delivered: MessageList, queued: readonly QueuedMessage[]) => ChatRow[];

export function createRowsOf(userId: string): RowsOf {
  const deliveredRow = remembered(
    ({ seq, senderId, senderName, clientId, text, photoUrl, plan, sentAt }: Message) => ({
      key: `${senderId}:${clientId}`,
      clientId,
      seq,
      senderId,
      senderName,
      isMine: senderId === userId,
      text,
      photoUrl,
      hasFile: false,
      plan,
      sentAt,
      state: 'delivered',
      refusal: null,
    }),
  );
  const queuedRow = remembered(
    ({ clientId, text, photoUrl, hasFile, queuedAt, refusal }: QueuedMessage) => ({
      key: `${userId}:${clientId}`,
      clientId,
      seq: null,
      senderId: userId,
      senderName: null,
      isMine: true,
      text,
      photoUrl,
      hasFile,
      plan: null,
      sentAt: new Date(queuedAt).toISOString(),
      state: refusal ? 'refused' : 'pending',
      refusal,
    }),
  );
  return (delivered, queued) => delivered.map(deliveredRow).concat(queued.map(queuedRow));
}

export interface MilestoneRow {
  key: string;
  milestone: Milestone;
  sentAt: string;
}

export type TimelineRow = ChatRow | MilestoneRow;

/** Puts each milestone after the message that it followed, if that part of the chat is loaded. */
export function withMilestones(
  rows: readonly ChatRow[],
  milestones: readonly Milestone[],
): TimelineRow[] {
  const firstSeq = rows[0]?.seq ?? 1;
  const timeline: TimelineRow[] = [...rows];
  for (const [index, milestone] of milestones.entries()) {
    const { afterSeq, at } = milestone;
    if (afterSeq < firstSeq - 1) continue;
    const next = timeline.findIndex((row) => 'seq' in row && (row.seq ?? Infinity) > afterSeq);
    const row = { key: `milestone:${index}`, milestone, sentAt: at };
    timeline.splice(next === -1 ? timeline.length : next, 0, row);
  }
  return timeline;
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
