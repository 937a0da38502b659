import { expect, it } from 'vitest';

import { serverForTest } from '../testing';
import { transact, type Tx } from './transact';

async function scene() {
  const server = await serverForTest();
  const { user, call, connect } = await server.signIn('customer', { name: 'Before' });
  const socket = await connect();
  async function rename(tx: Tx) {
    await tx.db.updateTable('users').set({ name: 'After' }).execute();
    tx.emit({ userIds: [user.id] }, 'booking:changed', { id: 'a' });
  }
  async function outcome() {
    await socket.catchUp();
    return { name: (await call('getMe')).name, events: socket.received('booking:changed').length };
  }
  return { services: server.services, rename, outcome };
}

it('emits after a commit, which stands even if a later step fails', async () => {
  const { services, rename, outcome } = await scene();
  await transact(services, async (tx) => {
    tx.afterCommit(() => Promise.reject(new Error('Too late to matter')));
    await rename(tx);
  });
  expect(await outcome()).toEqual({ name: 'After', events: 1 });
});

it('leaves no write and no event after a rollback, those of joined work included', async () => {
  const { services, rename, outcome } = await scene();
  const failing = transact(services, async (tx) => {
    await transact(tx, rename);
    throw new Error('Forced');
  });
  await expect(failing).rejects.toThrow('Forced');
  expect(await outcome()).toEqual({ name: 'Before', events: 0 });
});
