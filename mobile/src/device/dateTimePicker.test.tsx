import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SELECTION = new Date('2027-05-11T15:00Z');

function getNativeProps() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : screen.UNSAFE_getByProps({ display: 'spinner' }).props;
}

function renderPicker() {
  const props = { value: new Date('2027-05-11T06:00Z'), onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DeviceDateTimePicker mode="time" uses24HourClock {...props} />);
  return props;
}

test('the native picker shows the UTC fields of the value', () => {
  const { value } = renderPicker();
  expect(getNativeProps()).toMatchObject({ mode: 'time', value, timeZoneName: 'UTC' });
});

test('a confirmed selection is reported once', () => {
  const { onConfirm } = renderPicker();

  act(() => getNativeProps().onValueChange({}, SELECTION));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTION]]);
});
