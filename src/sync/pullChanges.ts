import type { ApiClient } from '@api/client';
import { syncService } from '@api/services/syncService';
import type { SyncPage } from '@api/types';
import { getRecordKey, type RecordIdentity, type SyncRecord } from '@domain/records';
import type { RecordDelta } from './RecordStore';

export type Pull = RecordDelta & Pick<SyncPage, 'cursor' | 'user' | 'couple' | 'serverTime'>;

/** Reads every page after `cursor` and merges them, since one page alone can hold orphans. */
export async function pullChanges(apiClient: ApiClient, cursor: string | null): Promise<Pull> {
  const records = new Map<string, SyncRecord>();
  const tombstones = new Map<string, RecordIdentity>();
  let isReplacement = cursor === null;
  let page: SyncPage | undefined;

  do {
    page = await syncService.getSyncPage(apiClient, page?.cursor ?? cursor);
    if (page.isCursorReset) {
      isReplacement = true;
      records.clear();
      tombstones.clear();
    }
    for (const tombstone of page.tombstones) {
      records.delete(getRecordKey(tombstone));
      tombstones.set(getRecordKey(tombstone), tombstone);
    }
    for (const record of page.records) {
      tombstones.delete(getRecordKey(record));
      records.set(getRecordKey(record), record);
    }
  } while (page.hasMore);

  return {
    ...page,
    isReplacement,
    records: [...records.values()],
    tombstones: [...tombstones.values()],
  };
}
