import { screen, waitFor } from '@testing-library/react-native';
import type { SyncRecord } from '@domain/records';
import {
  buildFirstSchedule,
  buildPlanRecords,
  buildTimes,
  plan,
  toTokyoInstant,
} from '@test/doseFixtures';
import { buildCycle, buildMedicationSchedule } from '@test/factories';
import { renderApp, type RenderAppOptions } from '@test/renderApp';
import { pressButton, pressControl, pressTab, runAndFlush } from '@test/userActions';

const DOSE_LABEL = 'Gonal-f 150 IU, 21:00';

async function openMedicines(records: SyncRecord[], now: string, options?: RenderAppOptions) {
  const app = await renderApp({ records, now: toTokyoInstant(now), ...options });
  await pressTab('Medicines');
  return app;
}

it('offers to add the first medicine', async () => {
  await openMedicines([], '11 12:00');

  expect(screen.getByText('No medicines yet')).toBeOnTheScreen();
});

describe('a dose that is due', () => {
  it('is logged with one tap, with who and when', async () => {
    const { server, user } = await openMedicines(buildPlanRecords(), '11 21:05');

    await pressControl('checkbox', DOSE_LABEL);

    await waitFor(() =>
      expect(server.getRecords(user, 'doseLog')).toMatchObject([
        { state: 'done', dose: '150 IU', doneBy: user.id, doneAt: '2027-01-11T12:05:00.000Z' },
      ]),
    );
  });

  it('gives a haptic when it is logged', async () => {
    const { services } = await openMedicines(buildPlanRecords(), '11 21:05');

    await pressControl('checkbox', DOSE_LABEL);

    await waitFor(() => expect(services.haptics.triggered).toEqual(['success']));
  });

  it('is skipped with one tap', async () => {
    await openMedicines(buildPlanRecords(), '11 21:05');

    await pressButton(`Skip ${DOSE_LABEL}`);

    expect(await screen.findByText('21:00 · Skipped by you at 21:05')).toBeOnTheScreen();
  });

  it('is pending again after Undo', async () => {
    await openMedicines(buildPlanRecords(), '11 21:05');
    await pressControl('checkbox', DOSE_LABEL);

    await pressButton(`Undo ${DOSE_LABEL}`);

    expect(await screen.findByText('21:00 · Pen')).toBeOnTheScreen();
  });

  it('is logged offline, and says where', async () => {
    const { services } = await openMedicines(buildPlanRecords(), '11 21:05');
    await runAndFlush(() => services.connectivity.setOnline(false));

    await pressControl('checkbox', DOSE_LABEL);

    expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
  });
});

it('asks before logging over two hours early', async () => {
  await openMedicines(buildPlanRecords(), '11 18:59');

  await pressControl('checkbox', DOSE_LABEL);

  expect(await screen.findByText('This dose isn’t due yet')).toBeOnTheScreen();
});

it("leaves tonight's dose pending when the 23:00 dose is logged at 00:10", async () => {
  await openMedicines(buildPlanRecords({ times: buildTimes('23:00') }), '12 00:10');

  await pressControl('checkbox', 'Gonal-f 150 IU, Yesterday 23:00');

  await screen.findByText('Yesterday 23:00 · Done by you at 0:10 on Jan 12');
  expect(screen.getByRole('checkbox', { name: 'Gonal-f 150 IU, 23:00' })).not.toBeChecked();
});

it.each([
  ['patient', 'Did you take this?'],
  ['partner', 'Did Ren take this?'],
] as const)('asks the %s about an overdue dose', async (role, expectedQuestion) => {
  await openMedicines(buildPlanRecords(), '11 23:00', { role });

  expect(screen.getByText(expectedQuestion)).toBeOnTheScreen();
});

it("does not present the next morning's tick as the time of intake", async () => {
  await openMedicines(buildPlanRecords(), '12 11:00');

  await pressControl('checkbox', 'Gonal-f 150 IU, Yesterday 21:00');

  expect(
    await screen.findByText('Yesterday 21:00 · Done, recorded by you at 11:00 on Jan 12'),
  ).toBeOnTheScreen();
});

it('collapses doses from before yesterday into one row', async () => {
  await openMedicines(buildPlanRecords(), '15 12:00');

  expect(screen.getByText('3 earlier doses not recorded')).toBeOnTheScreen();
});

it('labels a dose before 04:00 as tonight', async () => {
  const records = buildPlanRecords({ startDate: '2027-01-12', times: buildTimes('01:30') });
  await openMedicines(records, '11 12:00');

  expect(screen.getByText('Tonight 1:30 · Pen')).toBeOnTheScreen();
});

it('marks the first dose after a change', async () => {
  const change = buildMedicationSchedule({
    effectiveAt: toTokyoInstant('12 10:00'),
    dose: '75 IU',
  });
  await openMedicines([...buildPlanRecords(), change], '12 12:00');

  expect(screen.getByText('New dose, was 150 IU')).toBeOnTheScreen();
});

it('keeps the instants of a Tokyo plan on a phone in Honolulu', async () => {
  await openMedicines(buildPlanRecords(), '11 20:00', {
    arrange: ({ services }) => (services.locale.timeZone = 'Pacific/Honolulu'),
  });

  expect(screen.getByText('Jan 11 at 21:00 Japan time (2:00 here) · Pen')).toBeOnTheScreen();
});

it('announces a time-critical dose days ahead', async () => {
  const schedule = buildFirstSchedule({ startDate: '2027-01-14', endDate: '2027-01-14' });
  const records = [buildCycle({ id: 'cycle-1' }), { ...plan, isTimeCritical: true }, schedule];
  await openMedicines(records, '11 12:00');

  expect(screen.getByRole('button', { name: /Thu, Jan 14 at 21:00/ })).toHaveTextContent(
    /Exact time/,
  );
});

it.each([
  [null, 'Running'],
  ['2027-01-12', 'Ended'],
])('lists a plan with the end date %s under %s', async (endDate, expectedHeading) => {
  await openMedicines(buildPlanRecords({ endDate }), '13 12:00');

  await pressTab('Plans');

  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});
