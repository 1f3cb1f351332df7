import { screen, waitFor } from '@testing-library/react-native';
import type { SyncRecord } from '@domain/records';
import {
  buildCalendarEvent,
  buildCycle,
  buildFollicle,
  buildIvfRecord,
  buildLabValue,
  buildMedicationPlan,
  buildMedicationSchedule,
  buildPregnancyTest,
  buildVisit,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressTab, runAndFlush } from '@test/userActions';

const cycle = buildCycle({ id: 'cycle-1', startDate: '2027-01-04' });
const visit = buildVisit({ id: 'visit-1', date: '2027-01-11', time: '08:30', clinic: 'Sakura' });

async function openCalendar(records: SyncRecord[] = []) {
  const app = await renderApp({ records: [cycle, ...records] });
  await pressTab('Calendar');
  return app;
}

it('marks the predictions as expected', async () => {
  await openCalendar();

  expect(screen.getByLabelText('Monday, January 18, Ovulation (expected)')).toBeOnTheScreen();
});

it('shows the next month', async () => {
  await openCalendar();

  await pressButton('Next month');

  expect(screen.getByLabelText('Monday, February 1, Period (expected)')).toBeOnTheScreen();
});

it('returns to today', async () => {
  await openCalendar();
  await pressButton('Previous month');

  await pressButton('Today');

  expect(screen.getByLabelText('Monday, January 11, Today')).toBeSelected();
});

it('offers to add to an empty day', async () => {
  await openCalendar();

  await pressButton(/Nothing on this day/);

  expect(screen.getByText('Add to Mon, Jan 11')).toBeOnTheScreen();
});

it('summarises the results of a visit', async () => {
  await openCalendar([visit, buildFollicle(), buildFollicle(), buildLabValue({ value: 842 })]);

  expect(screen.getByText('8:30 · 2 follicles · E2 842 pg/mL')).toBeOnTheScreen();
});

it('lists the doses of the selected day', async () => {
  await openCalendar([buildMedicationPlan({ id: 'plan-1' }), buildMedicationSchedule()]);

  await pressButton('Wednesday, January 13, Medication');

  expect(screen.getByText('Gonal-f 150 IU')).toBeOnTheScreen();
});

it.each([
  [visit, /^Sakura/, 'Save visit'],
  [buildIvfRecord({ retrievalDate: '2027-01-11' }), /^Egg retrieval/, 'Save record'],
  [buildPregnancyTest({ date: '2027-01-11' }), /^Urine test/, 'Save test'],
  [buildCalendarEvent({ date: '2027-01-11' }), /^Counselling/, 'Save event'],
])('opens the editor of an item (%#)', async (record, rowName, expectedButton) => {
  await openCalendar([record]);

  await pressButton(rowName);

  expect(screen.getByText(expectedButton)).toBeOnTheScreen();
});

it('moves the item of a visit that the partner moves', async () => {
  const { server, partner } = await openCalendar([visit]);

  await runAndFlush(() => server.writeRecords(partner, [{ ...visit, date: '2027-01-14' }]));

  expect(await screen.findByLabelText('Thursday, January 14, Visit')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday, January 11, Today')).toBeOnTheScreen();
});

it('moves a prediction to the selected day', async () => {
  const { server, user } = await openCalendar();
  await pressButton('Wednesday, January 20');
  await pressButton('Add to this day');

  await pressButton(/Expect ovulation on this day/);

  await waitFor(() =>
    expect(server.getRecords(user, 'cycle')).toMatchObject([{ expectedOvulation: '2027-01-20' }]),
  );
});

it('offers no retrieval outside an IVF cycle', async () => {
  await renderApp({ records: [buildCycle({ step: 'aih' })] });
  await pressTab('Calendar');

  await pressButton('Add to this day');

  expect(screen.queryByText('Egg retrieval')).toBeNull();
});

it('adds a pregnancy test on the selected day', async () => {
  const { server, user } = await openCalendar();
  await pressButton('Wednesday, January 20');
  await pressButton('Add to this day');

  await pressButton('Pregnancy test');
  await pressButton('Save test');

  await waitFor(() =>
    expect(server.getRecords(user, 'pregnancyTest')).toMatchObject([{ date: '2027-01-20' }]),
  );
});
