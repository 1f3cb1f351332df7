import { createApiClient } from '@api/client';
import type { Billing, Network, SubscriptionStatus, TokenStorage } from './AppServices';

/** Reads the paid tier from the server. No store is connected, so nothing can be purchased. */
export function createServerBilling(network: Network, tokenStorage: TokenStorage): Billing {
  const apiClient = createApiClient(network, () => tokenStorage.getToken());
  return {
    async getStatus() {
      const { data: couple } = await apiClient.get<SubscriptionStatus>('/couple');
      return { proActive: couple.proActive, proUntil: couple.proUntil };
    },
    purchaseSubscription: () => Promise.resolve({ outcome: 'unavailable' }),
    restorePurchase: () => Promise.resolve({ outcome: 'unavailable' }),
  };
}
