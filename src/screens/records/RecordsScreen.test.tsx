import { screen } from '@testing-library/react-native';
import type { SyncRecord } from '@domain/records';
import {
  buildCycle,
  buildFollicle,
  buildIvfRecord,
  buildLabValue,
  buildVisit,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { chooseOption, fillField, pressButton, pressTab, runAndFlush } from '@test/userActions';

const cycle = buildCycle({ id: 'cycle-1', label: 'Second retrieval' });
const visit = buildVisit({ id: 'visit-1', clinic: 'Sakura Clinic' });
const pastCycle = buildCycle({
  step: 'aih',
  label: 'First AIH',
  startDate: '2026-11-01',
  status: 'closed',
  outcome: 'not_pregnant',
});

async function openRecords(records: SyncRecord[]) {
  const app = await renderApp({ records });
  await pressTab('Records');
  return app;
}

async function selectPastCycle() {
  await pressButton('Cycle: Second retrieval');
  await chooseOption('First AIH');
}

it('asks for a cycle when there is none', async () => {
  await openRecords([]);

  expect(await screen.findByText('Start a cycle first')).toBeOnTheScreen();
});

it('says what belongs in an empty timeline', async () => {
  await openRecords([cycle]);

  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
});

it('shows a visit under its cycle day', async () => {
  await openRecords([cycle, visit]);

  expect(await screen.findByRole('heading', { name: 'Day 5' })).toBeOnTheScreen();
});

it('shows the results of a visit on its card', async () => {
  await openRecords([
    cycle,
    visit,
    buildFollicle({ sizeMm: 9 }),
    buildFollicle({ sizeMm: 16.5 }),
    buildLabValue({ name: 'P4', value: 0.5, comparator: '<' }),
  ]);

  expect(await screen.findByRole('button', { name: /Sakura Clinic/ })).toHaveTextContent(
    /2Follicles16.5Largest mmP4 <0.5/,
  );
});

it('marks a future visit as an appointment', async () => {
  await openRecords([cycle, { ...visit, date: '2027-01-13' }]);

  expect(await screen.findByText('Appointment')).toBeOnTheScreen();
});

it('names the partner who last edited a visit', async () => {
  const { server, partner } = await openRecords([cycle, visit]);

  await runAndFlush(() =>
    server.writeRecords(partner, [buildFollicle({ updatedAt: '2027-01-10T00:00:00.000Z' })]),
  );

  expect(await screen.findByText('Edited by Ren')).toBeOnTheScreen();
});

it('shows an edit after the editor closes', async () => {
  await openRecords([cycle, visit]);

  await pressButton(/Sakura Clinic/);
  await fillField('Lining', '8.4');
  await pressButton('Save visit');

  expect(await screen.findByText('Lining mm')).toBeOnTheScreen();
});

describe('the cycle picker', () => {
  it('shows the records of the chosen cycle', async () => {
    await openRecords([pastCycle, cycle, { ...visit, cycleId: pastCycle.id, date: '2026-11-12' }]);

    await selectPastCycle();

    expect(await screen.findByRole('heading', { name: 'Day 12' })).toBeOnTheScreen();
  });

  it('does not change Home', async () => {
    await openRecords([pastCycle, cycle]);

    await selectPastCycle();
    await pressTab('Home');

    expect(await screen.findByText('Second retrieval')).toBeOnTheScreen();
  });

  it('follows a cycle that becomes active', async () => {
    const { server, partner } = await openRecords([pastCycle, cycle]);
    await selectPastCycle();

    await runAndFlush(() => server.writeRecords(partner, [buildCycle({ label: 'Transfer' })]));

    expect(await screen.findByRole('button', { name: 'Cycle: Transfer' })).toBeOnTheScreen();
  });

  it('leads to the cycle list', async () => {
    await openRecords([cycle]);

    await pressButton('Cycle: Second retrieval');
    await pressButton('Manage cycles');

    expect(await screen.findByRole('heading', { name: 'Cycles' })).toBeOnTheScreen();
  });
});

describe('Add a record', () => {
  it('offers the lab record and the transfer in an IVF cycle', async () => {
    await openRecords([cycle]);

    await pressButton('Add a record');

    expect(screen.getAllByText(/^(IVF lab record|Embryo transfer)$/)).toHaveLength(2);
  });

  it('offers neither in another cycle', async () => {
    await openRecords([pastCycle]);

    await pressButton('Add a record');

    expect(screen.queryByText(/^(IVF lab record|Embryo transfer)$/)).not.toBeOnTheScreen();
  });

  it('reopens a lab record whose counts are incomplete', async () => {
    await openRecords([cycle, buildIvfRecord({ retrieved: 13 })]);

    await pressButton('Add a record');
    await pressButton(/IVF lab record/);

    expect(await screen.findByDisplayValue('13')).toBeOnTheScreen();
  });

  it('starts a visit of a past cycle within that cycle', async () => {
    await openRecords([pastCycle, cycle]);
    await selectPastCycle();

    await pressButton('Add a record');
    await pressButton(/Clinic visit/);

    expect(await screen.findByText('First AIH · Day 1')).toBeOnTheScreen();
  });
});

it('shows the outcome of a closed cycle', async () => {
  await renderApp({ records: [buildCycle({ status: 'closed', outcome: 'cancelled' })] });

  await pressTab('Records');

  expect(screen.getByRole('button', { name: /^Cancelled/ })).toBeOnTheScreen();
});

it('has no Embryos view until there is an IVF cycle', async () => {
  await renderApp({ records: [buildCycle({ step: 'aih' })] });

  await pressTab('Records');

  expect(screen.queryByRole('tab', { name: 'Embryos' })).toBeNull();
});
