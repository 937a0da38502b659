import type { ReactElement } from 'react';

import { EmptyState, PagedList, Screen } from '../../components/ui';
import { useQueue } from '../../store/queries/consultations';
import { useT } from '../../utils/i18n';
import { NotificationsButton } from '../shared/NotificationsButton';
import { QueueCard } from './QueueCard';
import { useClaim } from './useClaim';
import { useOpenChat } from './useOpenChat';

export function QueueScreen(): ReactElement {
  const t = useT();
  const queue = useQueue();
  const { claim, pendingId } = useClaim(useOpenChat());
  return (
    <Screen
      title={t('navigation.Queue')}
      subtitle={t('chat.queue.subtitle')}
      actions={<NotificationsButton />}
      scroll={false}
    >
      <PagedList
        query={queue}
        renderItem={({ item }) => (
          <QueueCard consultation={item} isClaiming={item.id === pendingId} onClaim={claim} />
        )}
        empty={
          <EmptyState
            icon="inbox-outline"
            tone="trust"
            title={t('chat.queue.emptyTitle')}
            message={t('chat.queue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
