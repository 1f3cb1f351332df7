import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listDoses } from '@domain/doses/listDoses';
import type { SyncRecord } from '@domain/records';
import { buildPlanRecords, toTokyoInstant } from '@test/doseFixtures';
import { buildCycle, buildMedicationSchedule } from '@test/factories';
import { openScreen, renderApp, type RenderAppOptions, type TestApp } from '@test/renderApp';
import { chooseOption, fillField, pickDateTime, pressButton, runAndFlush } from '@test/userActions';

const NOON = toTokyoInstant('11 12:00');
const stop = buildMedicationSchedule({ effectiveAt: toTokyoInstant('11 10:00'), times: [] });

async function openEditor(records: SyncRecord[], planId?: string, options?: RenderAppOptions) {
  const app = await renderApp({ records, now: NOON, ...options });
  openScreen('MedicationPlanEditor', { planId });
  return app;
}

async function fillNewPlan(time: string, records: SyncRecord[] = [buildCycle()]) {
  const app = await openEditor(records);
  await fillField('Name', 'Letrozole');
  await fillField('Dose', '2.5 mg');
  await chooseOption('Oral');
  await pickDateTime('Time', time);
  return app;
}

async function turnOnSwitch(label: string): Promise<void> {
  const control = await screen.findByLabelText(label);
  await runAndFlush(() => fireEvent(control, 'valueChange', true));
}

/** Saves, and resolves with the server's doses of January 11 to 13. */
async function saveAndListDoses({ server, user }: TestApp): Promise<string[]> {
  await pressButton('Save medicine');
  await waitFor(() => expect(screen.queryByText('Save medicine')).toBeNull());
  await runAndFlush(() => undefined);
  const records = {
    plans: server.getRecords(user, 'medicationPlan'),
    schedules: server.getRecords(user, 'medicationSchedule'),
    logs: server.getRecords(user, 'doseLog'),
  };
  return listDoses(records, { startDate: '2027-01-11', endDate: '2027-01-13' }).map(
    ({ date, time, dose, state }) => `${date.slice(8)} ${time} ${dose} ${state}`,
  );
}

describe('a new plan', () => {
  it('repeats at several times until its last day', async () => {
    const app = await fillNewPlan('20:00');
    await pressButton('Add a time');
    await pickDateTime('Time 2', '14:00');
    await pickDateTime('Last day', '2027-01-11');

    expect(await saveAndListDoses(app)).toEqual([
      '11 14:00 2.5 mg pending',
      '11 20:00 2.5 mg pending',
    ]);
  });

  it('repeats every 2 days', async () => {
    const app = await fillNewPlan('20:00');
    await chooseOption('Every few days');

    expect(await saveAndListDoses(app)).toEqual([
      '11 20:00 2.5 mg pending',
      '13 20:00 2.5 mg pending',
    ]);
  });

  it('repeats every 2 days by default if it is a patch', async () => {
    const app = await fillNewPlan('20:00');

    await chooseOption('Patch');

    expect(await saveAndListDoses(app)).toEqual([
      '11 20:00 2.5 mg pending',
      '13 20:00 2.5 mg pending',
    ]);
  });

  it('repeats daily again once it is no longer a patch', async () => {
    const app = await fillNewPlan('20:00');
    await chooseOption('Patch');

    await chooseOption('Pen');

    expect(await saveAndListDoses(app)).toHaveLength(3);
  });

  it('happens once by default if its exact time matters', async () => {
    const app = await fillNewPlan('22:30');
    await turnOnSwitch('Exact time matters');

    expect(await saveAndListDoses(app)).toEqual(['11 22:30 2.5 mg pending']);
  });

  it.each([
    ['Taken as planned', '11 08:00 2.5 mg done'],
    ['Not taken: start with the next dose', '12 08:00 2.5 mg pending'],
    ['I’ll record each one myself', '11 08:00 2.5 mg pending'],
  ])('treats an 08:00 dose at noon as chosen: %s', async (choice, expectedFirstDose) => {
    const app = await fillNewPlan('08:00');
    await chooseOption(choice);

    expect((await saveAndListDoses(app))[0]).toBe(expectedFirstDose);
  });

  it('previews its next doses', async () => {
    await fillNewPlan('08:00');

    expect(screen.getByText('Tomorrow 8:00')).toBeOnTheScreen();
  });

  it('says which night a time after midnight is in', async () => {
    await fillNewPlan('00:30');

    expect(
      screen.getByText('0:30 on Tue, Jan 12 is in the night after Mon, Jan 11.'),
    ).toBeOnTheScreen();
  });

  it('needs a time', async () => {
    await openEditor([buildCycle()]);

    await pressButton('Save medicine');

    expect(await screen.findByText('Choose a time.')).toBeOnTheScreen();
  });

  it("suggests a medicine's earlier amount once its name is chosen", async () => {
    await openEditor(buildPlanRecords());

    await pressButton('Gonal-f');
    await pressButton('150 IU');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('150 IU');
  });

  it('can go into a closed cycle when none is active', async () => {
    const closedCycle = buildCycle({ label: 'Transfer', status: 'closed', outcome: 'pregnant' });
    const app = await fillNewPlan('20:00', [closedCycle]);
    await pressButton('Cycle');
    await chooseOption('Transfer');

    expect(await saveAndListDoses(app)).toHaveLength(3);
  });

  it("starts with a closed cycle's first day, and then needs a last day", async () => {
    const cycle = buildCycle({ startDate: '2026-11-02', status: 'closed', outcome: 'cancelled' });
    await renderApp({ records: [cycle], now: NOON });
    openScreen('MedicationPlanEditor', { cycleId: cycle.id });
    await fillField('Name', 'Letrozole');
    await chooseOption('Oral');
    await pickDateTime('Time', '20:00');

    await pressButton('Save medicine');

    expect(await screen.findByText(/^This cycle is closed/)).toBeOnTheScreen();
  });

  it('returns to the form after starting the first cycle', async () => {
    await openEditor([]);

    await pressButton('Start a new cycle');
    await chooseOption(/IVF/);
    await pressButton(/^Start (this )?cycle/);

    expect(await screen.findByText('Jan 2027 cycle')).toBeOnTheScreen();
  });
});

