import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { BottomSheet } from '../components/ui/BottomSheet/BottomSheet';
import { UiProviders } from '../components/ui/UiProviders/UiProviders';
import { clearToasts, showToast } from './showToast';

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

it('unmounts a toast after its exit animation', () => {
  showToastAboveSheet({ title: 'Saved' });
  act(clearToasts);

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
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

it('ignores a press on a toast that has only just appeared', async () => {
  const onPress = jest.fn();
  render(<UiProviders />);
  act(() => showToast({ tone: 'info', title: 'Approved', onPress }));

  await userEvent.press(screen.getByText('Approved'));

  expect(onPress).not.toHaveBeenCalled();
});

describe('the queue', () => {
  const FAILURE = { tone: 'danger', title: 'Not saved' };
  const CONFIRMATION = { tone: 'success', title: 'Copied' };
  const BANNER = { tone: 'info', title: 'Approved', onPress() {} };

  function showToasts(...contents) {
    render(<UiProviders />);
    contents.forEach(content => act(() => showToast(content)));
  }

  it.each([
    ['a failure', FAILURE, CONFIRMATION],
    ['a banner', BANNER, FAILURE],
    ['a confirmation that a banner follows', CONFIRMATION, BANNER],
  ])('keeps %s for 3 seconds', (_description, firstContent, secondContent) => {
    showToasts(firstContent, secondContent);

    act(() => jest.advanceTimersByTime(2999));
    expect(screen.getByTestId('toast')).toHaveTextContent(firstContent.title);
    act(() => jest.advanceTimersByTime(1));
    expect(screen.getByTestId('toast')).toHaveTextContent(secondContent.title);
  });

  it("replaces a confirmation with the next action's result", () => {
    showToasts(CONFIRMATION, FAILURE);

    expect(screen.getByTestId('toast')).toHaveTextContent('Not saved');
  });

  it('shows the next toast when the user dismisses one', () => {
    showToasts(FAILURE, BANNER);
    act(() => jest.advanceTimersByTime(1000));

    fireEvent.press(screen.getByText('Not saved'));

    expect(screen.getByTestId('toast')).toHaveTextContent('Approved');
  });

  it('shows a repeated failure once', () => {
    showToasts(FAILURE, FAILURE);

    act(() => jest.advanceTimersByTime(6000));

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  it('shows nothing after clearToasts', () => {
    showToasts(FAILURE, BANNER);

    act(clearToasts);
    act(() => jest.advanceTimersByTime(3000));

    expect(screen.queryByTestId('toast')).toBeNull();
  });
});
