import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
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
import { buildRestoration } from '../buildRestoration';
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
  const { id, change, record, code } = mutation;
  const currentRecord = useRecord(change.recordType, change.id);
  const isDeleted = code === 'record_deleted' || (change.operation !== 'create' && !currentRecord);
  const hasParent = record !== null && !findMissingParent(recordSource, record);

  function runAction(action: Promise<void>): void {
    action.catch(() => showToast({ tone: 'error', message: t('common.editor.saveFailed') }));
  }

  async function restoreRecord(deletedRecord: SyncRecord): Promise<void> {
    const { changes, mutationIds } = buildRestoration(deletedRecord, rejectedMutations);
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
          onPress={() => runAction(retryMutations([id]))}
        />
      )}
      {hasParent && isDeleted && change.operation !== 'delete' && (
        <Button
          variant="tinted"
          label={t('unsavedChanges.restore')}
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
