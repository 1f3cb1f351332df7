import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmProvider';

/**
 * Asks before the screen closes while `hasUnsavedInput`, whichever control or gesture closes it.
 * The returned function closes the screen without asking.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: t('common.editor.discardTitle'),
      message: t('common.editor.discardMessage'),
      confirmLabel: t('common.editor.discard'),
      cancelLabel: t('common.editor.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isClosingRef.current = true;
    // The user may have left already, and `goBack` would then close another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
