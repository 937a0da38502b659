/** What one process publishes in one go. Its frames are numbered from zero, with none left out. */
export interface Frame<Item> {
  from: string;
  number: number;
  items: Item[];
  /** The process is shutting down, so its silence from here on hides nothing. */
  isLast: boolean;
}

interface PeerEvents<Item> {
  deliver(item: Item): void;
  onNewPeer(): void;
  /** Something that another process did may never be delivered. */
  onGap(): void;
}

export interface Peers<Item> {
  receive(frame: Frame<Item>): void;
  /** Called with each heartbeat. */
  tick(): void;
}

export const ticksUntilGap = 4;

/**
 * Notices frames that were lost. Every process sends one with each heartbeat, so a long wait for
 * the next means that its process died, perhaps just after a commit.
 */
export function trackPeers<Item>({ deliver, onNewPeer, onGap }: PeerEvents<Item>): Peers<Item> {
  const peers = new Map<string, { next: number; ticksWaited: number }>();

  return {
    receive({ from, number, items, isLast }) {
      if (!peers.has(from)) onNewPeer();
      const next = peers.get(from)?.next ?? 0;
      // Its sender gave up on it and went on, which has been reported as a gap.
      if (number < next) return;
      if (number > next) onGap();

      if (isLast) peers.delete(from);
      else peers.set(from, { next: number + 1, ticksWaited: 0 });
      for (const item of items) deliver(item);
    },

    tick() {
      const overdue = [...peers].filter(([, peer]) => ++peer.ticksWaited >= ticksUntilGap);
      for (const [from] of overdue) peers.delete(from);
      if (overdue.length > 0) onGap();
    },
  };
}
