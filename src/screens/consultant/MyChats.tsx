import type { ReactElement } from 'react';

import { ConsultationRow } from '../../components/chat/ConsultationRow';
import { EmptyState, PagedList, Screen } from '../../components/ui';
import { useConsultations } from '../../store/queries/consultations';
import { useT } from '../../utils/i18n';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useOpenChat } from './useOpenChat';

export function MyChats({ openId }: { openId?: string }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const open = useOpenChat();
  return (
    <Screen title={t('navigation.Mine')} scroll={false}>
      <PagedList
        divided
        query={useConsultations()}
        renderItem={({ item }) => (
          <ConsultationRow
            consultation={item}
            viewer="consultant"
            selected={item.id === openId}
            onOpen={open}
          />
        )}
        empty={
          <EmptyState
            icon="forum-outline"
            tone="trust"
            title={t('chat.mine.emptyTitle')}
            message={t('chat.mine.emptyMessage')}
            action={{
              label: t('chat.mine.toQueue'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Queue' }),
            }}
          />
        }
      />
    </Screen>
  );
}
