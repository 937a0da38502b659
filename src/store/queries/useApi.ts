import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { limits, type EndpointName, type InputOf, type Page, type ResponseOf } from '#contract';

import type { ApiError } from '../api/ApiError';
import type { Api, ApiRequest } from '../api/client';
import type { Session } from '../session/openSession';
import { joinedLength, type Pages } from '../session/pages';
import type { QueryKey } from '../session/queryCache';
import { useSession } from '../session/useSession';

export type Query<Data> = UseQueryResult<Data, ApiError>;
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[], ApiError>;
export type Command<Input = void, Result = unknown> = UseMutationResult<Result, ApiError, Input>;

type ListName = {
  [Name in EndpointName]: ResponseOf<Name> extends Page<unknown> ? Name : never;
}[EndpointName];
type ItemOf<Name extends ListName> = ResponseOf<Name> extends Page<infer Item> ? Item : never;

interface QueryOptions {
  enabled?: boolean;
  /** 0 for an answer that must not be shown again from the cache. */
  gcTime?: number;
}

interface Trim<Name extends ListName> {
  /** Asks for less of each row. The rows are the same, so it is no part of the query's key. */
  trim?: Partial<InputOf<Name, 'query'>>;
}

/** What another query already knows, to show until this one is answered. */
type Seed<Data> = Pick<UseQueryOptions<Data>, 'initialData' | 'initialDataUpdatedAt'>;

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  request: ApiRequest<Name>,
  options?: QueryOptions & Seed<ResponseOf<Name>>,
): Query<ResponseOf<Name>> {
  const { api } = useSession();
  return useQuery({
    queryKey: [name, request],
    queryFn: ({ signal }) => api[name](request, { signal }),
    ...options,
  });
}

function fetchPage<Name extends ListName>(
  api: Api,
  name: Name,
  request: ApiRequest<Name>,
  paging: { cursor?: string; limit?: number },
  signal: AbortSignal,
): Promise<Page<ItemOf<Name>>> {
  const { query } = request as { query?: object };
  const page: Promise<unknown> = api[name](
    { ...request, query: { ...query, ...paging } },
    { signal },
  );
  return page as Promise<Page<ItemOf<Name>>>;
}

const firstPage: { cursor?: string; index: number } = { index: 0 };

export function pagedKey<Name extends ListName>(name: Name, request: ApiRequest<Name>): QueryKey {
  return [name, request, 'paged'];
}

/** A list as it is once its first page has come. */
export function onePage<Item>(page: Page<Item>): Pages<Item> {
  return { pages: [page], pageParams: [firstPage] };
}

function allItems<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** A list that loads page by page. While a new search or filter loads, the old rows stay. */
export function usePagedQuery<Name extends ListName>(
  name: Name,
  request: ApiRequest<Name>,
  { trim, ...options }: QueryOptions & Trim<Name> = {},
): PagedQuery<ItemOf<Name>> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: pagedKey(name, request),
    queryFn({ client, queryKey, pageParam: { cursor, index }, signal }) {
      const limit = joinedLength(client.getQueryData(queryKey), index);
      return fetchPage(api, name, request, { ...trim, cursor, limit }, signal);
    },
    initialPageParam: firstPage,
    getNextPageParam: ({ nextCursor }, pages) =>
      nextCursor === null ? null : { cursor: nextCursor, index: pages.length },
    select: allItems,
    placeholderData: keepPreviousData,
    ...options,
  });
}

export function wholeListKey<Name extends ListName>(
  name: Name,
  request: ApiRequest<Name>,
): QueryKey {
  return [name, request, 'whole'];
}

export function wholeListQuery<Name extends ListName>(
  api: Api,
  name: Name,
  request: ApiRequest<Name>,
): { queryKey: QueryKey; queryFn: (context: { signal: AbortSignal }) => Promise<ItemOf<Name>[]> } {
  return {
    queryKey: wholeListKey(name, request),
    async queryFn({ signal }) {
      const items: ItemOf<Name>[] = [];
      let cursor: string | undefined;
      do {
        const page = await fetchPage(
          api,
          name,
          request,
          { cursor, limit: limits.pageSize },
          signal,
        );
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return items;
    },
  };
}

/** A short list that a screen needs whole, such as the trades or the served cities. */
export function useWholeList<Name extends ListName>(
  name: Name,
  request: ApiRequest<Name>,
  options?: QueryOptions & { select?: (items: ItemOf<Name>[]) => ItemOf<Name>[] },
): Query<ItemOf<Name>[]> {
  return useQuery({ ...wholeListQuery(useSession().api, name, request), ...options });
}

/** Gives a function that empties the cache and fetches what is on screen again. */
export function useForgetAnswers(): () => void {
  const client = useQueryClient();
  return () => void client.resetQueries();
}

/** A change on the server. `staleness.ts` says what each call makes stale. */
export function useCommand<Input = void, Result = unknown>(
  run: (session: Session, input: Input) => Promise<Result>,
): Command<Input, Result> {
  const session = useSession();
  return useMutation({
    mutationFn: (input) => run(session, input),
  });
}
