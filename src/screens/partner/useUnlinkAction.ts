import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmProvider';
import { useUnlink } from '@hooks/queries/useCoupleActions';
import { useOwnRole, usePartnerName } from '@hooks/queries/useMembers';
import { useShowError } from '@hooks/useShowError';

/** Returns a function that says who keeps the records, and unlinks once the user confirms. */
export function useUnlinkAction(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useShowError();
  const role = useOwnRole();
  const name = usePartnerName();
  const unlink = useUnlink();

  return async () => {
    const isConfirmed = await confirm({
      title: t('partner.unlink.title', { name }),
      message: t(`partner.unlink.message.${role}`, { name }),
      confirmLabel: t('partner.unlink.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      unlink.mutate(undefined, { onError: showError });
    }
  };
}
