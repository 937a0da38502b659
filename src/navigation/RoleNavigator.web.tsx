import { lazy, Suspense, useEffect, type ReactElement } from 'react';

import type { Role } from '#contract';

import { Screen, Skeleton } from '../components/ui';

// One download a role, so nobody pays for another's screens and none is missing once offline.
const navigators = {
  customer: lazy(async () => ({
    default: (await import('./CustomerNavigator')).CustomerNavigator,
  })),
  consultant: lazy(async () => ({
    default: (await import('./ConsultantNavigator')).ConsultantNavigator,
  })),
  operator: lazy(async () => ({
    default: (await import('./OperatorNavigator')).OperatorNavigator,
  })),
};

export function RoleNavigator({ role }: { role: Role }): ReactElement {
  const Navigator = navigators[role];

  // The next user starts at home, not at the address where this one left off.
  useEffect(() => () => window.history.replaceState(null, '', import.meta.env.BASE_URL), []);

  return (
    <Suspense
      fallback={
        <Screen>
          <Skeleton />
        </Screen>
      }
    >
      <Navigator />
    </Suspense>
  );
}
