import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@context/ServicesContext';
import type { PurchaseResult } from '@services/AppServices';
import { useAccountMutation } from './useAccountMutation';

export type BillingAction = 'purchaseSubscription' | 'restorePurchase';

/** Stores the current status on the couple, once a mount. After a failure the stored one stays. */
export function useRefreshSubscriptionStatus(): void {
  const { billing } = useServices();
  const { mutate: refreshStatus } = useAccountMutation(
    () => billing.getStatus(),
    (status, { couple }) => ({ couple: { ...couple, ...status } }),
  );
  useEffect(() => refreshStatus(), [refreshStatus]);
}

export function useBillingAction(): UseMutationResult<PurchaseResult, Error, BillingAction> {
  const { billing } = useServices();
  return useAccountMutation(
    (_, action: BillingAction) => billing[action](),
    (result, { couple }) =>
      result.outcome === 'completed' ? { couple: { ...couple, ...result.status } } : {},
  );
}
