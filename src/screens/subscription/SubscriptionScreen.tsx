import CalendarDays from 'lucide-react-native/icons/calendar-days';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@components/StackPage';
import { AppText } from '@components/ui/AppText';
import { Notice } from '@components/ui/Notice';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import { isPaidTierActive } from '@domain/subscription';
import { useCouple } from '@hooks/queries/useAccount';
import { useRefreshSubscriptionStatus } from '@hooks/queries/useBilling';
import { usePartner } from '@hooks/queries/useMembers';
import { useNow } from '@hooks/useNow';
import type { MainScreenProps } from '@navigation/types';
import { PurchaseActions } from './components/PurchaseActions';
import { SubscriptionStatusCard } from './components/SubscriptionStatusCard';

const PAID_FEATURES = [
  { name: 'partnerReminder', icon: BellRing, tone: 'paid' },
  { name: 'followUp', icon: Timer, tone: 'paid' },
] as const;

const FREE_FEATURES = [
  { name: 'ownReminders', icon: AlarmClock, tone: 'primary' },
  { name: 'calendar', icon: CalendarDays, tone: 'primary' },
  { name: 'records', icon: ClipboardList, tone: 'primary' },
] as const;

export function SubscriptionScreen({ navigation }: MainScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation();
  const couple = useCouple();
  const partner = usePartner();
  const isActive = isPaidTierActive(couple, useNow());
  useRefreshSubscriptionStatus();

  return (
    <StackPage title={t('subscription.title')} footer={!isActive && <PurchaseActions />}>
      <SubscriptionStatusCard isActive={isActive} proUntil={couple.proUntil} />
      {!partner && (
        <Notice
          icon={Users}
          message={t('subscription.unlinked')}
          onPress={() => navigation.navigate('Partner')}
        />
      )}
      <SectionTitle title={t('subscription.paidTitle')} caption={t('subscription.paidCaption')} />
      <FeatureRows features={PAID_FEATURES} />
      <AppText variant="caption" color="textTertiary">
        {t('subscription.deliveryLimit')}
      </AppText>
      <SectionTitle title={t('subscription.freeTitle')} />
      <FeatureRows features={FREE_FEATURES} />
    </StackPage>
  );
}

interface FeatureRowsProps {
  features: typeof PAID_FEATURES | typeof FREE_FEATURES;
}

function FeatureRows({ features }: FeatureRowsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {features.map(({ name, icon, tone }) => (
        <Row
          key={name}
          icon={icon}
          tone={tone}
          title={t(`subscription.features.${name}.title`)}
          detail={t(`subscription.features.${name}.detail`)}
        />
      ))}
    </RowGroup>
  );
}
