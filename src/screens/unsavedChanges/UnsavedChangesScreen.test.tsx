import { screen, waitFor } from '@testing-library/react-native';
import { buildCost } from '@test/factories';
import { openScreen, renderApp, type TestApp } from '@test/renderApp';
import { fillField, pressButton, runAndFlush } from '@test/userActions';

const cost = buildCost({ amountYen: 5000 });

/** Changes the amount to 6,000 offline, lets the partner act a minute later, and reconnects. */
async function openRejectedEdit(actAsPartner: (app: TestApp) => void) {
  const app = await renderApp({ records: [cost] });
  await runAndFlush(() => app.services.connectivity.setOnline(false));
  openScreen('CostEditor', { costId: cost.id });
  await fillField('Amount', '6000');
  await pressButton('Save cost');
  app.server.clock.advance(60_000);
  actAsPartner(app);
  await runAndFlush(() => app.services.connectivity.setOnline(true));
  await pressButton('1 change wasn’t saved. Review it.');
  return app;
}

describe('an edit that lost to a later one', () => {
  const changeAmount = ({ server, partner }: TestApp) =>
    server.writeRecords(partner, [{ ...cost, amountYen: 7000 }]);

  it('names the cause', async () => {
    await openRejectedEdit(changeAmount);

    expect(await screen.findByText('Your partner just changed this')).toBeOnTheScreen();
  });

  it('shows what the user entered', async () => {
    await openRejectedEdit(changeAmount);

    expect(await screen.findByText('¥6,000')).toBeOnTheScreen();
  });

  it('reopens the record', async () => {
    await openRejectedEdit(changeAmount);

    await pressButton('Open the record');

    expect(await screen.findByDisplayValue('7,000')).toBeOnTheScreen();
  });

  it('can be applied after all', async () => {
    const { server, user } = await openRejectedEdit(changeAmount);

    await pressButton('Use my version');

    await waitFor(() =>
      expect(server.getRecords(user, 'cost')).toMatchObject([{ amountYen: 6000 }]),
    );
  });

  it('can be dismissed', async () => {
    await openRejectedEdit(changeAmount);

    await pressButton('Dismiss');
    await pressButton('Discard');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

it('restores an edited record that the partner deleted', async () => {
  const { server, user } = await openRejectedEdit((app) =>
    app.server.deleteRecord(app.partner, cost),
  );

  await pressButton('Restore as a new record');

  await waitFor(() => expect(server.getRecords(user, 'cost')).toMatchObject([{ amountYen: 6000 }]));
});
