import type { Billing, Network } from '@services/AppServices';
import { createFakeBilling } from '../../createFakeBilling';
import { browserTokenStorage } from './browserTokenStorage';
import { PURCHASE_OUTCOME_STORAGE_KEY } from './purchaseOutcome';

export function createBrowserBilling(network: Network): Billing {
  const billing = createFakeBilling(network, browserTokenStorage);
  return {
    ...billing,
    async purchaseSubscription() {
      const outcome = localStorage.getItem(PURCHASE_OUTCOME_STORAGE_KEY);
      return outcome === 'pending' || outcome === 'unavailable'
        ? { outcome }
        : billing.purchaseSubscription();
    },
  };
}
