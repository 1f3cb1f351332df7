import { normalizeWidth } from '@domain/numberInput';
import type { Cost } from '@domain/records';

/** Uses the values of `aria-checked`. */
export type SelectionState = boolean | 'mixed';

export function getSelectionState(
  selectedIds: ReadonlySet<string>,
  costs: readonly Cost[],
): SelectionState {
  const selectedCount = costs.filter((cost) => selectedIds.has(cost.id)).length;
  return selectedCount > 0 && (selectedCount === costs.length || 'mixed');
}

/** Deselects `costs` if all are selected, and otherwise selects them all. Returns sorted ids. */
export function toggleCosts(selectedIds: ReadonlySet<string>, costs: readonly Cost[]): string[] {
  const toggledIds = new Set(costs.map((cost) => cost.id));
  const ids =
    getSelectionState(selectedIds, costs) === true
      ? [...selectedIds].filter((id) => !toggledIds.has(id))
      : [...new Set([...selectedIds, ...toggledIds])];
  return ids.sort();
}

/** The costs whose payee, note or amount contains `query`, ignoring width, case and yen symbols. */
export function searchCosts(costs: readonly Cost[], query: string): readonly Cost[] {
  const term = toSearchText(query);
  if (term === '') {
    return costs;
  }
  return costs.filter(({ payee, note, amountYen }) =>
    toSearchText(`${payee}\n${note ?? ''}\n${amountYen}`).includes(term),
  );
}

function toSearchText(text: string): string {
  return normalizeWidth(text)
    .toLowerCase()
    .replace(/[¥円,]/g, '');
}
