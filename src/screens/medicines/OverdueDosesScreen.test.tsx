import { screen, waitFor } from '@testing-library/react-native';
import { buildPlanRecords, toTokyoInstant } from '@test/doseFixtures';
import { buildDoseLog } from '@test/factories';
import { openScreen, renderApp } from '@test/renderApp';
import { pressButton, pressControl, runAndFlush } from '@test/userActions';

async function openOverdueDoses(now: string) {
  const app = await renderApp({ records: buildPlanRecords(), now: toTokyoInstant(now) });
  openScreen('OverdueDoses');
  return app;
}

it('says when everything is recorded', async () => {
  await openOverdueDoses('12 12:00');

  expect(await screen.findByText('Everything is recorded')).toBeOnTheScreen();
});

it('keeps a dose listed after logging it', async () => {
  await openOverdueDoses('13 12:00');

  await pressControl('checkbox', 'Gonal-f 150 IU, 21:00');

  expect(
    await screen.findByRole('button', { name: 'Undo Gonal-f 150 IU, 21:00' }),
  ).toBeOnTheScreen();
});

it('marks all as done on time, except for one that the partner skips meanwhile', async () => {
  const { server, user, partner } = await openOverdueDoses('14 12:00');
  await pressButton('Mark all as done on time');
  await runAndFlush(() => server.writeRecords(partner, [buildDoseLog({ state: 'skipped' })]));

  await pressButton('Mark as done');

  await waitFor(() =>
    expect(server.getRecords(user, 'doseLog')).toMatchObject([
      { state: 'skipped' },
      { state: 'done', doneAt: '2027-01-12T12:00:00.000Z' },
    ]),
  );
});
