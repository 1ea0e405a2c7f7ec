import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../Button/Button';
import { Checkbox } from './Checkbox';

it.each([false, true])('inverts isChecked=%s when pressed', isChecked => {
  const onChange = jest.fn();
  render(<Checkbox label="Mop" isChecked={isChecked} onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Mop', checked: isChecked }));

  expect(onChange).toHaveBeenCalledWith(!isChecked);
});

it('renders action outside the checkbox, where screen readers can reach it', () => {
  render(
    <Checkbox
      label="Mop"
      isChecked
      onChange={jest.fn()}
      action={<Button label="Add photo" onPress={jest.fn()} />}
    />,
  );

  expect(screen.getByRole('checkbox')).not.toContainElement(screen.getByRole('button'));
});
