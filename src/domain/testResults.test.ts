import { buildLabValue, buildPregnancyTest, buildVisit } from '@test/factories';
import type { LabValue, PregnancyTest } from './records';
import { hasPositiveResult, listTestResults, type TestRecords } from './testResults';

/** One test a day from 10 January. */
function buildBloodTests(values: number[]): PregnancyTest[] {
  return values.map((hcg, index) =>
    buildPregnancyTest({ date: `2027-01-${10 + index}`, kind: 'blood', hcg }),
  );
}

describe('hasPositiveResult', () => {
  it.each([
    [[24.9], false],
    [[25], true],
    [[12, 60], true],
    [[180, 170], true],
    [[180, 90], false],
    [[180, 80, 60], false],
    [[180, 80, 200], true],
  ])('with the hCG values %j is %s', (values, expected) => {
    expect(hasPositiveResult(buildBloodTests(values))).toBe(expected);
  });

  it('ignores a fall of hCG while a heartbeat is seen', () => {
    const ultrasound = buildPregnancyTest({ kind: 'ultrasound', heartbeat: 'yes' });

    expect(hasPositiveResult([ultrasound, ...buildBloodTests([120_000, 40_000])])).toBe(true);
  });

  it('prefers a blood test to a urine test of the same date that was edited later', () => {
    const urineTest = buildPregnancyTest({
      urineResult: 'negative',
      updatedAt: '2030-01-01T00:00:00.000Z',
    });

    expect(hasPositiveResult([urineTest, ...buildBloodTests([40])])).toBe(true);
  });
});

describe('listTestResults', () => {
  const visit = buildVisit({ id: 'visit-1', date: '2027-01-12' });
  const testVisit = { ...visit, purpose: 'pregnancy_test' } as const;

  function listHcgValues(records: Partial<TestRecords>, overrides: Partial<LabValue> = {}) {
    const labValues = [buildLabValue({ name: 'hCG', unit: 'mIU/mL', value: 182, ...overrides })];
    const allRecords = { pregnancyTests: [], visits: [visit], labValues, ...records };
    return listTestResults('cycle-1', allRecords).map(({ hcg }) => hcg);
  }

  it('includes the hCG of a visit for a pregnancy test', () => {
    expect(listHcgValues({ visits: [testVisit] })).toEqual([182]);
  });

  it('includes the hCG of any visit after a pregnancy test', () => {
    expect(listHcgValues({ pregnancyTests: buildBloodTests([60]) })).toEqual([60, 182]);
  });

  it('omits the hCG of a visit before any pregnancy test', () => {
    expect(listHcgValues({})).toEqual([]);
  });

  it('omits an hCG in another unit', () => {
    expect(listHcgValues({ visits: [testVisit] }, { unit: 'ng/mL' })).toEqual([]);
  });

  it('reads an hCG below the detection limit as zero', () => {
    expect(listHcgValues({ visits: [testVisit] }, { comparator: '<', value: 25 })).toEqual([0]);
  });
});
