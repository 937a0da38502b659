import type { ReactElement } from 'react';

import { ConsultationRow } from '../../components/chat/ConsultationRow';
import { EmptyState, PagedList, Screen } from '../../components/ui';
import { useConsultations } from '../../store/queries/consultations';
import { useT } from '../../utils/i18n';
import { useAppNavigation } from '../shared/useAppNavigation';

interface Props {
  openId?: string;
  onOpen: (id: string) => void;
}

export function MyChats({ openId, onOpen }: Props): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const chats = useConsultations();
  return (
    <Screen title={t('navigation.Mine')} scroll={false}>
      <PagedList
        divided
        query={chats}
        renderItem={({ item }) => (
          <ConsultationRow
            consultation={item}
            viewer="consultant"
            selected={item.id === openId}
            onOpen={onOpen}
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
