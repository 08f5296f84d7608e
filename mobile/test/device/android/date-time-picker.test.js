import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { dateTimePicker } from '../../../src/services/device/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = dateTimePicker;

beforeEach(() => jest.clearAllMocks());

test('a picked time is returned as wall-clock text, whatever the device time zone', () => {
  const onChange = jest.fn();
  render(<Picker mode="time" value="08:00" onChange={onChange} />);
  const [{ timeZoneName, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;

  onValueChange({}, new Date('2027-03-28T03:30:00Z'));

  expect(timeZoneName).toBe('UTC');
  expect(onChange).toHaveBeenCalledWith('03:30');
});

test('a render with a new callback does not reopen the dialog', () => {
  render(<Picker mode="date" value="2027-01-08" onChange={jest.fn()} />);

  screen.rerender(<Picker mode="date" value="2027-01-08" onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
  render(<Picker mode="date" value="2027-01-08" />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
