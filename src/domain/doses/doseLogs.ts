import { sortBy } from '../collections';
import type { DoseLog, RecordChange } from '../records';
import { findDose, type Dose, type DoseRecords, type DoseState } from './listDoses';
import { HOUR_MS } from './zonedTime';

const EARLY_THRESHOLD_MS = 2 * HOUR_MS;
const LATE_LOG_THRESHOLD_MS = 2 * HOUR_MS;

/**
 * Stores the dose's state together with its time and amount, which later edits then leave alone.
 * It writes every field, so that two partners' logs never merge into a mixture. Undo is `pending`.
 */
export function buildLogChange(
  {
    id,
    plan,
    scheduledAt,
    dose,
  }: Pick<Dose, 'id' | 'scheduledAt' | 'dose'> & { plan: { id: string } },
  state: DoseState,
  author: { doneBy: string; doneAt: string },
): RecordChange {
  const authorFields = state === 'pending' ? { doneBy: null, doneAt: null } : author;
  return {
    operation: 'create',
    recordType: 'doseLog',
    id,
    fields: { planId: plan.id, scheduledAt, dose, state, ...authorFields },
  };
}

export function isEarly({ scheduledAt }: Dose, now: Date): boolean {
  return Date.parse(scheduledAt) - now.getTime() > EARLY_THRESHOLD_MS;
}

/** Such a log usually answers "Did you take this?", so its `doneAt` may not be the time of intake. */
export function isLoggedLate({
  scheduledAt,
  doneAt,
}: Pick<Dose, 'scheduledAt' | 'doneAt'>): boolean {
  return doneAt !== null && Date.parse(doneAt) - Date.parse(scheduledAt) > LATE_LOG_THRESHOLD_MS;
}

export function getLoggedDoseIds(logs: readonly DoseLog[]): Set<string> {
  return new Set(logs.filter((log) => log.state !== 'pending').map((log) => log.id));
}

/** The plan's latest dose that was taken. */
export function findLastTakenDose(plan: { id: string }, records: DoseRecords): Dose | undefined {
  const takenLogs = records.logs.filter((log) => log.planId === plan.id && log.state === 'done');
  const lastLog = sortBy(takenLogs, (log) => log.scheduledAt).at(-1);
  return lastLog && findDose(records, lastLog.id);
}
