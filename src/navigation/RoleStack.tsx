import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useNavigationTheme } from '../components/theme';
import { NotificationsScreen } from '../screens/shared/NotificationsScreen';
import { PrivacyScreen } from '../screens/shared/PrivacyScreen';
import { useT } from '../utils/i18n';
import { BesideRail } from './BesideRail';
import { Guarded } from './Guarded';
import { IncomingLinksContext } from './incomingLinks';
import { linkingFor, type RolePaths } from './links';
import { LiveNotifications } from './LiveNotifications';
import { Stack } from './navigators';
import { RoleTabs } from './RoleTabs';
import type { StackRoutes } from './routes';
import type { TabItem } from './tabs';

interface Props {
  paths: RolePaths;
  tabs: TabItem[];
  /** The role's own `Stack.Screen`s. By `getComponent`, a phone loads each when it is opened. */
  children: ReactNode;
}

// Screens draw their own app bar. Without `flex`, a browser scrolls the page and not the screen.
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** What every role's navigator shares: links, notifications and the common screens. */
export function RoleStack({ paths, tabs, children }: Props): ReactElement {
  const t = useT();
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const links = useContext(IncomingLinksContext);
  const linking = useMemo(() => ({ ...linkingFor(paths), ...links }), [paths, links]);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs">{() => <RoleTabs tabs={tabs} />}</Stack.Screen>
        <Stack.Group
          screenLayout={(screen) => (
            <BesideRail tabs={tabs}>
              <Guarded onBack={screen.navigation.goBack}>{screen.children}</Guarded>
            </BesideRail>
          )}
        >
          <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
          {children}
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <LiveNotifications navigation={navigation} />}
    </NavigationContainer>
  );
}
