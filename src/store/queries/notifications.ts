import type { Notification } from '#contract';

import { useCommand, usePagedQuery, type Command, type PagedQuery } from './useApi';

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery('listNotifications', {});
}

export function useMarkNotificationsRead(): Command {
  return useCommand(({ api }) => api.markNotificationsRead({}));
}
