import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { useBillingAction, type BillingAction } from '@hooks/queries/useBilling';
import { getErrorMessage } from '@i18n/getErrorMessage';

export function PurchaseActions(): ReactNode {
  const { t } = useTranslation();
  const { mutate, data: result, error, isPending, variables: action } = useBillingAction();

  function startAction(nextAction: BillingAction): void {
    if (!isPending) {
      mutate(nextAction);
    }
  }

  return (
    <>
      {error && <Notice tone="error" icon={CircleAlert} message={getErrorMessage(error)} />}
      {result?.outcome === 'pending' && (
        <Notice icon={Hourglass} message={t('subscription.results.pending')} />
      )}
      {result?.outcome === 'unavailable' && (
        <Notice tone="warning" message={t('subscription.results.unavailable')} />
      )}
      {result?.outcome === 'completed' && !result.status.proActive && (
        <Notice tone="warning" message={t('subscription.results.notFound')} />
      )}
      {result?.outcome !== 'pending' && (
        <Button
          label={t('subscription.purchase')}
          isBusy={isPending && action === 'purchaseSubscription'}
          onPress={() => startAction('purchaseSubscription')}
        />
      )}
      <Button
        variant="neutral"
        label={t('subscription.restore')}
        isBusy={isPending && action === 'restorePurchase'}
        onPress={() => startAction('restorePurchase')}
      />
    </>
  );
}
