import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { i18n } from '@i18n/i18n';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const SELECTION = new Date('2027-01-20T00:00:00Z');

async function renderPicker(language = 'en') {
  const onConfirm = jest.fn();
  render(
    <I18nextProvider i18n={i18n.cloneInstance({ lng: language })}>
      <Portal.Host>
        <IosDateTimePicker
          mode="date"
          title="Date"
          value={new Date('2027-01-11T00:00:00Z')}
          onConfirm={onConfirm}
          onCancel={jest.fn()}
        />
      </Portal.Host>
    </I18nextProvider>,
  );
  await screen.findByText('Date');
  return { onConfirm, picker: screen.UNSAFE_getByType(DateTimePicker) };
}

test('Done confirms the selection', async () => {
  const { onConfirm, picker } = await renderPicker();
  fireEvent(picker, 'valueChange', {}, SELECTION);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTION]]);
});

test("the picker uses the app's language", async () => {
  const { picker } = await renderPicker('ja');

  expect(picker).toHaveProp('locale', 'ja');
});
