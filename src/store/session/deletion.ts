import * as z from 'zod';

import type { InputOf } from '#contract';

import { ApiError } from '../api/ApiError';
import type { Api } from '../api/client';
import type { AppSocket } from './socket';
import { createStoredState } from './storedState';
import type { UserStorage } from './userStorage';

/** A deleted account answers like an ended session, so only this phone can tell the two apart. */
export interface Deletion {
  restored: Promise<void>;
  /** Resolves once the account is gone. */
  send(body: InputOf<'deleteMe', 'body'>): Promise<void>;
  /** She asked, no answer came, and the session has not been seen alive since. */
  isUnanswered(): boolean;
}

interface Dependencies {
  api: Api;
  socket: AppSocket;
  storage: UserStorage;
  closed: AbortSignal;
}

const format = { schema: z.object({ isAsked: z.boolean() }), upgrades: [] };

export function createDeletion({ api, socket, storage, closed }: Dependencies): Deletion {
  const state = createStoredState(storage, 'deletion', { isAsked: false }, format);
  let isSending = false;
  const isUnanswered = (): boolean => state.getState().isAsked && !isSending;

  socket.on('connect', () => {
    if (isUnanswered()) state.setState({ isAsked: false });
  });

  async function send(body: InputOf<'deleteMe', 'body'>): Promise<void> {
    const isRepeat = isUnanswered();
    isSending = true;
    state.setState({ isAsked: true });
    try {
      await api.deleteMe({ body });
    } catch (error) {
      const isLost = error instanceof ApiError && error.isOutage;
      if (closed.aborted && (isLost || isRepeat)) return;
      state.setState({ isAsked: isLost });
      throw error;
    } finally {
      isSending = false;
    }
  }

  return { restored: state.restored, send, isUnanswered };
}
