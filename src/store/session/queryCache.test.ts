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
