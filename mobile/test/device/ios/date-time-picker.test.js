import { fireEvent, render, screen } from '@testing-library/react-native';
import { dateTimePicker } from '../../../src/services/device/date-time-picker';

const { Picker } = dateTimePicker;

test("the native control's change event is returned as a calendar date", () => {
  const onChange = jest.fn();
  render(<Picker mode="date" value="2027-01-08" language="pl" onChange={onChange} />);

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: Date.parse('2027-01-31T23:30:00Z') } });

  expect(onChange).toHaveBeenCalledWith('2027-01-31');
});
