import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@context/ToastProvider';
import { parseInviteCode } from '@domain/inviteCode';
import { useInvitePreview } from '@hooks/queries/useInvites';
import { usePartner, usePartnerName } from '@hooks/queries/useMembers';
import type { MainScreenProps } from '@navigation/types';
import { InviteCodePage } from './components/InviteCodePage';
import { JoinConfirmationPage } from './components/JoinConfirmationPage';

/** The route's `code` is the one being looked up, whether a link or the form supplied it. */
export function JoinScreen({ navigation, route }: MainScreenProps<'Join'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isLinked = usePartner() !== undefined;
  const partnerName = usePartnerName();
  const code = isLinked ? null : parseInviteCode(route.params?.code ?? '');
  const preview = useInvitePreview(code);

  useEffect(() => {
    if (isLinked) {
      showToast({ message: t('partner.linkedWith', { name: partnerName }) });
      navigation.popTo('Tabs');
    }
  }, [isLinked, navigation, partnerName, showToast, t]);

  function lookUpCode(enteredCode: string): void {
    if (enteredCode === code) {
      void preview.refetch();
    } else {
      navigation.setParams({ code: enteredCode });
    }
  }

  if (code !== null && preview.data) {
    return <JoinConfirmationPage code={code} preview={preview.data} />;
  }
  return (
    <InviteCodePage
      key={route.params?.code}
      initialCode={route.params?.code ?? ''}
      isLoading={preview.isFetching}
      error={preview.error}
      onSubmit={lookUpCode}
    />
  );
}
