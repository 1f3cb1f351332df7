import { arrangeSyncedPhones } from '@test/arrangeCouple';
import { buildCycle, buildDoseLog, buildMedicationPlan, buildVisit } from '@test/factories';

const cycle = buildCycle({ id: 'cycle-1', label: 'First' });
const visit = buildVisit({ id: 'visit-1', clinic: 'Sakura Clinic' });
const plan = buildMedicationPlan({ id: 'plan-1' });
const pendingDose = buildDoseLog({ state: 'pending', doneAt: null });

describe('edits of different fields', () => {
  test("an offline label lands and keeps the partner's later outcome", async () => {
    const { server, patient, partner, phone } = await arrangeSyncedPhones([cycle]);
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Mine' });
    server.clock.advance(1_000);
    server.writeRecords(partner, [{ ...cycle, status: 'closed', outcome: 'pregnant' }]);

    await phone.sync();

    expect(server.getRecords(patient, 'cycle')).toMatchObject([
      { label: 'Mine', outcome: 'pregnant' },
    ]);
    expect(phone.store.queue.getRejected()).toEqual([]);
  });

  test("a field that a form submits unchanged does not revert the partner's value", async () => {
    const { server, patient, partner, phone } = await arrangeSyncedPhones([cycle]);
    server.writeRecords(partner, [{ ...cycle, step: 'aih' }]);
    server.clock.advance(1_000);
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Mine', step: 'ivf' });

    await phone.sync();

    expect(server.getRecords(patient, 'cycle')).toMatchObject([{ label: 'Mine', step: 'aih' }]);
  });

  test('an earlier edit that arrives between the pull and the batch survives', async () => {
    const { server, patient, phone, partnerPhone } = await arrangeSyncedPhones([cycle]);
    await partnerPhone.updateRecord('cycle', 'cycle-1', { step: 'aih' });
    server.clock.advance(1_000);
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Mine' });
    phone.beforeNextBatch = () => partnerPhone.sync();

    await phone.sync();

    expect(server.getRecords(patient, 'cycle')).toMatchObject([{ label: 'Mine', step: 'aih' }]);
  });
});

describe('edits of the same field', () => {
  async function arrangeLosingEdit() {
    const arranged = await arrangeSyncedPhones([cycle]);
    const { server, partner, phone } = arranged;
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Mine' });
    server.clock.advance(1_000);
    server.writeRecords(partner, [{ ...cycle, label: 'Theirs' }]);
    return arranged;
  }

  test('the later edit wins', async () => {
    const { server, patient, partner, phone } = await arrangeSyncedPhones([cycle]);
    server.writeRecords(partner, [{ ...cycle, label: 'Theirs' }]);
    server.clock.advance(1_000);
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Mine' });

    await phone.sync();

    expect(server.getRecords(patient, 'cycle')).toMatchObject([{ label: 'Mine' }]);
  });

  test('the earlier edit is listed as a stale write', async () => {
    const { phone } = await arrangeLosingEdit();

    await phone.sync();

    expect(phone.store.getRecord('cycle', 'cycle-1')?.label).toBe('Theirs');
    expect(phone.store.queue.getRejected()).toMatchObject([
      { code: 'stale_write', change: { fields: { label: 'Mine' } }, record: { label: 'Mine' } },
    ]);
  });

  test('a retried edit wins and leaves the list', async () => {
    const { server, patient, phone } = await arrangeLosingEdit();
    await phone.sync();
    const ids = phone.store.queue.getRejected().map(({ id }) => id);

    await phone.store.retryRejectedMutations(phone.getCoupleId(), ids);
    await phone.sync();

    expect(server.getRecords(patient, 'cycle')).toMatchObject([{ label: 'Mine' }]);
    expect(phone.store.queue.getRejected()).toEqual([]);
  });

  test('a rejected edit stays listed after a restart', async () => {
    const { phone } = await arrangeLosingEdit();
    await phone.sync();

    await phone.restart();

    expect(phone.store.queue.getRejected()).toHaveLength(1);
  });

  test('a dismissed edit stays dismissed after a restart', async () => {
    const { phone } = await arrangeLosingEdit();
    await phone.sync();

    await phone.store.dismissRejectedMutations(phone.store.queue.getRejected().map(({ id }) => id));
    await phone.restart();

    expect(phone.store.queue.getRejected()).toEqual([]);
  });

  test('the same value on both phones is no conflict', async () => {
    const { server, partner, phone } = await arrangeSyncedPhones([cycle]);
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Ours' });
    server.clock.advance(1_000);
    server.writeRecords(partner, [{ ...cycle, label: 'Ours' }]);

    await phone.sync();

    expect(phone.store.queue.getRejected()).toEqual([]);
  });

  test('both partners logging one dose leaves one log', async () => {
    const { server, patient, partner, phone } = await arrangeSyncedPhones([cycle, plan]);
    server.writeRecords(partner, [buildDoseLog({ doneBy: partner.id })]);
    server.clock.advance(1_000);
    await phone.createRecords([buildDoseLog({ doneBy: patient.id })]);

    await phone.sync();

    expect(server.getRecords(patient, 'doseLog')).toMatchObject([{ doneBy: patient.id }]);
  });

  test.each([
    ['done', 0],
    ['skipped', 1],
  ] as const)(
    'a done log that loses to a %s log lists %i unsaved changes',
    async (state, expectedCount) => {
      const { server, patient, partner, phone } = await arrangeSyncedPhones([cycle, plan]);
      await phone.createRecords([buildDoseLog({ doneBy: patient.id })]);
      server.clock.advance(1_000);
      server.writeRecords(partner, [buildDoseLog({ state, doneBy: partner.id })]);

      await phone.sync();

      expect(phone.store.queue.getRejected()).toHaveLength(expectedCount);
    },
  );
});

