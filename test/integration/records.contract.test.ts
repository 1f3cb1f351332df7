import { authService } from '@api/services/authService';
import { inviteService } from '@api/services/inviteService';
import { syncService } from '@api/services/syncService';
import type { BatchMutation } from '@api/types';
import type { ServerSocket } from '@services/AppServices';
import { RECORD_TYPES, type SyncRecord } from '@domain/records';
import * as factories from '../factories';
import {
  createInMemoryBackend,
  realBackend,
  signUp,
  signUpCouple,
  type TestUser,
} from './backends';

const { buildClaim, buildCost, buildCycle, buildVisit } = factories;
const [EARLIER, LATER] = ['2025-01-01T00:00:00.000Z', '2025-01-02T00:00:00.000Z'];
const cycle = buildCycle({ id: 'cycle-1' });
const visit = buildVisit({ id: 'visit-1' });
const cost = buildCost({ id: 'cost-1', cycleId: 'cycle-1', visitId: 'visit-1' });
const RECORDS_OF_EVERY_TYPE = [
  cycle,
  visit,
  cost,
  factories.buildFollicle(),
  factories.buildLabValue(),
  factories.buildSemenAnalysis(),
  factories.buildIvfRecord({ id: 'ivfRecord-1' }),
  factories.buildEmbryo(),
  factories.buildPregnancyTest(),
  factories.buildCalendarEvent({ cycleId: 'cycle-1' }),
  factories.buildMedicationPlan({ id: 'plan-1' }),
  factories.buildMedicationSchedule(),
  factories.buildDoseLog(),
  buildClaim({ cycleId: 'cycle-1', costIds: ['cost-1'] }),
];

function buildUpsert(record: SyncRecord, updatedAt = EARLIER) {
  const { recordType, id } = record;
  return { operation: 'upsert', recordType, id, record: { ...record, updatedAt } } as const;
}

function buildDeletion({ recordType, id }: SyncRecord, updatedAt = LATER) {
  return { operation: 'delete', recordType, id, updatedAt } as const;
}

/** Returns each mutation's error code, or null. */
async function sendMutations({ client, user }: TestUser, mutations: BatchMutation[]) {
  const results = await syncService.sendBatch(client, { coupleId: user.coupleId, mutations });
  return results.map(({ error }) => error?.code ?? null);
}

function readPage({ client }: TestUser, cursor: string | null = null) {
  return syncService.getSyncPage(client, cursor);
}

function waitForEvent(socket: ServerSocket, eventName: string) {
  return new Promise((resolve) => socket.on(eventName, () => resolve(eventName)));
}

