import { screen, waitFor } from '@testing-library/react-native';
import { buildPlanRecords, buildTimes, toTokyoInstant } from '@test/doseFixtures';
import { buildMedicationSchedule } from '@test/factories';
import { renderApp, type TestApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const NOTICE = 'You both changed Gonal-f. Check that this is right: 150 IU every day at 22:00.';

/** Aoi lowered the dose. Ren, who had not received that, then moved the time. */
function renderConflict(): Promise<TestApp> {
  const doseChange = { effectiveAt: toTokyoInstant('11 10:00'), dose: '75 IU' };
  const timeChange = { effectiveAt: toTokyoInstant('11 11:00'), times: buildTimes('22:00') };
  return renderApp({
    records: buildPlanRecords(),
    now: toTokyoInstant('11 12:00'),
    arrange: ({ server, user, partner }) => {
      server.clock.advance(1_000);
      server.writeRecords(user, [buildMedicationSchedule(doseChange)]);
      server.clock.advance(1_000);
      server.writeRecords(partner, [buildMedicationSchedule(timeChange)]);
    },
  });
}

it('says on Home what applies now', async () => {
  await renderConflict();

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

it("opens the plan, which names the partner's edit", async () => {
  await renderConflict();

  await pressButton(NOTICE);

  expect(await screen.findByText('From Jan 11 at 11:00 · Saved by Ren')).toBeOnTheScreen();
});

it('disappears once opened', async () => {
  await renderConflict();
  await pressButton(NOTICE);

  await pressButton('Back');

  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
});
