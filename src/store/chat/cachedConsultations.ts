import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import type { Consultation, Notification, Plan } from '#contract';

import type { Pages } from '../session/pages';
import type { QueryKey } from '../session/queryCache';

type Listed = Consultation | Notification;

const mine = ['listConsultations', { query: { scope: 'mine' } }];
const queue = ['listConsultations', { query: { scope: 'queue' } }];
const notifications = ['listNotifications'];

export const consultationKey = (id: string): QueryKey => ['getConsultation', { params: { id } }];

const chatOf = (item: Listed): string | null =>
  'consultationId' in item ? item.consultationId : item.id;

function itemsOf<Item>(client: QueryClient, queryKey: unknown[]): Item[] {
  return client
    .getQueriesData<Pages<Item>>({ queryKey })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? []);
}

export function findListed(client: QueryClient, id: string): Consultation | undefined {
  return itemsOf<Consultation>(client, mine).find((listed) => listed.id === id);
}

function cachedPlans(client: QueryClient): Plan[] {
  return client.getQueriesData<Plan>({ queryKey: ['getPlan'] }).flatMap(([, plan]) => plan ?? []);
}

/** The chats that any cached answer names or quotes, the queue aside. */
export function cachedConsultationIds(client: QueryClient): string[] {
  const opened = client.getQueriesData<Consultation>({ queryKey: ['getConsultation'] });
  return [
    ...cachedPlans(client).map(({ consultationId }) => consultationId),
    ...opened.flatMap(([, consultation]) => consultation?.id ?? []),
    ...[mine, notifications]
      .flatMap((queryKey) => itemsOf<Listed>(client, queryKey))
      .flatMap((item) => chatOf(item) ?? []),
  ];
}

function dropItems(client: QueryClient, lists: QueryFilters, lostIds: readonly string[]): void {
  const isKept = (item: Listed): boolean => !lostIds.includes(chatOf(item) ?? '');
  client.setQueriesData<Pages<Listed>>(
    lists,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.filter(isKept) })),
      },
  );
  void client.invalidateQueries(lists);
}

export function dropFromCache(client: QueryClient, lostIds: readonly string[]): void {
  // These two rightly name chats that are not hers. On screen, they are being fetched again.
  client.removeQueries({ queryKey: queue, type: 'inactive' });
  if (lostIds.length === 0) return;
  dropItems(client, { queryKey: notifications, type: 'inactive' }, lostIds);

  dropItems(client, { queryKey: mine }, lostIds);
  for (const { id, consultationId } of cachedPlans(client)) {
    if (lostIds.includes(consultationId))
      client.removeQueries({ queryKey: ['getPlan', { params: { id } }] });
  }
  for (const queryKey of lostIds.map(consultationKey)) {
    client.removeQueries({ queryKey, type: 'inactive' });
    // A reset would bring back the row of the list that it started from.
    client.getQueryCache().find({ queryKey })?.setState({ data: undefined, status: 'pending' });
    void client.invalidateQueries({ queryKey });
  }
}
