import * as z from 'zod';

import type { SignedIn } from '#contract';

import { keptPhotosOf } from '../../utils/device/keptPhotos';
import { createApi, type Api } from '../api/client';
import { createChats, type Chats } from '../chat/createChats';
import { eraseLostChats } from '../chat/lostChats';
import { createDraft, type DraftStore } from '../draft/createDraft';
import { createPlanDrafts, type PlanDrafts } from '../plans/createPlanDrafts';
import { createConnection, type Connection } from './connection';
import { createDeletion, type Deletion } from './deletion';
import { followErasures } from './erasedCustomers';
import { followLiveUpdates } from './liveUpdates';
import { createProfile, type Profile } from './profile';
import { createQueryCache, type QueryCache } from './queryCache';
import { createSocket, type AppSocket } from './socket';
import { staleAfter } from './staleness';
import { createStoredState, type StoredState } from './storedState';
import { createUserStorage } from './userStorage';

/** Everything that belongs to one signed-in user. Closing it leaves nothing running. */
export interface Session {
  token: string;
  api: Api;
  connection: Connection;
  socket: AppSocket;
  queries: QueryCache;
  profile: Profile;
  draft: DraftStore;
  chats: Chats;
  /** Unsent text, by the chat or form that it was typed in. */
  typedTexts: StoredState<Record<string, string | undefined>>;
  plans: PlanDrafts;
  deletion: Deletion;
  close(): void;
}

const typedFormat = { schema: z.record(z.string(), z.string().optional()), upgrades: [] };

/** Resolves once the phone's saved data is loaded. It never waits for the network. */
export async function openSession(
  { token, user }: SignedIn,
  onExpired: () => void,
): Promise<Session> {
  const closing = new AbortController();
  const closed = closing.signal;

  const storage = createUserStorage(user.id, closed);
  const connection = createConnection(closed);
  const queries = createQueryCache(storage, closed);
  const api = createApi({
    token,
    closed,
    onSettled: (name, id) => queries.refresh(...staleAfter(name, id)),
    onError(error) {
      if (error.code === 'UNAUTHORIZED') onExpired();
      else if (error.isOutage) connection.reportOutage();
    },
  });
  const profile = createProfile({ user, api, storage, closed });
  const socket = createSocket({
    token,
    closed,
    onUnreachable: connection.check,
    // Only a 401 ends a session, and this call gets one if the session is dead.
    onRefused: profile.sync,
  });
  const keptPhotos = keptPhotosOf(user.id);
  const draft = createDraft(storage, api, keptPhotos);
  const chats = createChats({ userId: user.id, api, socket, storage, keptPhotos });
  const typedTexts = createStoredState(storage, 'typed', {}, typedFormat);
  const plans = createPlanDrafts(storage);
  const deletion = createDeletion({ api, socket, storage, closed });

  await Promise.all([
    profile.state.restored,
    queries.restored,
    draft.restored,
    chats.restored,
    typedTexts.restored,
    plans.state.restored,
    deletion.restored,
  ]);
  followLiveUpdates({ socket, queries, connection, closed });
  if (user.role === 'consultant')
    eraseLostChats({ api, socket, queries, chats, typedTexts, plans });
  if (user.role === 'operator') followErasures({ api, socket, queries });
  socket.on('connect', profile.sync).on('resync', profile.sync).on('profile:changed', profile.sync);
  socket.connect();

  function close(): void {
    chats.dispose();
    closing.abort();
  }

  return {
    token,
    api,
    connection,
    socket,
    queries,
    profile,
    draft,
    chats,
    typedTexts,
    plans,
    deletion,
    close,
  };
}
