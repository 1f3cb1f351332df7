import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRunningPlans } from '@domain/doses/runningPlans';
import type { SyncRecord } from '@domain/records';
import {
  buildCost,
  buildCycle,
  buildEmbryo,
  buildIvfRecord,
  buildMedicationPlan,
  buildMedicationSchedule,
} from '@test/factories';
import { openScreen, renderApp, type TestApp } from '@test/renderApp';
import { chooseOption, fillField, pickDateTime, pressButton, runAndFlush } from '@test/userActions';

const activeCycle = buildCycle({ label: 'Current' });
const closedCycle = buildCycle({
  label: 'Earlier',
  startDate: '2026-11-02',
  status: 'closed',
  outcome: 'cancelled',
});
const progesterone = buildMedicationPlan({ cycleId: activeCycle.id, name: 'Lutinus' });
const injection = buildMedicationPlan({ cycleId: activeCycle.id, name: 'Gonal-f' });
const medicines = [
  progesterone,
  injection,
  buildMedicationSchedule({ planId: progesterone.id }),
  buildMedicationSchedule({ planId: injection.id }),
];

async function openCycleEditor(records: SyncRecord[], cycleId?: string) {
  const app = await renderApp({ records });
  openScreen('CycleEditor', { cycleId });
  return app;
}

function expectCycle({ server, user }: TestApp, fields: object) {
  return waitFor(() =>
    expect(server.getRecords(user, 'cycle')).toContainEqual(expect.objectContaining(fields)),
  );
}

function getRunningPlanNames({ server, user }: TestApp) {
  const plans = server.getRecords(user, 'medicationPlan');
  const schedules = server.getRecords(user, 'medicationSchedule');
  return listRunningPlans(plans, schedules, server.clock.getNow()).map((plan) => plan.name);
}

it('starts a cycle with the chosen step and date', async () => {
  const app = await openCycleEditor([]);

  await chooseOption('AIH');
  await pickDateTime('Start date', '2027-01-09');
  await pressButton('Start cycle');

  await expectCycle(app, { step: 'aih', startDate: '2027-01-09', status: 'active' });
});

it('closes the active cycle with its outcome when a new one starts', async () => {
  const app = await openCycleEditor([activeCycle]);

  await pressButton('Start cycle');
  await chooseOption('Not pregnant');
  await pressButton('Close cycle');

  await expectCycle(app, { id: activeCycle.id, status: 'closed', outcome: 'not_pregnant' });
});

it('preselects the step of the latest cycle', async () => {
  const app = await openCycleEditor([{ ...closedCycle, step: 'aih' }]);

  await pressButton('Start cycle');

  await expectCycle(app, { step: 'aih', status: 'active' });
});

describe('a new cycle that starts before the active one', () => {
  async function enterPastCycle() {
    const app = await openCycleEditor([activeCycle]);
    await pickDateTime('Start date', '2026-10-01');
    return app;
  }

  it('is saved as closed, and leaves the active cycle alone', async () => {
    const app = await enterPastCycle();

    await chooseOption('Not pregnant');
    await pressButton('Add past cycle');

    await expectCycle(app, { startDate: '2026-10-01', status: 'closed', outcome: 'not_pregnant' });
    await expectCycle(app, { id: activeCycle.id, status: 'active' });
  });

  it('requires an outcome', async () => {
    await enterPastCycle();

    await pressButton('Add past cycle');

    expect(await screen.findByText(/^Choose/)).toBeOnTheScreen();
  });

  it('becomes active without its outcome when the date moves forward again', async () => {
    const app = await enterPastCycle();
    await chooseOption('Pregnant');

    await pickDateTime('Start date', '2027-01-11');
    await pressButton('Start cycle');
    await chooseOption('Cancelled');
    await pressButton('Close cycle');

    await expectCycle(app, { startDate: '2027-01-11', status: 'active', outcome: null });
  });
});

it('requires an outcome to close a cycle', async () => {
  await openCycleEditor([activeCycle], activeCycle.id);

  await pressButton(/Close this cycle/);
  await pressButton('Close cycle');

  expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
});

it('makes a closed cycle active after asking for the outcome of the current one', async () => {
  const app = await openCycleEditor([activeCycle, closedCycle], closedCycle.id);

  await pressButton(/Make active/);
  await screen.findByText('Close “Current”?');
  await chooseOption('All embryos frozen');
  await pressButton('Close cycle');

  await expectCycle(app, { id: closedCycle.id, status: 'active', outcome: null });
});

