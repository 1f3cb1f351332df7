import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneClock } from '@components/doses/usePhoneClock';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { findLastTakenDose } from '@domain/doses/doseLogs';
import { findDose } from '@domain/doses/listDoses';
import { useCouple, useUser } from '@hooks/queries/useAccount';
import { useDoseRecords } from '@hooks/queries/useDoses';
import { joinDetails } from '@i18n/format';
import { getDoseDateTimeText, getDoseStateText } from '@i18n/medicineText';
import type { MainScreenProps } from '@navigation/types';
import { DoneTimeForm } from './components/DoneTimeForm';
import { DoseActions } from './components/DoseActions';
import { DoseSummaryCard } from './components/DoseSummaryCard';

export function DoseScreen({ navigation, route: { params } }: MainScreenProps<'Dose'>): ReactNode {
  const { t } = useTranslation();
  const clock = usePhoneClock();
  const user = useUser();
  const { members } = useCouple();
  const records = useDoseRecords();
  const dose = useMemo(() => findDose(records, params.doseId), [records, params.doseId]);
  // Holds an id, because a tapped reminder can give this screen another dose.
  const [correctedDoseId, setCorrectedDoseId] = useState<string | null>(null);

  if (!dose) {
    return (
      <StackPage title={t('medicines.dose.title')}>
        <EmptyState
          icon={CalendarX}
          title={t('medicines.dose.missingTitle')}
          message={t('medicines.dose.missingMessage')}>
          <Button
            variant="tinted"
            label={t('medicines.dose.seeToday')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Medicines' })}
          />
        </EmptyState>
      </StackPage>
    );
  }

  const { plan, state } = dose;
  const isCorrecting = state === 'done' && correctedDoseId === dose.id;
  const lastDose = state === 'pending' ? findLastTakenDose(plan, records) : undefined;
  return (
    <StackPage
      title={t('medicines.dose.title')}
      footer={!isCorrecting && <DoseActions dose={dose} />}>
      <DoseSummaryCard dose={dose} />
      {isCorrecting ? (
        <DoneTimeForm dose={dose} onClose={() => setCorrectedDoseId(null)} />
      ) : (
        <RowGroup>
          {state === 'done' && (
            <Row
              icon={Clock}
              title={t('medicines.dose.correct')}
              onPress={() => setCorrectedDoseId(dose.id)}
            />
          )}
          {lastDose && (
            <Row
              icon={History}
              tone="neutral"
              title={t('medicines.dose.lastDone')}
              detail={joinDetails([
                getDoseDateTimeText(lastDose, clock),
                lastDose.dose,
                getDoseStateText(lastDose, user.id, members),
              ])}
            />
          )}
          <Row
            icon={List}
            title={t('medicines.dose.openPlan')}
            onPress={() =>
              navigation.navigate('MedicationPlan', { planId: plan.id }, { pop: true })
            }
          />
        </RowGroup>
      )}
    </StackPage>
  );
}