describe.each([createInMemoryBackend(), realBackend])('$name', (backend) => {
  async function signUpWithRecords(records: SyncRecord[]) {
    const user = await signUp(backend);
    await sendMutations(
      user,
      records.map((record) => buildUpsert(record)),
    );
    return user;
  }

  async function connectSocket({ token }: TestUser) {
    const socket = backend.network.createSocket(token);
    const connection = waitForEvent(socket, 'connect');
    socket.connect();
    await connection;
    return socket;
  }

  describe('writes', () => {
    test('a record of every type reads back unchanged', async () => {
      const user = await signUpWithRecords(RECORDS_OF_EVERY_TYPE);

      const { records } = await readPage(user);

      expect(records).toHaveLength(RECORD_TYPES.length);
      expect(records.sort((left, right) => left.revision - right.revision)).toEqual(
        RECORDS_OF_EVERY_TYPE.map((record, index) => ({
          ...record,
          updatedAt: EARLIER,
          updatedBy: user.user.id,
          revision: index + 1,
        })),
      );
    });

    test('PUT and DELETE carry one mutation each', async () => {
      const user = await signUp(backend);
      const params = { coupleId: user.user.coupleId };
      const path = '/records/cycle/cycle-1';

      await user.client.put(path, { ...cycle, updatedAt: EARLIER }, { params });
      await user.client.delete(path, { params: { ...params, updatedAt: LATER } });

      expect((await readPage(user)).tombstones).toMatchObject([{ id: 'cycle-1', revision: 2 }]);
    });

    test.each([
      {
        name: 'an older write is stale',
        mutations: [buildUpsert(cycle, LATER), buildUpsert(cycle, EARLIER)],
        expected: [null, 'stale_write'],
      },
      {
        name: "the same user's write at an equal time applies",
        mutations: [buildUpsert(cycle), buildUpsert(cycle)],
        expected: [null, null],
      },
      {
        name: 'a write based on another revision is stale',
        mutations: [buildUpsert(cycle), { ...buildUpsert(cycle, LATER), baseRevision: 0 }],
        expected: [null, 'stale_write'],
      },
      {
        name: 'a write based on the current revision applies',
        mutations: [buildUpsert(cycle), { ...buildUpsert(cycle, LATER), baseRevision: 1 }],
        expected: [null, null],
      },
      {
        name: 'a write from the future is invalid',
        mutations: [buildUpsert(cycle, '2100-01-01T00:00:00.000Z'), buildUpsert(cycle)],
        expected: ['validation_failed', null],
      },
      {
        name: 'a write needs its parent',
        mutations: [buildUpsert(visit)],
        expected: ['parent_not_found'],
      },
      {
        name: 'a deletion is final, for children too',
        mutations: [
          buildUpsert(cycle),
          buildDeletion(cycle),
          buildUpsert(cycle, LATER),
          buildUpsert(visit, LATER),
          buildDeletion(cycle),
        ],
        expected: [null, null, 'record_deleted', 'record_deleted', null],
      },
      {
        name: 'the deletion of an unknown id is final',
        mutations: [buildDeletion(cycle), buildUpsert(cycle, LATER)],
        expected: [null, 'record_deleted'],
      },
      {
        name: 'a deletion older than a descendant is stale',
        mutations: [buildUpsert(cycle), buildUpsert(visit, LATER), buildDeletion(cycle, EARLIER)],
        expected: [null, null, 'stale_write'],
      },
    ])('$name', async ({ mutations, expected }) => {
      expect(await sendMutations(await signUp(backend), mutations)).toEqual(expected);
    });

    test("the partner's write at an equal time is stale", async () => {
      const { patient, partner } = await signUpCouple(backend);
      await sendMutations(patient, [buildUpsert(cycle)]);

      expect(await sendMutations(partner, [buildUpsert(cycle)])).toEqual(['stale_write']);
    });

    test('a replayed mutationId succeeds and changes nothing', async () => {
      const user = await signUp(backend);
      const mutation = { ...buildUpsert(cycle), mutationId: 'mutation-1' };
      await sendMutations(user, [mutation, buildUpsert({ ...cycle, label: 'Later' }, LATER)]);

      expect(await sendMutations(user, [mutation])).toEqual([null]);
      expect((await readPage(user)).records).toMatchObject([{ label: 'Later', revision: 2 }]);
    });

    test('a write for another couple is refused', async () => {
      const [user, otherUser] = [await signUp(backend), await signUp(backend)];

      await expect(
        sendMutations({ ...user, user: otherUser.user }, [buildUpsert(cycle)]),
      ).rejects.toMatchObject({ code: 'couple_changed', status: 409 });
    });
  });

  describe('effects', () => {
    test('deleting a cycle leaves only an unlinked claim', async () => {
      const user = await signUpWithRecords(RECORDS_OF_EVERY_TYPE);

      await sendMutations(user, [buildDeletion(cycle)]);

      const { records, tombstones } = await readPage(user);
      expect(records).toMatchObject([{ cycleId: null, costIds: [], updatedAt: EARLIER }]);
      expect(tombstones).toHaveLength(RECORD_TYPES.length - 1);
    });

    test('a link to a missing record is cleared', async () => {
      const user = await signUpWithRecords([buildCost({ visitId: 'missing' })]);

      expect((await readPage(user)).records).toMatchObject([{ visitId: null }]);
    });

    test('activating a cycle closes the other and keeps its updatedAt', async () => {
      const user = await signUpWithRecords([cycle]);

      await sendMutations(user, [buildUpsert(buildCycle(), LATER)]);

      expect((await readPage(user)).records.find(({ id }) => id === cycle.id)).toMatchObject({
        status: 'closed',
        outcome: 'unknown',
        updatedAt: EARLIER,
      });
    });

    test('joining with records requires a choice', async () => {
      const { client } = await signUp(backend);
      const { code } = await inviteService.createInvite(client, { inviterRole: 'patient' });
      const invitee = await signUpWithRecords([cycle]);

      await expect(
        inviteService.joinCouple(invitee.client, code, { soloData: null }),
      ).rejects.toMatchObject({ code: 'solo_data_choice_required' });
    });
  });

  describe('reads', () => {
    test('a cursor returns only later changes', async () => {
      const user = await signUpWithRecords([cycle]);
      const { cursor } = await readPage(user);

      await sendMutations(user, [buildUpsert(visit)]);

      expect(await readPage(user, cursor)).toMatchObject({
        records: [{ id: 'visit-1' }],
        isCursorReset: false,
      });
    });

    test('a page holds at most 1,000 changes', async () => {
      const user = await signUp(backend);
      for (const length of [500, 500, 1]) {
        await sendMutations(
          user,
          Array.from({ length }, () => buildUpsert(buildCost())),
        );
      }

      const firstPage = await readPage(user);
      const lastPage = await readPage(user, firstPage.cursor);

      expect([firstPage.records.length, firstPage.hasMore]).toEqual([1_000, true]);
      expect([lastPage.records.length, lastPage.hasMore]).toEqual([1, false]);
    });

    test("a write sends a change event to the partner's socket", async () => {
      const { patient, partner } = await signUpCouple(backend);
      const socket = await connectSocket(partner);
      const event = waitForEvent(socket, 'changed');

      await sendMutations(patient, [buildUpsert(cycle)]);

      await expect(event).resolves.toBe('changed');
      socket.disconnect();
    });

    test('signing out disconnects the socket', async () => {
      const user = await signUp(backend);
      const event = waitForEvent(await connectSocket(user), 'disconnect');

      await authService.signOut(user.client);

      await expect(event).resolves.toBe('disconnect');
    });
  });
});
