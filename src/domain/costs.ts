import { groupBy, sortBy, sumBy } from './collections';
import type { Cost, Cycle } from './records';

export type CostCategory = Cost['category'];

export const COST_CATEGORIES = [
  'consultation',
  'medication',
  'transport',
  'other',
] as const satisfies CostCategory[];

export interface CycleCosts {
  /** Null for the costs that belong to no cycle. */
  cycle: Cycle | null;
  costs: Cost[];
}

export function sumCosts(costs: readonly Cost[]): number {
  return sumBy(costs, (cost) => cost.amountYen);
}

/** Sorts by date. The id breaks ties, so both partners' phones agree on the order. */
export function sortCosts(costs: readonly Cost[], direction: 'ascending' | 'descending'): Cost[] {
  return sortBy(costs, (cost) => cost.date + cost.id, direction);
}

/** One group for each of `cycles`, in their order, then one for any costs without a cycle. */
export function groupCostsByCycle(costs: readonly Cost[], cycles: readonly Cycle[]): CycleCosts[] {
  const costsByCycleId = groupBy(costs, (cost) => cost.cycleId);
  const groups = cycles.map((cycle) => ({ cycle, costs: costsByCycleId.get(cycle.id) ?? [] }));
  const unassignedCosts = costsByCycleId.get(null);
  return unassignedCosts ? [...groups, { cycle: null, costs: unassignedCosts }] : groups;
}

/** One group for each category that has costs, in the order of `COST_CATEGORIES`. */
export function groupCostsByCategory(
  costs: readonly Cost[],
): { category: CostCategory; costs: Cost[] }[] {
  const costsByCategory = groupBy(costs, (cost) => cost.category);
  return COST_CATEGORIES.map((category) => ({
    category,
    costs: costsByCategory.get(category) ?? [],
  })).filter((group) => group.costs.length > 0);
}
