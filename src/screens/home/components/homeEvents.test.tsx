import { screen } from '@testing-library/react-native';
import {
  buildCalendarEvent,
  buildCycle,
  buildEmbryo,
  buildIvfRecord,
  buildLabValue,
  buildPregnancyTest,
  buildVisit,
} from '@test/factories';
import { renderApp } from '@test/renderApp';

const cycle = buildCycle({ id: 'cycle-1' });
const transferRecords = [
  buildIvfRecord({ id: 'ivfRecord-1', retrievalDate: '2026-12-28' }),
  buildEmbryo({ status: 'transferred', transferDate: '2027-01-02', transferCycleId: 'cycle-1' }),
];
const positiveTest = buildPregnancyTest({ urineResult: 'positive' });

it('shows the next event on the cycle card', async () => {
  const visit = buildVisit({
    date: '2027-01-13',
    time: '08:30',
    purpose: 'scan',
    clinic: 'Sakura',
  });

  await renderApp({ records: [cycle, visit] });

  expect(await screen.findByText('Next, in 2 days')).toBeOnTheScreen();
  expect(screen.getByText('Jan 13 8:30 · Sakura')).toBeOnTheScreen();
});

it('lists only the next three events', async () => {
  const events = [10, 12, 13, 14, 15].map((day) =>
    buildCalendarEvent({ date: `2027-01-${day}`, title: `Event ${day}` }),
  );

  await renderApp({ records: events });

  const titles = await screen.findAllByText(/^Event/);
  expect(titles.map((title) => title.children[0])).toEqual(['Event 12', 'Event 13', 'Event 14']);
});

it('shows the days since the transfer', async () => {
  await renderApp({ records: [cycle, ...transferRecords] });

  expect(await screen.findByText('BT9')).toBeOnTheScreen();
});

it('shows the gestational age after a positive test', async () => {
  await renderApp({ records: [cycle, ...transferRecords, positiveTest] });

  expect(await screen.findByText('4w0d')).toBeOnTheScreen();
});

it('shows the gestational age after an hCG entered in a visit for a pregnancy test', async () => {
  const visit = buildVisit({ date: '2027-01-11', purpose: 'pregnancy_test' });
  const hcg = buildLabValue({ visitId: visit.id, name: 'hCG', unit: 'mIU/mL', value: 182 });

  await renderApp({ records: [cycle, ...transferRecords, visit, hcg] });

  expect(await screen.findByText('4w0d')).toBeOnTheScreen();
});

it('keeps the gestational age when the cycle is closed as pregnant', async () => {
  const closedCycle = { ...cycle, status: 'closed', outcome: 'pregnant' } as const;

  await renderApp({ records: [closedCycle, ...transferRecords, positiveTest] });

  expect(await screen.findByText('4w0d')).toBeOnTheScreen();
});
