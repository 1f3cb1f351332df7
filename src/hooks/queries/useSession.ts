import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '@api/client';
import { accountService } from '@api/services/accountService';
import { authService } from '@api/services/authService';
import type { SignInCodeRequest, SignInRequest } from '@api/types';
import { useAccountConnection } from '@context/AccountContext';
import { useServices } from '@context/ServicesContext';
import { useSessionState } from '@context/SessionContext';
import type { Network } from '@services/AppServices';
import type { Session } from '@store/sessionStore';

export function useSession(): Session {
  return useSessionState((state) => state.session);
}

export function useRequestSignInCode(): UseMutationResult<void, Error, SignInCodeRequest> {
  const { network } = useServices();
  return useMutation({
    mutationFn: (request) => authService.requestSignInCode(createAnonymousClient(network), request),
  });
}

export function useVerifySignInCode(): UseMutationResult<void, Error, SignInRequest> {
  const { network } = useServices();
  const startSession = useSessionState((state) => state.startSession);
  return useMutation({
    mutationFn: async (request) =>
      startSession(await authService.verifySignInCode(createAnonymousClient(network), request)),
  });
}

/** Works offline, and also before the first sync has completed. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const apiClient = useSessionState((state) => state.signedInUser?.apiClient);
  const endSession = useSessionState((state) => state.endSession);
  return useMutation({
    mutationFn: async () => {
      await endSession();
      if (apiClient) {
        // The token is erased by now, so a failed revocation leaves a session that nobody holds.
        authService.signOut(apiClient).catch(() => undefined);
      }
    },
  });
}

export function useSignOutOtherPhones(): UseMutationResult<void, Error, void> {
  const { apiClient } = useAccountConnection();
  return useMutation({ mutationFn: () => authService.signOutOtherPhones(apiClient) });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { apiClient } = useAccountConnection();
  const endSession = useSessionState((state) => state.endSession);
  return useMutation({
    mutationFn: async () => {
      await accountService.deleteAccount(apiClient);
      await endSession();
    },
  });
}

function createAnonymousClient(network: Network): ApiClient {
  return createApiClient(network, () => null);
}
