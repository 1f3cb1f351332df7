import { useMemo } from 'react';
import { listPlanSchedules } from '@domain/doses/schedules';
import type { DoseLog, MedicationSchedule } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';

interface PlanRecords {
  /** In the order that they apply. */
  planSchedules: MedicationSchedule[];
  planLogs: DoseLog[];
}

export function usePlanRecords(planId: string): PlanRecords {
  const schedules = useRecords('medicationSchedule');
  const logs = useRecords('doseLog');
  return {
    planSchedules: useMemo(() => listPlanSchedules({ id: planId }, schedules), [planId, schedules]),
    planLogs: useMemo(() => logs.filter((log) => log.planId === planId), [planId, logs]),
  };
}
