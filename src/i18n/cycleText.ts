import { CYCLE_OUTCOMES, getCycleDay, type CycleOutcome, type CycleStep } from '@domain/cycles';
import type { Cycle } from '@domain/records';
import { formatDate, joinDetails } from './format';
import { i18n } from './i18n';

/** The cycle's label, or a name made from its month. */
export function getCycleTitle(cycle: Cycle): string {
  return (
    cycle.label ??
    i18n.t('cycles.defaultTitle', { month: formatDate(cycle.startDate, 'shortMonth') })
  );
}

/** The cycle's title and the cycle day of `date`, for an editor's subtitle. */
export function getCycleDayText(cycle: Cycle, date: string): string {
  const day = getCycleDay(cycle, date);
  return joinDetails([getCycleTitle(cycle), day > 0 && i18n.t('cycles.day', { day })]);
}

export function getCycleOption(cycle: Cycle): { value: string; label: string; detail: string } {
  return {
    value: cycle.id,
    label: getCycleTitle(cycle),
    detail: joinDetails([
      i18n.t(`cycles.steps.${cycle.step}`),
      formatDate(cycle.startDate, 'full'),
      i18n.t(cycle.outcome ? `cycles.outcomes.${cycle.outcome}` : 'cycles.active'),
    ]),
  };
}

/** `freeze_all` is offered only for IVF, or while it is the `selectedOutcome`. */
export function getOutcomeOptions(
  step: CycleStep | null,
  selectedOutcome: CycleOutcome | null = null,
): { value: CycleOutcome; label: string }[] {
  const offersFreezeAll = step === 'ivf' || selectedOutcome === 'freeze_all';
  return CYCLE_OUTCOMES.filter((outcome) => offersFreezeAll || outcome !== 'freeze_all').map(
    (value) => ({ value, label: i18n.t(`cycles.outcomes.${value}`) }),
  );
}
