import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RECORD_TYPES } from '@domain/records';
import { buildCompleteHistory } from '@test/buildCompleteHistory';
import { openScreen, renderApp, restartApp, type RenderAppOptions } from '@test/renderApp';
import { chooseOption, fillField, pressButton, runAndFlush } from '@test/userActions';

async function openSettings(options?: RenderAppOptions) {
  const app = await renderApp(options);
  openScreen('Settings');
  return app;
}

async function switchOn(name: string) {
  const control = await screen.findByRole('switch', { name });
  await runAndFlush(() => fireEvent(control, 'valueChange', true));
}

it('changes the display name', async () => {
  const { user } = await openSettings();

  await pressButton(/^Aoi/);
  await fillField('Your name', 'あおい');
  await pressButton('Save');

  await waitFor(() => expect(user.displayName).toBe('あおい'));
});

it('stores the preference for medicine names on the server', async () => {
  const { user } = await openSettings();

  await switchOn('Show medicine names');

  await waitFor(() => expect(user.showsMedicineNames).toBe(true));
});

it('keeps the chosen language after a restart', async () => {
  const { services } = await openSettings();
  await pressButton(/^Language/);
  await chooseOption('日本語');

  await restartApp(services);

  expect(await screen.findByText('おはよう、Aoiさん')).toBeOnTheScreen();
});

it('applies the dark appearance', async () => {
  await openSettings();

  await pressButton(/^Appearance/);
  await chooseOption('Dark');

  expect(screen.getByText('Settings')).toHaveStyle({ color: '#E6E8EA' });
});

it('leaves crash reports off at first', async () => {
  const { services } = await openSettings();

  expect(services.crashReporter.isEnabled).toBe(false);
});

it('turns crash reports on', async () => {
  const { services } = await openSettings();

  await switchOn('Send crash reports');

  expect(services.crashReporter.isEnabled).toBe(true);
});

it('exports every record of every type, offline', async () => {
  const records = buildCompleteHistory();
  const { services } = await openSettings({ records });
  await runAndFlush(() => services.connectivity.setOnline(false));

  await pressButton(/Export all records/);

  const expectedRecords = RECORD_TYPES.map(
    (type) => [type, [{ id: records.find((record) => record.recordType === type)?.id }]] as const,
  );
  expect(JSON.parse(services.sharing.sharedFiles[0]?.content ?? '')).toMatchObject({
    records: Object.fromEntries(expectedRecords),
  });
});

it('opens the privacy statement', async () => {
  await openSettings();

  await pressButton('Privacy');

  expect(await screen.findByText('Tomoni has no ads and no analytics.')).toBeOnTheScreen();
});

it('warns of an unsent change before signing out', async () => {
  const { services } = await renderApp();
  await runAndFlush(() => services.connectivity.setOnline(false));
  openScreen('CostEditor');
  await fillField('Amount', '900');
  await pressButton('Save cost');
  openScreen('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/1 change exists only on this phone/)).toBeOnTheScreen();
});

it('signs out the other phones', async () => {
  await openSettings();

  await pressButton('Sign out other phones');
  await pressButton('Sign them out');

  expect(await screen.findByText('Your other phones are signed out')).toBeOnTheScreen();
});

it('offers a linked patient to unlink before deleting the account', async () => {
  await openSettings({ role: 'patient' });

  await pressButton('Delete account');

  expect(await screen.findByRole('button', { name: 'Unlink first' })).toBeOnTheScreen();
});

it('deletes the account', async () => {
  const { server, user } = await openSettings({ isLinked: false });

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await screen.findByText('Send me a sign-in code');

  expect(server.findUser(user.email)).toBeUndefined();
});
