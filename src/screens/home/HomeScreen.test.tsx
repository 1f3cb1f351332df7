import { screen } from '@testing-library/react-native';
import { buildCost, buildCycle } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { runAndFlush } from '@test/userActions';

const cycle = buildCycle({ startDate: '2027-01-03', label: 'Second retrieval' });

it('offers to start a cycle when there is none', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Start new' })).toBeOnTheScreen();
});

it('shows the day of the active cycle', async () => {
  await renderApp({ records: [cycle] });

  expect(screen.getByLabelText('Cycle day 9')).toBeOnTheScreen();
});

it('counts down to a cycle that starts later', async () => {
  await renderApp({ records: [buildCycle({ startDate: '2027-01-14' })] });

  expect(screen.getByLabelText('Days to go 3')).toBeOnTheScreen();
});

it('totals only the costs of the active cycle', async () => {
  const costs = [
    buildCost({ cycleId: cycle.id, amountYen: 48_000 }),
    buildCost({ cycleId: cycle.id, amountYen: 620 }),
    buildCost({ cycleId: null, amountYen: 9000 }),
  ];
  await renderApp({ records: [cycle, ...costs] });

  expect(screen.getByText('¥48,620')).toBeOnTheScreen();
});

it('shows an edit by the partner without any action', async () => {
  const { server, partner } = await renderApp({ records: [cycle] });

  await runAndFlush(() => server.writeRecords(partner, [{ ...cycle, label: 'Renamed by Ren' }]));

  expect(await screen.findByText('Renamed by Ren')).toBeOnTheScreen();
});

it('tells the member who was unlinked why the app is empty', async () => {
  const { server, partner } = await renderApp({ records: [cycle], role: 'partner' });

  await runAndFlush(() => server.unlinkUser(partner));

  expect(await screen.findByText(/no longer linked/)).toBeOnTheScreen();
});

it('does not urge a new cycle after a loss', async () => {
  await renderApp({ records: [buildCycle({ status: 'closed', outcome: 'pregnancy_loss' })] });

  expect(screen.getByText('At your own pace')).toBeOnTheScreen();
});
