import { useQuery } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { queryKeys } from '@api/queryKeys';
import { pushTokenService } from '@api/services/pushTokenService';
import { useAccountConnection } from '@context/AccountContext';
import { useServices } from '@context/ServicesContext';
import type { KeyValueStorage } from '@services/AppServices';

const INSTALLATION_ID_KEY = 'installationId';
const RETRY_INTERVAL_MS = 15_000;

/** Registers the installation id as the session's push token, once a launch. */
export function usePushRegistration(): void {
  const { storage } = useServices();
  const { apiClient } = useAccountConnection();
  useQuery({
    queryKey: queryKeys.pushToken,
    queryFn: async () => {
      const installationId = await loadInstallationId(storage);
      await pushTokenService.registerPushToken(apiClient, installationId);
      return installationId;
    },
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

/** Creates the id on the first call. */
async function loadInstallationId(storage: KeyValueStorage): Promise<string> {
  const storedId = (await storage.getMany([INSTALLATION_ID_KEY]))[INSTALLATION_ID_KEY];
  if (storedId) {
    return storedId;
  }
  const installationId = nanoid();
  await storage.setMany({ [INSTALLATION_ID_KEY]: installationId });
  return installationId;
}
