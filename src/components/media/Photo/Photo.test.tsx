import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { Photo } from './Photo';

async function renderFailedPhoto() {
  const view = await renderScreen(() => (
    <Photo storageKey="key-1" label="Photo" style={null} onPress={jest.fn()} />
  ));
  fireEvent(screen.getByTestId('photo-thumbnail'), 'error', { nativeEvent: { error: 'HTTP 401' } });
  return view;
}

it('requests a fresh thumbnail URL when a failed photo is pressed', async () => {
  const { services } = await renderFailedPhoto();

  await pressControl("Photo didn't load. Try again");

  expect(services.mediaStore.getUrl.mock.calls).toEqual([
    ['key-1', 'thumbnail'],
    ['key-1', 'thumbnail'],
  ]);
});

it('loads a failed photo again on reconnect', async () => {
  const { services } = await renderFailedPhoto();
  act(() => services.connectivity.setOnline(false));

  await act(async () => services.connectivity.setOnline(true));

  expect(screen.getByTestId('photo-thumbnail')).toBeOnTheScreen();
});
