import { sortBy } from './collections';
import { normalizeWidth } from './numberInput';

const MAX_MATCH_COUNT = 3;

/** The distinct non-empty texts of `records`, the most recently edited first. */
export function collectSuggestions<Item extends { updatedAt: string }>(
  records: readonly Item[],
  getText: (record: Item) => string | null,
): string[] {
  const texts = sortBy(records, (record) => record.updatedAt, 'descending').map(getText);
  return [...new Set(texts)].flatMap((text) => text || []);
}

/** The suggestions that contain `text`, or none once `text` equals one of them. */
export function matchSuggestions(suggestions: readonly string[], text: string): string[] {
  if (suggestions.includes(text)) {
    return [];
  }
  const query = normalizeWidth(text).toLowerCase();
  return suggestions
    .filter((suggestion) => normalizeWidth(suggestion).toLowerCase().includes(query))
    .slice(0, MAX_MATCH_COUNT);
}
