import { sortBy } from './collections';
import { countDaysBetween } from './dates';
import { listTransfers } from './embryos';
import type { Cycle, Embryo, PregnancyTest } from './records';

/** Only decides whether a prediction or an age is shown. No screen labels an hCG value. */
const POSITIVE_HCG_MIU_PER_ML = 25;
const GESTATIONAL_DAYS_AT_RETRIEVAL = 14;
const MAX_GESTATIONAL_DAYS = 42 * 7;

export interface GestationalAge {
  weeks: number;
  days: number;
}

export interface TransferProgress {
  /** Zero on the day of the transfer. */
  daysSinceTransfer: number;
  gestationalAge: GestationalAge | null;
}

/** Whether the latest conclusive test is positive. A heartbeat that is no longer found overrides it. */
export function hasPositiveResult(tests: readonly PregnancyTest[]): boolean {
  const sortedTests = sortBy(tests, (test) => `${test.date} ${test.updatedAt}`);
  const heartbeats = sortedTests
    .map((test) => test.heartbeat)
    .filter((heartbeat) => heartbeat !== 'unchecked');
  if (heartbeats.includes('yes') && heartbeats.at(-1) === 'no') {
    return false;
  }
  return sortedTests.flatMap((test) => getResult(test) ?? []).at(-1) === 'positive';
}

/** Null for an inconclusive test. An early ultrasound that finds nothing is inconclusive. */
function getResult(test: PregnancyTest): 'positive' | 'negative' | null {
  switch (test.kind) {
    case 'urine':
      return test.urineResult === 'unclear' ? null : test.urineResult;
    case 'blood':
      if (test.hcg === null) {
        return null;
      }
      return test.hcg >= POSITIVE_HCG_MIU_PER_ML ? 'positive' : 'negative';
    case 'ultrasound':
      return test.heartbeat === 'yes' || (test.sacMm ?? 0) > 0 ? 'positive' : null;
  }
}

/** The progress on `date` since the latest transfer of `cycle`, or null before its first one. */
export function getTransferProgress(
  cycle: Cycle,
  records: { embryos: readonly Embryo[]; pregnancyTests: readonly PregnancyTest[] },
  date: string,
): TransferProgress | null {
  const transfer = listTransfers(records.embryos)
    .filter((candidate) => candidate.cycleId === cycle.id && candidate.date <= date)
    .at(-1);
  if (!transfer) {
    return null;
  }
  const daysSinceTransfer = countDaysBetween(transfer.date, date);
  const embryoDay = Math.max(...transfer.embryos.map((embryo) => embryo.day));
  const dayCount = daysSinceTransfer + GESTATIONAL_DAYS_AT_RETRIEVAL + embryoDay;
  const laterTests = records.pregnancyTests.filter(
    (test) => test.cycleId === cycle.id && test.date >= transfer.date && test.date <= date,
  );
  const showsAge =
    (cycle.outcome === null || cycle.outcome === 'pregnant') &&
    dayCount <= MAX_GESTATIONAL_DAYS &&
    hasPositiveResult(laterTests);
  return { daysSinceTransfer, gestationalAge: showsAge ? toGestationalAge(dayCount) : null };
}

function toGestationalAge(dayCount: number): GestationalAge {
  return { weeks: Math.floor(dayCount / 7), days: dayCount % 7 };
}
