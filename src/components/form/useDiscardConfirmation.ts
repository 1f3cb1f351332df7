import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmProvider';

/** Asks before the screen closes while `hasUnsavedInput`, whichever control or gesture closes it. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirm({
      title: t('common.editor.discardTitle'),
      message: t('common.editor.discardMessage'),
      confirmLabel: t('common.editor.discard'),
      cancelLabel: t('common.editor.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
