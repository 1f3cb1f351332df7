import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { SyncRecord } from '@domain/records';
import { buildCost, buildCycle } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { signInPhone } from '@test/fakes/signInPhone';
import { openScreen, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';
import { chooseOption, fillField, pressButton, runAndFlush } from '@test/userActions';
import { App } from '../../App';

async function enterCode(code: string) {
  openScreen('Join');
  await fillField('Invite code', code);
  await pressButton('Continue');
}

describe('a typed code', () => {
  async function enterValidCode(ownRecords: SyncRecord[] = []) {
    const app = await renderApp({ isLinked: false, records: ownRecords });
    app.server.writeRecords(app.partner, [buildCycle({ label: 'Shared cycle' })]);
    await enterCode(app.server.createInvite(app.partner).code.toLowerCase());
    return app;
  }

  it('shows who attends the clinic before joining', async () => {
    await enterValidCode();

    expect(await screen.findByText('Ren attends the clinic')).toBeOnTheScreen();
  });

  it('leads to the cycle of the inviter', async () => {
    await enterValidCode();

    await pressButton('Join Ren');

    expect(await screen.findByText('Shared cycle')).toBeOnTheScreen();
  });

  it('brings solo records by default', async () => {
    const { server, partner } = await enterValidCode([buildCost()]);

    await pressButton('Join Ren');

    await waitFor(() => expect(server.getRecords(partner, 'cost')).toHaveLength(1));
  });

  it('discards solo records after a confirmation', async () => {
    const { server, user } = await enterValidCode([buildCost()]);

    await chooseOption('Discard my records');
    await pressButton('Join Ren');
    await pressButton('Discard and join');
    await screen.findByText('Shared cycle');

    expect(server.getRecords(user, 'cost')).toEqual([]);
  });

  it.each([
    ['ABC', /has 8 letters and digits/],
    ['ZZZZ ZZZZ', /can’t find that code/],
  ])('explains why "%s" is refused', async (code, expectedText) => {
    await renderApp({ isLinked: false });

    await enterCode(code);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  beforeEach(() => jest.mocked(Linking).addEventListener.mockClear());

  function arrangeInvite() {
    const server = new InMemoryServer();
    const services = createFakeServices({ server });
    const invitee = server.createUser({ displayName: 'Aoi' });
    const { code } = server.createInvite(server.createUser({ displayName: 'Ren' }));
    return { server, services, invitee, url: `tomoni://join/${code}` };
  }

  function openUrl(url: string) {
    const { calls } = jest.mocked(Linking).addEventListener.mock;
    return runAndFlush(() => calls.forEach(([, listener]) => listener({ url })));
  }

  it('opens Join on a cold start', async () => {
    const { server, services, invitee, url } = arrangeInvite();
    await signInPhone(services, server, invitee);
    jest.mocked(Linking).getInitialURL.mockResolvedValueOnce(url);

    render(<App services={services} />);

    expect(await screen.findByText('Ren invited you')).toBeOnTheScreen();
  });

  it('opens Join while the app is running', async () => {
    const { server, partner } = await renderApp({ isLinked: false });

    await openUrl(`tomoni://join/${server.createInvite(partner).code}`);

    expect(await screen.findByText('Ren invited you')).toBeOnTheScreen();
  });

  it('waits through a restart and the sign-in when it arrives signed out', async () => {
    const { server, services, invitee, url } = arrangeInvite();
    render(<App services={services} />);
    await screen.findByText('Tomoni');
    await openUrl(url);
    screen.unmount();

    render(<App services={services} />);
    await fillField('Email', invitee.email);
    await pressButton('Send me a sign-in code');
    await screen.findByText('Check your email');
    await fillField('Sign-in code', server.getSignInCode(invitee.email));

    expect(await screen.findByText('Ren invited you')).toBeOnTheScreen();
  });
});
