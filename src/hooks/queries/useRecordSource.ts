import { useAccountConnection } from '@context/AccountContext';
import type { RecordSource } from '@domain/records';

/** Reads current records by type or id, without subscribing to them. */
export function useRecordSource(): RecordSource {
  return useAccountConnection().store;
}
