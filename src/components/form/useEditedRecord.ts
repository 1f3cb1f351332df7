import { useState } from 'react';
import type { RecordOf, RecordType } from '@domain/records';
import { useRecord } from '@hooks/queries/useRecords';

export interface EditedRecord<Type extends RecordType> {
  /** Undefined for a new record. After a deletion, the last version that the editor saw. */
  record: RecordOf<Type> | undefined;
  /** The record was deleted while the editor was open. The user's input stays on screen. */
  isDeleted: boolean;
  /** The record was deleted before the editor opened. */
  isMissing: boolean;
}

export function useEditedRecord<Type extends RecordType>(
  recordType: Type,
  id: string | undefined,
): EditedRecord<Type> {
  const currentRecord = useRecord(recordType, id);
  const [lastRecord, setLastRecord] = useState(currentRecord);
  if (currentRecord && currentRecord !== lastRecord) {
    setLastRecord(currentRecord);
  }
  const record = currentRecord ?? lastRecord;
  return {
    record,
    isDeleted: record !== undefined && currentRecord === undefined,
    isMissing: id !== undefined && record === undefined,
  };
}
