import { io, NodeWebSocket } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

import { errorBody, type Message, type Page } from '#contract';

import type { SignedInClient, TestServer } from '../../server/testing';
import { ApiError } from '../../src/store/api/ApiError';
import { createChats } from '../../src/store/chat/createChats';
import type { ChatApi, ChatSocket } from '../../src/store/chat/dependencies';
import type { UserStorage } from '../../src/store/session/userStorage';
import type { LocalFile } from '../../src/utils/device/types';

export type MemoryStorage = UserStorage & { entries: Map<string, string>; isFull: boolean };

export function memoryStorage(): MemoryStorage {
  const entries = new Map<string, string>();
  const storage: MemoryStorage = {
    entries,
    isFull: false,
    getItem: async (key) => entries.get(key) ?? null,
    removeItem: async (key) => void entries.delete(key),
    async setItem(key, value) {
      if (storage.isFull) throw new Error('The disk is full');
      entries.set(key, value);
    },
  };
  return storage;
}

/** Socket.IO's frames, as they arrive. */
export const isAck = (frame: string) => frame.startsWith('43');
export const isNewMessage = (frame: string) => frame.startsWith('42["message:new"');

export const eventually = <Value>(read: () => Value | Promise<Value>) =>
  expect.poll(read, { interval: 5, timeout: 50_000 });

interface DeviceOptions {
  storage?: MemoryStorage;
  files?: Map<string, LocalFile>;
  isOnline?: boolean;
}

export type Device = Awaited<ReturnType<typeof startDevice>>;

/** The app's own outbox and history on a real socket, over a network that the test can spoil. */
export async function startDevice(
  server: { url: string; clock: { now(): number } },
  client: SignedInClient,
  { storage = memoryStorage(), files = new Map(), isOnline = true }: DeviceOptions = {},
) {
  const network = {
    isOnline,
    /** Sees each frame from the server, and says whether it is lost. */
    loses: (_frame: string): boolean => false,
    requests: 0,
    /** Runs before each upload, and may hold it up or fail it. */
    beforeUpload: async (): Promise<void> => undefined,
  };

  class LossySocket extends NodeWebSocket {
    protected override onData(frame: string) {
      if (!network.loses(frame)) super.onData(frame);
    }
  }
  const socket: ChatSocket = io(server.url, {
    auth: { token: client.token },
    transports: [LossySocket],
    autoConnect: isOnline,
    forceNew: true,
    reconnectionDelay: 5,
    reconnectionDelayMax: 20,
  });
  socket.on('connect_error', () => socket.active || socket.connect());
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && socket.connect());

  async function request(name: keyof ChatApi, call: object) {
    network.requests += 1;
    const outcome = network.isOnline && (await client.attempt(name, call).catch(() => null));
    if (!outcome) throw new ApiError('NETWORK');
    if (outcome.status >= 400) throw new ApiError(errorBody.parse(outcome.body).code);
    return outcome.body;
  }

  const chats = createChats({
    userId: client.user.id,
    socket,
    storage,
    keptPhotos: {
      keep: async (id, file) => void files.set(id, file),
      find: async (id) => files.get(id) ?? null,
      remove: async (id) => void files.delete(id),
    },
    api: {
      async uploadPhoto() {
        await network.beforeUpload();
        return { url: await client.uploadPhoto() };
      },
      listMessages: async (call) => (await request('listMessages', call)) as Page<Message>,
      markChatRead: async (call) => void (await request('markChatRead', call)),
    },
    timing: { now: server.clock.now, ackTimeoutMs: 250, retryDelayMs: () => 10 },
  });
  await chats.restored;

  function quit() {
    chats.dispose();
    socket.disconnect();
  }
  onTestFinished(quit);

  return {
    chats,
    socket,
    storage,
    files,
    network,
    quit,
    queued: () => chats.outbox.store.getState(),
    goOffline() {
      network.isOnline = false;
      socket.disconnect();
    },
    goOnline() {
      network.isOnline = true;
      socket.connect();
    },
    /** Opens a chat as its screen does. */
    open(id: string) {
      const history = chats.historyOf(id);
      const state = () => history.store.getState();
      const rows = () =>
        chats.rowsOf(
          state().messages,
          chats.outbox.store.getState().filter(({ consultationId }) => consultationId === id),
        );
      return {
        history,
        state,
        rows,
        close: history.open(),
        texts: () => state().messages.map(({ text }) => text),
        send: (text: string) => chats.outbox.send(id, { text }),
      };
    },
  };
}

export function numbered(from: number, to: number, prefix = ''): string[] {
  return Array.from({ length: to - from + 1 }, (_, index) => `${prefix}${from + index}`);
}

/** Every message as the server has it, oldest first. */
export function storedMessages({ services }: TestServer, consultationId: string) {
  return services.db
    .selectFrom('messages')
    .selectAll()
    .where('consultationId', '=', consultationId)
    .orderBy('seq')
    .execute();
}
