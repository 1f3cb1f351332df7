import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@context/ToastProvider';
import type { RecordChange } from '@domain/records';
import { useSaveChanges } from './queries/useSaveChanges';

/** Saves changes and resolves with true, or tells the user that storage failed. */
export function useTrySaveChanges(): (changes: RecordChange[]) => Promise<boolean> {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const showToast = useShowToast();

  return useCallback(
    async (changes) => {
      try {
        await saveChanges(changes);
        return true;
      } catch {
        showToast({ tone: 'error', message: t('common.editor.saveFailed') });
        return false;
      }
    },
    [saveChanges, showToast, t],
  );
}
