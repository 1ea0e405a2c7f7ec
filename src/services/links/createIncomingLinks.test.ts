import { Linking } from 'react-native';
import { createIncomingLinks } from './createIncomingLinks';

const URL = 'https://links.example.com/join#code=K7MPQ2XW';

let incomingLinks;

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  incomingLinks = createIncomingLinks({ reportError: jest.fn() });
});

function emitUrlEvent() {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url: URL });
}

async function addListener() {
  const listener = jest.fn();
  incomingLinks.onUrl(listener);
  await Promise.resolve();
  return listener;
}

it('reports the URL of a cold start', async () => {
  Linking.getInitialURL.mockResolvedValue(URL);

  expect((await addListener()).mock.calls).toEqual([[URL]]);
});

it('reports a URL that arrives while the app runs', async () => {
  const listener = await addListener();

  emitUrlEvent();

  expect(listener.mock.calls).toEqual([[URL]]);
});

it('reports a URL that arrived before the listener', async () => {
  emitUrlEvent();

  expect((await addListener()).mock.calls).toEqual([[URL]]);
});

it('does not repeat a buffered URL to the next listener', async () => {
  emitUrlEvent();
  await addListener();

  expect(await addListener()).not.toHaveBeenCalled();
});
