import { act, fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { renderPart } from '../../testing/part';
import { DatePicker } from './DatePicker';

test.each([
  ['2027-03-01', '2027-03-10'],
  ['2027-03-15', '2027-03-15'],
  ['2027-04-01', '2027-03-20'],
  [undefined, '2027-03-10'],
])('with %s chosen, the picker opens within its limits, on %s', async (value, opensOn) => {
  await renderPart(<DatePicker label="Drop-off" value={value} min="2027-03-10" max="2027-03-20" />);
  await act(async () => fireEvent.press(screen.getByLabelText('Drop-off')));
  const picker = await screen.findByTestId('date-picker');
  expect(format(picker.props.value, 'yyyy-MM-dd')).toBe(opensOn);
});
