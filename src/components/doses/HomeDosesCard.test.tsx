import { screen } from '@testing-library/react-native';
import { buildFirstSchedule, buildPlanRecords, plan, toTokyoInstant } from '@test/doseFixtures';
import { buildCycle } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

it('logs a dose with one tap', async () => {
  await renderApp({ records: buildPlanRecords(), now: toTokyoInstant('11 21:05') });

  await pressControl('checkbox', 'Gonal-f 150 IU, 21:00');

  expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
});

it('opens a dose from its row', async () => {
  await renderApp({ records: buildPlanRecords(), now: toTokyoInstant('11 21:05') });

  await pressButton(/21:00 · Pen/);

  expect(await screen.findByText('Not recorded yet')).toBeOnTheScreen();
});

it("asks about yesterday's dose", async () => {
  await renderApp({ records: buildPlanRecords(), now: toTokyoInstant('12 09:00') });

  expect(await screen.findByText('Did you take this?')).toBeOnTheScreen();
});

it('shows the doses of a plan whose cycle is closed', async () => {
  const cycle = buildCycle({ id: 'cycle-1', status: 'closed', outcome: 'pregnant' });
  await renderApp({ records: [cycle, plan, buildFirstSchedule()] });

  expect(await screen.findByText('Gonal-f 150 IU')).toBeOnTheScreen();
});

it('is absent on a day without doses', async () => {
  await renderApp({ records: buildPlanRecords({ startDate: '2027-01-20' }) });

  expect(screen.queryByText('Today’s medicines')).toBeNull();
});

it.each([
  ['mentions the earlier doses of a running plan', null, 1],
  ['leaves out the earlier doses of an ended plan', '2027-01-12', 0],
])('%s', async (_, endDate, expectedCount) => {
  await renderApp({ records: buildPlanRecords({ endDate }), now: toTokyoInstant('15 12:00') });

  expect(screen.queryAllByText(/earlier doses not recorded/)).toHaveLength(expectedCount);
});
