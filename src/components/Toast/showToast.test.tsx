import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { BottomSheet } from '../BottomSheet/BottomSheet';
import { UiProviders } from '../UiProviders/UiProviders';
import { showToast } from './showToast';

function showToastAboveSheet(content) {
  const onCloseSheet = jest.fn();
  render(<BottomSheet isVisible title="Options" onClose={onCloseSheet} />, {
    wrapper: UiProviders,
  });
  act(() => showToast({ tone: 'success', ...content }));
  return { onCloseSheet };
}

it('announces the title and message to screen readers', () => {
  showToastAboveSheet({ title: 'Approved', message: 'You earned 20 stars' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Approved. You earned 20 stars',
  );
});

it('hides a success toast after 3 seconds', () => {
  showToastAboveSheet({ title: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('closes open sheets when a toast with onPress is pressed', () => {
  const onPress = jest.fn();
  const { onCloseSheet } = showToastAboveSheet({ title: 'Approved', onPress });

  fireEvent.press(screen.getByRole('button', { name: 'Approved' }));

  expect(onCloseSheet).toHaveBeenCalledTimes(1);
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('leaves sheets open when a toast without onPress is pressed', () => {
  const { onCloseSheet } = showToastAboveSheet({ title: 'Saved' });

  fireEvent.press(screen.getByText('Saved'));

  expect(onCloseSheet).not.toHaveBeenCalled();
});
