import type { Message } from '#contract';

/** One chat's messages by rising `seq`. There may be gaps until the next sync. */
export type MessageList = readonly Message[];

export const oldestSeq = (messages: MessageList): number => messages[0]?.seq ?? 0;
export const newestSeq = (messages: MessageList): number => messages[messages.length - 1]?.seq ?? 0;

export function hasGap(messages: MessageList): boolean {
  return messages.length > 0 && newestSeq(messages) - oldestSeq(messages) >= messages.length;
}

/** The last `seq` before the first gap. */
export function completeThrough(messages: MessageList): number {
  if (!hasGap(messages)) return newestSeq(messages);
  const first = oldestSeq(messages);
  return first + messages.findIndex(({ seq }, index) => seq !== first + index) - 1;
}

/** Returns the same objects for whatever did not change, which is what lets bubbles skip a redraw. */
export function mergeMessages(held: MessageList, arrived: MessageList): MessageList {
  const merged = [...held];
  for (const message of arrived) {
    const index = indexFor(merged, message.seq);
    const existing = merged[index];
    if (existing?.seq !== message.seq) merged.splice(index, 0, message);
    else if (existing.photoUrl !== message.photoUrl) merged[index] = message;
  }
  if (arrived.some(({ plan }) => plan)) markReplacedPlans(merged);
  const isSame = merged.length === held.length && merged.every((one, index) => one === held[index]);
  return isSame ? held : merged;
}

function indexFor(messages: MessageList, seq: number): number {
  let low = 0;
  let high = messages.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((messages[middle]?.seq ?? seq) < seq) low = middle + 1;
    else high = middle;
  }
  return low;
}

function markReplacedPlans(messages: Message[]): void {
  const revisionOf = new Map<string, string>();
  for (const { plan } of messages) if (plan?.replacesId) revisionOf.set(plan.replacesId, plan.id);

  messages.forEach((message, index) => {
    const { plan } = message;
    const replacedById = plan && !plan.replacedById && revisionOf.get(plan.id);
    if (replacedById) messages[index] = { ...message, plan: { ...plan, replacedById } };
  });
}
