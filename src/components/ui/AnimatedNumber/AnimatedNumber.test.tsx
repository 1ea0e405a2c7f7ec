import { act, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AnimatedNumber } from './AnimatedNumber';

function changeValue({ startValue, endValue, isMotionReduced = false }) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  render(<AnimatedNumber value={startValue} />);
  screen.rerender(<AnimatedNumber value={endValue} />);
}

it('shows intermediate values while counting from 0 to 100', () => {
  changeValue({ startValue: 0, endValue: 100 });

  act(() => jest.advanceTimersByTime(200));

  expect(screen.getByLabelText('100')).toHaveTextContent(/^\d\d$/);
});

it('ends on the latest value when value changes during the animation', () => {
  changeValue({ startValue: 0, endValue: 100 });
  act(() => jest.advanceTimersByTime(200));

  screen.rerender(<AnimatedNumber value={5} />);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('5')).toBeOnTheScreen();
});

it('shows the new value at once with reduced motion', () => {
  changeValue({ startValue: 0, endValue: 100, isMotionReduced: true });

  expect(screen.getByText('100')).toBeOnTheScreen();
});
