import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@navigation/navigationRef';
import { buildDoseLog, buildMedicationPlan, buildMedicationSchedule } from '@test/factories';
import { buildPlanRecords, FIRST_DOSE_ID, moveAppToForeground } from '@test/reminders';
import {
  openScreen,
  renderApp,
  restartApp,
  type RenderAppOptions,
  type TestApp,
} from '@test/renderApp';
import { chooseOption, pressButton, pressControl, runAndFlush } from '@test/userActions';
import { App } from '../../App';

const SECOND_DOSE_ID = 'plan-1:2027-01-12:time-1';
const PUSH = { title: 'Time for Ren’s 21:00 medicine', body: 'Body', doseId: FIRST_DOSE_ID };

function waitForScheduledDoses({ services }: TestApp, doseIds: string[]): Promise<void> {
  return waitFor(() =>
    expect(services.notifications.scheduled.map(({ doseId }) => doseId)).toEqual(doseIds),
  );
}

async function renderWithReminders(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp({ records: buildPlanRecords(), ...options });
  await waitForScheduledDoses(app, [FIRST_DOSE_ID, SECOND_DOSE_ID]);
  return app;
}

describe('local reminders', () => {
  it('cancels the reminder of a dose that is logged offline', async () => {
    const app = await renderWithReminders();
    await runAndFlush(() => app.services.connectivity.setOnline(false));
    await runAndFlush(() => app.services.clock.setNow('2027-01-11T20:30:00+09:00'));

    await pressControl('checkbox', /^Gonal-f 150 IU/);

    await waitForScheduledDoses(app, [SECOND_DOSE_ID]);
  });

  it('cancels the reminder of a dose that the partner logs', async () => {
    const app = await renderWithReminders();

    await runAndFlush(() => app.server.writeRecords(app.partner, [buildDoseLog()]));

    await waitForScheduledDoses(app, [SECOND_DOSE_ID]);
  });

  it('cancels the reminders of a plan that the partner deletes', async () => {
    const app = await renderWithReminders();

    await runAndFlush(() =>
      app.server.deleteRecord(app.partner, { recordType: 'medicationPlan', id: 'plan-1' }),
    );

    await waitForScheduledDoses(app, []);
  });

  it('cancels the reminders of a plan whose reminder is turned off', async () => {
    const app = await renderWithReminders();

    await runAndFlush(() =>
      app.server.writeRecords(app.user, buildPlanRecords({ reminder: false })),
    );

    await waitForScheduledDoses(app, []);
  });

  it('cancels all reminders when the user turns notifications off', async () => {
    const app = await renderWithReminders();
    openScreen('Settings');

    await runAndFlush(() =>
      fireEvent(screen.getByRole('switch', { name: /^Medicine reminders/ }), 'valueChange', false),
    );

    await waitForScheduledDoses(app, []);
  });

  it('cancels all reminders on sign-out', async () => {
    const app = await renderWithReminders();
    openScreen('Settings');
    await pressButton('Sign out');

    await pressButton('Sign out');

    await screen.findByLabelText('Email');
    await waitForScheduledDoses(app, []);
  });

  it('keeps the reminders when the session expires', async () => {
    const app = await renderWithReminders();

    await runAndFlush(() => app.server.revokeSessions(app.user));

    await screen.findByLabelText('Email');
    expect(app.services.notifications.scheduled).toHaveLength(2);
  });

  it('keeps the reminders through a restart with an expired session', async () => {
    const { server, services, user } = await renderWithReminders();
    await runAndFlush(() => server.revokeSessions(user));
    await screen.findByLabelText('Email');
    screen.unmount();

    render(<App services={services} />);

    await screen.findByLabelText('Email');
    expect(services.notifications.scheduled).toHaveLength(2);
  });

  it('refills the window on a launch after ten weeks offline', async () => {
    const { services } = await renderApp({ records: buildPlanRecords({}, { endDate: null }) });
    await runAndFlush(() => services.connectivity.setOnline(false));
    services.clock.setNow('2027-03-22T12:00:00+09:00');

    await restartApp(services);

    await waitFor(() =>
      expect(services.notifications.scheduled[0]?.doseId).toBe('plan-1:2027-03-22:time-1'),
    );
  });

  it('schedules only the own plans on the partner’s phone', async () => {
    const records = [
      ...buildPlanRecords(),
      buildMedicationPlan({ id: 'plan-2', ownerRole: 'partner' }),
      buildMedicationSchedule({ planId: 'plan-2', endDate: '2027-01-11' }),
    ];

    const app = await renderApp({ records, role: 'partner' });

    await waitForScheduledDoses(app, ['plan-2:2027-01-11:time-1']);
  });

  it('treats every plan as a solo user’s own', async () => {
    const app = await renderApp({
      records: buildPlanRecords({ ownerRole: 'partner' }),
      isLinked: false,
    });

    await waitForScheduledDoses(app, [FIRST_DOSE_ID, SECOND_DOSE_ID]);
  });

  it('restores lost reminders on foreground', async () => {
    const app = await renderWithReminders();
    await app.services.notifications.cancelAll();

    await moveAppToForeground();

    await waitForScheduledDoses(app, [FIRST_DOSE_ID, SECOND_DOSE_ID]);
  });

  it('translates the reminders when the language changes', async () => {
    const { services } = await renderWithReminders();
    openScreen('Settings');
    await pressButton(/^Language/);

    await chooseOption('日本語');

    await waitFor(() =>
      expect(services.notifications.scheduled[0]?.title).toBe('21:00のお薬の時間です'),
    );
  });
});

