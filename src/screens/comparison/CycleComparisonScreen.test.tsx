import { screen } from '@testing-library/react-native';
import type { SyncRecord } from '@domain/records';
import {
  buildCost,
  buildCycle,
  buildEmbryo,
  buildIvfRecord,
  buildLabValue,
  buildSemenAnalysis,
  buildVisit,
} from '@test/factories';
import { openScreen, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const cycle = buildCycle({ id: 'cycle-1', label: 'Retrieval' });
const aihCycle = buildCycle({
  step: 'aih',
  label: 'First AIH',
  startDate: '2026-11-01',
  status: 'closed',
  outcome: 'not_pregnant',
});
const visit = buildVisit({ id: 'visit-1', date: '2027-01-08', endometriumMm: 9.5 });
const laterVisit = buildVisit({ date: '2027-01-10', endometriumMm: 8 });

async function openComparison(records: SyncRecord[]) {
  await renderApp({ records });
  openScreen('CycleComparison');
  await screen.findByText('Compare cycles');
}

it.each([
  'Retrieval, Peak E2: 2,400 pg/mL',
  'Retrieval, Thickest lining: 9.5 mm',
  'Retrieval, Eggs retrieved: 8',
  'Retrieval, Frozen: 0',
  'Retrieval, Transferred: 1',
  'Retrieval, Motility: 52%',
  'Retrieval, Cost: ¥10,000',
  'First AIH, Outcome: Not pregnant',
  'First AIH, Eggs retrieved: Not recorded',
])('shows the cell "%s"', async (expectedLabel) => {
  await openComparison([
    aihCycle,
    cycle,
    visit,
    laterVisit,
    buildLabValue({ value: 2400 }),
    buildLabValue({ visitId: laterVisit.id, value: 900 }),
    buildSemenAnalysis({ motilityPct: 30 }),
    buildSemenAnalysis({ visitId: laterVisit.id, motilityPct: 52 }),
    buildIvfRecord({ id: 'ivfRecord-1', retrieved: 8, frozen: 0 }),
    buildEmbryo({ status: 'transferred', transferDate: '2027-01-11', transferCycleId: cycle.id }),
    buildCost({ cycleId: cycle.id }),
    buildCost({ cycleId: cycle.id }),
  ]);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('gives a peak E2 for each unit', async () => {
  await openComparison([
    cycle,
    visit,
    buildLabValue(),
    buildLabValue({ value: 918, unit: 'pmol/L' }),
  ]);

  expect(screen.getByLabelText(/Peak E2: 250 pg\/mL\s918 pmol\/L/)).toBeOnTheScreen();
});

it('hides a row that no cycle has a value for', async () => {
  await openComparison([aihCycle]);

  expect(screen.queryByLabelText(/Eggs retrieved/)).not.toBeOnTheScreen();
});

it('filters the cycles by step', async () => {
  await openComparison([aihCycle, cycle]);

  await pressButton('AIH');

  expect(screen.getAllByLabelText(/, Step: /)).toHaveLength(1);
});

it('asks for a cycle when there is none', async () => {
  await openComparison([]);

  expect(screen.getByText('Start a cycle first')).toBeOnTheScreen();
});
