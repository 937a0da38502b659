import type { ComponentType, ReactElement } from 'react';

import { useIsWide } from '../components/theme';
import { Badge, type IconName } from '../components/ui';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { useBadges } from '../store/queries/notifications';
import { useUser } from '../store/session/useSession';
import type { StackRoutes, TabRoutes } from './routes';

export interface TabItem {
  name: keyof TabRoutes;
  icon: IconName;
  component: ComponentType;
  /** A component, so that a new count redraws nothing else. */
  Count?: ComponentType;
  /** The screens that open from it, for the rail to mark. */
  opens?: (keyof StackRoutes)[];
}

export const profileTab: TabItem = {
  name: 'Profile',
  icon: 'account-circle-outline',
  component: ProfileScreen,
  opens: ['Privacy'],
};

export function UnreadCount(): ReactElement {
  return <Badge count={useBadges().data?.unreadMessages ?? 0} />;
}

/** Staff at a desk have a rail in place of the tab bar. */
export function useHasRail(): boolean {
  const { role } = useUser();
  return useIsWide() && role !== 'customer';
}
