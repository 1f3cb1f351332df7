import { arrangeSyncedPhones } from '@test/arrangeCouple';
import {
  buildClaim,
  buildCost,
  buildCycle,
  buildDoseLog,
  buildFollicle,
  buildMedicationPlan,
  buildVisit,
} from '@test/factories';
import { ACCOUNT_STATE_KEY } from './storageKeys';

const cycle = buildCycle({ id: 'cycle-1' });
const visit = buildVisit({ id: 'visit-1' });
const cost = buildCost({ id: 'cost-1', cycleId: 'cycle-1', visitId: 'visit-1' });

describe('the view of queued changes', () => {
  test('a deletion removes the descendants', async () => {
    const { phone } = await arrangeSyncedPhones([cycle, visit, buildFollicle()]);

    await phone.deleteRecord('cycle', 'cycle-1');

    expect(phone.store.getRecords('follicle')).toEqual([]);
  });

  test('deleting a visit keeps its costs and clears their link', async () => {
    const { phone } = await arrangeSyncedPhones([cycle, visit, cost]);

    await phone.deleteRecord('visit', 'visit-1');

    expect(phone.store.getRecords('cost')).toMatchObject([{ id: 'cost-1', visitId: null }]);
  });

  test("deleting a cycle removes only its own costs from a claim's list", async () => {
    const claim = buildClaim({ cycleId: 'cycle-1', costIds: ['cost-1', 'cost-2'] });
    const otherCost = buildCost({ id: 'cost-2' });
    const { phone } = await arrangeSyncedPhones([cycle, visit, cost, otherCost, claim]);

    await phone.deleteRecord('cycle', 'cycle-1');

    expect(phone.store.getRecords('claim')).toMatchObject([{ cycleId: null, costIds: ['cost-2'] }]);
  });

  test('a new active cycle closes the previous one', async () => {
    const { phone } = await arrangeSyncedPhones([cycle]);

    await phone.createRecords([buildCycle()]);

    expect(phone.store.getRecords('cycle')).toMatchObject([
      { status: 'closed', outcome: 'unknown' },
      { status: 'active' },
    ]);
  });

  test('an update that changes nothing is not queued', async () => {
    const { phone } = await arrangeSyncedPhones([cycle]);

    await phone.updateRecord('cycle', 'cycle-1', { step: 'ivf', label: undefined });

    expect(phone.store.queue.getPending()).toEqual([]);
  });
});

describe('identity', () => {
  test('a save keeps the other records of its type', async () => {
    const { phone } = await arrangeSyncedPhones([buildCost()]);
    const [previousCost] = phone.store.getRecords('cost');

    await phone.createRecords([buildCost()]);

    expect(phone.store.getRecords('cost')[0]).toBe(previousCost);
  });

  test('a pull of another type keeps an array that has queued records', async () => {
    const { server, partner, phone } = await arrangeSyncedPhones();
    await phone.createRecords([buildCost()]);
    const previousCosts = phone.store.getRecords('cost');
    server.writeRecords(partner, [cycle]);
    server.failRequests(503, { matches: ({ method }) => method === 'POST' });

    await expect(phone.sync()).rejects.toThrow();

    expect(phone.store.getRecords('cycle')).toHaveLength(1);
    expect(phone.store.getRecords('cost')).toBe(previousCosts);
  });

  test('a pull keeps an unchanged couple', async () => {
    const { server, partner, phone } = await arrangeSyncedPhones();
    const previousCouple = phone.store.getState()?.couple;
    server.writeRecords(partner, [cycle]);

    await phone.sync();

    expect(phone.store.getState()?.couple).toBe(previousCouple);
  });
});

describe('storage', () => {
  test('a save that storage fails rejects and changes nothing', async () => {
    const { phone } = await arrangeSyncedPhones();
    phone.storage.setFailing(true);

    await expect(phone.createRecords([cycle, visit])).rejects.toThrow('Storage is failing.');

    expect(phone.store.getRecords('cycle')).toEqual([]);
    expect(phone.store.queue.getPending()).toEqual([]);
  });

  test('concurrent saves are all stored', async () => {
    const { phone } = await arrangeSyncedPhones();

    await Promise.all([1, 2, 3].map(() => phone.createRecords([buildCost()])));
    await phone.restart();

    expect(phone.store.getRecords('cost')).toHaveLength(3);
  });

  test('a closed store writes nothing', async () => {
    const { phone } = await arrangeSyncedPhones();
    await phone.store.close();

    await expect(phone.createRecords([cycle])).rejects.toThrow('closed');
  });

  test('data of another schema version is not loaded', async () => {
    const { phone } = await arrangeSyncedPhones();
    phone.storage.values.set(ACCOUNT_STATE_KEY, JSON.stringify({ version: 2 }));

    await expect(phone.restart()).rejects.toThrow('version 2');
  });

  test('a cold start with 5,000 records is one read', async () => {
    const { phone } = await arrangeSyncedPhones(Array.from({ length: 5_000 }, () => buildCost()));
    const getMany = jest.spyOn(phone.storage, 'getMany');

    await phone.restart();

    expect(getMany).toHaveBeenCalledTimes(1);
    expect(phone.store.getRecords('cost')).toHaveLength(5_000);
  });

  test('a logged dose writes as many bytes at 20,000 records as at 500, within 10%', async () => {
    async function countDoseBytes(recordCount: number) {
      const costs = Array.from({ length: recordCount }, () => buildCost());
      const plan = buildMedicationPlan({ id: 'plan-1' });
      const { phone } = await arrangeSyncedPhones([cycle, plan, ...costs]);
      phone.storage.writtenByteCount = 0;
      await phone.createRecords([buildDoseLog()]);
      await phone.sync();
      return phone.storage.writtenByteCount;
    }

    expect(await countDoseBytes(20_000)).toBeLessThan(1.1 * (await countDoseBytes(500)));
  });
});
