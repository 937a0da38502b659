import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createAccount } from './account';
import { AccountContext, SessionContext } from './useSession';

interface Props {
  signedOut: ReactNode;
  signedIn: ReactNode;
}

/** Shows one of two trees. Each session gets a fresh one, so no screen state outlives its user. */
export function AccountProvider({ signedOut, signedIn }: Props): ReactElement | null {
  const [account] = useState(createAccount);
  const [visitorQueries] = useState(createVisitorQueries);
  const state = useStore(account.state);
  useEffect(() => account.start(), [account]);

  if (state.status === 'starting') return null;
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
