import { countDaysBetween } from './dates';
import { listTransfers } from './embryos';
import type { Cycle, Embryo } from './records';
import { hasPositiveResult, type TestResult } from './testResults';

const GESTATIONAL_DAYS_AT_RETRIEVAL = 14;
const MAX_GESTATIONAL_DAYS = 42 * 7;

export interface GestationalAge {
  weeks: number;
  days: number;
}

export interface TransferProgress {
  /** Zero on the day of the transfer. Null once the clinic's results are not positive. */
  daysSinceTransfer: number | null;
  gestationalAge: GestationalAge | null;
}

/** The progress on `date` since the latest transfer of `cycle`, or null before its first one. */
export function getTransferProgress(
  cycle: Cycle,
  records: { embryos: readonly Embryo[]; testResults: readonly TestResult[] },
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
  const laterResults = records.testResults.filter(
    (result) => result.cycleId === cycle.id && result.date >= transfer.date && result.date <= date,
  );
  const isPositive = hasPositiveResult(laterResults);
  const hasClinicResult = laterResults.some(
    ({ hcg, heartbeat }) => hcg !== null || heartbeat === 'yes',
  );
  const showsAge =
    (cycle.outcome === null || cycle.outcome === 'pregnant') &&
    dayCount <= MAX_GESTATIONAL_DAYS &&
    isPositive;
  return {
    daysSinceTransfer: hasClinicResult && !isPositive ? null : daysSinceTransfer,
    gestationalAge: showsAge ? toGestationalAge(dayCount) : null,
  };
}

function toGestationalAge(dayCount: number): GestationalAge {
  return { weeks: Math.floor(dayCount / 7), days: dayCount % 7 };
}
