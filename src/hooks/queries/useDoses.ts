import { useMemo } from 'react';
import type { DateRange } from '@domain/doses/expandSchedules';
import { listDoses, type Dose, type DoseRecords } from '@domain/doses/listDoses';
import { useRecords } from './useRecords';

export function useDoseRecords(): DoseRecords {
  const plans = useRecords('medicationPlan');
  const schedules = useRecords('medicationSchedule');
  const logs = useRecords('doseLog');
  return useMemo(() => ({ plans, schedules, logs }), [plans, schedules, logs]);
}

/** The doses of all plans from `startDate` to `endDate`, in time order. */
export function useDoses({ startDate, endDate }: DateRange): Dose[] {
  const records = useDoseRecords();
  return useMemo(() => listDoses(records, { startDate, endDate }), [records, startDate, endDate]);
}
