import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackRoutes, TabRoutes } from './routes';

export interface RolePaths {
  tabs: PathConfigMap<TabRoutes>;
  screens: PathConfigMap<StackRoutes>;
}

/** The same paths follow `renovasi://` on a phone and `/app/` in a browser. */
export function linkingFor({ tabs, screens }: RolePaths): LinkingOptions<StackRoutes> {
  return {
    prefixes: ['renovasi://'],
    config: {
      path: Platform.OS === 'web' ? 'app' : undefined,
      // Back from a linked screen then leads into the app instead of out of it.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { ...tabs, Profile: 'profile' } },
        Notifications: 'notifications',
        Privacy: 'privacy',
        ...screens,
      },
    },
  };
}
