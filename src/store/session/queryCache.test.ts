import { QueryObserver } from '@tanstack/react-query';

import { createQueryCache } from './queryCache';
import { createUserStorage } from './userStorage';

test('a read that set off before a write never takes the place of its answer', async () => {
  const session = new AbortController();
  const queries = createQueryCache(createUserStorage('sari', session.signal), session.signal);
  const queryKey = ['getBooking', { params: { id: 'order' } }] as const;
  queries.client.setQueryData(queryKey, { version: 1 });

  let arrive = (_: object) => {};
  const queryFn = () => new Promise((resolve) => (arrive = resolve));
  const read = queries.client.prefetchQuery({ queryKey, queryFn, staleTime: 0 });
  queries.show(queryKey, () => ({ version: 2 }));
  arrive({ version: 1 });
  await read;

  expect(queries.client.getQueryData(queryKey)).toEqual({ version: 2 });
  session.abort();
});

test('a burst of changes costs one read, and none that began after it is repeated', async () => {
  jest.useFakeTimers();
  const session = new AbortController();
  const queries = createQueryCache(createUserStorage('sari', session.signal), session.signal);
  const queryKey = ['getBooking', { params: { id: 'order' } }] as const;
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 500, {})));
  const open = () => new QueryObserver(queries.client, { queryKey, queryFn }).subscribe(() => {});
  async function readsAfter(act: () => unknown): Promise<number> {
    queryFn.mockClear();
    act();
    await jest.advanceTimersByTimeAsync(1_000);
    return queryFn.mock.calls.length;
  }
  const change = () => queries.refresh('getBooking', queryKey);

  let close = () => {};
  expect(await readsAfter(() => [change(), (close = open())])).toBe(1);
  expect(await readsAfter(change)).toBe(1);
  close();
  // A read that began before the last change may not show it.
  expect(await readsAfter(() => [change(), (close = open()), change()])).toBe(2);
  close();
  // Nor may a write's answer, which drops the read.
  const show = () => queries.show(queryKey, () => ({}));
  expect(await readsAfter(() => [change(), open(), show()])).toBe(2);
  session.abort();
  jest.useRealTimers();
});

test('a command gets its read although a change drops it on the way', async () => {
  jest.useFakeTimers();
  const session = new AbortController();
  const queries = createQueryCache(createUserStorage('sari', session.signal), session.signal);
  let version = 0;
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 500, ++version));

  const answer = queries.read({ queryKey: ['listPackages', {}], queryFn });
  queries.refresh('listPackages');
  await jest.advanceTimersByTimeAsync(2_000);
  expect(await answer).toBe(2);
  session.abort();
  jest.useRealTimers();
});
