import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { ResponseOf, ServerInfo } from '#contract';

import { getLanguage } from '../../utils/i18n';
import { createApi } from '../api/client';
import type { SignOutReason } from '../session/account';
import { useAccount } from '../session/useSession';
import type { Command, Query } from './useApi';

const visitorApi = createApi();

export function useServerInfo(): Query<ServerInfo> {
  return useQuery({
    queryKey: ['getServerInfo'],
    queryFn: ({ signal }) => visitorApi.getServerInfo({}, { signal }),
    staleTime: Infinity,
  });
}

export function useRequestCode(): Command<string, ResponseOf<'requestCode'>> {
  return useMutation({
    mutationFn: (phone) => visitorApi.requestCode({ body: { phone, language: getLanguage() } }),
  });
}

export function useSignIn(): Command<{ phone: string; code: string }> {
  const account = useAccount();
  return useMutation({
    async mutationFn(attempt) {
      const body = { ...attempt, language: getLanguage() };
      await account.signIn(await visitorApi.verifyCode({ body }));
    },
  });
}

/** Why the last user was signed out, if that happened since the app started. */
export function useSignOutReason(): SignOutReason | undefined {
  return useStore(useAccount().state, (state) =>
    state.status === 'signedOut' ? state.reason : undefined,
  );
}