describe('an existing plan', () => {
  it('changes from a chosen date', async () => {
    const app = await openEditor(buildPlanRecords(), 'plan-1');
    await fillField('Dose', '75 IU');
    await chooseOption('From a date');
    await pickDateTime('Applies from', '2027-01-13');

    expect(await saveAndListDoses(app)).toEqual([
      '11 21:00 150 IU pending',
      '12 21:00 150 IU pending',
      '13 21:00 75 IU pending',
    ]);
  });

  it('warns that an edit cancels a planned change', async () => {
    const planned = buildMedicationSchedule({
      effectiveAt: toTokyoInstant('13 00:00'),
      dose: '75 IU',
    });
    await openEditor([...buildPlanRecords(), planned], 'plan-1');

    await fillField('Dose', '300 IU');

    expect(screen.getByText(/^Saving cancels the change planned from Jan 13/)).toBeOnTheScreen();
  });

  it('stays stopped when it is renamed', async () => {
    const app = await openEditor([...buildPlanRecords(), stop], 'plan-1');
    await fillField('Name', 'Gonal-f pen');

    expect(await saveAndListDoses(app)).toEqual([]);
  });

  it('stays stopped when the partner stops it during an edit', async () => {
    const app = await openEditor(buildPlanRecords(), 'plan-1');
    await fillField('Dose', '75 IU');
    await runAndFlush(() => app.server.writeRecords(app.partner, [stop]));
    await screen.findByText('Your partner just changed this');

    expect(await saveAndListDoses(app)).toEqual([]);
  });

  it("keeps the partner's new time and the user's new amount", async () => {
    const app = await openEditor(buildPlanRecords(), 'plan-1');
    await fillField('Dose', '75 IU');
    const move = { ...stop, times: [{ id: 'time-1', time: '19:00' }] };
    await runAndFlush(() => app.server.writeRecords(app.partner, [move]));
    await screen.findByText('Your partner just changed this');

    expect((await saveAndListDoses(app))[0]).toBe('11 19:00 75 IU pending');
  });

  it('starts again after a stop', async () => {
    const app = await openEditor([...buildPlanRecords(), stop], 'plan-1');
    await turnOnSwitch('Take this medicine again');

    expect(await saveAndListDoses(app)).toHaveLength(3);
  });

  it('says to tell the partner whose plan it is', async () => {
    await openEditor(buildPlanRecords(), 'plan-1', { role: 'partner' });

    expect(await screen.findByText(/^Ren’s reminders change only when/)).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const { server, user } = await openEditor(buildPlanRecords(), 'plan-1');

    await pressButton('Delete this medicine');
    await pressButton('Delete');

    await waitFor(() => expect(server.getRecords(user, 'medicationPlan')).toEqual([]));
  });
});

describe('a one-time dose at 0:30 with today’s date', () => {
  const WARNING = /there will be no reminder.*change the date to Tue, Jan 12/;

  async function submitNewDose() {
    const app = await fillNewPlan('00:30');
    await turnOnSwitch('Exact time matters');
    await pressButton('Save medicine');
    return app;
  }

  it('warns before it is added', async () => {
    await submitNewDose();

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  it("warns before it replaces this evening's time", async () => {
    await openEditor(buildPlanRecords({ endDate: '2027-01-11' }), 'plan-1');
    await pickDateTime('Time', '00:30');

    await pressButton('Save medicine');

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  it('is saved for tonight once the date is changed', async () => {
    const app = await submitNewDose();
    await pressButton('Change the date or time');

    await pickDateTime('Date', '2027-01-12');

    expect(await saveAndListDoses(app)).toEqual(['12 00:30 2.5 mg pending']);
  });

  it('is saved as a past dose after the confirmation', async () => {
    const { server, user } = await submitNewDose();

    await pressButton('Save as a past dose');

    await waitFor(() =>
      expect(server.getRecords(user, 'medicationSchedule')).toMatchObject([
        { endDate: '2027-01-11' },
      ]),
    );
  });
});
