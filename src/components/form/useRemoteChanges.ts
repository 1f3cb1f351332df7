import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { SyncRecord } from '@domain/records';
import { usePartner } from '@hooks/queries/useMembers';
import { mergeFormValues } from './mergeFormValues';

const KEEP_VALIDATION_STATE = { keepErrors: true, keepIsSubmitted: true, keepSubmitCount: true };

interface StoredState<Values> {
  values: Values;
  records: readonly SyncRecord[];
}

/**
 * Merges changes of the stored `values` into `form` unless `isPaused`. Returns true once the
 * partner has made one.
 */
export function useRemoteChanges<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { values, records }: StoredState<Values>,
  isPaused: boolean,
): boolean {
  const partnerId = usePartner()?.id;
  const baseRef = useRef({ values, records });
  const [hasPartnerChange, setHasPartnerChange] = useState(false);

  useEffect(() => {
    if (isPaused) {
      return;
    }
    const base = baseRef.current;
    baseRef.current = { values, records };
    if (isEqual(base.values, values)) {
      return;
    }
    const mergedValues = mergeFormValues(base.values, form.getValues(), values);
    form.reset(values, { ...KEEP_VALIDATION_STATE, keepValues: true });
    form.reset(mergedValues, { ...KEEP_VALIDATION_STATE, keepDefaultValues: true });
    if (partnerId !== undefined && includesChangeBy(partnerId, base.records, records)) {
      setHasPartnerChange(true);
    }
  }, [form, isPaused, partnerId, records, values]);

  return hasPartnerChange;
}

/** A deletion names no user, so it counts as `userId`'s. */
function includesChangeBy(
  userId: string,
  previousRecords: readonly SyncRecord[],
  records: readonly SyncRecord[],
): boolean {
  return (
    records.length < previousRecords.length ||
    records.some((record) => record.updatedBy === userId && !previousRecords.includes(record))
  );
}
