import type { ReactElement } from 'react';

import { AddressesScreen } from '../screens/customer/address/AddressesScreen';
import { AddMaterialsScreen } from '../screens/customer/book/AddMaterialsScreen';
import { BookJobScreen } from '../screens/customer/book/BookJobScreen';
import { PremiumServicesScreen } from '../screens/customer/book/PremiumServicesScreen';
import { ReviewScreen } from '../screens/customer/book/ReviewScreen';
import { ConsultScreen } from '../screens/customer/consult/ConsultScreen';
import { CustomerChatScreen } from '../screens/customer/consult/CustomerChatScreen';
import { NewConsultationScreen } from '../screens/customer/consult/NewConsultationScreen';
import { DeleteAccountScreen } from '../screens/customer/DeleteAccountScreen';
import { HomeScreen } from '../screens/customer/home/HomeScreen';
import { OrderScreen } from '../screens/customer/orders/OrderScreen';
import { OrdersScreen } from '../screens/customer/orders/OrdersScreen';
import { useUnreadMessages } from '../store/queries/consultations';
import type { RolePaths } from './links';
import { Stack, Tab } from './navigators';
import { RoleStack } from './RoleStack';
import { RoleTabs } from './RoleTabs';

const paths: RolePaths = {
  tabs: { Home: '', Orders: 'orders', Consult: 'consult' },
  screens: {
    BookJob: 'book',
    AddMaterials: 'book/materials',
    PremiumServices: 'book/premium',
    Review: 'book/review',
    Order: 'orders/:id',
    Addresses: 'addresses',
    DeleteAccount: 'delete-account',
    NewConsultation: 'consult/new',
    Chat: 'chats/:id',
  },
};

function CustomerTabs(): ReactElement {
  const unread = useUnreadMessages();
  return (
    <RoleTabs>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Consult" component={ConsultScreen} options={{ tabBarBadge: unread }} />
    </RoleTabs>
  );
}

export function CustomerNavigator(): ReactElement {
  return (
    <RoleStack paths={paths} tabs={CustomerTabs}>
      <Stack.Screen name="BookJob" component={BookJobScreen} />
      <Stack.Screen name="AddMaterials" component={AddMaterialsScreen} />
      <Stack.Screen name="PremiumServices" component={PremiumServicesScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Order" component={OrderScreen} />
      <Stack.Screen name="Addresses" component={AddressesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="NewConsultation" component={NewConsultationScreen} />
      <Stack.Screen name="Chat" component={CustomerChatScreen} />
    </RoleStack>
  );
}
