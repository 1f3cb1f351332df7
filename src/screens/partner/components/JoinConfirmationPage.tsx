import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@api/ApiError';
import type { InvitePreview } from '@api/types';
import { FieldFrame } from '@components/form/FieldFrame';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { Notice } from '@components/ui/Notice';
import { PageIntro } from '@components/ui/PageIntro';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { useConfirm } from '@context/ConfirmProvider';
import { useShowToast } from '@context/ToastProvider';
import { RECORD_TYPES } from '@domain/records';
import { useJoinCouple } from '@hooks/queries/useInvites';
import { useRecordsGetter } from '@hooks/queries/useRecords';
import { getErrorMessage } from '@i18n/getErrorMessage';

const SOLO_DATA_CHOICES = ['bring', 'discard'] as const;

interface JoinConfirmationPageProps {
  code: string;
  preview: InvitePreview;
}

export function JoinConfirmationPage({ code, preview }: JoinConfirmationPageProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const getRecords = useRecordsGetter();
  const join = useJoinCouple();
  const [soloData, setSoloData] = useState<(typeof SOLO_DATA_CHOICES)[number]>('bring');
  const name = preview.inviterName ?? t('common.roles.partner');
  const role = preview.inviteeRole;
  const hasSoloData = RECORD_TYPES.some((recordType) => getRecords(recordType).length > 0);
  // The server knew of records that this phone did not; the sync that follows reveals the choice.
  const isChoiceMissing =
    join.error instanceof ApiError && join.error.code === 'solo_data_choice_required';
  const offersChoice = hasSoloData || isChoiceMissing;

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('partner.join.discardTitle'),
      message: t('partner.join.discardMessage'),
      confirmLabel: t('partner.join.discardConfirm'),
      isDestructive: true,
    });
  }

  async function joinCouple(): Promise<void> {
    if (soloData === 'discard' && !(await confirmDiscard())) {
      return;
    }
    // Success unmounts this page, so the callbacks of `mutate` would not run.
    await join.mutateAsync({ code, soloData: offersChoice ? soloData : null }).then(
      () => showToast({ message: t('partner.linkedWith', { name }) }),
      () => undefined,
    );
  }

  const footer = (
    <>
      {join.error && !isChoiceMissing && (
        <Notice tone="error" message={getErrorMessage(join.error)} />
      )}
      <Button
        label={t('partner.join.confirm', { name })}
        isBusy={join.isPending}
        onPress={() => void joinCouple()}
      />
    </>
  );
  return (
    <StackPage title={t('partner.join.title')} footer={footer}>
      <PageIntro
        title={t('partner.join.invitedBy', { name })}
        message={t('partner.intro.message')}
      />
      <RowGroup>
        <Row
          icon={Stethoscope}
          title={t(`partner.join.attendee.${role}`, { name })}
          detail={t(`partner.join.attendeeDetail.${role}`, { name })}
        />
        <Row
          icon={Users}
          title={t('partner.join.equalRights')}
          detail={t('partner.join.equalRightsDetail')}
        />
      </RowGroup>
      {offersChoice && (
        <FieldFrame label={t('partner.join.soloData')}>
          <ChoiceGroup
            accessibilityLabel={t('partner.join.soloData')}
            value={soloData}
            onChange={setSoloData}
            options={SOLO_DATA_CHOICES.map((value) => ({
              value,
              label: t(`partner.join.${value}`),
              detail: t(`partner.join.${value}Detail`, { name }),
            }))}
          />
        </FieldFrame>
      )}
    </StackPage>
  );
}
