import { screen, waitFor } from '@testing-library/react-native';
import { buildCalendarEvent } from '@test/factories';
import { openScreen, renderApp } from '@test/renderApp';
import { fillField, pickDateTime, pressButton } from '@test/userActions';

it('saves an event on the given date', async () => {
  const { server, user } = await renderApp();
  openScreen('CalendarEventEditor', { date: '2027-01-20' });

  await fillField('Title', ' Subsidy deadline ');
  await pickDateTime('Time', '15:00');
  await pressButton('Save event');

  await waitFor(() =>
    expect(server.getRecords(user, 'calendarEvent')).toMatchObject([
      { title: 'Subsidy deadline', date: '2027-01-20', time: '15:00', kind: 'other' },
    ]),
  );
});

it('asks for a title', async () => {
  await renderApp();
  openScreen('CalendarEventEditor', {});

  await pressButton('Save event');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

it('deletes the event after a confirmation', async () => {
  const event = buildCalendarEvent();
  const { server, user } = await renderApp({ records: [event] });
  openScreen('CalendarEventEditor', { calendarEventId: event.id });

  await pressButton('Delete this event');
  await pressButton('Delete');

  await waitFor(() => expect(server.getRecords(user, 'calendarEvent')).toEqual([]));
});
