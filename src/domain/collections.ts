/** Returns a sorted copy. Strings compare by code unit, which orders dates, times and instants. */
export function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
  direction: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => sign * (Number(left.key > right.key) - Number(left.key < right.key)))
    .map(({ item }) => item);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
