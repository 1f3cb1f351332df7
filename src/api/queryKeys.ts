import type { RecordType } from '@domain/records';

export const queryKeys = {
  records: (recordType: RecordType) => ['records', recordType] as const,
  invitePreview: (code: string | null) => ['invitePreview', code] as const,
  notificationPermissions: ['notificationPermissions'] as const,
  pushToken: ['pushToken'] as const,
  seenScheduleConflicts: ['seenScheduleConflicts'] as const,
  reminderFailure: ['reminderFailure'] as const,
};
