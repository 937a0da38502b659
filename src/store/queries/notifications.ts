import type { Badges, Notification, ReadNotifications } from '#contract';

import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type Command,
  type PagedQuery,
  type Query,
} from './useApi';

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery('listNotifications', {});
}

/** The counts on the bell and the tabs. */
export function useBadges(): Query<Badges> {
  return useApiQuery('getBadges', {});
}

export function useMarkNotificationsRead(): Command<ReadNotifications> {
  return useCommand(({ api }, body) => api.markNotificationsRead({ body }));
}
