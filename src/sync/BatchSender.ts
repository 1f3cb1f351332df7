import { ApiError, type ApiErrorCode } from '@api/ApiError';
import type { ApiClient } from '@api/client';
import { syncService } from '@api/services/syncService';
import type { BatchMutation } from '@api/types';
import type { RecordSource } from '@domain/records';
import type { QueuedMutation } from './mutations';
import { planBatch, type PlannedMutation } from './planBatch';

export interface MutationResult {
  mutation: QueuedMutation;
  request: BatchMutation;
  /** Null if the server applied the mutation. */
  errorCode: ApiErrorCode | null;
}

const MAX_INTERNAL_ERROR_COUNT = 5;
const REFUSED_REQUEST_CODES: readonly ApiErrorCode[] = ['validation_failed', 'payload_too_large'];

/** Sends the head of the queue, and isolates a mutation that makes a whole request fail. */
export class BatchSender {
  private readonly failureCountById = new Map<string, number>();

  constructor(private readonly apiClient: ApiClient) {}

  /** Returns no result for a mutation that must be sent again. Rejects if that needs a delay. */
  async sendNextBatch(
    coupleId: string,
    mutations: readonly QueuedMutation[],
    confirmed: RecordSource,
  ): Promise<MutationResult[]> {
    const isIsolating = mutations[0] && this.failureCountById.has(mutations[0].id);
    const batch = planBatch(isIsolating ? mutations.slice(0, 1) : mutations, confirmed);
    try {
      const results = await syncService.sendBatch(this.apiClient, {
        coupleId,
        mutations: batch.map(({ request }) => request),
      });
      if (results.length !== batch.length) {
        throw new ApiError('server_error', `Got ${results.length} of ${batch.length} results.`);
      }
      return batch.map((planned, index) => ({
        ...planned,
        errorCode: results[index]?.error?.code ?? null,
      }));
    } catch (error) {
      if (error instanceof ApiError) {
        return this.handleFailedRequest(batch, error);
      }
      throw error;
    }
  }

  private handleFailedRequest(batch: PlannedMutation[], error: ApiError): MutationResult[] {
    if (error.code === 'couple_changed') {
      return [];
    }
    const isRefused = REFUSED_REQUEST_CODES.includes(error.code) || error.status === 413;
    if (!isRefused && error.status !== 500) {
      throw error;
    }

    const failureCounts = batch.map(({ mutation }) => this.countFailure(mutation.id));
    const isFinal = isRefused || failureCounts.every((count) => count >= MAX_INTERNAL_ERROR_COUNT);
    if (!isFinal) {
      throw error;
    }
    return batch.length === 1
      ? batch.map((planned) => ({ ...planned, errorCode: error.code }))
      : [];
  }

  private countFailure(mutationId: string): number {
    const failureCount = (this.failureCountById.get(mutationId) ?? 0) + 1;
    this.failureCountById.set(mutationId, failureCount);
    return failureCount;
  }
}
