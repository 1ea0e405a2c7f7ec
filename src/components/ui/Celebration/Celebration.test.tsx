import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { UiProviders } from '../UiProviders/UiProviders';
import { Celebration } from './Celebration';

it('does not restart its timer when onFinish changes', () => {
  const onFinish = jest.fn();
  render(<Celebration emoji="🎢" title="Funded!" onFinish={jest.fn()} />, { wrapper: UiProviders });
  act(() => jest.advanceTimersByTime(2000));

  screen.rerender(<Celebration emoji="🎢" title="Funded!" onFinish={onFinish} />);
  act(() => jest.advanceTimersByTime(400));

  expect(onFinish).toHaveBeenCalledTimes(1);
});

it('leaves the screen behind it accessible', () => {
  render(
    <>
      <Text>Rewards</Text>
      <Celebration emoji="🎢" title="Funded!" onFinish={jest.fn()} />
    </>,
    { wrapper: UiProviders },
  );

  expect(screen.getByText('Funded!')).toBeOnTheScreen();
  expect(screen.getByText('Rewards')).toBeOnTheScreen();
});
