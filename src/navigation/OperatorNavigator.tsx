import type { ReactElement } from 'react';

import { BoardScreen } from '../screens/operator/board/BoardScreen';
import { taskTotal } from '../screens/operator/board/filters';
import { OrderScreen } from '../screens/operator/board/OrderScreen';
import { BusinessScreen } from '../screens/operator/business/BusinessScreen';
import { CitiesScreen } from '../screens/operator/business/CitiesScreen';
import { StaffScreen } from '../screens/operator/business/StaffScreen';
import { CatalogueScreen } from '../screens/operator/catalogue/CatalogueScreen';
import { PriceListScreen } from '../screens/operator/catalogue/priceList/PriceListScreen';
import { useBookingCounts } from '../store/queries/board';
import type { RolePaths } from './links';
import { Stack, Tab } from './navigators';
import { RoleStack } from './RoleStack';
import { RoleTabs } from './RoleTabs';

const paths: RolePaths = {
  tabs: { Board: '', Catalogue: 'catalogue', Business: 'business' },
  screens: {
    Order: 'orders/:id',
    PriceList: 'catalogue/import',
    Cities: 'business/cities',
    Staff: 'business/staff',
  },
};

function OperatorTabs(): ReactElement {
  const { data: counts } = useBookingCounts();
  const tabBarBadge = (counts && taskTotal(counts)) || undefined;
  return (
    <RoleTabs>
      <Tab.Screen name="Board" component={BoardScreen} options={{ tabBarBadge }} />
      <Tab.Screen name="Catalogue" component={CatalogueScreen} />
      <Tab.Screen name="Business" component={BusinessScreen} />
    </RoleTabs>
  );
}

export function OperatorNavigator(): ReactElement {
  return (
    <RoleStack paths={paths} tabs={OperatorTabs}>
      <Stack.Screen name="Order" component={OrderScreen} />
      <Stack.Screen name="PriceList" component={PriceListScreen} />
      <Stack.Screen name="Cities" component={CitiesScreen} />
      <Stack.Screen name="Staff" component={StaffScreen} />
    </RoleStack>
  );
}
