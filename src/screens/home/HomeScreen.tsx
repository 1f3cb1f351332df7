import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeDosesCard } from '@components/doses/HomeDosesCard';
import { ReminderBanner } from '@components/reminders/ReminderBanner';
import { TabPage } from '@components/TabPage';
import { IconButton } from '@components/ui/IconButton';
import { useServices } from '@context/ServicesContext';
import { getTimeInZone } from '@domain/dates';
import { useUser } from '@hooks/queries/useAccount';
import { useActiveCycle, useCycles } from '@hooks/queries/useCycles';
import { useCurrentDate, useNow } from '@hooks/useNow';
import { formatDate } from '@i18n/format';
import { ActiveCycleCard } from './components/ActiveCycleCard';
import { ClosedCycleCard } from './components/ClosedCycleCard';
import { CycleCostsRow } from './components/CycleCostsRow';
import { FirstCycleCard } from './components/FirstCycleCard';
import { GestationalAgeCard } from './components/GestationalAgeCard';
import { HomeLinks } from './components/HomeLinks';
import { UpcomingEvents } from './components/UpcomingEvents';
import { getDayPart } from './getDayPart';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useServices();
  const navigation = useNavigation();
  const { displayName } = useUser();
  const cycle = useActiveCycle();
  const hasCycles = useCycles().length > 0;
  const currentDate = useCurrentDate();
  const dayPart = getDayPart(getTimeInZone(useNow(), locale.getTimeZone()));
  const headerActions = (
    <>
      <IconButton
        icon={Users}
        accessibilityLabel={t('home.partner')}
        onPress={() => navigation.navigate('Partner')}
      />
      <IconButton
        icon={Settings}
        accessibilityLabel={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <TabPage
      overline={formatDate(currentDate, 'long')}
      title={t(`home.greetings.${dayPart}`, { name: displayName ?? '' })}
      headerActions={headerActions}>
      <ReminderBanner />
      <GestationalAgeCard />
      {cycle && <ActiveCycleCard cycle={cycle} />}
      {!cycle && (hasCycles ? <ClosedCycleCard /> : <FirstCycleCard />)}
      <HomeDosesCard />
      <UpcomingEvents />
      {cycle && <CycleCostsRow cycleId={cycle.id} />}
      <HomeLinks />
    </TabPage>
  );
}
