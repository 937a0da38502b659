import { coalesce } from './coalesce';
import type { ChatApi } from './dependencies';
import { completeThrough, type MessageList } from './messageList';

/** Tells the server what the user has seen. A milestone counts, since it came with a notice. */
export type MarkRead = (messages: MessageList, lastMilestoneAt?: string) => Promise<void>;

export function createMarkRead(id: string, userId: string, api: ChatApi): MarkRead {
  let seen: { messages: MessageList; lastMilestoneAt?: string } = { messages: [] };
  let told: { seq: number; lastMilestoneAt?: string } = { seq: 0 };

  const tell = coalesce(async () => {
    const { messages, lastMilestoneAt } = seen;
    seen = { messages: [], lastMilestoneAt };
    const seq = completeThrough(messages);
    const hasUnread = messages.some(
      (one) => one.seq > told.seq && one.seq <= seq && one.senderId !== userId,
    );
    if (!hasUnread && lastMilestoneAt === told.lastMilestoneAt) return;
    try {
      await api.markChatRead({ params: { id }, body: { seq } });
      told = { seq, lastMilestoneAt };
    } catch {
      // The chat stays unread until it is opened again or another message comes.
    }
  });

  return (messages, lastMilestoneAt) => {
    seen = { messages, lastMilestoneAt };
    return tell();
  };
}
