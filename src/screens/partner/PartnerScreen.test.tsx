import { screen, waitFor } from '@testing-library/react-native';
import { buildCycle } from '@test/factories';
import { openScreen, renderApp, type RenderAppOptions } from '@test/renderApp';
import { chooseOption, pressButton, runAndFlush } from '@test/userActions';

async function openPartner(options: RenderAppOptions) {
  const app = await renderApp(options);
  openScreen('Partner');
  return app;
}

describe('before linking', () => {
  const withInvite: RenderAppOptions = {
    isLinked: false,
    arrange: ({ server, user }) => server.createInvite(user),
  };

  it('creates an invite that names who attends the clinic', async () => {
    const { server, user } = await openPartner({ isLinked: false });

    await chooseOption('My partner');
    await pressButton('Create invite');
    await screen.findByText('Invite code');

    expect(server.getCouple(user).invite?.inviterRole).toBe('partner');
  });

  it('says that an invite needs a connection', async () => {
    const { services } = await openPartner({ isLinked: false });
    await runAndFlush(() => services.connectivity.setOnline(false));

    await chooseOption('I do');
    await pressButton('Create invite');

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  });

  it('shares the link', async () => {
    const { server, services, user } = await openPartner(withInvite);

    await pressButton('Send link');

    expect(services.sharing.sharedTexts[0]).toContain(server.getCouple(user).invite?.url);
  });

  it('cancels the invite', async () => {
    const { server, user } = await openPartner(withInvite);

    await pressButton(/Cancel this invite/);

    await waitFor(() => expect(server.getCouple(user).invite).toBeNull());
  });

  it('shows the partner as soon as they join', async () => {
    const { server, user, partner } = await openPartner(withInvite);

    await runAndFlush(() => server.linkUsers(user, partner));

    expect(await screen.findByText('You’re linked with Ren')).toBeOnTheScreen();
  });
});

describe('after linking', () => {
  it.each([
    ['patient', /You keep all the records/],
    ['partner', /Ren keeps all the records/],
  ] as const)('tells the %s who keeps the records before unlinking', async (role, expectedText) => {
    await openPartner({ role });

    await pressButton(/^Unlink/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('leaves the supporting partner with an empty app after unlinking', async () => {
    await openPartner({ role: 'partner', records: [buildCycle()] });

    await pressButton(/^Unlink/);
    await pressButton('Unlink');

    expect(await screen.findByText('Begin with this cycle')).toBeOnTheScreen();
  });

  it('lets the patient hand over the role', async () => {
    const { server, user, partner } = await openPartner({ role: 'patient' });

    await pressButton(/Change who attends/);
    await pressButton('Hand over');

    await waitFor(() => expect(server.getCouple(user).patientId).toBe(partner.id));
  });

  it('offers the supporting partner no hand-over', async () => {
    await openPartner({ role: 'partner' });

    expect(screen.queryByText('Change who attends the clinic')).toBeNull();
  });
});
