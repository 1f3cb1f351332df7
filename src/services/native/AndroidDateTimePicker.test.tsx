import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '@i18n/i18n';
import type { DateTimePickerProps } from '../AppServices';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTION = new Date('2027-01-20T00:00:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTION.getTime(), utcOffset: 0 } };
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createPicker(props: Partial<DateTimePickerProps> = {}) {
  return (
    <I18nextProvider i18n={i18n}>
      <AndroidDateTimePicker
        mode="date"
        title="Date"
        value={new Date('2027-01-11T00:00:00Z')}
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
        {...props}
      />
    </I18nextProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

test('passes the selection to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(createPicker()).rerender(createPicker({ onConfirm }));

  openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, SELECTION);

  expect(onConfirm).toHaveBeenCalledWith(SELECTION);
});

test('calls onCancel when the dialog is dismissed', () => {
  const onCancel = jest.fn();
  render(createPicker({ onCancel }));

  openDialog.mock.lastCall?.[0].onDismiss?.();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a re-render does not open the dialog again', () => {
  render(createPicker()).rerender(createPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
  render(createPicker({ mode: 'time' })).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
