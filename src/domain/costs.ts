import { sumBy } from './collections';
import type { Cost } from './records';

export type CostCategory = Cost['category'];

export const COST_CATEGORIES = [
  'consultation',
  'medication',
  'transport',
  'other',
] as const satisfies CostCategory[];

export function sumCosts(costs: readonly Cost[]): number {
  return sumBy(costs, (cost) => cost.amountYen);
}
