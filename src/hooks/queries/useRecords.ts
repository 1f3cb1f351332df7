import { useQuery } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useReducer } from 'react';
import { queryKeys } from '@api/queryKeys';
import { useAccountConnection } from '@context/AccountContext';
import { RenderQueueContext } from '@context/RenderQueue';
import type { RecordOf, RecordsGetter, RecordType } from '@domain/records';

/** The array and each record keep their identity until they change. The order is unspecified. */
export function useRecords<Type extends RecordType>(recordType: Type): readonly RecordOf<Type>[] {
  return useRecordsQuery(recordType, selectAll);
}

export function useRecord<Type extends RecordType>(
  recordType: Type,
  id: string | undefined,
): RecordOf<Type> | undefined {
  const selectRecord = useCallback(
    (records: readonly RecordOf<Type>[]) => records.find((record) => record.id === id),
    [id],
  );
  return useRecordsQuery(recordType, selectRecord);
}

/** Returns a stable function that reads the current records without subscribing to them. */
export function useRecordsGetter(): RecordsGetter {
  return useAccountConnection().store.getRecords;
}

/** `AccountProvider` writes every change of the store into the cache, so nothing is refetched. */
function useRecordsQuery<Type extends RecordType, Selection>(
  recordType: Type,
  select: (records: readonly RecordOf<Type>[]) => Selection,
): Selection {
  const { store } = useAccountConnection();
  const renderQueue = useContext(RenderQueueContext);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const { data } = useQuery({
    queryKey: queryKeys.records(recordType),
    queryFn: () => store.getRecords(recordType),
    initialData: () => store.getRecords(recordType),
    staleTime: 'static',
    structuralSharing: false,
    select,
    notifyOnChangeProps: () => (renderQueue.isHidden ? [] : ['data']),
  });

  // A query's own notification always renders urgently, which a hidden tab must not.
  useEffect(
    () =>
      store.subscribe(() => {
        if (renderQueue.isHidden && select(store.getRecords(recordType)) !== data) {
          renderQueue.enqueue(requestRender);
        }
      }),
    [data, recordType, renderQueue, select, store],
  );
  return data;
}

function selectAll<Records>(records: Records): Records {
  return records;
}
