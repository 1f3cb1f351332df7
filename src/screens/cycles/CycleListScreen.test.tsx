import { screen } from '@testing-library/react-native';
import { buildCycle } from '@test/factories';
import { openScreen, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const closedCycle = buildCycle({
  step: 'aih',
  startDate: '2026-11-02',
  status: 'closed',
  outcome: 'cancelled',
});

it('says what belongs in an empty list', async () => {
  await renderApp();
  openScreen('CycleList');

  expect(await screen.findByText('No cycles yet')).toBeOnTheScreen();
});

it('groups cycles by step, the latest first', async () => {
  await renderApp({ records: [closedCycle, buildCycle({ step: 'ivf' })] });
  openScreen('CycleList');

  const headings = await screen.findAllByRole('heading', { name: /AIH|IVF/ });

  expect(headings.map((heading) => heading.children[0])).toEqual(['IVF / ICSI', 'AIH']);
});

it('opens a cycle in the editor', async () => {
  await renderApp({ records: [closedCycle] });
  openScreen('CycleList');

  await pressButton(/Nov 2026 cycle/);

  expect(await screen.findByText('Make active')).toBeOnTheScreen();
});
