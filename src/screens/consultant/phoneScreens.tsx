import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { useIsWide } from '../../components/theme';
import { ChatLoader } from '../shared/chat/ChatLoader';
import { useAppNavigation, type ScreenProps } from '../shared/useAppNavigation';
import { ConsultantChat } from './ConsultantChat';
import { PlanEditor } from './planEditor/PlanEditor';
import { useOpenChat } from './useOpenChat';

/** At a desk both screens are panes of Mine, so a link or a notification for either leads there. */
function useMovesToDesk(consultationId: string): boolean {
  const isWide = useIsWide();
  const open = useOpenChat();
  useFocusEffect(
    useCallback(() => {
      if (isWide) open(consultationId);
    }, [isWide, open, consultationId]),
  );
  return isWide;
}

export function ConsultantChatScreen({ route }: ScreenProps<'Chat'>): ReactElement | null {
  const { goBack } = useAppNavigation();
  const { id } = route.params;
  return useMovesToDesk(id) ? null : <ConsultantChat key={id} id={id} onLeave={goBack} />;
}

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>): ReactElement | null {
  const navigation = useAppNavigation();
  const { consultationId: id } = route.params;
  if (useMovesToDesk(id)) return null;
  const leave = (): void => navigation.popTo('Chat', { id });
  return (
    <ChatLoader id={id} onBack={leave}>
      {({ status, room }) =>
        // Released or closed meanwhile: the chat says which.
        status === 'claimed' ? (
          <PlanEditor consultationId={id} room={room} onLeave={leave} />
        ) : (
          <ConsultantChat id={id} onLeave={leave} />
        )
      }
    </ChatLoader>
  );
}
