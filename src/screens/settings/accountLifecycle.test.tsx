import { screen, waitFor } from '@testing-library/react-native';
import type { Role } from '@domain/records';
import { buildCost } from '@test/factories';
import { buildPlanRecords } from '@test/reminders';
import { openScreen, renderApp, type TestApp } from '@test/renderApp';
import { fillField, pressButton, pressTab, runAndFlush } from '@test/userActions';

const MEDICINE_NAME = 'Gonal-f';
const PAYEE = 'Sakura Clinic';

/** Resolves once the phone stores the couple's records and has scheduled the user's reminders. */
async function renderAppWithReminders(role: Role) {
  const records = [
    ...buildPlanRecords({ name: MEDICINE_NAME, ownerRole: role }),
    buildCost({ payee: PAYEE }),
  ];
  const app = await renderApp({ role, records });
  await waitFor(() => expect(app.services.notifications.scheduled).toHaveLength(2));
  expect(listStoredTexts(app)).toEqual([MEDICINE_NAME, PAYEE]);
  return app;
}

function listStoredTexts({ services }: TestApp): string[] {
  const storedContent = [...services.storage.values.values()].join();
  return [MEDICINE_NAME, PAYEE].filter((text) => storedContent.includes(text));
}

async function saveCostOffline({ services }: TestApp) {
  await runAndFlush(() => services.connectivity.setOnline(false));
  openScreen('CostEditor');
  await fillField('Amount', '900');
  await pressButton('Save cost');
}

async function unlinkOnThisPhone() {
  openScreen('Partner');
  await pressButton(/^Unlink/);
  await pressButton('Unlink');
  await screen.findByText('Begin with this cycle');
}

async function unlinkOnOtherPhone({ server, partner }: TestApp) {
  await runAndFlush(() => server.unlinkUser(partner));
  await screen.findByText('Begin with this cycle');
}

async function deleteAccount() {
  openScreen('Settings');
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await screen.findByText('Your account was deleted');
}

async function signOut() {
  openScreen('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByText('Send me a sign-in code');
}

async function expireSession({ server, services, user }: TestApp) {
  await runAndFlush(() => server.revokeSessions(user));
  await runAndFlush(() => services.connectivity.setOnline(true));
  await screen.findByText('Send me a sign-in code');
}

async function signInAsSecondUser({ server }: TestApp) {
  const secondUser = server.createUser({ displayName: 'Mika' });
  await fillField('Email', secondUser.email);
  await pressButton('Send me a sign-in code');
  await screen.findByText('Check your email');
  await fillField('Sign-in code', server.getSignInCode(secondUser.email));
  await screen.findByText('Good morning, Mika');
  return secondUser;
}

describe.each([
  ['unlinks', unlinkOnThisPhone],
  ['is unlinked by the patient', unlinkOnOtherPhone],
  ['deletes their account', deleteAccount],
])('the phone of a supporting partner who %s', (_description, leaveCouple) => {
  it('stores no record', async () => {
    const app = await renderAppWithReminders('partner');

    await leaveCouple(app);

    expect(listStoredTexts(app)).toEqual([]);
  });

  it('has no reminder', async () => {
    const app = await renderAppWithReminders('partner');

    await leaveCouple(app);

    expect(app.services.notifications.scheduled).toEqual([]);
  });
});

it('sends to no couple an edit that was queued before an unlink', async () => {
  const app = await renderAppWithReminders('partner');
  const { server, services, user, partner } = app;
  await saveCostOffline(app);

  await runAndFlush(() => server.unlinkUser(partner));
  await runAndFlush(() => services.connectivity.setOnline(true));
  await screen.findByText('Begin with this cycle');

  expect(server.getRecords(user, 'cost')).toEqual([]);
  expect(server.getRecords(partner, 'cost')).toMatchObject([{ payee: PAYEE }]);
});

it('keeps the records on the phone of a patient who unlinks', async () => {
  const app = await renderAppWithReminders('patient');
  openScreen('Partner');

  await pressButton(/^Unlink/);
  await pressButton('Unlink');
  await screen.findByText('You’re no longer linked with Ren');

  expect(listStoredTexts(app)).toEqual([MEDICINE_NAME, PAYEE]);
});

it('blocks the account deletion while "Unlink first" is pending', async () => {
  const app = await renderAppWithReminders('patient');
  // The unlink waits for the sync that precedes it, and that sync waits for storage.
  app.server.clock.advance(60_000);
  let finishWrite = () => {};
  const pendingWrite = new Promise<void>((resolve) => (finishWrite = resolve));
  jest.spyOn(app.services.storage, 'setMany').mockReturnValue(pendingWrite);
  openScreen('Settings');
  await pressButton('Delete account');

  await pressButton('Unlink first');
  await pressButton('Unlink');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled(),
  );
  // react-query polls a pending mutation without end, which would keep Jest from exiting.
  await runAndFlush(finishWrite);
});

describe.each([
  ['a sign-out', signOut],
  ['an expired session', expireSession],
])('a second account after %s', (_description, endSession) => {
  async function switchAccount() {
    const app = await renderAppWithReminders('patient');
    await endSession(app);
    await signInAsSecondUser(app);
    return app;
  }

  it('sees no record of the first', async () => {
    await switchAccount();

    await pressTab('Money');

    expect(screen.getByText('See the real cost')).toBeOnTheScreen();
  });

  it('stores no record of the first', async () => {
    expect(listStoredTexts(await switchAccount())).toEqual([]);
  });

  it('has no reminder of the first', async () => {
    const { services } = await switchAccount();

    expect(services.notifications.scheduled).toEqual([]);
  });
});

it('does not send the queue of an expired session as a second account', async () => {
  const app = await renderAppWithReminders('patient');
  await saveCostOffline(app);
  await expireSession(app);

  const secondUser = await signInAsSecondUser(app);

  expect(app.server.getRecords(secondUser, 'cost')).toEqual([]);
});
