import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@components/ui/Button';
import { HStack, VStack } from '@components/ui/Stack';
import { TextButton } from '@components/ui/TextButton';
import { useConfirm } from '@context/ConfirmProvider';
import { useShowToast } from '@context/ToastProvider';
import { findMissingParent } from '@domain/recordEffects';
import type { SyncRecord } from '@domain/records';
import { useRecordSource } from '@hooks/queries/useRecordSource';
import { useRecord } from '@hooks/queries/useRecords';
import {
  useDismissRejectedMutations,
  useRejectedMutations,
  useRetryRejectedMutations,
  type RejectedMutation,
} from '@hooks/queries/useRejectedMutations';
import { useSaveChanges } from '@hooks/queries/useSaveChanges';
import { buildRestoration, isCycleOptional } from '../buildRestoration';
import { getEditorAction } from '../getEditorAction';

export function UnsavedChangeActions({ mutation }: { mutation: RejectedMutation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const recordSource = useRecordSource();
  const rejectedMutations = useRejectedMutations();
  const saveChanges = useSaveChanges();
  const retryMutations = useRetryRejectedMutations();
  const dismissMutations = useDismissRejectedMutations();
  const [isBusy, setIsBusy] = useState(false);
  const { id, change, record, code } = mutation;
  const currentRecord = useRecord(change.recordType, change.id);
  const isDeleted = code === 'record_deleted' || (change.operation !== 'create' && !currentRecord);
  const hasParent = record !== null && !findMissingParent(recordSource, record);
  const canRestore =
    record !== null &&
    change.operation !== 'delete' &&
    (hasParent ? isDeleted : isCycleOptional(record));

  function runAction(action: Promise<void>): void {
    setIsBusy(true);
    action
      .catch(() => showToast({ tone: 'error', message: t('common.editor.saveFailed') }))
      .finally(() => setIsBusy(false));
  }

  async function restoreRecord(deletedRecord: SyncRecord): Promise<void> {
    const { changes, mutationIds } = buildRestoration(
      deletedRecord,
      rejectedMutations,
      hasParent ? {} : { cycleId: null },
    );
    await saveChanges(changes);
    await dismissMutations(mutationIds);
  }

  async function dismissChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('unsavedChanges.dismissTitle'),
      message: t('unsavedChanges.dismissMessage'),
      confirmLabel: t('common.editor.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dismissMutations([id]);
    }
  }

  return (
    <VStack gap="xs">
      {hasParent && !isDeleted && (
        <Button
          variant="tinted"
          label={t(code === 'stale_write' ? 'unsavedChanges.applyMine' : 'common.retry')}
          isBusy={isBusy}
          onPress={() => runAction(retryMutations([id]))}
        />
      )}
      {canRestore && (
        <Button
          variant="tinted"
          label={t(hasParent ? 'unsavedChanges.restore' : 'unsavedChanges.restoreWithoutCycle')}
          isBusy={isBusy}
          onPress={() => runAction(restoreRecord(record))}
        />
      )}
      <HStack gap="lg" wrap style={styles.links}>
        {currentRecord && (
          <TextButton
            label={t('unsavedChanges.open')}
            onPress={() => navigation.dispatch(getEditorAction(currentRecord))}
          />
        )}
        <TextButton
          tone="error"
          label={t('unsavedChanges.dismiss')}
          onPress={() => runAction(dismissChange())}
        />
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-around' } });
