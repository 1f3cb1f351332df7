import { screen } from '@testing-library/react-native';
import type { SyncRecord } from '@domain/records';
import { buildClaim, buildCost, buildCycle } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressTab, runAndFlush } from '@test/userActions';

const cycle = buildCycle({ label: 'IVF 1' });
const costRecords = [
  cycle,
  buildCost({ cycleId: cycle.id, amountYen: 300_000 }),
  buildCost({ cycleId: null, amountYen: 50_000 }),
];
const paidClaim = buildClaim({ status: 'paid', amountReceivedYen: 100_000 });

async function openMoneyTab(records: SyncRecord[]) {
  const app = await renderApp({ records });
  await pressTab('Money');
  return app;
}

/** The nearest accessible element holds both the label and its amount. */
function getFigure(label: string) {
  let element = screen.getAllByText(label)[0]?.parent;
  while (element && element.props.accessible !== true) {
    element = element.parent;
  }
  return element;
}

it.each([
  ['Out of pocket, all cycles', /¥250,000/],
  ['Spent', /¥350,000/],
  ['Received', /¥100,000/],
  ['This cycle', /¥300,000/],
])('shows the figure "%s"', async (label, expectedAmount) => {
  await openMoneyTab([...costRecords, paidClaim]);

  expect(getFigure(label)).toHaveTextContent(expectedAmount);
});

it('does not reduce the net amount by an unpaid claim', async () => {
  await openMoneyTab([...costRecords, { ...paidClaim, status: 'approved' }]);

  expect(getFigure('Out of pocket, all cycles')).toHaveTextContent(/¥350,000/);
});

it('shows a negative net amount with a note', async () => {
  await openMoneyTab([buildCost({ amountYen: 40_000 }), paidClaim]);

  expect(screen.getByText('−¥60,000')).toBeOnTheScreen();
  expect(screen.getByText(/received more than the costs/)).toBeOnTheScreen();
});

it("updates with the partner's new claim", async () => {
  const { server, partner } = await openMoneyTab(costRecords);

  await runAndFlush(() => server.writeRecords(partner, [paidClaim]));

  expect(await screen.findByText('¥250,000')).toBeOnTheScreen();
});

it('draws a bar for the costs without a cycle', async () => {
  await openMoneyTab(costRecords);

  expect(screen.getByRole('button', { name: 'No cycle · ¥50,000' })).toBeOnTheScreen();
});

it("opens a cycle's costs from its bar", async () => {
  await openMoneyTab(costRecords);

  await pressButton('IVF 1 · ¥300,000');

  expect(screen.getByText('Cycle costs')).toBeOnTheScreen();
});

it('flags a claim that covers no costs', async () => {
  await openMoneyTab([paidClaim]);

  expect(screen.getByText('No costs chosen')).toBeOnTheScreen();
});

it('expands a long list of claims', async () => {
  await openMoneyTab(Array.from({ length: 5 }, () => buildClaim()));

  await pressButton('Show all 5 claims');

  expect(screen.getAllByText('City subsidy')).toHaveLength(5);
});

it.each([
  [/^Cost/, 'New cost'],
  [/^Claim/, 'New claim'],
])('opens an editor from the row %s of the add sheet', async (rowName, expectedTitle) => {
  await openMoneyTab([]);

  await pressButton('Add a cost or claim');
  await pressButton(rowName);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('offers to add the first cost', async () => {
  await openMoneyTab([]);

  await pressButton('Add your first cost');

  expect(screen.getByText('New cost')).toBeOnTheScreen();
});

it('marks the totals after a cost is added offline', async () => {
  const { services } = await openMoneyTab(costRecords);
  await runAndFlush(() => services.connectivity.setOnline(false));

  await pressButton('Add a cost or claim');
  await pressButton(/^Cost/);
  await fillField('Amount', '800');
  await pressButton('Save cost');

  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
});
