import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '../components/ui';
import { useIsWide } from '../components/theme';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { useUser } from '../store/session/useSession';
import { useT } from '../utils/i18n';
import { Tab } from './navigators';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const icons: Record<keyof TabRoutes, IconName> = {
  Home: 'home-variant-outline',
  Orders: 'clipboard-text-outline',
  Consult: 'forum-outline',
  Queue: 'inbox-arrow-down-outline',
  Mine: 'forum-outline',
  Board: 'clipboard-list-outline',
  Catalogue: 'package-variant-closed',
  Business: 'storefront-outline',
  Profile: 'account-circle-outline',
};

interface Props {
  /** The role's own `Tab.Screen`s. Profile follows them. */
  children: ReactNode;
}

/** Tabs at the bottom, or a rail for staff at a desk. */
export function RoleTabs({ children }: Props): ReactElement {
  const t = useT();
  const { role } = useUser();
  const isRail = useIsWide() && role !== 'customer';

  function optionsFor(name: keyof TabRoutes): BottomTabNavigationOptions {
    return {
      headerShown: false,
      title: t(`navigation.${name}`),
      tabBarPosition: isRail ? 'left' : 'bottom',
    };
  }

  return (
    <Tab.Navigator
      backBehavior={isRail || role === 'operator' ? 'fullHistory' : 'history'}
      screenOptions={({ route }) => optionsFor(route.name)}
      tabBar={(props) => <TabBar {...props} icons={icons} isRail={isRail} />}
    >
      {children}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
