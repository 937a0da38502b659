import type { ReactElement } from 'react';

import type { Consultation } from '#contract';

import { useIsWide } from '../../components/theme';
import { Button, Screen, SplitView, useToast } from '../../components/ui';
import { usePlanEdits, useUnsentPlans } from '../../store/plans/usePlans';
import { useT } from '../../utils/i18n';
import { ChatFooter } from '../shared/chat/ChatFooter';
import { ChatLoader } from '../shared/chat/ChatLoader';
import { ChatMenu, type Ending } from '../shared/chat/ChatMenu';
import { MessageList } from '../shared/chat/MessageList';
import { useAppNavigation } from '../shared/useAppNavigation';
import { PlanButtons } from './PlanButtons';
import { PlanEditor } from './planEditor/PlanEditor';
import { QueueCard } from './QueueCard';
import { useClaim } from './useClaim';

interface Props {
  id: string;
  onLeave: () => void;
}

/** At a desk the plan editor sits beside the chat. On a phone a button leads to it. */
export function ConsultantChat({ id, onLeave }: Props): ReactElement {
  const t = useT();
  const toast = useToast();
  const isWide = useIsWide();
  const { claim, pendingId } = useClaim();
  const edits = usePlanEdits(id);
  const onBack = isWide ? undefined : onLeave;

  function onEnded(ending: Ending): void {
    toast(t(`chat.${ending}.done`));
    if (ending === 'release') onLeave();
    else edits.discardAll();
  }

  function show(consultation: Consultation): ReactElement {
    const { status, customerName, topic, city } = consultation;
    if (status === 'open') {
      return (
        <Screen title={t('chat.status.open')} onBack={onBack}>
          <QueueCard consultation={consultation} isClaiming={pendingId === id} onClaim={claim} />
        </Screen>
      );
    }
    const isClaimed = status === 'claimed';
    const chat = (
      <Screen
        title={customerName ?? t('chat.title')}
        subtitle={city ? `${city} · ${topic}` : topic}
        terse={!isWide}
        fullWidth={isWide}
        onBack={onBack}
        actions={
          isClaimed && (
            <ChatMenu
              consultationId={id}
              topic={topic}
              endings={['release', 'close']}
              onEnded={onEnded}
            />
          )
        }
        header={isClaimed && !isWide && <PlanEditorButton consultationId={id} />}
        scroll={false}
        footer={<ChatFooter consultation={consultation} />}
      >
        <MessageList consultation={consultation} PlanAction={PlanButtons} />
      </Screen>
    );
    if (!isWide || !isClaimed) return chat;
    return (
      <SplitView
        narrow="detail"
        primary={chat}
        detail={<PlanEditor consultationId={id} room={consultation.room} />}
      />
    );
  }

  return (
    <ChatLoader id={id} onBack={onBack}>
      {show}
    </ChatLoader>
  );
}

function PlanEditorButton({ consultationId }: { consultationId: string }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const hasUnsent = useUnsentPlans(consultationId) !== undefined;
  return (
    <Button
      compact
      variant="tonal"
      icon="clipboard-edit-outline"
      label={t(hasUnsent ? 'plan.continue' : 'plan.write')}
      onPress={() => navigation.navigate('PlanEditor', { consultationId })}
    />
  );
}
