import { createElement, useEffect, useState, type ReactElement } from 'react';

import type { Role } from '#contract';

import { TilesContext } from '../components/platform/tiles.web';
import { ErrorState, Screen, Skeleton } from '../components/ui';
import { useServerInfo } from '../store/queries/signIn';
import type { LoadSession } from '../store/session/account';

// One download a role, so nobody pays for another's screens and none is missing once offline.
const downloads: Record<Role, () => Promise<ReactElement>> = {
  customer: async () => createElement((await import('./CustomerNavigator')).CustomerNavigator),
  consultant: async () =>
    createElement((await import('./ConsultantNavigator')).ConsultantNavigator),
  operator: async () => createElement((await import('./OperatorNavigator')).OperatorNavigator),
};

const navigators: Partial<Record<Role, ReactElement>> = {};

async function download(role: Role): Promise<void> {
  navigators[role] ??= await downloads[role]().catch(() => <Loading hasFailed />);
}

/** Sign-in needs neither the session nor the role's screens. They come side by side. */
export const loadSession: LoadSession = async (role) => {
  const [{ openSession }] = await Promise.all([
    import('../store/session/openSession'),
    download(role),
  ]);
  return openSession;
};

export function RoleNavigator({ role }: { role: Role }): ReactElement {
  const tiles = useServerInfo().data;

  // A role can change within a session. Not `lazy`: Suspense holds its fallback for 300 ms.
  const [downloaded, setDownloaded] = useState({ ...navigators });
  const navigator = downloaded[role];
  useEffect(() => {
    if (!navigator) void download(role).then(() => setDownloaded({ ...navigators }));
  }, [navigator, role]);

  // The next user starts at home, not at the address where this one left off.
  useEffect(() => () => window.history.replaceState(null, '', import.meta.env.BASE_URL), []);

  return <TilesContext value={tiles}>{navigator ?? <Loading hasFailed={false} />}</TilesContext>;
}

/** A browser remembers a failed import, so only a reload tries it again. */
export function Loading({ hasFailed }: { hasFailed: boolean }): ReactElement {
  return (
    <Screen>
      {hasFailed ? (
        <ErrorState error={{ code: 'NETWORK' }} onRetry={() => window.location.reload()} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
