import { screen } from '@testing-library/react-native';
import type { SyncRecord } from '@domain/records';
import { buildClaim, buildCost } from '@test/factories';
import { openScreen, renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

const INCOME_LABEL = 'Total income (optional)';
const cost = buildCost({ date: '2026-06-01', amountYen: 330_000 });

async function openDeductionList(records: SyncRecord[]) {
  const app = await renderApp({ records });
  openScreen('DeductionList');
  return app;
}

it('opens on the year that is being filed', async () => {
  await openDeductionList([cost, buildCost({ date: '2027-01-05' })]);

  expect(screen.getByText('Total for 2026 · 1 cost')).toBeOnTheScreen();
});

it('lists only the costs of the chosen year', async () => {
  await openDeductionList([cost, buildCost({ date: '2025-12-31', payee: 'Old Clinic' })]);

  await pressButton('2025');

  expect(screen.getByText('Old Clinic')).toBeOnTheScreen();
  expect(screen.queryByText('Sakura Clinic')).not.toBeOnTheScreen();
});

it('estimates the deduction', async () => {
  await openDeductionList([cost]);

  expect(screen.getByText('¥230,000')).toBeOnTheScreen();
});

it('lowers the threshold for a low income', async () => {
  await openDeductionList([cost]);

  await fillField(INCOME_LABEL, '１，２００，０００円');

  expect(screen.getByText('¥270,000')).toBeOnTheScreen();
});

it('explains an income that is not a number', async () => {
  await openDeductionList([cost]);

  await fillField(INCOME_LABEL, 'a lot');

  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});

it('marks the share of an unpaid claim as an estimate', async () => {
  await openDeductionList([cost, buildClaim({ amountExpectedYen: 35_000, costIds: [cost.id] })]);

  expect(screen.getByText('¥35,000 reimbursed (estimate)')).toBeOnTheScreen();
});

it('opens the claim that the estimate waits for', async () => {
  await openDeductionList([cost, buildClaim({ amountExpectedYen: 35_000 })]);

  await pressButton(/waiting for “City subsidy”. Choose the costs/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('City subsidy');
});

it('warns before sharing while a claim is incomplete', async () => {
  await openDeductionList([cost, buildClaim()]);

  await pressButton('Share as CSV');

  expect(screen.getByText(/reimbursed amounts may be too low/)).toBeOnTheScreen();
});

it('warns before sharing while a cost has no payee', async () => {
  await openDeductionList([{ ...cost, payee: '' }]);

  await pressButton('Share as CSV');

  expect(screen.getByText(/^1 deductible cost has no payee/)).toBeOnTheScreen();
});

it.each([
  [/Full list/, 'tomoni-costs-2026.csv'],
  [/Tax agency form/, 'tomoni-tax-form-2026.csv'],
])('shares the file of the row %s', async (rowName, fileName) => {
  const { services } = await openDeductionList([cost]);

  await pressButton('Share as CSV');
  await pressButton(rowName);

  expect(services.sharing.sharedFiles).toMatchObject([{ fileName, mimeType: 'text/csv' }]);
});

it('writes the typed full name into the file', async () => {
  const { services } = await openDeductionList([cost]);

  await pressButton('Share as CSV');
  await fillField('Name of the person who attends the clinic', '山田 葵');
  await pressButton(/Tax agency form/);

  expect(services.sharing.sharedFiles[0]?.content).toContain('"山田 葵","Sakura Clinic"');
});

it('shows no error when the share sheet is cancelled', async () => {
  const { services } = await openDeductionList([cost]);
  // `Sharing.shareFile` resolves on cancellation.
  jest.spyOn(services.sharing, 'shareFile').mockResolvedValue();

  await pressButton('Share as CSV');
  await pressButton(/Full list/);

  expect(screen.queryByText(/Couldn’t share/)).not.toBeOnTheScreen();
});

it('reports a file that cannot be written', async () => {
  const { services } = await openDeductionList([cost]);
  jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share as CSV');
  await pressButton(/Full list/);

  expect(screen.getByText(/Couldn’t share the file/)).toBeOnTheScreen();
});

it('shows the empty state for a year without costs', async () => {
  await openDeductionList([cost]);

  await pressButton('2027');

  expect(screen.getByText('No costs in 2027')).toBeOnTheScreen();
});
