import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Pill } from '@components/ui/Pill';
import { Row } from '@components/ui/Row';
import { UnsentLabel } from '@components/UnsentLabel';
import { findClaimGap, getCountedAmount, type ClaimKind, type ClaimStatus } from '@domain/claims';
import type { Claim } from '@domain/records';
import { useCurrentDate } from '@hooks/useNow';
import { formatShortDate, formatYen, joinDetails } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import type { Tone } from '@theme/tones';

const KIND_ICONS: Record<ClaimKind, LucideIcon> = {
  public_subsidy: Landmark,
  private_insurance: ShieldCheck,
  health_insurance: HeartPulse,
};

const STATUS_TONES: Record<ClaimStatus, Tone> = {
  planned: 'neutral',
  applied: 'visit',
  approved: 'primary',
  paid: 'success',
  rejected: 'error',
};

export function ClaimRow({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  return (
    <Row
      icon={KIND_ICONS[claim.kind]}
      title={claim.name}
      detail={joinDetails([
        getAmountText(claim),
        claim.status === 'paid' && claim.appliedOn && formatShortDate(claim.appliedOn, currentDate),
      ])}
      footnote={
        <>
          {findClaimGap(claim) === 'costs' && (
            <AppText variant="caption" tone="warning">
              {t('claims.noCosts')}
            </AppText>
          )}
          <UnsentLabel recordType="claim" id={claim.id} />
        </>
      }
      trailing={
        <Pill label={t(`claims.statuses.${claim.status}`)} tone={STATUS_TONES[claim.status]} />
      }
      onPress={() => navigation.navigate('ClaimEditor', { claimId: claim.id })}
    />
  );
}

function getAmountText(claim: Claim): string {
  if (claim.status === 'rejected') {
    return i18n.t(`claims.kinds.${claim.kind}`);
  }
  const amountYen = getCountedAmount(claim);
  if (amountYen === null) {
    return i18n.t('claims.noAmount');
  }
  const amount = formatYen(amountYen);
  return claim.status === 'paid' ? amount : i18n.t('claims.expected', { amount });
}
