import { ApiError } from '@api/ApiError';
import { createApiClient, type ApiClient } from '@api/client';
import type { RecordChange, RecordFields, RecordType, SyncRecord } from '@domain/records';
import type { Clock, Network } from '@services/AppServices';
import { AccountStore } from '@sync/AccountStore';
import { SyncEngine } from '@sync/SyncEngine';
import { toCreateChange } from './factories';
import { FakeNotifications } from './fakes/FakeNotifications';
import { FakeStorage } from './fakes/FakeStorage';

const BATCH_PATH = '/records/batch';

/** The real store and engine without React. It syncs only when a test says so. */
export class SyncPhone {
  readonly storage = new FakeStorage();
  readonly notifications = new FakeNotifications();
  readonly apiClient: ApiClient;
  store: AccountStore;
  engine: SyncEngine;
  isOnline = true;
  /** Runs once, between the next pull and the batch that follows it. */
  beforeNextBatch: (() => unknown) | null = null;
  /** Runs once, after the server has handled the next batch. A throw loses the response. */
  afterNextBatch: (() => unknown) | null = null;

  constructor(
    network: Network,
    token: string,
    readonly clock: Clock,
    addInterceptors?: (apiClient: ApiClient) => void,
  ) {
    this.apiClient = createApiClient(network, () => token);
    addInterceptors?.(this.apiClient);
    this.apiClient.interceptors.request.use(async (config) => {
      if (!this.isOnline) {
        throwNetworkError();
      }
      if (config.url === BATCH_PATH) {
        await this.takeHook('beforeNextBatch')?.();
      }
      return config;
    });
    this.apiClient.interceptors.response.use(async (response) => {
      if (response.config.url === BATCH_PATH) {
        await this.takeHook('afterNextBatch')?.();
      }
      return response;
    });
    this.store = new AccountStore(this);
    this.engine = new SyncEngine(this.store, this.apiClient);
  }

  /** Discards everything in memory and loads it from storage. */
  async restart(): Promise<void> {
    await this.store.close();
    this.store = new AccountStore(this);
    this.engine = new SyncEngine(this.store, this.apiClient);
    await this.store.load();
  }

  sync(): Promise<void> {
    return this.engine.sync();
  }

  async syncLosingResponse(): Promise<void> {
    this.afterNextBatch = throwNetworkError;
    await expect(this.sync()).rejects.toMatchObject({ code: 'network_error' });
  }

  saveChanges(changes: RecordChange[]): Promise<void> {
    return this.store.saveChanges(this.getCoupleId(), changes);
  }

  createRecords(records: SyncRecord[]): Promise<void> {
    return this.saveChanges(records.map(toCreateChange));
  }

  updateRecord<Type extends RecordType>(
    recordType: Type,
    id: string,
    fields: Partial<RecordFields<Type>>,
  ): Promise<void> {
    return this.saveChanges([{ operation: 'update', recordType, id, fields }]);
  }

  deleteRecord(recordType: RecordType, id: string): Promise<void> {
    return this.saveChanges([{ operation: 'delete', recordType, id }]);
  }

  getCoupleId(): string {
    return this.store.getState()?.couple.id ?? '';
  }

  private takeHook(name: 'beforeNextBatch' | 'afterNextBatch'): (() => unknown) | null {
    const hook = this[name];
    this[name] = null;
    return hook;
  }
}

export function throwNetworkError(): never {
  throw new ApiError('network_error', 'The test injected a network error.');
}
