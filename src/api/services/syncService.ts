import type { ApiClient } from '../client';
import type { BatchRequest, BatchResponse, BatchResult, SyncPage } from '../types';

export const syncService = {
  async getSyncPage(client: ApiClient, cursor: string | null): Promise<SyncPage> {
    return (await client.get<SyncPage>('/sync', { params: { since: cursor } })).data;
  },

  async sendBatch(client: ApiClient, request: BatchRequest): Promise<BatchResult[]> {
    return (await client.post<BatchResponse>('/records/batch', request)).data.results;
  },
};
