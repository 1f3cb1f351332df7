import { createApiClient } from '@api/client';
import { coupleService } from '@api/services/coupleService';
import type { Billing, Network, TokenStorage } from './AppServices';

/** Reads the paid tier from the server. No store is connected, so nothing can be purchased. */
export function createServerBilling(network: Network, tokenStorage: TokenStorage): Billing {
  const apiClient = createApiClient(network, () => tokenStorage.getToken());
  return {
    async getStatus() {
      const couple = await coupleService.getCouple(apiClient);
      return { proActive: couple.proActive, proUntil: couple.proUntil };
    },
    purchaseSubscription: () => Promise.resolve({ outcome: 'unavailable' }),
    restorePurchase: () => Promise.resolve({ outcome: 'unavailable' }),
  };
}
