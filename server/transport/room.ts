/** The most that may be held at once, in whatever the room weighs. */
export interface RoomLimits {
  perUser: number;
  perAddress: number;
  overall: number;
}

export interface Holder {
  address: string;
  /** Strangers at one address cannot be told apart, so they count as one user. */
  userId?: string;
}

export interface Place {
  /**
   * Sets what this place weighs, and tells whether it fits. With `giveWay`, it can later be turned
   * out for another: it has then left, and `giveWay` frees what it held.
   */
  hold(weight: number, giveWay?: () => void): boolean;
  /** May be called more than once. */
  leave(): void;
}

interface Share {
  key: string;
  limit: number;
  weight: number;
  /** Oldest first. */
  guests: Set<Guest>;
}

interface Guest {
  weight: number;
  /** From the narrowest, which is its holder's own, to the whole room. */
  shares: [Share, ...Share[]];
  giveWay?: () => void;
}

/**
 * Shares out something that this process has only so much of. Where a share is full, the oldest
 * place of its heaviest holder gives way, so whoever fills it turns out nobody but herself.
 */
export function createRoom(limits: RoomLimits): (holder: Holder) => Place {
  const sharesByKey = new Map<string, Share>();

  function shareFor(key: string, limit: number): Share {
    const share = sharesByKey.get(key) ?? { key, limit, weight: 0, guests: new Set() };
    sharesByKey.set(key, share);
    return share;
  }

  function enter({ address, userId }: Holder): Guest {
    const own = shareFor(`user ${userId ?? address}`, limits.perUser);
    const wider = [shareFor(`at ${address}`, limits.perAddress), shareFor('all', limits.overall)];
    const guest: Guest = { weight: 0, shares: [own, ...wider] };
    for (const { guests } of guest.shares) guests.add(guest);
    return guest;
  }

  function leave(guest: Guest): void {
    for (const share of guest.shares) {
      if (!share.guests.delete(guest)) return;
      share.weight -= guest.weight;
      if (share.guests.size === 0) sharesByKey.delete(share.key);
    }
  }

  function makeRoom(share: Share, newcomer: Guest): boolean {
    while (share.weight > share.limit) {
      const guest = firstToGiveWay(share, newcomer);
      if (!guest) return false;
      leave(guest);
      guest.giveWay?.();
    }
    return true;
  }

  return (holder) => {
    const guest = enter(holder);
    return {
      hold(weight, giveWay) {
        if (!guest.shares[0].guests.has(guest)) return false;
        for (const share of guest.shares) share.weight += weight - guest.weight;
        guest.weight = weight;
        guest.giveWay = giveWay;
        return guest.shares.every((share) => makeRoom(share, guest));
      },
      leave: () => leave(guest),
    };
  };
}

function firstToGiveWay({ guests }: Share, newcomer: Guest): Guest | undefined {
  const heldBy = ({ shares: [own] }: Guest): number => own.weight;
  let chosen: Guest | undefined;
  for (const guest of guests) {
    if (guest === newcomer || !guest.giveWay || heldBy(guest) < heldBy(newcomer)) continue;
    if (!chosen || heldBy(guest) > heldBy(chosen)) chosen = guest;
  }
  return chosen;
}
