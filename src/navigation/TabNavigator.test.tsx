import { screen } from '@testing-library/react-native';
import { buildCost } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressTab, runAndFlush } from '@test/userActions';

const HIDDEN = { includeHiddenElements: true };

test('a tab is rendered before it is first opened', async () => {
  await renderApp({ records: [buildCost()] });

  expect(await screen.findByText('Out of pocket, all cycles', HIDDEN)).not.toBeVisible();
});

test("a hidden tab follows the partner's edit", async () => {
  const { server, partner } = await renderApp({ records: [buildCost({ amountYen: 5_000 })] });

  await runAndFlush(() => server.writeRecords(partner, [buildCost({ amountYen: 700 })]));

  expect(await screen.findAllByText('¥5,700', HIDDEN)).not.toHaveLength(0);
});

test('a tab shows an edit at once when it is opened before its background render', async () => {
  const { server, partner } = await renderApp({ records: [buildCost({ amountYen: 5_000 })] });
  await runAndFlush(() => server.writeRecords(partner, [buildCost({ amountYen: 700 })]));

  await pressTab('Money');

  expect(screen.getAllByText('¥5,700')).not.toHaveLength(0);
});
