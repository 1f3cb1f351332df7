import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { openScreen, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';
import { fillField, pressButton, runAndFlush } from '@test/userActions';
import { App } from '../../App';

const EMAIL = 'aoi@example.com';

function renderWelcome(arrange?: (server: InMemoryServer) => void) {
  const server = new InMemoryServer();
  const services = createFakeServices({ server });
  arrange?.(server);
  render(<App services={services} />);
  return { server, services };
}

async function requestCode(email = EMAIL) {
  await fillField('Email', email);
  await pressButton('Send me a sign-in code');
}

describe('Welcome', () => {
  it('ignores width, case and surrounding spaces in an email address', async () => {
    renderWelcome();

    await requestCode(' Ａｏｉ＠Example.com ');

    expect(await screen.findByText(/code to aoi@example\.com/)).toBeOnTheScreen();
  });

  it('refuses text that is not an email address', async () => {
    renderWelcome();

    await requestCode('aoi');

    expect(
      await screen.findByText('Enter an email address, like you@example.com.'),
    ).toBeOnTheScreen();
  });

  it('requests one code when the Send key is pressed during a request', async () => {
    const { services } = renderWelcome();
    const sendRequest = jest.fn(() => new Promise<never>(() => {}));
    services.network.httpAdapter = sendRequest;
    await requestCode();
    await screen.findByRole('button', { busy: true });

    await runAndFlush(() => fireEvent(screen.getByLabelText('Email'), 'submitEditing'));

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('says that the email could not be sent', async () => {
    renderWelcome((server) => server.failRequests(503, { code: 'mail_unavailable' }));

    await requestCode();

    expect(await screen.findByText(/couldn’t send the email/)).toBeOnTheScreen();
  });

  it('shows its own message instead of a proxy error page', async () => {
    renderWelcome((server) => server.failRequests(502));

    await requestCode();

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  });
});

describe('the sign-in code', () => {
  it('is refused when wrong', async () => {
    const { server } = renderWelcome();
    await requestCode();
    await screen.findByText('Check your email');

    await fillField('Sign-in code', server.getSignInCode(EMAIL) === '000000' ? '111111' : '000000');

    expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  });

  it('can be sent again', async () => {
    renderWelcome();
    await requestCode();

    await pressButton('Send a new code');

    expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
  });

  it('leads a new user through the display name to Home', async () => {
    const { server } = renderWelcome();
    await requestCode();
    await screen.findByText('Check your email');

    await fillField('Sign-in code', server.getSignInCode(EMAIL));
    await fillField('Your name', ' Aoi ');
    await pressButton('Continue');

    expect(await screen.findByText('Good morning, Aoi')).toBeOnTheScreen();
  });
});

it('sends an edit that was queued before a 401 after the next sign-in', async () => {
  const { server, services, user } = await renderApp();
  await runAndFlush(() => services.connectivity.setOnline(false));
  openScreen('CostEditor');
  await fillField('Amount', '4200');
  await pressButton('Save cost');
  await runAndFlush(() => server.revokeSessions(user));
  await runAndFlush(() => services.connectivity.setOnline(true));

  await pressButton('Send me a sign-in code');
  await screen.findByText('Check your email');
  await fillField('Sign-in code', server.getSignInCode(user.email));

  await waitFor(() => expect(server.getRecords(user, 'cost')).toMatchObject([{ amountYen: 4200 }]));
});
