import { screen, waitFor } from '@testing-library/react-native';
import type { NotificationPermissions } from '@services/Notifications';
import { buildPlanRecords, moveAppToForeground } from '@test/reminders';
import { renderApp, type RenderAppOptions, type TestApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const DENIED_TEXT = /^Notifications are off/;

function renderWithPermissions(
  permissions: Partial<NotificationPermissions>,
  options?: RenderAppOptions,
): Promise<TestApp> {
  return renderApp({
    records: buildPlanRecords(),
    arrange: ({ services }) => services.notifications.setPermissions(permissions),
    ...options,
  });
}

it('links to the notification settings when notifications are denied', async () => {
  const { services } = await renderWithPermissions({ status: 'denied' });

  await pressButton(DENIED_TEXT);

  expect(services.notifications.openedSettings).toEqual(['notifications']);
});

it('links to the alarm settings when exact alarms are denied', async () => {
  const { services } = await renderWithPermissions({ canScheduleExactAlarms: false });

  await pressButton(/^Reminders may arrive late/);

  expect(services.notifications.openedSettings).toEqual(['exactAlarms']);
});

it('disappears when the user returns with the permission', async () => {
  const { services } = await renderWithPermissions({ status: 'denied' });
  await screen.findByText(DENIED_TEXT);
  services.notifications.setPermissions({ status: 'granted' });

  await moveAppToForeground();

  await waitFor(() => expect(screen.queryByText(DENIED_TEXT)).toBeNull());
});

it('stays hidden from a partner who gets no reminders', async () => {
  const { services } = await renderWithPermissions({ status: 'denied' }, { role: 'partner' });

  await waitFor(() => expect(services.notifications.channelName).not.toBeNull());
  expect(screen.queryByText(DENIED_TEXT)).toBeNull();
});

it('says when the reminders could not be scheduled', async () => {
  await renderApp({
    records: buildPlanRecords(),
    arrange: ({ services }) =>
      jest.spyOn(services.notifications, 'schedule').mockRejectedValue(new Error('Write failed.')),
  });

  expect(await screen.findByText(/^Couldn’t set your reminders/)).toBeOnTheScreen();
});
