import type { ReactElement } from 'react';

import type { Consultation } from '#contract';

import { useHasLargeText } from '../../../components/theme';
import { Notice, Screen } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { ChatFooter } from '../../shared/chat/ChatFooter';
import { ChatLoader } from '../../shared/chat/ChatLoader';
import { ChatMenu } from '../../shared/chat/ChatMenu';
import { MessageList } from '../../shared/chat/MessageList';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { BookPlanButton } from './BookPlanButton';

export function CustomerChatScreen({ route: { params } }: ScreenProps<'Chat'>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ChatLoader key={params.id} id={params.id} onBack={navigation.goBack}>
      {(consultation) => <CustomerChat consultation={consultation} />}
    </ChatLoader>
  );
}

function CustomerChat({ consultation }: { consultation: Consultation }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { id, topic, status, consultantName } = consultation;
  return (
    <Screen
      title={consultantName ?? t(hasLargeText ? 'chat.title' : 'chat.freeConsultation')}
      subtitle={topic}
      terse
      onBack={navigation.goBack}
      actions={
        status !== 'closed' && <ChatMenu consultationId={id} topic={topic} endings={['close']} />
      }
      header={
        status === 'open' && (
          <Notice
            icon="clock-outline"
            message={t(hasLargeText ? 'chat.status.open' : 'chat.unclaimed')}
          />
        )
      }
      scroll={false}
      footer={
        <ChatFooter
          consultation={consultation}
          afterClosing={{
            label: t('chat.new.title'),
            tone: 'trust',
            onPress: () => navigation.navigate('NewConsultation'),
          }}
        />
      }
    >
      <MessageList consultation={consultation} PlanAction={BookPlanButton} />
    </Screen>
  );
}
