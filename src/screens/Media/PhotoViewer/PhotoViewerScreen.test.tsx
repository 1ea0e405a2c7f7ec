import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

const PHOTOS = ['Sink', 'Floor', 'Oven'].map(label => ({ storageKey: `key-${label}`, label }));

function renderViewer(initialIndex) {
  return renderScreen(PhotoViewerScreen, {
    params: { groupId: 'group-1', photos: PHOTOS, initialIndex },
  });
}

async function swipePhoto(movement) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('photo-swipe'), [
      { translationX: 0, velocityX: 0, ...movement },
    ]),
  );
}

it('loads only the current photo and its neighbor at full size', async () => {
  const { services } = await renderViewer(0);

  const fullSizeCalls = services.mediaStore.getUrl.mock.calls.filter(([, size]) => size === 'full');

  expect(fullSizeCalls.map(([storageKey]) => storageKey)).toEqual(['key-Sink', 'key-Floor']);
});

it('steps to the next photo and shows its label', async () => {
  await renderViewer(1);

  await pressControl('Next photo');

  expect(screen.getByRole('heading')).toHaveTextContent('Oven');
});

it.each([
  ['a long swipe', 'Floor', { translationX: -400 }],
  ['a fast swipe', 'Floor', { translationX: -40, velocityX: -2000 }],
  ['a short, slow swipe', 'Sink', { translationX: -40 }],
  ['a swipe past the first photo', 'Sink', { translationX: 400 }],
])('after %s, shows the photo "%s"', async (_name, expectedLabel, movement) => {
  await renderViewer(0);

  await swipePhoto(movement);

  expect(screen.getByRole('heading')).toHaveTextContent(expectedLabel);
});

it('closes on a swipe down', async () => {
  const { navigationActions } = await renderViewer(0);

  await swipePhoto({ translationY: 500 });

  expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
});

it('loads a failed photo again on request', async () => {
  await renderViewer(0);
  fireEvent(screen.getByLabelText('Photo: Sink'), 'error', { nativeEvent: { error: 'HTTP 500' } });

  await pressControl('Try again');

  expect(screen.getByLabelText('Photo: Sink')).toBeOnTheScreen();
});
