import { useCallback, type ReactElement } from 'react';

import { ConsultationRow } from '../../../components/chat/ConsultationRow';
import { ActionBar, EmptyState, PagedList, Screen } from '../../../components/ui';
import { useConsultations } from '../../../store/queries/consultations';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

export function ConsultScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const consultations = useConsultations();
  const open = useCallback((id: string) => navigation.navigate('Chat', { id }), [navigation]);
  return (
    <Screen
      title={t('navigation.Consult')}
      subtitle={t('chat.consult.subtitle')}
      scroll={false}
      footer={
        <ActionBar
          tone="trust"
          icon="plus"
          label={t('chat.new.title')}
          onPress={() => navigation.navigate('NewConsultation')}
        />
      }
    >
      <PagedList
        divided
        query={consultations}
        renderItem={({ item }) => (
          <ConsultationRow consultation={item} viewer="customer" onOpen={open} />
        )}
        empty={
          <EmptyState
            icon="forum-outline"
            tone="trust"
            title={t('chat.consult.emptyTitle')}
            message={t('chat.consult.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
