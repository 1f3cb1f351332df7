import { screen, waitFor } from '@testing-library/react-native';
import { buildCost, buildCycle, buildVisit } from '@test/factories';
import { openScreen, renderApp, type TestApp } from '@test/renderApp';
import { fillField, pickDateTime, pressButton, runAndFlush } from '@test/userActions';

const cycle = buildCycle();
const cost = buildCost({ cycleId: cycle.id, amountYen: 5000, payee: 'Sakura Clinic' });

async function openCostEditor(costId?: string) {
  const app = await renderApp({ records: [cycle, cost] });
  openScreen('CostEditor', { costId });
  return app;
}

it('saves a new cost in the active cycle, dated today', async () => {
  const { server, user } = await openCostEditor();

  await fillField('Amount', '１２，０００');
  await pressButton('Save cost');

  await waitFor(() =>
    expect(server.getRecords(user, 'cost')).toContainEqual(
      expect.objectContaining({ amountYen: 12000, cycleId: cycle.id, date: '2027-01-11' }),
    ),
  );
});

it('keeps the default date when midnight passes', async () => {
  const { server, services, user } = await renderApp({ now: '2026-12-31T23:59:00+09:00' });
  openScreen('CostEditor');
  await fillField('Amount', '900');

  services.clock.advance(60_000);
  await runAndFlush(() => server.writeRecords(user, [buildCycle({ label: 'New year' })]));
  await screen.findByText('Cycle');
  await pressButton('Save cost');

  await waitFor(() =>
    expect(server.getRecords(user, 'cost')).toMatchObject([{ date: '2026-12-31' }]),
  );
});

it('saves a new cost without a cycle after the partner deletes the selected one', async () => {
  const selectedCycle = buildCycle();
  const { server, user, partner } = await renderApp({ records: [selectedCycle] });
  openScreen('CostEditor', { cycleId: selectedCycle.id });
  await fillField('Amount', '900');

  await runAndFlush(() => server.deleteRecord(partner, selectedCycle));
  await waitFor(() => expect(screen.queryByText('Cycle')).not.toBeOnTheScreen());
  await pressButton('Save cost');

  await waitFor(() => expect(server.getRecords(user, 'cost')).toMatchObject([{ cycleId: null }]));
});

describe('a new cost with an earlier payment date', () => {
  const earlierCycle = buildCycle({
    startDate: '2026-04-08',
    status: 'closed',
    outcome: 'cancelled',
  });

  async function openNewCost() {
    const app = await renderApp({ records: [earlierCycle, buildCycle()] });
    openScreen('CostEditor');
    await fillField('Amount', '900');
    return app;
  }

  async function expectSavedCycleId({ server, user }: TestApp, cycleId: string | null) {
    await pressButton('Save cost');
    await waitFor(() => expect(server.getRecords(user, 'cost')).toMatchObject([{ cycleId }]));
  }

  it.each([
    ['2026-04-30', earlierCycle.id],
    ['2026-04-07', null],
  ])('belongs to the cycle that ran on %s', async (date, expectedCycleId) => {
    const app = await openNewCost();

    await pickDateTime('Payment date', date);

    await expectSavedCycleId(app, expectedCycleId);
  });

  it('keeps the choice that the user made for the cycle', async () => {
    const app = await openNewCost();
    await pressButton('Clear Cycle');

    await pickDateTime('Payment date', '2026-04-30');

    await expectSavedCycleId(app, null);
  });
});

it('shows the error under a refused amount', async () => {
  await openCostEditor();

  await fillField('Amount', '12.5');
  await pressButton('Save cost');

  expect(await screen.findByText('Enter a whole number.')).toBeOnTheScreen();
});

it.each([
  ['a linked user names', true, 'Aoi'],
  ['a solo user roles', false, 'Attends the clinic'],
])('offers %s for who was treated', async (_description, isLinked, expectedLabel) => {
  await renderApp({ isLinked });

  openScreen('CostEditor');

  expect(await screen.findByRole('radio', { name: expectedLabel })).toBeChecked();
});

it('suggests an earlier payee', async () => {
  await openCostEditor();

  await pressButton('Sakura Clinic');

  expect(screen.getByLabelText('Paid to')).toHaveDisplayValue('Sakura Clinic');
});

it('suggests the clinic of a visit as the payee', async () => {
  const visitCycle = buildCycle();
  await renderApp({
    records: [visitCycle, buildVisit({ cycleId: visitCycle.id, clinic: 'Ume Clinic' })],
  });
  openScreen('CostEditor');

  await pressButton('Ume Clinic');

  expect(screen.getByLabelText('Paid to')).toHaveDisplayValue('Ume Clinic');
});

it('asks before discarding typed input', async () => {
  await openCostEditor();

  await fillField('Amount', '800');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes the cost after a confirmation', async () => {
  const { server, user } = await openCostEditor(cost.id);

  await pressButton('Delete this cost');
  await pressButton('Delete');

  await waitFor(() => expect(server.getRecords(user, 'cost')).toEqual([]));
});

it('explains that a cost no longer exists', async () => {
  await openCostEditor('deleted-cost');

  expect(await screen.findByText('This record is gone')).toBeOnTheScreen();
});

describe('when the partner changes the open cost', () => {
  async function typeNoteDuringPartnerEdit() {
    const app = await openCostEditor(cost.id);
    await fillField('Note', 'Receipt in the drawer');
    await runAndFlush(() => app.server.writeRecords(app.partner, [{ ...cost, amountYen: 7000 }]));
    await screen.findByText('Your partner just changed this');
    return app;
  }

  it('shows the new value in an untouched field', async () => {
    await typeNoteDuringPartnerEdit();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7,000');
  });

  it('still asks before discarding the typed input', async () => {
    await typeNoteDuringPartnerEdit();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves both edits', async () => {
    const { server, user } = await typeNoteDuringPartnerEdit();

    await pressButton('Save cost');

    await waitFor(() =>
      expect(server.getRecords(user, 'cost')).toMatchObject([
        { amountYen: 7000, note: 'Receipt in the drawer' },
      ]),
    );
  });
});
