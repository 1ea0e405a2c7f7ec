import { render, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { UiProviders } from '../../ui/UiProviders/UiProviders';
import { ScrollableLoadFallback } from './LoadFallback';

it('lets the user scroll to Try again after a failure', () => {
  render(<ScrollableLoadFallback state={{ status: 'failed', retry: jest.fn() }} />, {
    wrapper: UiProviders,
  });

  const scrollView = screen.UNSAFE_getByType(ScrollView);

  expect(within(scrollView).getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