describe('permission', () => {
  const arrange = ({ services }: TestApp) =>
    services.notifications.setPermissions({ status: 'undetermined' });

  it('is not requested at launch without a reminder', async () => {
    const { services } = await renderApp({ arrange });

    await waitFor(() => expect(services.notifications.channelName).toBe('Medicine reminders'));
    expect(services.notifications.permissionRequestCount).toBe(0);
  });

  it('is requested when the first reminder arrives by sync', async () => {
    const { server, services, partner } = await renderApp({ arrange });

    await runAndFlush(() => server.writeRecords(partner, buildPlanRecords()));

    await waitFor(() => expect(services.notifications.permissionRequestCount).toBe(1));
  });

  it('is requested from the partner once the paid tier starts', async () => {
    const { server, services, user } = await renderApp({
      arrange,
      records: buildPlanRecords(),
      role: 'partner',
    });

    await runAndFlush(() => server.setPaidTier(user, true));

    await waitFor(() => expect(services.notifications.permissionRequestCount).toBe(1));
  });

  it('is replaced by an in-app announcement when denied', async () => {
    const { services } = await renderWithReminders({
      arrange: (app) => app.services.notifications.setPermissions({ status: 'denied' }),
    });

    services.clock.setNow('2027-01-11T21:00:00+09:00');

    expect(await screen.findByText('Time for your 21:00 medicine')).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  it('opens the dose with what the partner logged meanwhile', async () => {
    const { server, services, partner } = await renderWithReminders();
    await runAndFlush(() => server.setSocketsEnabled(false));
    server.writeRecords(partner, [buildDoseLog({ doneBy: partner.id })]);

    await runAndFlush(() => services.notifications.simulateTap(FIRST_DOSE_ID));

    expect(navigationRef.getCurrentRoute()?.params).toEqual({ doseId: FIRST_DOSE_ID });
    // Shorter than the poll interval, so only the tap's sync can bring the log.
    expect(await screen.findByText(/Done by Ren/, {}, { timeout: 4000 })).toBeOnTheScreen();
  });

  it('opens the dose on a cold start', async () => {
    const { services } = await renderWithReminders();
    screen.unmount();
    services.notifications.simulateTap(FIRST_DOSE_ID);

    render(<App services={services} />);

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'Dose',
        params: { doseId: FIRST_DOSE_ID },
      }),
    );
  });
});

describe('pushes', () => {
  async function receivePush({ server, user }: TestApp): Promise<void> {
    const acknowledge = jest.fn();
    await runAndFlush(() => server.sendSocketEvent(user, 'push', PUSH, acknowledge));
    await waitFor(() => expect(acknowledge).toHaveBeenCalledTimes(1));
  }

  it('registers the same installation id on each launch', async () => {
    const { server, services } = await renderApp();
    const listPaths = () =>
      server.requests.map(({ path }) => path).filter((path) => path.startsWith('/push-tokens/'));
    await waitFor(() => expect(listPaths()).toHaveLength(1));

    await restartApp(services);

    await waitFor(() => expect(listPaths()).toEqual([listPaths()[0], listPaths()[0]]));
  });

  it('shows a push as a notification', async () => {
    const app = await renderApp({ records: buildPlanRecords(), role: 'partner' });

    await receivePush(app);

    expect(app.services.notifications.displayed).toMatchObject([PUSH]);
  });

  it('shows a push in the app when notifications are denied', async () => {
    const app = await renderApp({ records: buildPlanRecords(), role: 'partner' });
    app.services.notifications.setPermissions({ status: 'denied' });

    await receivePush(app);

    expect(screen.getByText(PUSH.title)).toBeOnTheScreen();
  });

  it('shows no push for a dose that this phone knows as logged', async () => {
    const app = await renderApp({
      records: [...buildPlanRecords(), buildDoseLog()],
      role: 'partner',
    });

    await receivePush(app);

    expect(app.services.notifications.displayed).toEqual([]);
  });
});
