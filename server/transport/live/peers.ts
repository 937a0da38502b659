/** What one process publishes in one go. Its frames are numbered from zero, with none left out. */
export interface Frame {
  from: string;
  number: number;
  /** JSON texts, which reach the other side unchanged whichever way the adapter sends them. */
  items: string[];
  /** The process is shutting down, so its silence from here on hides nothing. */
  isLast: boolean;
}

interface PeerEvents {
  deliver(item: string): void;
  onNewPeer(): void;
  /** Something that another process did may never be delivered. */
  onGap(): void;
}

export interface Peers {
  receive(frame: Frame): void;
  /** Called with each heartbeat. */
  tick(): void;
}

interface Peer {
  next: number;
  early: Map<number, Frame>;
  ticksWaited: number;
}

export const ticksUntilGap = 4;

/**
 * Puts each process's frames back in order. Every process sends one with each heartbeat, so a long
 * wait for the next means that it was lost, or that its process died, perhaps just after a commit.
 */
export function trackPeers({ deliver, onNewPeer, onGap }: PeerEvents): Peers {
  const peers = new Map<string, Peer>();

  function meet({ from, number }: Frame): Peer {
    const peer = { next: number, early: new Map<number, Frame>(), ticksWaited: 0 };
    peers.set(from, peer);
    onNewPeer();
    if (number > 0) onGap();
    return peer;
  }

  return {
    receive(frame) {
      const peer = peers.get(frame.from) ?? meet(frame);
      if (frame.number < peer.next) return;
      peer.early.set(frame.number, frame);
      for (let due; (due = peer.early.get(peer.next));) {
        peer.early.delete(peer.next++);
        peer.ticksWaited = 0;
        for (const item of due.items) deliver(item);
        if (due.isLast) peers.delete(frame.from);
      }
    },

    tick() {
      const overdue = [...peers].filter(([, peer]) => ++peer.ticksWaited >= ticksUntilGap);
      for (const [from] of overdue) peers.delete(from);
      if (overdue.length > 0) onGap();
    },
  };
}
