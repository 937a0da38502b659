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
import type { RolePaths } from './links';
import { Stack } from './navigators';
import { RoleStack } from './RoleStack';
import { profileTab, UnreadCount, type TabItem } from './tabs';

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

const tabs: TabItem[] = [
  { name: 'Home', icon: 'home-variant-outline', component: HomeScreen },
  { name: 'Orders', icon: 'clipboard-text-outline', component: OrdersScreen },
  { name: 'Consult', icon: 'forum-outline', component: ConsultScreen, Count: UnreadCount },
  profileTab,
];

export function CustomerNavigator(): ReactElement {
  return (
    <RoleStack paths={paths} tabs={tabs}>
      <Stack.Screen name="BookJob" getComponent={() => BookJobScreen} />
      <Stack.Screen name="AddMaterials" getComponent={() => AddMaterialsScreen} />
      <Stack.Screen name="PremiumServices" getComponent={() => PremiumServicesScreen} />
      <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
      <Stack.Screen name="Order" getComponent={() => OrderScreen} />
      <Stack.Screen name="Addresses" getComponent={() => AddressesScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Stack.Screen name="NewConsultation" getComponent={() => NewConsultationScreen} />
      <Stack.Screen name="Chat" getComponent={() => CustomerChatScreen} />
    </RoleStack>
  );
}
