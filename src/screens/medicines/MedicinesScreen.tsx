import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleConflictNotices } from '@components/doses/ScheduleConflictNotices';
import { ReminderBanner } from '@components/reminders/ReminderBanner';
import { TabPage } from '@components/TabPage';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { SegmentedControl } from '@components/ui/SegmentedControl';
import { useRecords } from '@hooks/queries/useRecords';
import { DosesView } from './components/DosesView';
import { PlansView } from './components/PlansView';

const VIEWS = ['doses', 'plans'] as const;

export function MedicinesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = useRecords('medicationPlan');
  const [view, setView] = useState<(typeof VIEWS)[number]>('doses');
  const title = t('common.tabs.Medicines');
  const addAction = {
    label: t('medicines.add'),
    onPress: () => navigation.navigate('MedicationPlanEditor'),
  };

  if (plans.length === 0) {
    return (
      <TabPage title={title}>
        <EmptyState
          icon={Pill}
          title={t('medicines.empty.title')}
          message={t('medicines.empty.message')}>
          <Button {...addAction} icon={Plus} />
        </EmptyState>
      </TabPage>
    );
  }

  const header = (
    <>
      <ReminderBanner />
      <ScheduleConflictNotices />
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`medicines.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );
  return (
    <TabPage title={title} addAction={addAction} isScrollable={view === 'doses'}>
      {view === 'doses' ? (
        <>
          {header}
          <DosesView />
        </>
      ) : (
        <PlansView header={header} />
      )}
    </TabPage>
  );
}
