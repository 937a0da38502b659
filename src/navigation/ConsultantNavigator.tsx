import type { ReactElement } from 'react';

import { Badge } from '../components/ui';
import { MineScreen } from '../screens/consultant/MineScreen';
import { ConsultantChatScreen, PlanEditorScreen } from '../screens/consultant/phoneScreens';
import { QueueScreen } from '../screens/consultant/QueueScreen';
import { useBadges } from '../store/queries/notifications';
import type { RolePaths } from './links';
import { Stack } from './navigators';
import { RoleStack } from './RoleStack';
import { profileTab, UnreadCount, type TabItem } from './tabs';

const paths: RolePaths = {
  tabs: { Queue: '', Mine: 'mine/:id?' },
  screens: { Chat: 'chats/:id', PlanEditor: 'chats/:consultationId/plan' },
};

function WaitingCount(): ReactElement {
  return <Badge count={useBadges().data?.queuedChats ?? 0} />;
}

const tabs: TabItem[] = [
  { name: 'Queue', icon: 'inbox-arrow-down-outline', component: QueueScreen, Count: WaitingCount },
  { name: 'Mine', icon: 'forum-outline', component: MineScreen, Count: UnreadCount },
  profileTab,
];

export function ConsultantNavigator(): ReactElement {
  return (
    <RoleStack paths={paths} tabs={tabs}>
      <Stack.Screen name="Chat" component={ConsultantChatScreen} />
      <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
    </RoleStack>
  );
}
