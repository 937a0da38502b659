import type { ReactElement } from 'react';

import { Badge } from '../components/ui';
import { AddMaterialsScreen } from '../screens/customer/book/AddMaterialsScreen';
import { BookJobScreen } from '../screens/customer/book/BookJobScreen';
import { PremiumServicesScreen } from '../screens/customer/book/PremiumServicesScreen';
import { ReviewScreen } from '../screens/customer/book/ReviewScreen';
import { BoardScreen } from '../screens/operator/board/BoardScreen';
import { OrderScreen } from '../screens/operator/board/OrderScreen';
import { BusinessScreen } from '../screens/operator/business/BusinessScreen';
import { CitiesScreen } from '../screens/operator/business/CitiesScreen';
import { CustomersScreen } from '../screens/operator/business/customers/CustomersScreen';
import { StaffScreen } from '../screens/operator/business/StaffScreen';
import { CatalogueScreen } from '../screens/operator/catalogue/CatalogueScreen';
import { PriceListScreen } from '../screens/operator/catalogue/priceList/PriceListScreen';
import { DeliveriesScreen } from '../screens/operator/deliveries/DeliveriesScreen';
import { DaysWorkedScreen } from '../screens/operator/workers/DaysWorkedScreen';
import { WorkerScreen } from '../screens/operator/workers/WorkerScreen';
import { NewOrderScreen } from '../screens/operator/newOrder/NewOrderScreen';
import { ScheduleScreen } from '../screens/operator/schedule/ScheduleScreen';
import { useBookingCounts } from '../store/queries/board';
import type { RolePaths } from './links';
import { Stack } from './navigators';
import { RoleStack } from './RoleStack';
import { profileTab, type TabItem } from './tabs';

const paths: RolePaths = {
  tabs: { Board: '', Schedule: 'schedule', Catalogue: 'catalogue', Business: 'business' },
  screens: {
    Order: 'orders/:id',
    NewOrder: 'new-order',
    BookJob: 'new-order/job',
    AddMaterials: 'new-order/materials',
    PremiumServices: 'new-order/premium',
    Review: 'new-order/review',
    Deliveries: 'schedule/deliveries',
    PriceList: 'catalogue/import',
    Worker: 'workers/:id',
    DaysWorked: 'days-worked',
    Cities: 'business/cities',
    Staff: 'business/staff',
    Customers: 'business/customers',
  },
};

function TaskCount(): ReactElement {
  return <Badge count={useBookingCounts().data?.needsAction ?? 0} />;
}

const tabs: TabItem[] = [
  {
    name: 'Board',
    icon: 'clipboard-list-outline',
    component: BoardScreen,
    opens: ['NewOrder', 'BookJob', 'AddMaterials', 'PremiumServices', 'Review'],
    Count: TaskCount,
  },
  {
    name: 'Schedule',
    icon: 'calendar-account-outline',
    component: ScheduleScreen,
    opens: ['Deliveries', 'Worker', 'DaysWorked'],
  },
  {
    name: 'Catalogue',
    icon: 'package-variant-closed',
    component: CatalogueScreen,
    opens: ['PriceList'],
  },
  {
    name: 'Business',
    icon: 'storefront-outline',
    component: BusinessScreen,
    opens: ['Cities', 'Staff', 'Customers'],
  },
  profileTab,
];

export function OperatorNavigator(): ReactElement {
  return (
    <RoleStack paths={paths} tabs={tabs}>
      <Stack.Screen name="Order" component={OrderScreen} />
      <Stack.Screen name="Deliveries" component={DeliveriesScreen} />
      <Stack.Screen name="NewOrder" component={NewOrderScreen} />
      <Stack.Screen name="BookJob" component={BookJobScreen} />
      <Stack.Screen name="AddMaterials" component={AddMaterialsScreen} />
      <Stack.Screen name="PremiumServices" component={PremiumServicesScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="PriceList" component={PriceListScreen} />
      <Stack.Screen name="Worker" component={WorkerScreen} />
      <Stack.Screen name="DaysWorked" component={DaysWorkedScreen} />
      <Stack.Screen name="Cities" component={CitiesScreen} />
      <Stack.Screen name="Staff" component={StaffScreen} />
      <Stack.Screen name="Customers" component={CustomersScreen} />
    </RoleStack>
  );
}
