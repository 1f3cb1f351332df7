import type { SyncRecord } from '@domain/records';
import { arrangeCouple, arrangeSyncedPhones, createSyncedPhone } from '@test/arrangeCouple';
import { buildCost, buildCycle, buildFollicle, buildVisit } from '@test/factories';
import { FakeClock } from '@test/fakes/FakeClock';
import type { HttpRequest } from '@test/server/routes';
import type { SyncPhone } from '@test/SyncPhone';

const DAY_MS = 24 * 60 * 60 * 1000;
const cycle = buildCycle({ id: 'cycle-1' });

function buildCosts(count: number, overrides = {}) {
  return Array.from({ length: count }, () => buildCost(overrides));
}

function isBatch({ path }: HttpRequest) {
  return path === '/records/batch';
}

async function attemptSync(phone: SyncPhone, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await phone.sync().catch(() => undefined);
  }
}

describe('sending', () => {
  test('offline edits survive a restart and replay in order', async () => {
    const { server, patient, phone } = await arrangeSyncedPhones();
    await phone.createRecords([cycle, buildVisit({ id: 'visit-1' }), buildFollicle({ id: 'f' })]);
    await phone.updateRecord('follicle', 'f', { sizeMm: 16 });
    await phone.updateRecord('follicle', 'f', { sizeMm: 18 });
    await phone.restart();

    await phone.sync();

    expect(server.getRecords(patient, 'follicle')).toMatchObject([{ sizeMm: 18 }]);
    expect(phone.store.queue.getPending()).toEqual([]);
  });

  test('a save pulls, sends one batch and pulls its result', async () => {
    const { server, phone } = await arrangeSyncedPhones([cycle]);
    await phone.createRecords([buildVisit({ id: 'visit-1' }), buildFollicle(), buildFollicle()]);
    server.requests.length = 0;

    await phone.sync();

    expect(server.requests.map(({ path }) => path)).toEqual(['/sync', '/records/batch', '/sync']);
  });

  test('an edit saved during a request is sent by the same sync', async () => {
    const { server, patient, phone } = await arrangeSyncedPhones();
    await phone.createRecords([cycle]);
    phone.afterNextBatch = () => phone.updateRecord('cycle', 'cycle-1', { label: 'Late' });

    await phone.sync();

    expect(server.getRecords(patient, 'cycle')).toMatchObject([{ label: 'Late' }]);
  });

  test('the cycle that was activated last stays active', async () => {
    const closedCycle = buildCycle({ id: 'cycle-2', status: 'closed', outcome: 'unknown' });
    const { server, patient, phone } = await arrangeSyncedPhones([cycle, closedCycle]);
    await phone.updateRecord('cycle', 'cycle-2', { status: 'active', outcome: null });
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Closed meanwhile' });

    await phone.sync();

    expect(server.getRecords(patient, 'cycle')).toMatchObject([
      { status: 'closed', label: 'Closed meanwhile' },
      { status: 'active' },
    ]);
  });

  test("a long queue is sent in batches within the server's limits", async () => {
    const { server, patient, phone } = await arrangeSyncedPhones();
    await phone.createRecords(buildCosts(600, { note: 'あ'.repeat(2_000) }));

    await phone.sync();

    const bodyLengths = server.requests.filter(isBatch).map((r) => JSON.stringify(r.body).length);
    expect(Math.max(...bodyLengths) * 3).toBeLessThan(1_000_000);
    expect(server.getRecords(patient, 'cost')).toHaveLength(600);
  });
});

describe('failures', () => {
  test.each([429, 502, 503])('HTTP %i keeps the mutation queued indefinitely', async (status) => {
    const { server, phone } = await arrangeSyncedPhones();
    await phone.createRecords([cycle]);
    server.failRequests(status, { matches: isBatch });

    await attemptSync(phone, 8);

    expect(phone.store.queue.getPending()).toHaveLength(1);
  });

  test('four 500 responses keep the mutation queued', async () => {
    const { server, phone } = await arrangeSyncedPhones();
    await phone.createRecords([cycle]);
    server.failRequests(500, { code: 'internal_error', matches: isBatch });

    await attemptSync(phone, 4);

    expect(phone.store.queue.getPending()).toHaveLength(1);
  });

  test.each([
    { status: 500, code: 'internal_error', attemptCount: 5 },
    { status: 413, code: 'payload_too_large', attemptCount: 1 },
  ] as const)('a mutation that causes $code is listed alone', async (failure) => {
    const { server, patient, phone } = await arrangeSyncedPhones();
    await phone.createRecords(['a', 'faulty', 'c'].map((id) => buildCost({ id })));
    server.failRequests(failure.status, {
      code: failure.code,
      matches: (request) => isBatch(request) && JSON.stringify(request.body).includes('faulty'),
    });

    await attemptSync(phone, failure.attemptCount);

    expect(server.getRecords(patient, 'cost')).toMatchObject([{ id: 'a' }, { id: 'c' }]);
    expect(phone.store.queue.getRejected()).toMatchObject([
      { code: failure.code, change: { id: 'faulty' } },
    ]);
  });

  test('a refused mutation does not block the queue', async () => {
    const { server, patient, phone } = await arrangeSyncedPhones();
    await phone.createRecords([buildVisit({ cycleId: 'missing' }), buildCost()]);

    await phone.sync();

    expect(server.getRecords(patient, 'cost')).toHaveLength(1);
    expect(phone.store.queue.getRejected()).toMatchObject([{ code: 'parent_not_found' }]);
  });

  test('a mutation stays queued and visible until its acknowledgement is stored', async () => {
    const { phone } = await arrangeSyncedPhones();
    await phone.createRecords([cycle]);
    phone.afterNextBatch = () => phone.storage.setFailing(true);
    await attemptSync(phone, 1);
    phone.storage.setFailing(false);

    await phone.restart();

    expect(phone.store.queue.getPending()).toHaveLength(1);
    expect(phone.store.getRecords('cycle')).toHaveLength(1);
  });
});

