import { AppState } from 'react-native';

import type { LiveEvents } from '#contract';

import type { Connection } from './connection';
import { watchMidnight } from './midnight';
import type { QueryCache } from './queryCache';
import type { AppSocket } from './socket';
import { staleAfter, staleAfterSilence } from './staleness';

interface Parts {
  socket: AppSocket;
  queries: QueryCache;
  connection: Connection;
  closed: AbortSignal;
}

/** Keeps open screens current without polling. */
export function followLiveUpdates({ socket, queries, connection, closed }: Parts): void {
  const { refresh, refreshAll } = queries;

  socket.onAny((event: keyof LiveEvents, about?: { id?: string }) =>
    refresh(...staleAfter(event, about?.id)),
  );
  const stopWatchingMidnight = watchMidnight(() => refresh(...staleAfter('midnight')));

  // The server buffers nothing, so whatever happened while the socket was away must be fetched.
  socket.once('connect', () => socket.on('connect', refreshAll));
  socket.once('quiet', ({ forMs }) => {
    // The session has only just begun, so nothing else has had time to go out of date.
    if (forMs < queries.oldestReadMs()) refresh(...staleAfterSilence());
  });
  socket.on('resync', refreshAll);

  // A dead socket can take 45 seconds to notice by itself.
  const stopFollowingConnection = connection.state.subscribe(({ isOffline }, before) => {
    if (isOffline || !before.isOffline) return;
    refreshAll();
    socket.disconnect().connect();
  });

  const foreground = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    connection.check();
    // Dates move on while the app sleeps, and with them what may be done.
    refreshAll();
  });

  closed.addEventListener('abort', () => {
    stopWatchingMidnight();
    stopFollowingConnection();
    foreground.remove();
  });
}
