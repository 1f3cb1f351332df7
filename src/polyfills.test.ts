import { tzOffset } from '@date-fns/tz';

jest.mock('react-native-get-random-values', () => ({}));

beforeAll(() => {
  // Removes what Hermes lacks, so that the polyfills cannot depend on Node's implementation.
  for (const name of ['DateTimeFormat', 'Locale', 'PluralRules', 'supportedValuesOf']) {
    Reflect.deleteProperty(Intl, name);
  }
  jest.requireActual('./polyfills');
});

test.each([
  ['Asia/Tokyo', '2027-07-01', 540],
  ['America/New_York', '2027-01-01', -300],
  ['America/New_York', '2027-07-01', -240],
  ['Asia/Calcutta', '2027-07-01', 330],
])('the offset of %s on %s is %i minutes', (timeZone, date, expected) => {
  expect(tzOffset(timeZone, new Date(date))).toBe(expected);
});

test.each([
  ['en', 'one'],
  ['ja', 'other'],
])('the plural category of 1 in %s is %s', (language, expected) => {
  expect(new Intl.PluralRules(language).select(1)).toBe(expected);
});
