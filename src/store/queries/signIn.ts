import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { CodeChannel, Language, ResponseOf, ServerInfo } from '#contract';

import { getLanguage } from '../../utils/i18n';
import { createApi } from '../api/client';
import type { SignOutReason } from '../session/account';
import { uptimeMs } from '../session/uptime';
import { useAccount } from '../session/useSession';
import { deviceToken } from './deviceToken';
import { showHome } from './home';
import type { Command, Query } from './useApi';

const visitorApi = createApi();

async function thisDevice(): Promise<{ language: Language; deviceToken?: string }> {
  return { language: getLanguage(), deviceToken: await deviceToken.read() };
}

export function useServerInfo(): Query<ServerInfo> {
  return useQuery({
    queryKey: ['getServerInfo'],
    queryFn: ({ signal }) => visitorApi.getServerInfo({}, { signal }),
    staleTime: Infinity,
  });
}

export interface CodeRequest {
  phone: string;
  channel?: CodeChannel;
}

export function useRequestCode(): Command<CodeRequest, ResponseOf<'requestCode'>> {
  return useMutation({
    mutationFn: async (request) =>
      visitorApi.requestCode({ body: { ...request, ...(await thisDevice()) } }),
  });
}

export function useSignIn(): Command<{ phone: string; code: string }> {
  const account = useAccount();
  return useMutation({
    async mutationFn(attempt) {
      const body = { ...attempt, ...(await thisDevice()), withHome: true };
      const askedAt = uptimeMs();
      const { token, user, home, ...answer } = await visitorApi.verifyCode({ body });
      await deviceToken.keep(answer.deviceToken);
      await account.signIn({ token, user }, ({ queries }) => {
        if (home) showHome(queries, home, askedAt);
      });
    },
  });
}

/** Why the last user was signed out, if that happened since the app started. */
export function useSignOutReason(): SignOutReason | undefined {
  return useStore(useAccount().state, (state) =>
    state.status === 'signedOut' ? state.reason : undefined,
  );
}
