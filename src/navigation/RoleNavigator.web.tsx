import { createElement, useEffect, useState, type ReactElement } from 'react';

import type { Role } from '#contract';

import { TilesContext } from '../components/platform/tiles.web';
import { ErrorState, Screen, Skeleton } from '../components/ui';
import { useServerInfo } from '../store/queries/signIn';

// One download a role, so nobody pays for another's screens and none is missing once offline.
const downloads: Record<Role, () => Promise<ReactElement>> = {
  customer: async () => createElement((await import('./CustomerNavigator')).CustomerNavigator),
  consultant: async () =>
    createElement((await import('./ConsultantNavigator')).ConsultantNavigator),
  operator: async () => createElement((await import('./OperatorNavigator')).OperatorNavigator),
};

export function RoleNavigator({ role }: { role: Role }): ReactElement {
  const tiles = useServerInfo().data;

  // Not `lazy`: Suspense holds its fallback for 300 ms, even when the screens come from the cache.
  const [navigators, setNavigators] = useState<Partial<Record<Role, ReactElement>>>({});
  useEffect(() => {
    void downloads[role]()
      .catch(() => <DownloadFailed />)
      .then((navigator) => setNavigators((known) => ({ ...known, [role]: navigator })));
  }, [role]);

  // The next user starts at home, not at the address where this one left off.
  useEffect(() => () => window.history.replaceState(null, '', import.meta.env.BASE_URL), []);

  return (
    <TilesContext value={tiles}>
      {navigators[role] ?? (
        <Screen>
          <Skeleton />
        </Screen>
      )}
    </TilesContext>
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
