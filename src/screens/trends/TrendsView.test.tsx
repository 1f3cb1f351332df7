import { screen } from '@testing-library/react-native';
import type { Cycle, SyncRecord } from '@domain/records';
import {
  buildCycle,
  buildFollicle,
  buildLabValue,
  buildPregnancyTest,
  buildVisit,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { chooseOption, pressButton, pressTab } from '@test/userActions';

const cycle = buildCycle({ id: 'cycle-1', startDate: '2027-01-04' });
const visit = buildVisit({ id: 'visit-1', date: '2027-01-08' });

async function openTrends(records: SyncRecord[]) {
  await renderApp({ records: [cycle, visit, ...records] });
  await pressTab('Records');
  await pressTab('Trends');
}

/** A closed cycle with one E2 result, on its day 1. */
function buildPastCycleRecords(
  overrides: Partial<Cycle>,
  value: number,
  unit = 'pg/mL',
): SyncRecord[] {
  const pastCycle = buildCycle({ status: 'closed', outcome: 'unknown', ...overrides });
  const pastVisit = buildVisit({ cycleId: pastCycle.id, date: pastCycle.startDate });
  return [pastCycle, pastVisit, buildLabValue({ visitId: pastVisit.id, value, unit })];
}

async function expectChart(summary: string) {
  expect(await screen.findByLabelText(`Chart of ${summary}`)).toBeOnTheScreen();
}

it('says what belongs there when the cycle has no results', async () => {
  await openTrends([]);

  expect(await screen.findByText('No results to chart yet')).toBeOnTheScreen();
});

it('summarises the follicles of each day', async () => {
  await openTrends([buildFollicle({ sizeMm: 9 }), buildFollicle({ side: 'right', sizeMm: 12.5 })]);

  await expectChart('Follicles by cycle day. Day 5: 2 follicles, largest 12.5 mm');
});

it('charts the endometrium', async () => {
  await openTrends([buildVisit({ date: '2027-01-10', endometriumMm: 8.4 })]);

  await expectChart('Lining (mm) by cycle day. Day 7: 8.4');
});

it('switches between hormones', async () => {
  await openTrends([
    buildLabValue(),
    buildLabValue({ name: 'P4', unit: 'ng/mL', value: 0.5, comparator: '<' }),
  ]);

  await pressTab('P4');

  await expectChart('P4 (ng/mL) by cycle day. Day 5: <0.5');
});

it('gives each unit of one hormone its own chart', async () => {
  await openTrends([buildLabValue(), buildLabValue({ unit: 'pmol/L', value: 918 })]);

  await pressButton('E2 (pmol/L)');

  await expectChart('E2 (pmol/L) by cycle day. Day 5: 918');
});

it('charts the hCG of visits and pregnancy tests together, each result once', async () => {
  await openTrends([
    buildLabValue({ name: 'hCG', unit: 'mIU/ml', value: 40 }),
    buildPregnancyTest({ kind: 'blood', date: '2027-01-08', hcg: 40 }),
    buildPregnancyTest({ kind: 'blood', date: '2027-01-10', hcg: 95 }),
  ]);

  await expectChart('hCG (mIU/mL) by cycle day. Day 5: 40 · Day 7: 95');
});

it('overlays the previous cycle of the same step', async () => {
  await openTrends([
    buildLabValue(),
    ...buildPastCycleRecords({ label: 'First IVF', startDate: '2026-09-01' }, 10),
    ...buildPastCycleRecords({ label: 'Second IVF', startDate: '2026-10-01' }, 20),
    ...buildPastCycleRecords({ step: 'aih', startDate: '2026-11-01' }, 30),
  ]);

  await expectChart('E2 (pg/mL) by cycle day. Day 5: 250. Second IVF: Day 1: 20');
});

it('overlays a cycle with follicles on a cycle with follicles', async () => {
  const retrievalCycle = buildCycle({
    label: 'Retrieval',
    startDate: '2026-09-01',
    status: 'closed',
    outcome: 'freeze_all',
  });
  const retrievalVisit = buildVisit({ cycleId: retrievalCycle.id, date: '2026-09-09' });

  await openTrends([
    buildFollicle(),
    retrievalCycle,
    retrievalVisit,
    buildFollicle({ visitId: retrievalVisit.id }),
    ...buildPastCycleRecords({ label: 'Frozen transfer', startDate: '2026-10-01' }, 20),
  ]);

  expect(await screen.findByText('Dashed: largest follicle in Retrieval')).toBeOnTheScreen();
});

it('overlays the cycle that the user picks', async () => {
  await openTrends([
    buildLabValue(),
    ...buildPastCycleRecords({ step: 'aih', label: 'First AIH', startDate: '2026-11-01' }, 30),
  ]);

  await pressButton(/Overlay another cycle/);
  await chooseOption('First AIH');

  await expectChart('E2 (pg/mL) by cycle day. Day 5: 250. First AIH: Day 1: 30');
});

it('overlays no value in another unit', async () => {
  await openTrends([
    buildLabValue(),
    ...buildPastCycleRecords({ startDate: '2026-10-01' }, 918, 'pmol/L'),
  ]);

  await expectChart('E2 (pg/mL) by cycle day. Day 5: 250');
});
