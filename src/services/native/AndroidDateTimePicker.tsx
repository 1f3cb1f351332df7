import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../AppServices';

/** Shows the system dialog while mounted. A re-render does not reset the user's selection. */
export function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const { t } = useTranslation();
  const confirmSelection = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);
  const getDialogOptions = useEffectEvent(() => ({
    value,
    is24Hour: true,
    positiveButton: { label: t('common.done') },
    negativeButton: { label: t('common.cancel') },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, selection) => confirmSelection(selection),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
