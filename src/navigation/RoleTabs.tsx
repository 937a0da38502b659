import type { ReactElement } from 'react';

import { useUser } from '../store/session/useSession';
import { Guarded } from './Guarded';
import { Tab } from './navigators';
import { TabBar } from './TabBar';
import { useHasRail, type TabItem } from './tabs';

export function RoleTabs({ tabs }: { tabs: TabItem[] }): ReactElement {
  const { role } = useUser();
  const hasRail = useHasRail();
  return (
    <Tab.Navigator
      backBehavior={hasRail || role === 'operator' ? 'fullHistory' : 'history'}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <Guarded>{children}</Guarded>}
      tabBar={({ state: { routes, index }, navigation }) => (
        <TabBar
          tabs={tabs}
          current={routes[index]?.name}
          onPress={(name) =>
            navigation.navigate(name, routes.find((tab) => tab.name === name)?.params)
          }
        />
      )}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
