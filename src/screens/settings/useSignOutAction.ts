import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmProvider';
import { useSignOut } from '@hooks/queries/useSession';
import { usePendingCount, useSyncStatus } from '@hooks/queries/useSyncStatus';
import { useShowError } from '@hooks/useShowError';

/** Returns a function that warns of changes that exist only on this phone, and signs out. */
export function useSignOutAction(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useShowError();
  const signOut = useSignOut();
  const count = usePendingCount() + useSyncStatus().rejectedCount;

  return async () => {
    const isConfirmed = await confirm({
      title: t('account.signOut.title'),
      message: count > 0 ? t('account.signOut.unsent', { count }) : t('account.signOut.message'),
      confirmLabel: t(count > 0 ? 'account.signOut.anyway' : 'account.signOut.label'),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      signOut.mutate(undefined, { onError: showError });
    }
  };
}
