import { ApiError } from '@api/ApiError';
import type { ApiClient } from '@api/client';
import type { BatchRequest, BatchResponse } from '@api/types';
import type { SyncRecord } from '@domain/records';
import type { QueuedMutation } from '@sync/mutations';
import { SyncPhone, throwNetworkError } from '../../SyncPhone';
import { connectPhone, realBackend, signUp, signUpCouple } from '../backends';
import { buildChange, INITIAL_RECORDS, listRecords } from './buildChange';
import type { Edit, Fault, Step } from './steps';

/** What the users saved, and what the server answered, including the responses that were lost. */
export interface History {
  savedMutations: QueuedMutation[];
  appliedMutationIds: Set<string>;
  writes: { mutationId: string; record: SyncRecord }[];
}

export interface ScenarioResult {
  history: History;
  phones: SyncPhone[];
  serverRecords: SyncRecord[];
}

interface Device {
  phone: SyncPhone;
  clock: { skewMs: number; getNow(): Date };
}

/** Runs `steps` on the patient's two phones and the partner's one, then lets them all sync. */
export async function runScenario(
  steps: Step[],
  injectDefect?: (apiClient: ApiClient) => void,
): Promise<ScenarioResult> {
  const { patient, partner } = await signUpCouple(realBackend);
  const users = [patient, partner, await signUp(realBackend, patient.user.email)];
  const history: History = { savedMutations: [], appliedMutationIds: new Set(), writes: [] };
  const devices = users.map(({ token }): Device => {
    const clock = { skewMs: 0, getNow: () => new Date(Date.now() + clock.skewMs) };
    const phone = new SyncPhone(realBackend.network, token, clock, (apiClient) => {
      recordBatches(apiClient, history);
      injectDefect?.(apiClient);
    });
    return { phone, clock };
  });
  const phones = devices.map(({ phone }) => phone);

  await phones[0]?.sync();
  await phones[0]?.createRecords(INITIAL_RECORDS);
  history.savedMutations.push(...(phones[0]?.store.queue.getPending() ?? []));
  await syncInTurn(phones);

  for (const [index, step] of steps.entries()) {
    await runStep(step, devices, history, `edit-${index}`);
  }

  phones.forEach((phone) => (phone.isOnline = true));
  await syncInTurn([...phones, ...phones]);
  await Promise.all(phones.map((phone) => phone.restart()));
  return { history, phones, serverRecords: listRecords((await connectPhone(partner)).store) };
}

async function runStep(
  { deviceIndex, action }: Step,
  devices: Device[],
  history: History,
  text: string,
): Promise<void> {
  const [device, otherDevice] = [...devices, ...devices].slice(deviceIndex);
  if (!device || !otherDevice) {
    throw new Error(`deviceIndex ${deviceIndex} is out of range.`);
  }
  const { phone, clock } = device;
  switch (action.type) {
    case 'save':
      phone.storage.setFailing(action.isStorageFailing);
      await saveEdit(phone, action.edit, history, text);
      break;
    case 'sync':
      injectFault(action.fault, phone, otherDevice.phone);
      await attemptSync(phone);
      break;
    case 'syncAllAtOnce':
      await Promise.all(devices.map((each) => attemptSync(each.phone)));
      break;
    case 'setOnline':
      phone.isOnline = action.isOnline;
      break;
    case 'setClockSkew':
      clock.skewMs = action.skewMs;
      break;
    case 'restart':
      await phone.restart();
      break;
  }
  phone.storage.setFailing(false);
  phone.beforeNextBatch = null;
  phone.afterNextBatch = null;
}

async function saveEdit(
  phone: SyncPhone,
  edit: Edit,
  history: History,
  text: string,
): Promise<void> {
  const change = buildChange(edit, phone.store, text);
  const previousCount = phone.store.queue.getPending().length;
  try {
    await phone.saveChanges(change ? [change] : []);
    history.savedMutations.push(...phone.store.queue.getPending().slice(previousCount));
  } catch (error) {
    ignoreInjectedError(error);
  }
}

function injectFault(fault: Fault, phone: SyncPhone, otherPhone: SyncPhone): void {
  const injectors: Record<Fault, () => unknown> = {
    none: () => undefined,
    lostRequest: () => (phone.beforeNextBatch = throwNetworkError),
    lostResponse: () => (phone.afterNextBatch = throwNetworkError),
    storageFailure: () => phone.storage.setFailing(true),
    storageFailureAfterBatch: () => (phone.afterNextBatch = () => phone.storage.setFailing(true)),
    otherDeviceBeforeBatch: () => (phone.beforeNextBatch = () => attemptSync(otherPhone)),
  };
  injectors[fault]();
}

function attemptSync(phone: SyncPhone): Promise<void> {
  return phone.sync().catch(ignoreInjectedError);
}

async function syncInTurn(phones: SyncPhone[]): Promise<void> {
  for (const phone of phones) {
    await phone.sync();
  }
}

function ignoreInjectedError(error: unknown): void {
  const isNetworkError = error instanceof ApiError && error.code === 'network_error';
  const isStorageError = error instanceof Error && error.message === 'Storage is failing.';
  if (!isNetworkError && !isStorageError) {
    throw error;
  }
}

function recordBatches(apiClient: ApiClient, history: History): void {
  apiClient.interceptors.response.use((response) => {
    if (response.config.url === '/records/batch') {
      const { mutations } = JSON.parse(response.config.data as string) as BatchRequest;
      (response.data as BatchResponse).results.forEach(({ record, error }, index) => {
        const mutationId = mutations[index]?.mutationId ?? '';
        if (!error) {
          history.appliedMutationIds.add(mutationId);
        }
        if (record) {
          history.writes.push({ mutationId, record });
        }
      });
    }
    return response;
  });
}
