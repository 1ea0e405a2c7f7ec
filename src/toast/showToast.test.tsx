import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { BottomSheet } from '../components/ui/BottomSheet/BottomSheet';
import { UiProviders } from '../components/ui/UiProviders/UiProviders';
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

describe('a 66 pt toast above a sheet', () => {
  beforeEach(() => {
    showToastAboveSheet({ title: 'Saved' });
    fireEvent(screen.getByTestId('toast'), 'layout', { nativeEvent: { layout: { height: 66 } } });
  });

  it("adds its height to the sheet's 24 pt top margin", () => {
    act(() => jest.advanceTimersByTime(1000));

    expect(getAnimatedStyle(screen.getByTestId('sheet-container')).paddingTop).toBe(90);
  });

  it('gives the sheet its full height back when it hides', () => {
    fireEvent.press(screen.getByText('Saved'));
    act(() => jest.advanceTimersByTime(1000));

    expect(getAnimatedStyle(screen.getByTestId('sheet-container')).paddingTop).toBe(24);
  });
});
