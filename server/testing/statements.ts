import { AsyncLocalStorage } from 'node:async_hooks';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { DefaultQueryExecutor } from 'kysely';
import { vi } from 'vitest';

const requestStart = 'http.server.request.start';

/** Makes the call, and gives the SQL that answering it took. What the server's timers run meanwhile is left out. */
export async function withStatements<Answer>(
  call: () => Promise<Answer>,
): Promise<{ answer: Answer; statements: string[] }> {
  const statements: string[] = [];
  const ofRequest = new AsyncLocalStorage<string[]>();
  const follow = (): void => ofRequest.enterWith(statements);

  const { executeQuery } = DefaultQueryExecutor.prototype;
  const spy = vi.spyOn(DefaultQueryExecutor.prototype, 'executeQuery').mockImplementation(function (
    this: DefaultQueryExecutor,
    query,
    ...rest
  ) {
    ofRequest.getStore()?.push(query.sql);
    return executeQuery.call(this, query, ...rest);
  });
  subscribe(requestStart, follow);
  try {
    return { answer: await call(), statements };
  } finally {
    unsubscribe(requestStart, follow);
    spy.mockRestore();
    ofRequest.disable();
  }
}
