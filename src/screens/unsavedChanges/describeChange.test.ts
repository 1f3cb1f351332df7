import type { SyncRecord } from '@domain/records';
import { i18n } from '@i18n/i18n';
import { LANGUAGES } from '@i18n/languages';
import { buildCompleteHistory } from '@test/buildCompleteHistory';
import { buildCost, toCreateChange } from '@test/factories';
import openApi from '../../../server/openapi.json';
import { describeFields, describeRecord } from './describeChange';

interface PropertySchema {
  const?: unknown;
  enum?: unknown[];
  anyOf?: PropertySchema[];
  [keyword: string]: unknown;
}

const TIME_ZONE = 'Asia/Tokyo';
const schemas: { type: string; properties?: Record<string, PropertySchema> }[] = Object.values(
  openApi.components.schemas,
);

/** A copy of `record` for each value of each of its enum fields. */
function listEnumVariants(record: SyncRecord) {
  const schema = schemas.find(
    ({ properties }) => properties?.revision && properties.recordType?.const === record.recordType,
  );
  return Object.entries(schema?.properties ?? {}).flatMap(([field, property]) =>
    (property.anyOf ?? [property])
      .flatMap((option) => option.enum ?? [])
      .map((value) => ({ field, value, record: { ...record, [field]: value } })),
  );
}

function describeCreation(record: SyncRecord) {
  const change = toCreateChange(record);
  return describeFields(
    { id: 'id', change, record, code: 'record_deleted', rejectedAt: '' },
    TIME_ZONE,
  );
}

afterEach(() => i18n.changeLanguage('en'));

describe('enum values', () => {
  // A comparator is a symbol, and is shown as it is stored.
  const variants = buildCompleteHistory()
    .flatMap(listEnumVariants)
    .filter(({ field }) => field !== 'comparator');

  it('are found in the OpenAPI file', () => {
    expect(variants).toContainEqual(expect.objectContaining({ value: 'pregnancy_loss' }));
  });

  it.each(LANGUAGES)('are all translated into %s', async (language) => {
    await i18n.changeLanguage(language);

    const untranslatedVariants = variants.filter(({ record, value }) =>
      describeCreation(record).some((description) => description.value === value),
    );

    expect(untranslatedVariants).toEqual([]);
  });
});

it('describes a record by its name and date', () => {
  const cost = buildCost({ payee: 'Sakura Clinic', date: '2027-01-05' });

  expect(describeRecord(cost, TIME_ZONE)).toBe('Sakura Clinic · Jan 5, 2027');
});
