import { fireEvent, render, screen } from '@testing-library/react-native';
import { SwitchRow } from './SwitchRow';

it.each([false, true])('inverts value=%s when pressed', value => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="Cash" value={value} onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Cash', checked: value }));

  expect(onValueChange).toHaveBeenCalledWith(!value);
});
