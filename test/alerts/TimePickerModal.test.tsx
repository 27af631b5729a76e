// The phone version of the reminder time picker, with the platform picker mocked.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePickerModal } from '../../Pages/RemindersPage/TimePickerModal';

jest.mock('../../Theme/fonts', () => ({ FONT_FAMILY: {} }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const SELECTED_DATE = new Date('2000-01-01T21:45:00Z');

function renderPicker(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const onSave = jest.fn();
  render(<TimePickerModal title="Morning" initialTime={{ hour: 6, minute: 30 }} onSave={onSave} onClose={jest.fn()} />);
  return { onSave, picker: screen.UNSAFE_getByProps({ mode: 'time' }) };
}

test.each(['android', 'ios'] as const)('starts at the initial time on %s', (platform) => {
  expect(renderPicker(platform).picker.props).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T06:30:00Z'),
  });
});

test('saves when the Android dialog confirms', () => {
  const { onSave, picker } = renderPicker('android');
  fireEvent(picker, 'valueChange', {}, SELECTED_DATE);
  expect(onSave.mock.calls).toEqual([[{ hour: 21, minute: 45 }]]);
});

test('saves the iOS wheels once, when Save is pressed', () => {
  const { onSave, picker } = renderPicker('ios');
  fireEvent(picker, 'valueChange', {}, SELECTED_DATE);
  fireEvent.press(screen.getByTestId('modal-action'));
  expect(onSave.mock.calls).toEqual([[{ hour: 21, minute: 45 }]]);
});
