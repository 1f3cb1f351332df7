import type { ApiClient } from '@api/client';
import { coupleService } from '@api/services/coupleService';
import type { Billing, PurchaseResult, SubscriptionStatus } from '@services/AppServices';

/** A completed purchase or restore calls `grantPaidTier` and reads the status from the server. */
export class FakeBilling implements Billing {
  outcome: PurchaseResult['outcome'] = 'completed';

  constructor(
    private readonly apiClient: ApiClient,
    private readonly grantPaidTier: (coupleId: string) => void,
  ) {}

  async getStatus(): Promise<SubscriptionStatus> {
    const { proActive, proUntil } = await coupleService.getCouple(this.apiClient);
    return { proActive, proUntil };
  }

  async purchaseSubscription(): Promise<PurchaseResult> {
    const { outcome } = this;
    if (outcome !== 'completed') {
      return { outcome };
    }
    this.grantPaidTier((await coupleService.getCouple(this.apiClient)).id);
    return { outcome, status: await this.getStatus() };
  }

  restorePurchase(): Promise<PurchaseResult> {
    return this.purchaseSubscription();
  }
}
