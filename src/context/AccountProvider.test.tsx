import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { useRecords } from '@hooks/queries/useRecords';
import { arrangeCouple, createSignedInServices } from '@test/arrangeCouple';
import { buildCycle } from '@test/factories';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { DataProviders } from '@test/renderAccountHook';

function CycleCount() {
  return <Text>cycles: {useRecords('cycle').length}</Text>;
}

function renderPhone(services: FakeServices) {
  render(
    <DataProviders services={services}>
      <CycleCount />
    </DataProviders>,
  );
}

async function arrangePartnerPhone() {
  const couple = arrangeCouple([buildCycle()]);
  return { ...couple, services: await createSignedInServices(couple.server, couple.partner) };
}

test('a failed first sync shows the pending state, and a retry shows the children', async () => {
  const { server, services } = await arrangePartnerPhone();
  server.failRequests(503);
  renderPhone(services);
  const retryButton = await screen.findByText('failed');
  server.stopFailingRequests();

  fireEvent.press(retryButton);

  expect(await screen.findByText('cycles: 1')).toBeOnTheScreen();
});

test('a later launch shows the stored records offline', async () => {
  const { services } = await arrangePartnerPhone();
  renderPhone(services);
  await screen.findByText('cycles: 1');
  screen.unmount();
  services.connectivity.setOnline(false);

  renderPhone(services);

  expect(await screen.findByText('cycles: 1')).toBeOnTheScreen();
});

test('coming to the foreground syncs', async () => {
  const { server, patient, services } = await arrangePartnerPhone();
  server.setSocketsEnabled(false);
  renderPhone(services);
  await screen.findByText('cycles: 1');
  server.writeRecords(patient, [buildCycle()]);

  act(() => jest.mocked(AppState).addEventListener.mock.lastCall?.[1]('active'));

  expect(await screen.findByText('cycles: 2', {}, { timeout: 2_000 })).toBeOnTheScreen();
});

test('being unlinked empties the app and cancels its notifications', async () => {
  const { server, patient, services } = await arrangePartnerPhone();
  renderPhone(services);
  await screen.findByText('cycles: 1');
  const reminder = { id: 'dose', title: '', body: '', doseId: null, isTimeSensitive: false };
  await services.notifications.schedule({ ...reminder, triggerAt: 0 });

  server.unlinkUser(patient);

  expect(await screen.findByText('cycles: 0')).toBeOnTheScreen();
  expect(services.notifications.scheduled).toEqual([]);
});

test('a revoked session signs out without any action', async () => {
  const { server, partner, services } = await arrangePartnerPhone();
  renderPhone(services);
  await screen.findByText('cycles: 1');

  server.revokeSessions(partner);

  await waitFor(() => expect(screen.getByText('signedOut')).toBeOnTheScreen());
});
