import { sumCosts } from '@domain/costs';
import type { Cost, Cycle } from '@domain/records';
import { getCycleTitle } from './cycleText';
import { formatShortDate, formatYen, joinDetails } from './format';
import { i18n } from './i18n';

/** The payee, or the category when no payee was entered. */
export function getCostTitle(cost: Cost): string {
  return cost.payee || i18n.t(`costs.categories.${cost.category}`);
}

export function getCostDetail(cost: Cost, currentDate: string): string {
  return joinDetails([
    formatShortDate(cost.date, currentDate),
    cost.payee && i18n.t(`costs.categories.${cost.category}`),
  ]);
}

/** The count and total, as in "3 costs · ¥48,620". */
export function getCostsSummary(costs: readonly Cost[]): string {
  return joinDetails([i18n.t('costs.count', { count: costs.length }), formatYen(sumCosts(costs))]);
}

export function getCostGroupTitle(cycle: Cycle | null): string {
  return cycle ? getCycleTitle(cycle) : i18n.t('cycles.noCycle');
}
