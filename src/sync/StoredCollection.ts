export type StoredValues = Record<string, string | null>;

/** Storage entries, and the change in memory that follows once they are written. */
export interface PreparedWrite {
  entries: Record<string, string>;
  commit(): void;
}

export interface CollectionChange<Item> {
  /** Removes every existing item first. */
  isReplacement?: boolean;
  removedKeys?: readonly string[];
  /** An existing item keeps its position; a new one is appended. */
  items?: readonly Item[];
}

interface CollectionOptions<Item> {
  keyPrefix: string;
  maxGroupCount: number;
  getItemKey: (item: Item) => string;
}

type Group<Item> = ReadonlyMap<string, Item>;

// Lengths are of JSON text, in UTF-16 code units. A code unit takes at most 3 bytes in UTF-8.
const FULL_GROUP_LENGTH = 24_000;
const MAX_REPACKED_GROUP_LENGTH = 200_000;
const MAX_GROUP_LENGTH = 320_000;

/**
 * An ordered collection, stored as JSON arrays ("groups") under `<keyPrefix><index>`. A change
 * rewrites only the groups that it touches. An emptied group is written as `[]`, because one
 * storage transaction cannot both set and remove keys.
 */
export class StoredCollection<Item> {
  private readonly groups: Group<Item>[] = [];
  private readonly groupIndexByItemKey = new Map<string, number>();

  constructor(private readonly options: CollectionOptions<Item>) {}

  load(values: StoredValues): void {
    const groups = new Map<number, Group<Item>>();
    for (let index = 0; index < this.options.maxGroupCount; index += 1) {
      const json = values[this.getStorageKey(index)];
      if (json) {
        groups.set(index, this.createGroup(JSON.parse(json) as Item[]));
      }
    }
    this.replaceGroups(groups);
  }

  getItems(): Item[] {
    return this.groups.flatMap((group) => [...group.values()]);
  }

  prepareWrite(change: CollectionChange<Item>): PreparedWrite {
    if (change.isReplacement) {
      return this.prepareGroups(this.packGroups(change.items ?? []));
    }
    const changedGroups = this.getChangedGroups(change);
    const write = this.prepareGroups(changedGroups);
    const isWithinLimits =
      [...changedGroups.keys()].every((index) => index < this.options.maxGroupCount) &&
      Object.values(write.entries).every((json) => json.length <= MAX_GROUP_LENGTH);
    if (isWithinLimits) {
      return write;
    }
    const allGroups = new Map([...this.groups.entries(), ...changedGroups]);
    const allItems = [...allGroups.values()].flatMap((group) => [...group.values()]);
    return this.prepareGroups(this.packGroups(allItems));
  }

  private getChangedGroups({
    removedKeys = [],
    items = [],
  }: CollectionChange<Item>): Map<number, Group<Item>> {
    const changedGroups = new Map<number, Map<string, Item>>();
    const editGroup = (index: number): Map<string, Item> => {
      const group = changedGroups.get(index) ?? new Map(this.groups[index]);
      changedGroups.set(index, group);
      return group;
    };

    for (const key of removedKeys) {
      const index = this.groupIndexByItemKey.get(key);
      if (index !== undefined) {
        editGroup(index).delete(key);
      }
    }

    const newItems: Item[] = [];
    for (const item of items) {
      const key = this.options.getItemKey(item);
      const index = this.groupIndexByItemKey.get(key);
      if (index === undefined) {
        newItems.push(item);
      } else {
        editGroup(index).set(key, item);
      }
    }

    if (newItems.length > 0) {
      let index = this.getLastOccupiedIndex();
      let length = serializeGroup(this.groups[index] ?? new Map()).length;
      for (const item of newItems) {
        if (length >= FULL_GROUP_LENGTH) {
          index += 1;
          length = 0;
        }
        editGroup(index).set(this.options.getItemKey(item), item);
        length += JSON.stringify(item).length;
      }
    }
    return changedGroups;
  }

  /** Distributes `items` over at most half of the groups if they fit, and empties the others. */
  private packGroups(items: readonly Item[]): Map<number, Group<Item>> {
    const { keyPrefix, maxGroupCount } = this.options;
    const partitions = partitionItems(items, maxGroupCount / 2);
    if (partitions.length > maxGroupCount) {
      throw new Error(`${items.length} items exceed ${maxGroupCount} groups of "${keyPrefix}".`);
    }
    const groupCount = Math.max(partitions.length, this.groups.length);
    return new Map(
      Array.from({ length: groupCount }, (_, index) => [
        index,
        this.createGroup(partitions[index] ?? []),
      ]),
    );
  }

  private prepareGroups(groups: Map<number, Group<Item>>): PreparedWrite {
    return {
      entries: Object.fromEntries(
        [...groups].map(([index, group]) => [this.getStorageKey(index), serializeGroup(group)]),
      ),
      commit: () => this.replaceGroups(groups),
    };
  }

  private replaceGroups(groups: Map<number, Group<Item>>): void {
    for (const index of groups.keys()) {
      this.groups[index]?.forEach((_, key) => this.groupIndexByItemKey.delete(key));
    }
    for (const [index, group] of groups) {
      this.groups[index] = group;
      group.forEach((_, key) => this.groupIndexByItemKey.set(key, index));
    }
  }

  private getLastOccupiedIndex(): number {
    return Math.max(0, this.groups.map(({ size }) => size > 0).lastIndexOf(true));
  }

  private createGroup(items: readonly Item[]): Group<Item> {
    return new Map(items.map((item) => [this.options.getItemKey(item), item]));
  }

  private getStorageKey(index: number): string {
    return `${this.options.keyPrefix}${index}`;
  }
}

function serializeGroup(group: Group<unknown>): string {
  return JSON.stringify([...group.values()]);
}

/** Fills from the end, so that the last partition is full and the next item starts a small one. */
function partitionItems<Item>(items: readonly Item[], preferredCount: number): Item[][] {
  const measuredItems = items.map((item) => ({ item, length: JSON.stringify(item).length }));
  const totalLength = measuredItems.reduce((sum, { length }) => sum + length, 0);
  const fullLength = Math.min(
    MAX_REPACKED_GROUP_LENGTH,
    Math.max(FULL_GROUP_LENGTH, totalLength / preferredCount),
  );

  const partitions: Item[][] = [];
  let partitionLength = Infinity;
  for (const { item, length } of measuredItems.reverse()) {
    if (partitionLength >= fullLength) {
      partitions.unshift([]);
      partitionLength = 0;
    }
    partitions[0]?.unshift(item);
    partitionLength += length;
  }
  return partitions;
}
