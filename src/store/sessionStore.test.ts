import { waitFor } from '@testing-library/react-native';
import type { User } from '@api/types';
import { SyncEngine } from '@sync/SyncEngine';
import { arrangeCouple, createSignedInServices } from '@test/arrangeCouple';
import { buildCost, buildCycle, toCreateChange } from '@test/factories';
import { createSessionStore } from './sessionStore';

const REMINDER = { id: 'dose', title: '', body: '', doseId: null, isTimeSensitive: false };

/** The patient's phone, with one record, one queued edit and one notification. */
async function arrangeSession() {
  const { server, patient } = arrangeCouple([buildCycle()]);
  const services = await createSignedInServices(server, patient);
  const { getState } = createSessionStore(services);

  function getSignedInUser() {
    const { signedInUser } = getState();
    if (!signedInUser) {
      throw new Error('No user is signed in.');
    }
    return signedInUser;
  }

  function sync() {
    const { store, apiClient } = getSignedInUser();
    return new SyncEngine(store, apiClient).sync();
  }

  async function expireSession() {
    server.revokeSessions(patient);
    await expect(sync()).rejects.toMatchObject({ code: 'unauthorized' });
    await waitFor(() => expect(services.tokenStorage.token).toBeNull());
  }

  function signIn(user: User) {
    return getState().startSession({ token: server.createSession(user), user });
  }

  async function relaunch() {
    const sessionStore = createSessionStore(services);
    await sessionStore.getState().restoreSession();
    return sessionStore.getState;
  }

  await getState().restoreSession();
  await sync();
  await getSignedInUser().store.saveChanges(patient.coupleId, [toCreateChange(buildCost())]);
  await services.notifications.display(REMINDER);
  return { server, patient, services, getState, sync, expireSession, signIn, relaunch };
}

describe('at launch', () => {
  test('the session is restored without the network', async () => {
    const { services, relaunch } = await arrangeSession();
    services.connectivity.setOnline(false);

    const getState = await relaunch();

    expect(getState().session).toEqual({ status: 'signedIn' });
  });

  test('a token that outlived a reinstall is removed', async () => {
    const { services, relaunch } = await arrangeSession();
    services.storage.values.clear();

    const getState = await relaunch();

    expect(getState().session).toEqual({ status: 'signedOut', isExpired: false, lastEmail: null });
    expect(services.tokenStorage.token).toBeNull();
  });

  test('an unreadable token leads to a sign-in that keeps the queue', async () => {
    const { server, patient, services, relaunch } = await arrangeSession();
    jest.spyOn(services.tokenStorage, 'getToken').mockRejectedValue(new Error('Cannot decrypt.'));

    const getState = await relaunch();
    expect(getState().session.status).toBe('signedOut');
    await getState().startSession({ token: server.createSession(patient), user: patient });

    const store = getState().signedInUser?.store;
    await store?.load();
    expect(store?.queue.getPending()).toHaveLength(1);
  });

  test('unreadable storage is an error that a retry recovers from', async () => {
    const { services, relaunch } = await arrangeSession();
    services.storage.setFailing(true);
    const getState = await relaunch();
    expect(getState().session.status).toBe('error');
    services.storage.setFailing(false);

    await getState().restoreSession();

    expect(getState().session).toEqual({ status: 'signedIn' });
  });
});

describe('a 401', () => {
  test('expires the session, also for the next launch', async () => {
    const { getState, expireSession, relaunch } = await arrangeSession();

    await expireSession();

    const expected = { status: 'signedOut', isExpired: true, lastEmail: 'aoi@example.com' };
    expect(getState().session).toEqual(expected);
    expect((await relaunch())().session).toEqual(expected);
  });

  test("keeps the queue for the same user's next sign-in", async () => {
    const { server, patient, sync, expireSession, signIn } = await arrangeSession();
    await expireSession();

    await signIn(patient);
    await sync();

    expect(server.getRecords(patient, 'cost')).toHaveLength(1);
  });

  test("leaves nothing for another user's sign-in", async () => {
    const { server, services, expireSession, signIn } = await arrangeSession();
    await expireSession();

    await signIn(server.createUser());

    expect([...services.storage.values.keys()]).toEqual(['session']);
    expect(services.notifications.displayed).toEqual([]);
  });
});

test('a network failure signs nobody out', async () => {
  const { services, getState, sync } = await arrangeSession();
  services.connectivity.setOnline(false);

  await expect(sync()).rejects.toMatchObject({ code: 'network_error' });

  expect(getState().session).toEqual({ status: 'signedIn' });
});

describe('ending the session', () => {
  test('erases the token, the data and the notifications, but no other key', async () => {
    const { services, getState } = await arrangeSession();
    services.storage.values.set('preferences', '{}');

    await getState().endSession();

    expect([...services.storage.values.keys()]).toEqual(['preferences']);
    expect(services.tokenStorage.token).toBeNull();
    expect(services.notifications.displayed).toEqual([]);
  });

  test('keeps a running sync from writing afterwards', async () => {
    const { services, getState, sync } = await arrangeSession();

    await Promise.allSettled([sync(), getState().endSession()]);

    expect([...services.storage.values.keys()]).toEqual([]);
  });
});
