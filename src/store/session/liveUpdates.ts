import { AppState } from 'react-native';

import type { EndpointName } from '#contract';

import type { Connection } from './connection';
import type { QueryCache } from './queryCache';
import type { AppSocket } from './socket';

interface Parts {
  socket: AppSocket;
  queries: QueryCache;
  connection: Connection;
  closed: AbortSignal;
}

/** Everything that the events below refresh. */
const followed: EndpointName[] = [
  'listBookings',
  'countBookings',
  'listCrewOptions',
  'getBooking',
  'listConsultations',
  'getConsultation',
  'listNotifications',
  'getSettings',
];

/** Keeps open screens current without polling. */
export function followLiveUpdates({ socket, queries, connection, closed }: Parts): void {
  const { refresh, refreshAll } = queries;

  function refreshConsultation({ id }: { id: string }): void {
    refresh('listConsultations', ['getConsultation', { params: { id } }]);
  }

  socket.on('booking:changed', ({ id }) => {
    refresh('listBookings', 'countBookings', 'listCrewOptions', ['getBooking', { params: { id } }]);
  });
  socket.on('consultation:changed', refreshConsultation);
  socket.on('consultation:claimed', refreshConsultation);
  socket.on('notification:new', ({ kind }) => {
    refresh('listNotifications');
    if (kind === 'business') refresh('getSettings');
  });

  // The server buffers nothing, so whatever happened while the socket was away must be fetched.
  socket.once('connect', () => {
    // The session has only just begun, so nothing else has had time to go out of date.
    queries.refreshNow(...followed);
    socket.on('connect', refreshAll);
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
    stopFollowingConnection();
    foreground.remove();
  });
}
