import { screen, waitFor } from '@testing-library/react-native';
import { buildCost, buildCycle } from '@test/factories';
import { openScreen, renderApp } from '@test/renderApp';
import { fillField, pressButton, pressTab } from '@test/userActions';

const pastCycle = buildCycle({
  label: 'AIH 1',
  startDate: '2026-11-02',
  status: 'closed',
  outcome: 'not_pregnant',
});
const activeCycle = buildCycle({ label: 'IVF 1' });
const records = [
  pastCycle,
  activeCycle,
  buildCost({ cycleId: pastCycle.id, payee: 'Old Clinic', amountYen: 20_000 }),
  buildCost({
    cycleId: activeCycle.id,
    payee: 'Pharmacy',
    category: 'medication',
    amountYen: 3000,
  }),
  buildCost({ cycleId: null, payee: 'Storage', category: 'other', amountYen: 400 }),
];

function getHeadings() {
  return screen.getAllByRole('heading').map((heading) => String(heading.props.children));
}

it('groups all costs by cycle, the latest first', async () => {
  await renderApp({ records });

  openScreen('CostList');

  expect(getHeadings()).toEqual(['All costs', 'IVF 1', 'AIH 1', 'No cycle']);
});

it('shows the total of all costs', async () => {
  await renderApp({ records });

  openScreen('CostList');

  expect(screen.getByText('¥23,400')).toBeOnTheScreen();
});

it('groups all costs by category', async () => {
  await renderApp({ records });
  openScreen('CostList');

  await pressTab('By category');

  expect(getHeadings()).toEqual(['All costs', 'Consultation', 'Medication', 'Other']);
});

it('lists only the costs of the given cycle', async () => {
  await renderApp({ records });

  openScreen('CostList', { cycleId: pastCycle.id });

  expect(screen.getByText('Old Clinic')).toBeOnTheScreen();
  expect(screen.queryByText('Pharmacy')).not.toBeOnTheScreen();
});

it('adds a cost to the listed cycle', async () => {
  const { server, user } = await renderApp({ records: [pastCycle, activeCycle] });
  openScreen('CostList', { cycleId: pastCycle.id });

  await pressButton('Add a cost');
  await fillField('Amount', '800');
  await pressButton('Save cost');

  await waitFor(() =>
    expect(server.getRecords(user, 'cost')).toMatchObject([{ cycleId: pastCycle.id }]),
  );
});

it('opens a cost in its editor', async () => {
  await renderApp({ records });
  openScreen('CostList');

  await pressButton(/Pharmacy/);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3,000');
});

it('shows the empty state without costs', async () => {
  await renderApp();

  openScreen('CostList');

  expect(screen.getByText('No costs yet')).toBeOnTheScreen();
});

it('explains that the cycle no longer exists', async () => {
  await renderApp();

  openScreen('CostList', { cycleId: 'deleted-cycle' });

  expect(screen.getByText('This record is gone')).toBeOnTheScreen();
});
