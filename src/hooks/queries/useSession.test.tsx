import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { ServicesContext } from '@context/ServicesContext';
import { SessionProvider } from '@context/SessionProvider';
import { arrangeCouple, createSignedInServices } from '@test/arrangeCouple';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { renderAccountHook } from '@test/renderAccountHook';
import {
  useDeleteAccount,
  useRequestSignInCode,
  useSession,
  useSignOut,
  useSignOutOtherPhones,
  useVerifySignInCode,
} from './useSession';

test('the emailed code signs the user in', async () => {
  const { server } = arrangeCouple();
  const services = createFakeServices({ server });
  const { result } = renderHook(
    () => ({
      session: useSession(),
      requestCode: useRequestSignInCode().mutateAsync,
      verifyCode: useVerifySignInCode().mutateAsync,
    }),
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <SessionProvider>{children}</SessionProvider>
        </ServicesContext>
      ),
    },
  );
  const email = 'aoi@example.com';
  await act(() => result.current.requestCode({ email, language: 'en' }));

  await act(() => result.current.verifyCode({ email, code: server.getSignInCode(email) }));

  expect(result.current.session).toEqual({ status: 'signedIn' });
});

test('signing out works offline', async () => {
  const { server, patient } = arrangeCouple();
  const services = await createSignedInServices(server, patient);
  const result = await renderAccountHook(services, useSignOut);
  act(() => services.connectivity.setOnline(false));

  await act(() => result.current.mutateAsync());

  expect(screen.getByText('signedOut')).toBeOnTheScreen();
});

test('signing out revokes the token', async () => {
  const { server, patient } = arrangeCouple();
  const services = await createSignedInServices(server, patient);
  const { token } = services.tokenStorage;
  const result = await renderAccountHook(services, useSignOut);

  await act(() => result.current.mutateAsync());

  await waitFor(() =>
    expect(server.requests.at(-1)).toMatchObject({ path: '/auth/sign-out', token }),
  );
});

test('signing out other phones revokes only their tokens', async () => {
  const { server, patient } = arrangeCouple();
  const services = await createSignedInServices(server, patient);
  const otherPhone = await createSignedInServices(server, patient);
  const result = await renderAccountHook(services, () => useSignOutOtherPhones().mutateAsync);

  await act(() => result.current());

  await expect(otherPhone.billing.getStatus()).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(services.billing.getStatus()).resolves.toBeDefined();
});

test('deleting the account erases the phone', async () => {
  const { server, patient } = arrangeCouple();
  const services = await createSignedInServices(server, patient);
  const result = await renderAccountHook(services, useDeleteAccount);

  await act(() => result.current.mutateAsync());

  expect(screen.getByText('signedOut')).toBeOnTheScreen();
  expect(services.storage.values.size).toBe(0);
});
