import { screen, waitFor } from '@testing-library/react-native';
import type { Claim, SyncRecord } from '@domain/records';
import { buildClaim, buildCost, buildCycle } from '@test/factories';
import { openScreen, renderApp, type TestApp } from '@test/renderApp';
import { chooseOption, fillField, pressButton, pressControl } from '@test/userActions';

const cycle = buildCycle({ label: 'IVF 1' });
const costs = [
  buildCost({ id: 'retrieval', cycleId: cycle.id, amountYen: 300_000 }),
  buildCost({ id: 'medicine', cycleId: cycle.id, payee: 'Pharmacy', amountYen: 12_000 }),
  buildCost({ id: 'storage', payee: 'Storage', amountYen: 50_000 }),
];
const claim = buildClaim({ cycleId: cycle.id, status: 'applied', amountExpectedYen: 35_000 });

async function openClaimEditor(claimId?: string, records: SyncRecord[] = [...costs, claim]) {
  const app = await renderApp({ records: [cycle, ...records] });
  openScreen('ClaimEditor', { claimId });
  return app;
}

async function expectSavedClaim({ server, user }: TestApp, expectedFields: Partial<Claim>) {
  await pressButton('Save claim');
  await waitFor(() => expect(server.getRecords(user, 'claim')).toMatchObject([expectedFields]));
}

it('saves a new claim in the active cycle', async () => {
  const app = await openClaimEditor(undefined, []);

  await chooseOption('Private insurance');
  await fillField('Name', 'Surgery benefit');
  await fillField('Expected amount', '¥100,000');

  await expectSavedClaim(app, {
    cycleId: cycle.id,
    kind: 'private_insurance',
    name: 'Surgery benefit',
    amountExpectedYen: 100_000,
  });
});

it.each([
  ['Planned', 'planned'],
  ['Approved', 'approved'],
  ['Rejected', 'rejected'],
] as const)('saves the status %s', async (label, status) => {
  const app = await openClaimEditor(claim.id);

  await chooseOption(label);

  await expectSavedClaim(app, { status });
});

it('asks for the received amount of a paid claim', async () => {
  await openClaimEditor(claim.id);

  await chooseOption('Paid');
  await pressButton('Save claim');

  expect(await screen.findByText(/^Enter the amount you received/)).toBeOnTheScreen();
});

it('hides the received amount and its error when the status changes back', async () => {
  await openClaimEditor(claim.id);
  await chooseOption('Paid');
  await pressButton('Save claim');

  await chooseOption('Approved');

  expect(screen.queryByLabelText('Received amount')).not.toBeOnTheScreen();
});

it('hides the expected amount of a paid claim', async () => {
  await openClaimEditor(claim.id);

  await chooseOption('Paid');

  expect(screen.queryByLabelText('Expected amount')).not.toBeOnTheScreen();
});

it('suggests the expected amount as the received amount', async () => {
  const app = await openClaimEditor(claim.id);

  await chooseOption('Paid');
  await pressButton('35,000');

  await expectSavedClaim(app, { status: 'paid', amountReceivedYen: 35_000 });
});

it("covers all of the cycle's costs with the shortcut", async () => {
  const app = await openClaimEditor(claim.id);

  await pressButton('All of this cycle');

  await expectSavedClaim(app, { costIds: ['medicine', 'retrieval'] });
});

it('deletes the claim after a confirmation', async () => {
  const { server, user } = await openClaimEditor(claim.id);

  await pressButton('Delete this claim');
  await pressButton('Delete');

  await waitFor(() => expect(server.getRecords(user, 'claim')).toEqual([]));
});

it('explains that a claim no longer exists', async () => {
  await openClaimEditor('deleted-claim');

  expect(screen.getByText('This record is gone')).toBeOnTheScreen();
});

describe('the cost picker', () => {
  async function openCostPicker(records?: SyncRecord[]) {
    const app = await openClaimEditor(claim.id, records);
    await pressButton('Covered costs');
    return app;
  }

  it('covers a chosen cost', async () => {
    const app = await openCostPicker();

    await pressControl('checkbox', /Storage/);
    await pressButton('Done');

    await expectSavedClaim(app, { costIds: ['storage'] });
  });

  it('removes a covered cost', async () => {
    const app = await openCostPicker([...costs, { ...claim, costIds: ['storage', 'medicine'] }]);

    await pressControl('checkbox', /Storage/);
    await pressButton('Done');

    await expectSavedClaim(app, { costIds: ['medicine'] });
  });

  it('shows a partly selected cycle as mixed', async () => {
    await openCostPicker();

    await pressControl('checkbox', /Pharmacy/);

    expect(screen.getByRole('checkbox', { name: 'Select all: IVF 1' })).toBePartiallyChecked();
  });

  it('finds a cost by its amount', async () => {
    await openCostPicker();

    await fillField('Search by payee, note or amount', '１２，０００円');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Pharmacy/);
  });

  it('renders only the first rows of a thousand costs', async () => {
    await openCostPicker([...Array.from({ length: 1000 }, () => buildCost()), claim]);

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });

  it('explains what to do without costs', async () => {
    await openCostPicker([claim]);

    expect(screen.getByText(/^Save this claim now/)).toBeOnTheScreen();
  });
});
