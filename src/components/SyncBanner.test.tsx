import { screen, waitFor, within } from '@testing-library/react-native';
import { buildCycle } from '@test/factories';
import { openScreen, renderApp, restartApp } from '@test/renderApp';
import { fillField, pressButton, runAndFlush } from '@test/userActions';

const cycle = buildCycle();

async function saveCycleLabel(label: string) {
  openScreen('CycleEditor', { cycleId: cycle.id });
  await fillField('Label', label);
  await pressButton('Save cycle');
}

function getCycleCard() {
  return within(screen.getByHintText('Edit cycle'));
}

async function renderOfflineApp() {
  const app = await renderApp({ records: [cycle] });
  await runAndFlush(() => app.services.connectivity.setOnline(false));
  return app;
}

it('says that the phone is offline', async () => {
  await renderOfflineApp();

  expect(screen.getByText('Offline. Changes stay on this phone.')).toBeOnTheScreen();
});

it('still marks an offline edit after a restart', async () => {
  const { services } = await renderOfflineApp();
  await saveCycleLabel('Offline');

  await restartApp(services);

  expect(await getCycleCard().findByText('Saved on this phone')).toBeOnTheScreen();
});

it('removes the mark once the edit is sent', async () => {
  const { services } = await renderOfflineApp();
  await saveCycleLabel('Offline');
  await getCycleCard().findByText('Saved on this phone');

  await runAndFlush(() => services.connectivity.setOnline(true));

  await waitFor(() => expect(screen.queryByText('Saved on this phone')).toBeNull());
});

it('says that a save will be retried while the server fails', async () => {
  const { server } = await renderApp({ records: [cycle] });
  server.failRequests(503);

  await saveCycleLabel('During an outage');

  expect(await screen.findByText("Couldn't save to the cloud, will retry")).toBeOnTheScreen();
});
