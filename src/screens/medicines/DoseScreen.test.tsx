import { screen } from '@testing-library/react-native';
import { buildPlanRecords, toTokyoInstant } from '@test/doseFixtures';
import { buildDoseLog } from '@test/factories';
import { openScreen, renderApp } from '@test/renderApp';
import { pickDateTime, pressButton } from '@test/userActions';

/** Opens a dose at 23:00 on January 12. Ren logged the dose of January 11. */
async function openDose(date: string): Promise<void> {
  await renderApp({
    records: buildPlanRecords(),
    now: toTokyoInstant('12 23:00'),
    arrange: ({ server, partner }) =>
      server.writeRecords(partner, [buildDoseLog({ doneBy: partner.id })]),
  });
  openScreen('Dose', { doseId: `plan-1:${date}:time-1` });
}

async function correctTime(date: string, time: string): Promise<void> {
  await pressButton('Correct the time');
  await pickDateTime('Date taken', date);
  await pickDateTime('Time taken', time);
  await pressButton('Save');
}

it('shows who logged the dose and when', async () => {
  await openDose('2027-01-11');

  expect(await screen.findByText('Done by Ren at 21:05')).toBeOnTheScreen();
});

it('undoes a log', async () => {
  await openDose('2027-01-11');

  await pressButton('Undo');

  expect(await screen.findByText('Not recorded yet')).toBeOnTheScreen();
});

it('corrects the time and keeps who logged it', async () => {
  await openDose('2027-01-11');

  await correctTime('2027-01-11', '20:45');

  expect(await screen.findByText('Done by Ren at 20:45')).toBeOnTheScreen();
});

it('refuses a time in the future', async () => {
  await openDose('2027-01-11');

  await correctTime('2027-01-12', '23:30');

  expect(await screen.findByText(/^That time hasn’t come yet/)).toBeOnTheScreen();
});

it('asks about an overdue dose', async () => {
  await openDose('2027-01-12');

  expect(await screen.findByText(/^Did you take this\? If it was missed/)).toBeOnTheScreen();
});

it('shows when the last dose was taken', async () => {
  await openDose('2027-01-12');

  expect(
    await screen.findByText('Yesterday 21:00 · 150 IU · Done by Ren at 21:05'),
  ).toBeOnTheScreen();
});

it('logs an overdue dose at its planned time', async () => {
  await openDose('2027-01-12');

  await pressButton('Done on time, at 21:00');

  expect(await screen.findByText('Done by you at 21:00')).toBeOnTheScreen();
});

it('logs an early dose after a confirmation', async () => {
  await openDose('2027-01-13');

  await pressButton('Mark as done');
  await pressButton('Record it anyway');

  expect(await screen.findByText('Done by you at 23:00 on Jan 12')).toBeOnTheScreen();
});

it("leads from a dose that no longer exists to today's doses", async () => {
  await openDose('2027-01-10');

  await pressButton('See today’s doses');

  expect(await screen.findByText('Coming up')).toBeOnTheScreen();
});
