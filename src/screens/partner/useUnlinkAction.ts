import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmProvider';
import { useShowToast } from '@context/ToastProvider';
import { useUnlink } from '@hooks/queries/useCoupleActions';
import { useOwnRole, usePartnerName } from '@hooks/queries/useMembers';
import { useShowError } from '@hooks/useShowError';

interface UnlinkAction {
  isUnlinking: boolean;
  /** Says who keeps the records, and unlinks once the user confirms. */
  unlinkPartner: () => Promise<void>;
}

export function useUnlinkAction(): UnlinkAction {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useShowError();
  const showToast = useShowToast();
  const role = useOwnRole();
  const name = usePartnerName();
  const unlink = useUnlink();

  async function unlinkPartner(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('partner.unlink.title'),
      message: t(`partner.unlink.message.${role}`, { name }),
      confirmLabel: t('partner.unlink.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Success can unmount the caller, so the callbacks of `mutate` would not run.
      await unlink
        .mutateAsync()
        .then(() => showToast({ message: t('partner.unlink.done', { name }) }), showError);
    }
  }

  return { isUnlinking: unlink.isPending, unlinkPartner };
}
