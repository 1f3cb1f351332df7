import { buildCycle, buildEmbryo, buildPregnancyTest } from '@test/factories';
import { getTransferProgress } from './pregnancy';
import type { Cycle, PregnancyTest } from './records';

const activeCycle = buildCycle({ id: 'cycle-1', startDate: '2027-02-25' });
const embryos = [
  buildEmbryo({
    day: 5,
    status: 'transferred',
    transferDate: '2027-03-15',
    transferCycleId: 'cycle-1',
  }),
];
const positiveTest = buildPregnancyTest({ date: '2027-03-24', urineResult: 'positive' });

function getProgress(date: string, testResults: PregnancyTest[], cycle: Cycle = activeCycle) {
  return getTransferProgress(cycle, { embryos, testResults }, date);
}

function buildUltrasound(date: string, heartbeat: PregnancyTest['heartbeat']) {
  return buildPregnancyTest({ date, kind: 'ultrasound', sacMm: 12, heartbeat });
}

it('has no progress before the transfer', () => {
  expect(getProgress('2027-03-14', [])).toBeNull();
});

it('counts the transfer day as BT0, with no age', () => {
  expect(getProgress('2027-03-15', [])).toEqual({ daysSinceTransfer: 0, gestationalAge: null });
});

it('ignores the transfer of another cycle', () => {
  expect(getProgress('2027-03-20', [], buildCycle({ id: 'cycle-2' }))).toBeNull();
});

it('counts a day-5 transfer day as 2w5d', () => {
  const sameDayTest = { ...positiveTest, date: '2027-03-15' };

  expect(getProgress('2027-03-15', [sameDayTest])?.gestationalAge).toEqual({ weeks: 2, days: 5 });
});

it.each<[string, PregnancyTest[]]>([
  ['a positive urine test', [positiveTest]],
  ['an hCG of 120', [buildPregnancyTest({ date: '2027-03-24', kind: 'blood', hcg: 120 })]],
  [
    'an earlier negative test',
    [buildPregnancyTest({ date: '2027-03-20', urineResult: 'negative' }), positiveTest],
  ],
  [
    'a later unclear test',
    [
      { ...positiveTest, date: '2027-03-23' },
      { ...positiveTest, urineResult: 'unclear' },
    ],
  ],
  ['a sac with no heartbeat yet', [buildUltrasound('2027-03-24', 'no')]],
])('shows 4w0d on 24 March with %s', (_name, tests) => {
  expect(getProgress('2027-03-24', tests)?.gestationalAge).toEqual({ weeks: 4, days: 0 });
});

it.each<[string, PregnancyTest[]]>([
  ['a positive test before the transfer', [{ ...positiveTest, date: '2027-03-10' }]],
  [
    'a later negative test',
    [positiveTest, buildPregnancyTest({ date: '2027-03-30', urineResult: 'negative' })],
  ],
  [
    'a later hCG of 2',
    [positiveTest, buildPregnancyTest({ date: '2027-03-30', kind: 'blood', hcg: 2 })],
  ],
  [
    'a heartbeat that is no longer found',
    [buildUltrasound('2027-04-08', 'yes'), buildUltrasound('2027-04-15', 'no')],
  ],
  [
    'a high hCG after a heartbeat is no longer found',
    [
      buildUltrasound('2027-04-08', 'yes'),
      buildUltrasound('2027-04-15', 'no'),
      buildPregnancyTest({ date: '2027-04-18', kind: 'blood', hcg: 9000 }),
    ],
  ],
])('shows no age with %s', (_name, tests) => {
  expect(getProgress('2027-04-20', tests)?.gestationalAge).toBeNull();
});

it.each([
  ['pregnant', { weeks: 4, days: 0 }],
  ['pregnancy_loss', null],
  ['not_pregnant', null],
  ['unknown', null],
] as const)('with the outcome %s, the age is %j', (outcome, expectedAge) => {
  const cycle: Cycle = { ...activeCycle, status: 'closed', outcome };

  expect(getProgress('2027-03-24', [positiveTest], cycle)?.gestationalAge).toEqual(expectedAge);
});

it('shows no age after 42 weeks', () => {
  expect(getProgress('2027-12-16', [positiveTest])?.gestationalAge).toBeNull();
});

it.each<[string, Partial<PregnancyTest>, number | null]>([
  ['a negative urine test', { urineResult: 'negative' }, 9],
  ['an hCG of 120', { kind: 'blood', hcg: 120 }, 9],
  ['an hCG of 0.8', { kind: 'blood', hcg: 0.8 }, null],
])('after %s, %j, the days since the transfer are %s', (_name, fields, expectedDays) => {
  const test = buildPregnancyTest({ date: '2027-03-24', ...fields });

  expect(getProgress('2027-03-24', [test])?.daysSinceTransfer).toBe(expectedDays);
});
