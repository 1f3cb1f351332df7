import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openScreen, renderApp } from '@test/renderApp';
import { pressButton, runAndFlush } from '@test/userActions';

async function openStackedSheets() {
  await renderApp();
  openScreen('Settings');
  await pressButton('Delete account');
  await pressButton('Unlink first');
  await screen.findByText('Unlink from your partner?');
}

it('hides everything under the top sheet from screen readers', async () => {
  await openStackedSheets();

  expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Unlink from your partner?')]);
});

it('closes only the top sheet on the Back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openStackedSheets();

  await runAndFlush(() =>
    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
});

it('closes when another screen opens under it', async () => {
  await openStackedSheets();

  openScreen('Privacy');

  expect(await screen.findByText('No tracking')).toBeOnTheScreen();
});