describe('pulling', () => {
  test('every page is applied', async () => {
    const { phone } = await arrangeSyncedPhones(buildCosts(2_100));

    expect(phone.store.getRecords('cost')).toHaveLength(2_100);
  });

  test('no page is applied when a later one fails', async () => {
    const { server, partner, phone } = await arrangeSyncedPhones();
    const cursor = phone.store.getState()?.cursor;
    server.writeRecords(partner, buildCosts(1_100));
    server.failRequests(503, { matches: ({ query }) => query.since !== cursor });

    await attemptSync(phone, 1);

    expect(phone.store.getRecords('cost')).toEqual([]);
    expect(phone.store.getState()?.cursor).toBe(cursor);
  });

  test('the cursor does not advance when storage fails', async () => {
    const { server, partner, phone } = await arrangeSyncedPhones();
    server.writeRecords(partner, [cycle]);
    phone.storage.setFailing(true);
    await attemptSync(phone, 1);
    phone.storage.setFailing(false);

    await phone.sync();

    expect(phone.store.getRecords('cycle')).toHaveLength(1);
  });

  test('a sync with nothing new writes nothing', async () => {
    const { phone } = await arrangeSyncedPhones([cycle]);
    phone.storage.writtenByteCount = 0;

    await phone.sync();

    expect(phone.storage.writtenByteCount).toBe(0);
  });

  test('an edit keeps a field that this version does not know', async () => {
    const newerCycle = { ...cycle, protocol: 'antagonist' };
    const { server, patient, phone } = await arrangeSyncedPhones([newerCycle]);
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Mine' });

    await phone.sync();

    expect(server.getRecords(patient, 'cycle')).toMatchObject([{ protocol: 'antagonist' }]);
  });

  test('a record of an unknown type is stored for a later version', async () => {
    const { server, partner, phone } = await arrangeSyncedPhones();
    server.writeRecords(partner, [cycle]);
    phone.apiClient.interceptors.response.use((response) => {
      const { records } = response.data as {
        records: Partial<Record<keyof SyncRecord, unknown>>[];
      };
      records.push({ recordType: 'diaryEntry', id: 'entry-1' });
      return response;
    });

    await phone.sync();
    await phone.restart();

    expect(phone.store.getRecords('cycle')).toHaveLength(1);
    expect([...phone.storage.values.values()].join()).toContain('diaryEntry');
  });
});

describe('clocks', () => {
  async function arrangePhoneWithClock(skewMs: number) {
    const { server, patient } = arrangeCouple([cycle]);
    const clock = new FakeClock();
    clock.advance(skewMs);
    return { server, patient, clock, phone: await createSyncedPhone(server, patient, clock) };
  }

  test("updatedAt is corrected by the server's offset, also after a restart", async () => {
    const { phone } = await arrangePhoneWithClock(-DAY_MS);
    await phone.restart();

    await phone.createRecords([buildCost()]);

    expect(phone.store.getRecords('cost')[0]?.updatedAt).toBe('2027-01-11T00:41:00.000Z');
  });

  test("updatedAt is 1 ms after the record's when the clock has gone back", async () => {
    const { clock, phone } = await arrangePhoneWithClock(0);
    clock.advance(-DAY_MS);

    await phone.updateRecord('cycle', 'cycle-1', { label: 'Mine' });

    expect(phone.store.getRecords('cycle')[0]?.updatedAt).toBe('2027-01-11T00:40:00.001Z');
  });

  test("edits saved under a clock that jumped ahead take the server's time", async () => {
    const { server, patient, clock, phone } = await arrangePhoneWithClock(0);
    clock.advance(DAY_MS);
    await phone.createRecords([buildCost({ id: 'kept' }), buildCost({ id: 'deleted' })]);
    await phone.deleteRecord('cost', 'deleted');

    await phone.sync();

    expect(server.getRecords(patient, 'cost')).toMatchObject([
      { id: 'kept', updatedAt: '2027-01-11T00:41:00.000Z' },
    ]);
  });
});

describe('a change of couple', () => {
  test('erases the records and the queue from storage', async () => {
    const { server, patient, partnerPhone } = await arrangeSyncedPhones([cycle]);
    await partnerPhone.updateRecord('cycle', 'cycle-1', { label: 'Queued' });
    server.unlinkUser(patient);

    await partnerPhone.sync();

    expect([...partnerPhone.storage.values.values()].join()).not.toContain('cycle-1');
  });

  test('between the pull and the batch sends the edit nowhere', async () => {
    const { server, patient, partner, partnerPhone } = await arrangeSyncedPhones();
    await partnerPhone.createRecords([buildCost()]);
    partnerPhone.beforeNextBatch = () => server.unlinkUser(patient);

    await partnerPhone.sync();

    expect(server.getRecords(patient, 'cost')).toEqual([]);
    expect(server.getRecords(partner, 'cost')).toEqual([]);
  });

  test("refuses a save from the previous couple's screens", async () => {
    const { server, patient, partnerPhone } = await arrangeSyncedPhones();
    const previousCoupleId = partnerPhone.getCoupleId();
    server.unlinkUser(patient);
    await partnerPhone.sync();

    const save = partnerPhone.store.saveChanges(previousCoupleId, []);

    await expect(save).rejects.toMatchObject({ code: 'couple_changed' });
  });
});
