import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@components/ui/Avatar';
import { PageIntro } from '@components/ui/PageIntro';
import { Pill } from '@components/ui/Pill';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { useConfirm } from '@context/ConfirmProvider';
import { useHandOverPatientRole } from '@hooks/queries/useCoupleActions';
import { useOwnRole, usePartnerName, useRoleNames } from '@hooks/queries/useMembers';
import { useShowError } from '@hooks/useShowError';
import { useUnlinkAction } from '../useUnlinkAction';

export function LinkedCouple(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useShowError();
  const ownRole = useOwnRole();
  const roleNames = useRoleNames();
  const name = usePartnerName();
  const handOver = useHandOverPatientRole();
  const { isUnlinking, unlinkPartner } = useUnlinkAction();

  async function handOverRole(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('partner.handOver.title'),
      message: t('partner.handOver.message', { name }),
      confirmLabel: t('partner.handOver.confirm'),
    });
    if (isConfirmed) {
      handOver.mutate(undefined, { onError: showError });
    }
  }

  return (
    <>
      <PageIntro title={t('partner.linkedWith', { name })} message={t('partner.linkedMessage')} />
      <RowGroup>
        {(['patient', 'partner'] as const).map((role) => (
          <Row
            key={role}
            leading={<Avatar name={roleNames[role]} />}
            title={roleNames[role]}
            detail={t(`partner.roleDetails.${role}`)}
            trailing={role === ownRole && <Pill label={t('partner.you')} />}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {ownRole === 'patient' && (
          <Row
            icon={ArrowLeftRight}
            title={t('partner.handOver.label')}
            detail={t('partner.handOver.detail', { name })}
            onPress={() => void handOverRole()}
          />
        )}
        <Row
          icon={Unlink}
          tone="error"
          title={t('partner.unlink.label')}
          detail={
            isUnlinking
              ? t('partner.unlink.pending')
              : t(`partner.unlink.detail.${ownRole}`, { name })
          }
          onPress={isUnlinking ? undefined : () => void unlinkPartner()}
        />
      </RowGroup>
    </>
  );
}
