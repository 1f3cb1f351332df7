import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Sheet } from '@components/ui/Sheet';
import { useShowToast } from '@context/ToastProvider';
import { useOwnRole, usePartner, usePartnerName } from '@hooks/queries/useMembers';
import { useDeleteAccount } from '@hooks/queries/useSession';
import { getErrorMessage } from '@i18n/getErrorMessage';
import { useUnlinkAction } from '@screens/partner/useUnlinkAction';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const role = useOwnRole();
  const name = usePartnerName();
  const showToast = useShowToast();
  const { isUnlinking, unlinkPartner } = useUnlinkAction();
  const deleteAccount = useDeleteAccount();
  const situation = usePartner() ? role : 'solo';

  function confirmDeletion(): void {
    // Success unmounts this sheet, so the callbacks of `mutate` would not run.
    deleteAccount.mutateAsync().then(
      () => showToast({ message: t('account.deletion.done') }),
      () => undefined,
    );
  }

  const footer = (
    <>
      <Button
        variant="destructive"
        label={t('account.deletion.confirm')}
        // A deletion that overtook the unlink would leave the records with the partner.
        isBusy={deleteAccount.isPending || isUnlinking}
        onPress={confirmDeletion}
      />
      {situation === 'patient' && (
        <Button
          variant="tinted"
          label={t('account.deletion.unlinkFirst')}
          onPress={() => void unlinkPartner()}
        />
      )}
      <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <Sheet isVisible title={t('account.deletion.title')} footer={footer} onClose={onClose}>
      <AppText color="textSecondary">
        {t(`account.deletion.message.${situation}`, { name })}
      </AppText>
      {deleteAccount.error && (
        <Notice tone="error" message={getErrorMessage(deleteAccount.error)} />
      )}
    </Sheet>
  );
}
