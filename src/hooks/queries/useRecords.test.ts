import { act, waitFor } from '@testing-library/react-native';
import { arrangeCouple, createSignedInServices } from '@test/arrangeCouple';
import { buildCost, buildCycle, toCreateChange } from '@test/factories';
import { renderAccountHook } from '@test/renderAccountHook';
import { useRecord, useRecords } from './useRecords';
import { useSaveChanges } from './useSaveChanges';
import { useIsUnsent, usePendingCount, useSyncNow, useSyncStatus } from './useSyncStatus';

async function arrangePhone() {
  const { server, patient } = arrangeCouple([buildCycle({ id: 'cycle-1' }), buildCost()]);
  return { server, user: patient, services: await createSignedInServices(server, patient) };
}

test('the first render has the records', async () => {
  const { services } = await arrangePhone();

  const result = await renderAccountHook(services, () => useRecords('cycle'));

  expect(result.current).toMatchObject([{ id: 'cycle-1' }]);
});

test("another phone's write arrives without any action", async () => {
  const { server, user, services } = await arrangePhone();
  const result = await renderAccountHook(services, () => useRecord('cycle', 'cycle-1'));

  server.writeRecords(user, [buildCycle({ id: 'cycle-1', label: 'Second IVF' })]);

  await waitFor(() => expect(result.current?.label).toBe('Second IVF'));
});

test('useRecord returns undefined after the deletion of its record', async () => {
  const { server, user, services } = await arrangePhone();
  const result = await renderAccountHook(services, () => useRecord('cycle', 'cycle-1'));

  server.deleteRecord(user, { recordType: 'cycle', id: 'cycle-1' });

  await waitFor(() => expect(result.current).toBeUndefined());
});

test('a save of another type causes no render', async () => {
  const { services } = await arrangePhone();
  const result = await renderAccountHook(services, () => ({
    cycles: useRecords('cycle'),
    saveChanges: useSaveChanges(),
    syncNow: useSyncNow(),
  }));

  await act(async () => {
    await result.current.saveChanges([toCreateChange(buildCost())]);
    await result.current.syncNow();
  });

  expect(result.renderCount).toBe(1);
});

test('an offline save is visible and unsent until the phone reconnects', async () => {
  const { server, user, services } = await arrangePhone();
  const result = await renderAccountHook(services, () => ({
    cost: useRecord('cost', 'cost-2'),
    isUnsent: useIsUnsent('cost', 'cost-2'),
    pendingCount: usePendingCount(),
    status: useSyncStatus(),
    saveChanges: useSaveChanges(),
  }));
  act(() => services.connectivity.setOnline(false));

  await act(() => result.current.saveChanges([toCreateChange(buildCost({ id: 'cost-2' }))]));

  expect(result.current).toMatchObject({
    cost: { id: 'cost-2', updatedBy: user.id },
    isUnsent: true,
    status: { isOnline: false, hasFailed: false, rejectedCount: 0 },
    pendingCount: 1,
  });
  act(() => services.connectivity.setOnline(true));
  await waitFor(() => expect(result.current.isUnsent).toBe(false));
  expect(server.getRecords(user, 'cost')).toHaveLength(2);
});

test('a failing server sets hasFailed', async () => {
  const { server, services } = await arrangePhone();
  const result = await renderAccountHook(services, () => ({
    status: useSyncStatus(),
    saveChanges: useSaveChanges(),
  }));
  server.failRequests(503);

  await act(() => result.current.saveChanges([toCreateChange(buildCost())]));

  await waitFor(() => expect(result.current.status).toMatchObject({ hasFailed: true }));
});
