const DOSE_ID_PATTERN = /^(.+):(\d{4}-\d{2}-\d{2}):([^:]+)$/;

export interface DoseKey {
  planId: string;
  /** In the plan's time zone. */
  date: string;
  timeId: string;
}

export function buildDoseId({ planId, date, timeId }: DoseKey): string {
  return `${planId}:${date}:${timeId}`;
}

export function parseDoseId(doseId: string): DoseKey | undefined {
  const [, planId, date, timeId] = DOSE_ID_PATTERN.exec(doseId) ?? [];
  return planId && date && timeId && !Number.isNaN(Date.parse(date))
    ? { planId, date, timeId }
    : undefined;
}
