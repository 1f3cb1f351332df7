import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui/Notice';
import { getScheduleSummary } from '@i18n/medicineText';
import { useScheduleConflicts } from './useScheduleConflicts';

/** Says what applies to each plan that both partners edited, until the user opens that plan from it. */
export function ScheduleConflictNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conflicts, markAsSeen } = useScheduleConflicts();
  return conflicts.map(({ id, plan, currentSchedule }) => (
    <Notice
      key={id}
      tone="warning"
      icon={Users}
      message={t('medicines.plan.conflict', {
        name: plan.name,
        schedule: getScheduleSummary(currentSchedule),
      })}
      onPress={() => {
        markAsSeen(id);
        navigation.navigate('MedicationPlan', { planId: plan.id });
      }}
    />
  ));
}
