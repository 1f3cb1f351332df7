import { getLoggedDoseIds } from '@domain/doses/doseLogs';
import { listDoses, type Dose, type DoseRecords } from '@domain/doses/listDoses';
import { reviseSchedules, type ScheduleEdit } from '@domain/doses/reviseSchedules';
import { findScheduleAt, listPlanSchedules } from '@domain/doses/schedules';
import type { MedicationSchedule, SyncRecord } from '@domain/records';
import { buildCycle, buildMedicationPlan, buildMedicationSchedule } from './factories';

/** Gonal-f, in Tokyo. Its default schedule is 150 IU every day at 21:00 from 2027-01-11. */
export const plan = buildMedicationPlan({ id: 'plan-1' });

/** An instant in January 2027, from a Tokyo day and time such as `11 12:00`. */
export function toTokyoInstant(dayAndTime: string): string {
  return new Date(`2027-01-${dayAndTime.replace(' ', 'T')}:00+09:00`).toISOString();
}

export function buildTimes(...times: string[]): MedicationSchedule['times'] {
  return times.map((time, index) => ({ id: `time-${index + 1}`, time }));
}

/** A first schedule that takes effect at the start of its `startDate`. */
export function buildFirstSchedule(fields: Partial<MedicationSchedule> = {}): MedicationSchedule {
  const { startDate = '2027-01-11' } = fields;
  const effectiveAt = new Date(`${startDate}T00:00:00+09:00`).toISOString();
  return buildMedicationSchedule({ effectiveAt, ...fields });
}

export function buildDoseRecords(fields: Partial<MedicationSchedule> = {}): DoseRecords {
  return { plans: [plan], schedules: [buildFirstSchedule(fields)], logs: [] };
}

/** A cycle, `plan` and its first schedule, for a server to store. */
export function buildPlanRecords(fields: Partial<MedicationSchedule> = {}): SyncRecord[] {
  return [buildCycle({ id: 'cycle-1' }), plan, buildFirstSchedule(fields)];
}

/** Applies `edit` to the schedule of `plan` that is in effect at `now`, as the editor does. */
export function editPlan(
  records: DoseRecords,
  edit: Partial<ScheduleEdit>,
  now: string,
): DoseRecords {
  const planSchedules = listPlanSchedules(plan, records.schedules);
  const { dose, times, startDate, endDate, intervalDays } =
    findScheduleAt(planSchedules, new Date(now)) ?? buildMedicationSchedule();
  const current = { dose, times: times.map(({ time }) => time), startDate, endDate, intervalDays };
  const schedules = reviseSchedules(
    {
      plan: records.plans[0] ?? plan,
      planSchedules,
      loggedDoseIds: getLoggedDoseIds(records.logs),
    },
    { ...current, effectiveDate: null, ...edit },
    new Date(now),
  );
  return { ...records, schedules };
}

export function listJanuaryDoses(records: DoseRecords, firstDay: number, lastDay: number): Dose[] {
  return listDoses(records, { startDate: `2027-01-${firstDay}`, endDate: `2027-01-${lastDay}` });
}

/** Each dose's day and time, such as `11 21:00`. */
export function formatDoseTimes(doses: readonly Dose[]): string[] {
  return doses.map(({ date, time }) => `${date.slice(8)} ${time}`);
}
