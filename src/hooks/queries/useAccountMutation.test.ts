import { act, waitFor } from '@testing-library/react-native';
import { arrangeCouple, createSignedInServices } from '@test/arrangeCouple';
import { buildCost, buildCycle, toCreateChange } from '@test/factories';
import { renderAccountHook } from '@test/renderAccountHook';
import { InMemoryServer } from '@test/server/InMemoryServer';
import type { HttpRequest } from '@test/server/routes';
import { useCouple, useUpdateAccount, useUser } from './useAccount';
import { useHandOverPatientRole, useUnlink } from './useCoupleActions';
import { useCancelInvite, useCreateInvite, useInvitePreview, useJoinCouple } from './useInvites';
import { useRecords } from './useRecords';
import { useSaveChanges } from './useSaveChanges';

function useAccountHooks() {
  return {
    user: useUser(),
    couple: useCouple(),
    cycles: useRecords('cycle'),
    costs: useRecords('cost'),
    saveChanges: useSaveChanges(),
    updateAccount: useUpdateAccount().mutateAsync,
    createInvite: useCreateInvite().mutateAsync,
    cancelInvite: useCancelInvite().mutateAsync,
    joinCouple: useJoinCouple().mutateAsync,
    unlink: useUnlink().mutateAsync,
    handOver: useHandOverPatientRole().mutateAsync,
  };
}

function isPull({ path }: HttpRequest) {
  return path === '/sync';
}

async function renderSoloUser() {
  const server = new InMemoryServer();
  const services = await createSignedInServices(server, server.createUser());
  return { server, services, result: await renderAccountHook(services, useAccountHooks) };
}

test('the user is updated when the mutation resolves, without a pull', async () => {
  const { server, result } = await renderSoloUser();
  server.failRequests(503, { matches: isPull });

  await act(() => result.current.updateAccount({ displayName: 'Hana' }));

  expect(result.current.user.displayName).toBe('Hana');
});

test('a mutation fails while offline', async () => {
  const { services, result } = await renderSoloUser();
  act(() => services.connectivity.setOnline(false));

  await act(() =>
    expect(result.current.updateAccount({ displayName: 'Hana' })).rejects.toMatchObject({
      code: 'network_error',
    }),
  );
});

test("a created invite is the couple's open invite", async () => {
  const { result } = await renderSoloUser();

  await act(() => result.current.createInvite({ inviterRole: 'partner' }));

  expect(result.current.couple.invite).toMatchObject({ inviterRole: 'partner' });
});

test('a cancelled invite is gone', async () => {
  const { result } = await renderSoloUser();
  await act(() => result.current.createInvite({ inviterRole: 'partner' }));

  await act(() => result.current.cancelInvite());

  expect(result.current.couple.invite).toBeNull();
});

test('an invite preview names the inviter', async () => {
  const server = new InMemoryServer();
  const { code } = server.createInvite(server.createUser({ displayName: 'Ren' }));
  const services = await createSignedInServices(server, server.createUser());

  const result = await renderAccountHook(services, () => useInvitePreview(code).data);

  await waitFor(() => expect(result.current?.inviterName).toBe('Ren'));
});

test('joining brings an edit that was still queued', async () => {
  const { server, result } = await renderSoloUser();
  const inviter = server.createUser();
  server.writeRecords(inviter, [buildCycle()]);
  const { code } = server.createInvite(inviter);
  server.failRequests(503);
  await act(() => result.current.saveChanges([toCreateChange(buildCost())]));
  server.stopFailingRequests();

  await act(() => result.current.joinCouple({ code, soloData: 'bring' }));

  await waitFor(() => expect(result.current.cycles).toHaveLength(1));
  expect(result.current.costs).toHaveLength(1);
});

test("unlinking erases the leaving member's records at once, without a pull", async () => {
  const { server, partner } = arrangeCouple([buildCycle({ id: 'cycle-1' })]);
  const services = await createSignedInServices(server, partner);
  const result = await renderAccountHook(services, useAccountHooks);
  server.failRequests(503, { matches: isPull });

  await act(() => result.current.unlink());

  expect([...services.storage.values.values()].join()).not.toContain('cycle-1');
});

test('handing over makes the partner the patient', async () => {
  const { server, patient, partner } = arrangeCouple();
  const services = await createSignedInServices(server, patient);
  const result = await renderAccountHook(services, useAccountHooks);

  await act(() => result.current.handOver());

  expect(result.current.couple.patientId).toBe(partner.id);
});
