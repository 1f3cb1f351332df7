import KeyRound from 'lucide-react-native/icons/key-round';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@components/StackPage';
import { PageIntro } from '@components/ui/PageIntro';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { useCouple } from '@hooks/queries/useAccount';
import { useCancelInvite } from '@hooks/queries/useInvites';
import { usePartner } from '@hooks/queries/useMembers';
import { useNow } from '@hooks/useNow';
import { useShowError } from '@hooks/useShowError';
import type { MainScreenProps } from '@navigation/types';
import { CreateInviteCard } from './components/CreateInviteCard';
import { InviteCard } from './components/InviteCard';
import { LinkedCouple } from './components/LinkedCouple';

export function PartnerScreen({ navigation }: MainScreenProps<'Partner'>): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const now = useNow();
  const partner = usePartner();
  const { invite } = useCouple();
  const cancelInvite = useCancelInvite();
  const openInvite = invite && new Date(invite.expiresAt) > now ? invite : null;

  if (partner) {
    return (
      <StackPage title={t('partner.title')} subtitle={t('partner.linked')}>
        <LinkedCouple />
      </StackPage>
    );
  }
  return (
    <StackPage title={t('partner.title')} subtitle={t('partner.notLinked')}>
      <PageIntro title={t('partner.intro.title')} message={t('partner.intro.message')} />
      {openInvite ? <InviteCard invite={openInvite} /> : <CreateInviteCard />}
      <RowGroup>
        <Row
          icon={KeyRound}
          title={t('partner.haveCode')}
          detail={t('partner.haveCodeDetail')}
          onPress={() => navigation.navigate('Join')}
        />
        {openInvite && (
          <Row
            icon={X}
            tone="error"
            title={t('partner.invite.cancel')}
            detail={t('partner.invite.cancelDetail')}
            onPress={() => cancelInvite.mutate(undefined, { onError: showError })}
          />
        )}
      </RowGroup>
    </StackPage>
  );
}
