import type { ReactElement } from 'react';

import { OfflineContext } from '../components/ui';
import { NameScreen } from '../screens/auth/NameScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AccountProvider } from '../store/session/AccountProvider';
import { useIsOffline, useUser } from '../store/session/useSession';
import { Guarded } from './Guarded';
import { IncomingLinksContext, useIncomingLinks } from './incomingLinks';
import { Loading, loadSession, RoleNavigator } from './RoleNavigator';

/** Sign-in stands outside the navigators, so a link opened while signed out is followed after it. */
export function RootNavigator(): ReactElement {
  const links = useIncomingLinks();
  return (
    <IncomingLinksContext value={links}>
      <AccountProvider
        loadSession={loadSession}
        loading={(hasFailed) => <Loading hasFailed={hasFailed} />}
        signedOut={
          <Guarded>
            <SignInScreen />
          </Guarded>
        }
        signedIn={<SignedIn />}
      />
    </IncomingLinksContext>
  );
}

function SignedIn(): ReactElement {
  const { name, role } = useUser();
  const isOffline = useIsOffline();
  if (name === null) return <NameScreen />;
  return (
    <OfflineContext value={isOffline}>
      <Guarded>
        <RoleNavigator role={role} />
      </Guarded>
    </OfflineContext>
  );
}
