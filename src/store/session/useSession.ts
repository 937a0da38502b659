import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';

import type { User } from '#contract';

import type { Account } from './account';
import type { Session } from './openSession';

export const AccountContext = createContext<Account | null>(null);
export const SessionContext = createContext<Session | null>(null);

function useProvided<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (!value) throw new Error(`This screen is outside ${name}.`);
  return value;
}

export function useAccount(): Account {
  return useProvided(AccountContext, 'AccountProvider');
}

export function useSession(): Session {
  return useProvided(SessionContext, 'a signed-in session');
}

export function useUser(): User {
  return useStore(useSession().profile.state);
}

export function useIsOffline(): boolean {
  return useStore(useSession().connection.state, ({ isOffline }) => isOffline);
}
