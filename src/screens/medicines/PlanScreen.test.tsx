import { screen, waitFor } from '@testing-library/react-native';
import type { SyncRecord } from '@domain/records';
import { buildPlanRecords, toTokyoInstant } from '@test/doseFixtures';
import { buildDoseLog, buildMedicationSchedule } from '@test/factories';
import { openScreen, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function openPlan(extraRecords: SyncRecord[] = [], planId = 'plan-1') {
  const records = [...buildPlanRecords(), buildDoseLog(), ...extraRecords];
  const app = await renderApp({ records, now: toTokyoInstant('13 12:00') });
  openScreen('MedicationPlan', { planId });
  return app;
}

async function stopPlan(): Promise<void> {
  await pressButton(/^Stop this medicine/);
  await pressButton('Stop');
  await screen.findByText('Ended');
}

it('lists the doses so far', async () => {
  await openPlan();

  expect(
    await screen.findByRole('checkbox', {
      name: 'Gonal-f 150 IU, Mon, Jan 11 at 21:00',
      checked: true,
    }),
  ).toBeOnTheScreen();
});

it('has no next dose after a stop', async () => {
  await openPlan();

  await stopPlan();

  expect(screen.queryByText('Next dose')).toBeNull();
});

it('keeps the history after a stop', async () => {
  await openPlan();

  await stopPlan();

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

it('cancels a planned change', async () => {
  const planned = buildMedicationSchedule({
    effectiveAt: toTokyoInstant('15 00:00'),
    dose: '75 IU',
  });
  const { server, user } = await openPlan([planned]);

  await pressButton('Cancel the planned change');
  await pressButton('Cancel the change');

  await waitFor(() =>
    expect(server.getRecords(user, 'medicationSchedule')).toMatchObject([{ dose: '150 IU' }]),
  );
});

it('says that reminders are off when Settings has turned them off', async () => {
  await renderApp({
    records: buildPlanRecords(),
    arrange: ({ server, user }) =>
      Object.assign(server.findUser(user.email) ?? {}, { notifyEnabled: false }),
  });

  openScreen('MedicationPlan', { planId: 'plan-1' });

  expect(await screen.findByText('Reminders off in Settings')).toBeOnTheScreen();
});

it('explains that a plan no longer exists', async () => {
  await openPlan([], 'deleted-plan');

  expect(await screen.findByText('This record is gone')).toBeOnTheScreen();
});
