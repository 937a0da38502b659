import { lazy, Suspense, useEffect, type ComponentType, type ReactElement } from 'react';

import type { Role } from '#contract';

import { TileUrlContext } from '../components/platform/tileUrl.web';
import { ErrorState, Screen, Skeleton } from '../components/ui';
import { useServerInfo } from '../store/queries/signIn';

function onDemand(download: () => Promise<ComponentType>): ComponentType {
  return lazy(async () => ({ default: await download().catch(() => DownloadFailed) }));
}

// One download a role, so nobody pays for another's screens and none is missing once offline.
const navigators: Record<Role, ComponentType> = {
  customer: onDemand(async () => (await import('./CustomerNavigator')).CustomerNavigator),
  consultant: onDemand(async () => (await import('./ConsultantNavigator')).ConsultantNavigator),
  operator: onDemand(async () => (await import('./OperatorNavigator')).OperatorNavigator),
};

export function RoleNavigator({ role }: { role: Role }): ReactElement {
  const Navigator = navigators[role];
  const tileUrl = useServerInfo().data?.mapTileUrl;

  // The next user starts at home, not at the address where this one left off.
  useEffect(() => () => window.history.replaceState(null, '', import.meta.env.BASE_URL), []);

  return (
    <TileUrlContext value={tileUrl}>
      <Suspense
        fallback={
          <Screen>
            <Skeleton />
          </Screen>
        }
      >
        <Navigator />
      </Suspense>
    </TileUrlContext>
  );
}

/** A browser remembers a failed import, so only a reload tries it again. */
function DownloadFailed(): ReactElement {
  return (
    <Screen>
      <ErrorState error={{ code: 'NETWORK' }} onRetry={() => window.location.reload()} />
    </Screen>
  );
}
