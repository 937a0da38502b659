import type { BankAccount, DeletionPreview, User } from '#contract';

import type { ProfileChanges } from '../session/profile';
import { useAccount } from '../session/useSession';
import { deviceToken } from './deviceToken';
import { useApiQuery, useCommand, type Command, type Query } from './useApi';

export function useUpdateProfile(): Command<ProfileChanges, User> {
  return useCommand(({ profile }, changes) => profile.update(changes));
}

export function useChangePhone(): Command<{ phone: string; code: string }> {
  return useCommand(async ({ api, profile }, proof) => {
    const body = { ...proof, deviceToken: await deviceToken.read() };
    profile.adopt(await api.changePhone({ body }));
  });
}

export function useSignOutOthers(): Command {
  return useCommand(({ api }) => api.signOutOthers({}));
}

export function useDeletionPreview(): Query<DeletionPreview> {
  return useApiQuery('previewDeletion', {}, { gcTime: 0 });
}

export function useDeleteAccount(): Command<{ refundAccount?: BankAccount }> {
  const account = useAccount();
  return useCommand(async ({ deletion, token }, body) => {
    await deletion.send(body);
    account.signOut('deleted', token);
  });
}
