import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

it('calls onPress without the press event', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

  expect(onPress.mock.calls).toEqual([[]]);
});

it.each([{ isLoading: true }, { disabled: true }])('ignores a press with %j', stateProps => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...stateProps} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('reports the busy state while loading', () => {
  render(<Button label="Save" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