it('changes the outcome of a closed cycle', async () => {
  const app = await openCycleEditor([closedCycle], closedCycle.id);

  await chooseOption('Pregnant');
  await pressButton('Save cycle');

  await expectCycle(app, { outcome: 'pregnant' });
});

it('keeps medicines running when a cycle closes as pregnant', async () => {
  const app = await openCycleEditor([activeCycle, ...medicines], activeCycle.id);

  await pressButton(/Close this cycle/);
  await chooseOption('Pregnant');
  await pressButton('Close cycle');
  await expectCycle(app, { outcome: 'pregnant' });

  expect(getRunningPlanNames(app)).toEqual(['Gonal-f', 'Lutinus']);
});

it('stops the medicines that are switched off when a cycle closes', async () => {
  const app = await openCycleEditor([activeCycle, ...medicines], activeCycle.id);

  await pressButton(/Close this cycle/);
  await chooseOption('Cancelled');
  fireEvent(screen.getByRole('switch', { name: 'Gonal-f' }), 'valueChange', false);
  await pressButton('Close cycle');

  await waitFor(() => expect(getRunningPlanNames(app)).toEqual(['Lutinus']));
});

it('offers to stop the running medicines when the outcome changes', async () => {
  const pregnantCycle = buildCycle({ id: activeCycle.id, status: 'closed', outcome: 'pregnant' });
  const app = await openCycleEditor([pregnantCycle, ...medicines], pregnantCycle.id);
  await chooseOption('Pregnancy loss');
  await pressButton('Save cycle');

  fireEvent(await screen.findByRole('switch', { name: 'Lutinus' }), 'valueChange', false);
  await pressButton('Save');

  await expectCycle(app, { outcome: 'pregnancy_loss' });
  expect(getRunningPlanNames(app)).toEqual(['Gonal-f']);
});

describe('a cycle whose embryo was transferred in another cycle', () => {
  const retrieval = buildIvfRecord({ cycleId: closedCycle.id });
  const embryo = buildEmbryo({
    ivfRecordId: retrieval.id,
    status: 'transferred',
    transferDate: '2027-01-10',
    transferCycleId: activeCycle.id,
  });
  const records = [closedCycle, activeCycle, retrieval, embryo];

  it.each([
    ['retrieval', closedCycle.id],
    ['transfer', activeCycle.id],
  ])('keeps the step IVF in the cycle of the %s', async (_name, cycleId) => {
    await openCycleEditor(records, cycleId);

    await chooseOption('Timing');
    await pressButton('Save cycle');

    expect(await screen.findByText(/so it stays IVF/)).toBeOnTheScreen();
  });

  it('warns that its deletion erases that transfer', async () => {
    await openCycleEditor(records, closedCycle.id);

    await pressButton('Delete this cycle');

    expect(await screen.findByText(/^1 transferred in another cycle/)).toBeOnTheScreen();
  });
});

it('does not revert the outcome that the partner set while a label was edited offline', async () => {
  const app = await openCycleEditor([activeCycle], activeCycle.id);
  await runAndFlush(() => app.services.connectivity.setOnline(false));
  await fillField('Label', 'Renamed offline');
  await pressButton('Save cycle');

  app.server.writeRecords(app.partner, [{ ...activeCycle, status: 'closed', outcome: 'pregnant' }]);
  await runAndFlush(() => app.services.connectivity.setOnline(true));

  await expectCycle(app, { label: 'Renamed offline', outcome: 'pregnant' });
});

it.each(['1 still frozen', '¥5,000', 'Still running: Gonal-f · Lutinus'])(
  'lists "%s" before deleting a cycle',
  async (expectedText) => {
    const ivfRecord = buildIvfRecord({ cycleId: closedCycle.id });
    const plans = medicines.map((record) =>
      'cycleId' in record ? { ...record, cycleId: closedCycle.id } : record,
    );
    const contents = [
      ivfRecord,
      buildEmbryo({ ivfRecordId: ivfRecord.id }),
      buildCost({ cycleId: closedCycle.id }),
      ...plans,
    ];
    await openCycleEditor([closedCycle, ...contents], closedCycle.id);

    await pressButton('Delete this cycle');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
