import type { Couple } from '@api/types';
import { RECORD_TYPES, type RecordsGetter } from '@domain/records';
import type { SharedFile } from '@services/AppServices';

const EXPORT_FORMAT_VERSION = 1;

export function buildExportFile(
  getRecords: RecordsGetter,
  couple: Couple,
  currentDate: string,
): SharedFile {
  const content = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedOn: currentDate,
    members: couple.members,
    patientId: couple.patientId,
    records: Object.fromEntries(
      RECORD_TYPES.map((recordType) => [recordType, getRecords(recordType)]),
    ),
  };
  return {
    fileName: `tomoni-${currentDate}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(content, null, 2),
  };
}
