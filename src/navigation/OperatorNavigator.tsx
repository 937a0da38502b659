import type { ReactElement } from 'react';

import { BoardScreen } from '../screens/operator/board/BoardScreen';
import { taskTotal } from '../screens/operator/board/filters';
import { OrderScreen } from '../screens/operator/board/OrderScreen';
import { useBookingCounts } from '../store/queries/board';
import type { RolePaths } from './links';
import { Stack, Tab } from './navigators';
import { RoleStack } from './RoleStack';
import { RoleTabs } from './RoleTabs';

const paths: RolePaths = {
  tabs: { Board: '' },
  screens: { Order: 'orders/:id' },
};

function OperatorTabs(): ReactElement {
  const { data: counts } = useBookingCounts();
  const tabBarBadge = (counts && taskTotal(counts)) || undefined;
  return (
    <RoleTabs>
      <Tab.Screen name="Board" component={BoardScreen} options={{ tabBarBadge }} />
    </RoleTabs>
  );
}

export function OperatorNavigator(): ReactElement {
  return (
    <RoleStack paths={paths} tabs={OperatorTabs}>
      <Stack.Screen name="Order" component={OrderScreen} />
    </RoleStack>
  );
}
