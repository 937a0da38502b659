import type { ReactElement } from 'react';

import { MineScreen } from '../screens/consultant/MineScreen';
import { ConsultantChatScreen, PlanEditorScreen } from '../screens/consultant/phoneScreens';
import { QueueScreen } from '../screens/consultant/QueueScreen';
import { useQueue, useUnreadMessages } from '../store/queries/consultations';
import type { RolePaths } from './links';
import { Stack, Tab } from './navigators';
import { RoleStack } from './RoleStack';
import { RoleTabs } from './RoleTabs';

const paths: RolePaths = {
  tabs: { Queue: '', Mine: 'mine/:id?' },
  screens: { Chat: 'chats/:id', PlanEditor: 'chats/:consultationId/plan' },
};

function ConsultantTabs(): ReactElement {
  const waiting = useQueue().data?.length;
  const unread = useUnreadMessages();
  return (
    <RoleTabs>
      <Tab.Screen name="Queue" component={QueueScreen} options={{ tabBarBadge: waiting }} />
      <Tab.Screen name="Mine" component={MineScreen} options={{ tabBarBadge: unread }} />
    </RoleTabs>
  );
}

export function ConsultantNavigator(): ReactElement {
  return (
    <RoleStack paths={paths} tabs={ConsultantTabs}>
      <Stack.Screen name="Chat" component={ConsultantChatScreen} />
      <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
    </RoleStack>
  );
}
