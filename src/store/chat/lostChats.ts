import { consultationIdsAtOnce, fields } from '#contract';

import type { Session } from '../session/openSession';
import { cachedConsultationIds, dropFromCache } from './cachedConsultations';
import { coalesce } from './coalesce';

type Parts = Pick<Session, 'api' | 'socket' | 'queries' | 'chats' | 'typedTexts' | 'plans'>;

/**
 * Erases all that a consultant's device holds of the chats that are no longer hers: released, or
 * deleted with their customer. It asks the server, since that may have happened while it was away.
 */
export function eraseLostChats({ api, socket, queries, chats, typedTexts, plans }: Parts): void {
  async function heldIds(): Promise<string[]> {
    const ids = new Set([
      ...(await chats.consultationIds()),
      ...Object.entries(typedTexts.getState()).flatMap(([place, text]) => (text ? place : [])),
      ...plans.consultationIds(),
      ...cachedConsultationIds(queries.client),
    ]);
    return [...ids].filter((id) => fields.id.safeParse(id).success);
  }

  async function findLost(held: readonly string[]): Promise<string[]> {
    if (held.length === 0) return [];
    const asked = held.slice(0, consultationIdsAtOnce);
    const query = { scope: 'mine', ids: asked.join(','), limit: asked.length } as const;
    const { items } = await api.listConsultations({ query });
    const lost = asked.filter((id) => !items.some((kept) => kept.id === id));
    return [...lost, ...(await findLost(held.slice(asked.length)))];
  }

  const eraseLost = coalesce(async () => {
    const lostIds = await findLost(await heldIds());
    for (const id of lostIds) {
      chats.forget(id);
      typedTexts.setState({ [id]: undefined });
      plans.forget(id);
    }
    dropFromCache(queries.client, lostIds);
  });

  // An outage ends in a new connection, which asks again.
  const check = (): void => void eraseLost().catch(() => undefined);
  socket.on('connect', check).on('resync', check);
}
