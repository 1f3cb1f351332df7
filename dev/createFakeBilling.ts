import { createApiClient } from '@api/client';
import type { Billing, Network, SubscriptionStatus, TokenStorage } from '@services/AppServices';
import { createServerBilling } from '@services/createServerBilling';

/** Grants the paid tier without payment, through a route that only the development server has. */
export function createFakeBilling(network: Network, tokenStorage: TokenStorage): Billing {
  const apiClient = createApiClient(network, () => tokenStorage.getToken());
  const serverBilling = createServerBilling(network, tokenStorage);
  return {
    getStatus: () => serverBilling.getStatus(),
    async purchaseSubscription() {
      const response = await apiClient.post<SubscriptionStatus>('/dev/subscription', {
        proActive: true,
      });
      return { outcome: 'completed', status: response.data };
    },
    async restorePurchase() {
      return { outcome: 'completed', status: await serverBilling.getStatus() };
    },
  };
}
