import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { useConfirm, type Confirmation } from '@context/ConfirmProvider';
import type { SyncRecord } from '@domain/records';
import type { EditorState } from './useEditor';

interface DeleteRecordRowProps {
  editor: EditorState;
  record: SyncRecord;
  label: string;
  confirmation: Pick<Confirmation, 'title'> & Partial<Confirmation>;
}

/** The last row of an editor: confirms, deletes `record` and closes the screen. */
export function DeleteRecordRow({
  editor,
  record,
  label,
  confirmation,
}: DeleteRecordRowProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await confirm({
      message: t('common.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      ...confirmation,
    });
    if (isConfirmed) {
      const { recordType, id } = record;
      await editor.saveAndClose([{ operation: 'delete', recordType, id }]);
    }
  }

  return (
    <RowGroup>
      <Row icon={Trash} tone="error" title={label} onPress={() => void deleteRecord()} />
    </RowGroup>
  );
}
