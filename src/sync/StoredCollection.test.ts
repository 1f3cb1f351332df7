import fc from 'fast-check';
import { StoredCollection, type CollectionChange } from './StoredCollection';

interface Item {
  id: string;
  text: string;
}

function arrangeCollection(maxGroupCount: number) {
  const createCollection = () =>
    new StoredCollection<Item>({ keyPrefix: 'items:', maxGroupCount, getItemKey: ({ id }) => id });
  const collection = createCollection();
  const values: Record<string, string> = {};
  return {
    values,
    collection,
    writeChange: (change: CollectionChange<Item>) => {
      const write = collection.prepareWrite(change);
      Object.assign(values, write.entries);
      write.commit();
      return write.entries;
    },
    loadItems: () => {
      const loadedCollection = createCollection();
      loadedCollection.load(values);
      return loadedCollection.getItems();
    },
  };
}

function buildItems(count: number, textLength: number): Item[] {
  return Array.from({ length: count }, (_, id) => ({ id: `${id}`, text: 'x'.repeat(textLength) }));
}

function getMaxLength(values: Record<string, string>) {
  return Math.max(...Object.values(values).map(({ length }) => length));
}

test('any sequence of changes loads as an ordered map would hold it', () => {
  const id = fc.nat(40).map(String);
  const item = fc.record({ id, text: fc.nat(20).map((length) => 'x'.repeat(length * 1_000)) });
  const change = fc.oneof(
    { weight: 6, arbitrary: fc.record({ items: fc.uniqueArray(item, { selector: (i) => i.id }) }) },
    { weight: 3, arbitrary: fc.record({ removedKeys: fc.array(id) }) },
    { weight: 1, arbitrary: fc.constant({ isReplacement: true }) },
  );

  fc.assert(
    fc.property(fc.array(change, { minLength: 10 }), (changes: CollectionChange<Item>[]) => {
      const { writeChange, loadItems } = arrangeCollection(6);
      const expected = new Map<string, Item>();
      for (const { isReplacement, items, removedKeys } of changes) {
        writeChange({ isReplacement, items, removedKeys });
        (isReplacement ? [...expected.keys()] : removedKeys)?.forEach((key) =>
          expected.delete(key),
        );
        items?.forEach((changedItem) => expected.set(changedItem.id, changedItem));
      }
      expect(loadItems()).toEqual([...expected.values()]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a prepared write changes nothing until it is committed', () => {
  const { collection } = arrangeCollection(6);

  collection.prepareWrite({ items: buildItems(1, 1) });

  expect(collection.getItems()).toEqual([]);
});

test('an edit among 50,000 items writes less than twice as much as among 500', () => {
  function countEditLength(itemCount: number) {
    const { writeChange } = arrangeCollection(800);
    writeChange({ isReplacement: true, items: buildItems(itemCount, 270) });
    return Object.values(writeChange({ items: [{ id: '400', text: '' }] })).join().length;
  }

  expect(countEditLength(50_000)).toBeLessThan(2 * countEditLength(500));
});

test("200,000 items fit within the storage's key and value limits", () => {
  const { values, writeChange } = arrangeCollection(800);

  writeChange({ items: buildItems(200_000, 270) });

  expect(Object.keys(values).length).toBeLessThanOrEqual(800);
  expect(getMaxLength(values) * 3).toBeLessThan(1_000_000);
});

test('items that grow in place are split before their group reaches 1 MB', () => {
  const { values, writeChange } = arrangeCollection(800);
  writeChange({ items: buildItems(500, 1) });

  writeChange({ items: buildItems(500, 2_000) });

  expect(getMaxLength(values) * 3).toBeLessThan(1_000_000);
});

test('a change beyond the capacity throws', () => {
  const { writeChange } = arrangeCollection(2);

  expect(() => writeChange({ items: buildItems(100, 10_000) })).toThrow('exceed 2 groups');
});
