import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCost, buildCycle } from '@test/factories';
import { openScreen, renderApp, type TestApp } from '@test/renderApp';
import { fillField, pressButton, runAndFlush } from '@test/userActions';

const cycle = buildCycle();
const cost = buildCost({ cycleId: cycle.id, amountYen: 5000 });

/** Changes the amount to 6,000 offline, lets the partner act a minute later, and reconnects. */
async function openRejectedEdit(actAsPartner: (app: TestApp) => void) {
  const app = await renderApp({ records: [cycle, cost] });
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

  it('can be discarded', async () => {
    await openRejectedEdit(changeAmount);

    await pressButton('Discard my change');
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

it('restores a record once after a double tap', async () => {
  const { server, user } = await openRejectedEdit((app) =>
    app.server.deleteRecord(app.partner, cost),
  );
  const button = await screen.findByRole('button', { name: 'Restore as a new record' });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Nothing to review');

  await waitFor(() => expect(server.getRecords(user, 'cost')).toHaveLength(1));
});

it('restores a cost without its deleted cycle', async () => {
  const { server, user } = await openRejectedEdit((app) =>
    app.server.deleteRecord(app.partner, cycle),
  );

  await pressButton('Restore without its cycle');

  await waitFor(() =>
    expect(server.getRecords(user, 'cost')).toMatchObject([{ amountYen: 6000, cycleId: null }]),
  );
});
