import { en } from './en';
import { ja } from './ja';

function listPlaceholders(strings: object, prefix = ''): string[] {
  return Object.entries(strings).flatMap(([key, value]: [string, string | object]) => {
    if (typeof value !== 'string') {
      return listPlaceholders(value, `${prefix}${key}.`);
    }
    const placeholders = key.endsWith('_one') ? [] : (value.match(/{{\w+/g) ?? []);
    return placeholders.map((placeholder) => `${prefix}${key} ${placeholder}`);
  });
}

it('uses the same placeholders in English and Japanese', () => {
  expect(new Set(listPlaceholders(ja))).toEqual(new Set(listPlaceholders(en)));
});
