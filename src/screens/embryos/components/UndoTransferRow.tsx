import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { useConfirm } from '@context/ConfirmProvider';

export function UndoTransferRow({ onUndo }: { onUndo: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function undoTransfer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('embryos.transfer.undoTitle'),
      message: t('embryos.transfer.undoMessage'),
      confirmLabel: t('embryos.transfer.undoConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onUndo();
    }
  }

  return (
    <RowGroup>
      <Row
        icon={Undo2}
        tone="error"
        title={t('embryos.transfer.undo')}
        onPress={() => void undoTransfer()}
      />
    </RowGroup>
  );
}
