import { screen, waitFor } from '@testing-library/react-native';
import type { SyncRecord } from '@domain/records';
import { buildCycle, buildEmbryo, buildIvfRecord } from '@test/factories';
import { openScreen, renderApp } from '@test/renderApp';
import { chooseOption, fillField, pressButton, pressControl, runAndFlush } from '@test/userActions';

const cycle = buildCycle({ id: 'cycle-1' });
const ivfRecord = buildIvfRecord({ id: 'ivfRecord-1', retrieved: 8 });

async function openStoredRecord(embryos: SyncRecord[] = []) {
  const app = await renderApp({ records: [cycle, ivfRecord, ...embryos] });
  openScreen('IvfRecordEditor', { ivfRecordId: ivfRecord.id });
  return app;
}

async function openNewRecord(date?: string) {
  const app = await renderApp({ records: [cycle] });
  openScreen('IvfRecordEditor', { date });
  return app;
}

it('saves a future date alone as a scheduled retrieval', async () => {
  const { server, user } = await openNewRecord('2027-01-16');

  await pressButton('Save record');

  await waitFor(() =>
    expect(server.getRecords(user, 'ivfRecord')).toMatchObject([
      { cycleId: 'cycle-1', retrievalDate: '2027-01-16', retrieved: null, method: null },
    ]),
  );
});

it('is unavailable outside an IVF cycle', async () => {
  await renderApp({ records: [buildCycle({ step: 'aih' })] });

  openScreen('IvfRecordEditor', {});

  expect(await screen.findByText('This needs an IVF cycle')).toBeOnTheScreen();
});

it.each([
  ['Increase Eggs retrieved', 'Eggs retrieved', '9'],
  ['Increase Mature', 'Mature', '1'],
  ['Decrease Mature', 'Mature', '0'],
])('"%s" sets %s to %s', async (button, label, expectedText) => {
  await openStoredRecord();

  await pressButton(button);

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
});

describe('with more mature eggs than retrieved', () => {
  async function submitInvalidCounts() {
    await openStoredRecord();
    await fillField('Mature', '9');
    await pressButton('Save record');
  }

  it('shows the sum', async () => {
    await submitInvalidCounts();

    expect(screen.getByText('These add up to 9, but 8 eggs were retrieved.')).toBeOnTheScreen();
  });

  it('clears the error when another count resolves it', async () => {
    await submitInvalidCounts();

    await pressButton('Decrease Mature');

    expect(screen.queryByText(/These add up/)).toBeNull();
  });
});

it('saves a day-5 early blastocyst graded B2', async () => {
  const { server, user } = await openNewRecord();

  await pressButton(/^Add embryo/);
  await fillField('Grade', 'B2');
  await chooseOption('Early blastocyst');
  await pressButton('Save record');

  await waitFor(() =>
    expect(server.getRecords(user, 'embryo')).toMatchObject([
      { day: 5, stage: 'early_blastocyst', grade: 'B2' },
    ]),
  );
});

it('changes the default stage with the day', async () => {
  await openNewRecord();
  await pressButton(/^Add embryo/);

  await fillField('Culture day', '3');

  expect(screen.getByText('Day 3 cleavage stage')).toBeOnTheScreen();
});

it('expands a collapsed embryo whose grade is refused', async () => {
  await openNewRecord();
  await pressButton(/^Add embryo/);
  await fillField('Grade', '4AD');
  await pressButton(/^Add embryo/);

  await pressButton('Save record');

  expect(await screen.findByText(/Use a number from 1 to 6/)).toBeOnTheScreen();
});

it('deletes a removed embryo and keeps the other', async () => {
  const { server, user } = await openStoredRecord([
    buildEmbryo({ grade: '3BB' }),
    buildEmbryo({ grade: '4AB' }),
  ]);

  await pressButton(/^3BB/);
  await pressButton('Remove embryo');
  await pressButton('Delete');
  await pressButton('Save record');

  await waitFor(() => expect(server.getRecords(user, 'embryo')).toMatchObject([{ grade: '4AB' }]));
});

it('keeps an embryo that the partner adds while the form is open', async () => {
  const { server, user, partner } = await openStoredRecord();
  await pressButton(/^Add embryo/);
  await runAndFlush(() => server.writeRecords(partner, [buildEmbryo({ grade: '5AA' })]));
  await screen.findByText('Your partner just changed this');

  await pressButton('Save record');

  await waitFor(() => expect(server.getRecords(user, 'embryo')).toHaveLength(2));
});

it('transfers an embryo of a new record, and keeps the transfer when the record is saved', async () => {
  const { server, user } = await openNewRecord();
  await pressButton(/^Add embryo/);
  await fillField('Grade', '４ａｂ');
  await pressButton(/^Transfer embryos/);
  await pressControl('checkbox', /^4AB/);
  await pressButton('Save transfer');

  await fillField('Eggs retrieved', '3');
  await pressButton('Save record');

  await waitFor(() =>
    expect(server.getRecords(user, 'ivfRecord')).toMatchObject([{ retrieved: 3 }]),
  );
  expect(server.getRecords(user, 'embryo')).toMatchObject([
    { grade: '4AB', status: 'transferred' },
  ]);
});

it('warns that deleting the record deletes its embryos', async () => {
  await openStoredRecord([buildEmbryo(), buildEmbryo()]);

  await pressButton('Delete this record');

  expect(screen.getByText(/Its 2 embryos go with it/)).toBeOnTheScreen();
});
