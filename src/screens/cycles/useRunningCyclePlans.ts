import { listRunningPlans } from '@domain/doses/runningPlans';
import type { MedicationPlan } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';
import { useNow } from '@hooks/useNow';

export function useRunningCyclePlans(cycleId: string | undefined): MedicationPlan[] {
  const plans = useRecords('medicationPlan').filter((plan) => plan.cycleId === cycleId);
  return listRunningPlans(plans, useRecords('medicationSchedule'), useNow());
}
