import { screen, waitFor } from '@testing-library/react-native';
import type { SyncRecord } from '@domain/records';
import type { MainStackParamList } from '@navigation/types';
import { buildCalendarEvent, buildCycle, buildEmbryo, buildIvfRecord } from '@test/factories';
import { openScreen, renderApp } from '@test/renderApp';
import { pickDateTime, pressButton, pressControl, runAndFlush } from '@test/userActions';

const history = [
  buildCycle({ id: 'cycle-1', startDate: '2026-10-05', status: 'closed', outcome: 'freeze_all' }),
  buildCycle({ id: 'cycle-2', startDate: '2026-12-24' }),
  buildIvfRecord({ id: 'ivfRecord-1', retrievalDate: '2026-10-18' }),
];
const frozenEmbryo = buildEmbryo({ grade: '3BB' });
const transferredEmbryo = buildEmbryo({
  grade: '4AA',
  status: 'transferred',
  transferDate: '2027-01-10',
  transferCycleId: 'cycle-2',
});
const scheduledTransfer = buildCalendarEvent({
  cycleId: 'cycle-2',
  kind: 'transfer',
  date: '2027-01-12',
});

async function openTransferEditor(
  records: SyncRecord[],
  params: MainStackParamList['TransferEditor'] = {},
) {
  const { server, user, partner } = await renderApp({ records: [...history, ...records] });
  openScreen('TransferEditor', params);
  return {
    getEmbryo: (id: string) => server.getRecords(user, 'embryo').find((embryo) => embryo.id === id),
    deleteEmbryoAsPartner: (embryo: SyncRecord) =>
      runAndFlush(() => server.deleteRecord(partner, embryo)),
    getEvents: () => server.getRecords(user, 'calendarEvent'),
  };
}

it('transfers a frozen embryo of an earlier cycle in the active one', async () => {
  const { getEmbryo } = await openTransferEditor([frozenEmbryo]);

  await pressControl('checkbox', /^3BB/);
  await pressButton('Save transfer');

  await waitFor(() =>
    expect(getEmbryo(frozenEmbryo.id)).toMatchObject({
      status: 'transferred',
      transferDate: '2027-01-11',
      transferCycleId: 'cycle-2',
    }),
  );
});

it('offers only fresh and frozen embryos', async () => {
  await openTransferEditor([
    frozenEmbryo,
    buildEmbryo({ status: 'fresh' }),
    transferredEmbryo,
    buildEmbryo({ status: 'discarded' }),
  ]);

  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});

it('schedules a transfer as a calendar event when no embryo is picked', async () => {
  const { getEvents } = await openTransferEditor([], { date: '2027-01-15' });

  await pickDateTime('Time', '13:30');
  await pressButton('Schedule transfer');

  await waitFor(() =>
    expect(getEvents()).toMatchObject([
      { kind: 'transfer', cycleId: 'cycle-2', date: '2027-01-15', time: '13:30' },
    ]),
  );
});

it('replaces the scheduled transfer once an embryo is picked', async () => {
  const { getEmbryo, getEvents } = await openTransferEditor([frozenEmbryo, scheduledTransfer]);

  await pressControl('checkbox', /^3BB/);
  await pressButton('Save transfer');

  await waitFor(() => expect(getEvents()).toEqual([]));
  expect(getEmbryo(frozenEmbryo.id)?.transferDate).toBe('2027-01-12');
});

it('refuses a date before the retrieval of a selected embryo', async () => {
  await openTransferEditor([frozenEmbryo], { date: '2026-10-17' });

  await pressControl('checkbox', /^3BB/);
  await pressButton('Save transfer');

  expect(
    await screen.findByText('This is before the egg retrieval on Oct 18, 2026.'),
  ).toBeOnTheScreen();
});

it('moves to the cycle that contains the date when asked', async () => {
  const { getEmbryo } = await openTransferEditor([frozenEmbryo], { date: '2026-10-23' });

  await pressControl('checkbox', /^3BB/);
  await pressButton(/^This date is in/);
  await pressButton('Save transfer');

  await waitFor(() => expect(getEmbryo(frozenEmbryo.id)?.transferCycleId).toBe('cycle-1'));
});

it('keeps the scheduled transfer when the partner deletes the selected embryo', async () => {
  const editor = await openTransferEditor([frozenEmbryo, scheduledTransfer]);
  await pressControl('checkbox', /^3BB/);
  await pickDateTime('Transfer date', '2027-01-13');

  await editor.deleteEmbryoAsPartner(frozenEmbryo);
  await pressButton('Schedule transfer');

  await waitFor(() => expect(editor.getEvents()).toMatchObject([{ date: '2027-01-13' }]));
});

describe('a recorded transfer', () => {
  function openRecordedTransfer() {
    return openTransferEditor([frozenEmbryo, transferredEmbryo], {
      embryoId: transferredEmbryo.id,
    });
  }

  it('moves to another date', async () => {
    const { getEmbryo } = await openRecordedTransfer();

    await pickDateTime('Transfer date', '2027-01-09');
    await pressButton('Save transfer');

    await waitFor(() => expect(getEmbryo(transferredEmbryo.id)?.transferDate).toBe('2027-01-09'));
  });

  it('returns a replaced embryo to frozen', async () => {
    const { getEmbryo } = await openRecordedTransfer();

    await pressControl('checkbox', /^3BB/);
    await pressControl('checkbox', /^4AA/);
    await pressButton('Save transfer');

    await waitFor(() => expect(getEmbryo(transferredEmbryo.id)?.status).toBe('frozen'));
  });

  it('needs at least one embryo', async () => {
    await openRecordedTransfer();

    await pressControl('checkbox', /^4AA/);
    await pressButton('Save transfer');

    expect(await screen.findByText(/Pick at least one embryo/)).toBeOnTheScreen();
  });

  it('is undone after a confirmation', async () => {
    const { getEmbryo } = await openRecordedTransfer();

    await pressButton('Undo this transfer');
    await pressButton('Undo transfer');

    await waitFor(() =>
      expect(getEmbryo(transferredEmbryo.id)).toMatchObject({
        status: 'frozen',
        transferDate: null,
      }),
    );
  });
});
