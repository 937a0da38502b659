import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createAccount, type LoadSession } from './account';
import { AccountContext, SessionContext } from './useSession';

interface Props {
  loadSession: LoadSession;
  loading: (hasFailed: boolean) => ReactNode;
  signedOut: ReactNode;
  signedIn: ReactNode;
}

/** Shows one of two trees. Each session gets a fresh one, so no screen state outlives its user. */
export function AccountProvider({ loadSession, loading, signedOut, signedIn }: Props): ReactNode {
  const [account] = useState(() => createAccount(loadSession));
  const [visitorQueries] = useState(createVisitorQueries);
  const state = useStore(account.state);
  useEffect(() => account.start(), [account]);

  if (state.status === 'starting') return null;
  if (state.status === 'loading') return loading(state.hasFailed);
  return (
    <AccountContext value={account}>
      {state.status === 'signedIn' ? (
        <QueryClientProvider key={state.session.token} client={state.session.queries.client}>
          <SessionContext value={state.session}>{signedIn}</SessionContext>
        </QueryClientProvider>
      ) : (
        <QueryClientProvider client={visitorQueries}>{signedOut}</QueryClientProvider>
      )}
    </AccountContext>
  );
}

function createVisitorQueries(): QueryClient {
  const defaults = { networkMode: 'always', gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });
}
