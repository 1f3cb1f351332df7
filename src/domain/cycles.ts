import { addDaysToDate, countDaysBetween } from './dates';
import type { Cycle, RecordChange } from './records';

export type CycleStep = Cycle['step'];
export type CycleOutcome = NonNullable<Cycle['outcome']>;

export const CYCLE_STEPS = ['timing', 'aih', 'ivf'] as const satisfies CycleStep[];
export const CYCLE_OUTCOMES = [
  'not_pregnant',
  'pregnant',
  'freeze_all',
  'pregnancy_loss',
  'cancelled',
  'unknown',
] as const satisfies CycleOutcome[];

const OVULATION_OFFSET_DAYS = 14;
const PERIOD_OFFSET_DAYS = 28;

/** `startDate` is day 1. Earlier dates give zero or less. */
export function getCycleDay(cycle: Pick<Cycle, 'startDate'>, date: string): number {
  return countDaysBetween(cycle.startDate, date) + 1;
}

export function getExpectedOvulation(
  cycle: Pick<Cycle, 'startDate' | 'expectedOvulation'>,
): string {
  return cycle.expectedOvulation ?? addDaysToDate(cycle.startDate, OVULATION_OFFSET_DAYS);
}

export function getExpectedPeriod(cycle: Pick<Cycle, 'startDate' | 'expectedPeriod'>): string {
  return cycle.expectedPeriod ?? addDaysToDate(cycle.startDate, PERIOD_OFFSET_DAYS);
}

export function buildCloseChange({ id }: Cycle, outcome: CycleOutcome): RecordChange {
  return { operation: 'update', recordType: 'cycle', id, fields: { status: 'closed', outcome } };
}

export function buildActivateChange({ id }: Cycle): RecordChange {
  return {
    operation: 'update',
    recordType: 'cycle',
    id,
    fields: { status: 'active', outcome: null },
  };
}
