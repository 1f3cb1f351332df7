import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '@services/AppServices';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Confirms on `changeText` with `YYYY-MM-DD` or `HH:mm`, and cancels on any other text. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, value, onConfirm, onCancel } = props;

  function handleChangeText(text: string): void {
    const pickedValue = parse(text, FORMATS[mode], value);
    if (isValid(pickedValue)) {
      onConfirm(pickedValue);
    } else {
      onCancel();
    }
  }

  return <TextInput accessibilityLabel={`${title} picker`} onChangeText={handleChangeText} />;
}