describe('deletions', () => {
  test('a deletion older than an edit of a descendant is listed and undone', async () => {
    const { server, partner, phone } = await arrangeSyncedPhones([cycle, visit]);
    await phone.deleteRecord('cycle', 'cycle-1');
    server.clock.advance(1_000);
    server.writeRecords(partner, [{ ...visit, note: 'Next scan on Friday' }]);

    await phone.sync();

    expect(phone.store.getRecords('visit')).toHaveLength(1);
    expect(phone.store.queue.getRejected()).toMatchObject([
      { code: 'stale_write', change: { operation: 'delete' }, record: { label: 'First' } },
    ]);
  });

  test('a queued edit of a record that the partner deleted is listed', async () => {
    const { server, partner, phone } = await arrangeSyncedPhones([cycle, visit]);
    await phone.updateRecord('visit', 'visit-1', { note: 'Mine' });
    server.deleteRecord(partner, cycle);

    await phone.sync();

    expect(phone.store.queue.getRejected()).toMatchObject([
      { code: 'record_deleted', record: { clinic: 'Sakura Clinic', note: 'Mine' } },
    ]);
  });

  test('an edit saved after the deletion has arrived is listed with its record', async () => {
    const { server, partner, phone } = await arrangeSyncedPhones([cycle, visit]);
    server.deleteRecord(partner, visit);
    await phone.sync();

    await phone.updateRecord('visit', 'visit-1', { note: 'Mine' });

    expect(phone.store.queue.getRejected()).toMatchObject([
      { code: 'record_deleted', record: { clinic: 'Sakura Clinic', note: 'Mine' } },
    ]);
  });
});

describe('a lost response', () => {
  test('replays consecutive edits without a conflict', async () => {
    const { server, patient, phone } = await arrangeSyncedPhones([cycle]);
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Second' });
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Third' });
    await phone.syncLosingResponse();

    await phone.sync();

    expect(server.getRecords(patient, 'cycle')).toMatchObject([{ label: 'Third' }]);
    expect(phone.store.queue.getRejected()).toEqual([]);
  });

  test('is no conflict when the partner then changes the same field', async () => {
    const { server, partner, phone } = await arrangeSyncedPhones([cycle]);
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Mine' });
    await phone.syncLosingResponse();
    server.writeRecords(partner, [{ ...cycle, label: 'Theirs' }]);

    await phone.sync();

    expect(phone.store.queue.getRejected()).toEqual([]);
  });

  test('does not log a dose again after the partner has undone it', async () => {
    const { server, partner, phone } = await arrangeSyncedPhones([cycle, plan, pendingDose]);
    await phone.updateRecord('doseLog', pendingDose.id, { state: 'done' });
    await phone.syncLosingResponse();
    server.writeRecords(partner, [pendingDose]);

    await phone.sync();

    expect(server.getRecords(partner, 'doseLog')).toMatchObject([{ state: 'pending' }]);
  });
});
