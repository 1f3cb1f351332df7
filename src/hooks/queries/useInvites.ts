import {
  skipToken,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { inviteService } from '@api/services/inviteService';
import type { Invite, InvitePreview, InviteRequest, JoinRequest, User } from '@api/types';
import { useAccountConnection } from '@context/AccountContext';
import { useAccountMutation } from './useAccountMutation';
import { useSyncNow } from './useSyncStatus';

type JoinVariables = JoinRequest & { code: string };

export function useCreateInvite(): UseMutationResult<Invite, Error, InviteRequest> {
  return useAccountMutation(
    (apiClient, request: InviteRequest) => inviteService.createInvite(apiClient, request),
    (invite, { couple }) => ({ couple: { ...couple, invite } }),
  );
}

export function useCancelInvite(): UseMutationResult<void, Error, void> {
  return useAccountMutation(
    (apiClient) => inviteService.cancelInvite(apiClient),
    (_, { couple }) => ({ couple: { ...couple, invite: null } }),
  );
}

export function useInvitePreview(code: string | null): UseQueryResult<InvitePreview> {
  const { apiClient } = useAccountConnection();
  return useQuery({
    queryKey: queryKeys.invitePreview(code),
    queryFn: code === null ? skipToken : () => inviteService.getInvitePreview(apiClient, code),
    gcTime: 0,
  });
}

/** Sends the queue first, because a change of couple erases it. Success remounts the screens. */
export function useJoinCouple(): UseMutationResult<User, Error, JoinVariables> {
  const syncNow = useSyncNow();
  return useAccountMutation(
    async (apiClient, { code, ...request }: JoinVariables) => {
      await syncNow();
      return inviteService.joinCouple(apiClient, code, request);
    },
    (user) => ({ user }),
  );
}
