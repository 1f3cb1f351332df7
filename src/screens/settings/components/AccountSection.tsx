import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import { useConfirm } from '@context/ConfirmProvider';
import { useShowToast } from '@context/ToastProvider';
import { useSignOutOtherPhones } from '@hooks/queries/useSession';
import { useShowError } from '@hooks/useShowError';
import { useSignOutAction } from '../useSignOutAction';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const showError = useShowError();
  const signOut = useSignOutAction();
  const signOutOthers = useSignOutOtherPhones();
  const [isDeleting, setIsDeleting] = useState(false);

  async function signOutOtherPhones(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.others.title'),
      message: t('account.others.message'),
      confirmLabel: t('account.others.confirm'),
    });
    if (isConfirmed) {
      signOutOthers.mutate(undefined, {
        onSuccess: () => showToast({ message: t('account.others.done') }),
        onError: showError,
      });
    }
  }

  return (
    <>
      <SectionTitle title={t('account.title')} />
      <RowGroup>
        <Row
          icon={Smartphone}
          title={t('account.others.label')}
          onPress={() => void signOutOtherPhones()}
        />
        <Row icon={LogOut} title={t('account.signOut.label')} onPress={() => void signOut()} />
        <Row
          icon={Trash}
          tone="error"
          title={t('account.deletion.label')}
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
