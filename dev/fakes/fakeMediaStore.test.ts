import { readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createFakeMediaStore } from './fakeMediaStore';

const STORAGE_KEY = 'chat.group.user.photo';
const LOCAL_URI = pathToFileURL(__filename).href;

let mediaStore;

beforeEach(() => {
  jest.useFakeTimers();
  mediaStore = createFakeMediaStore();
});

afterEach(() => mediaStore.removeDirectory());

/** Returns 'OK' or the error code. */
function uploadFile() {
  return mediaStore.upload(LOCAL_URI, STORAGE_KEY).then(
    () => 'OK',
    error => error.code,
  );
}

it('serves a copy of the uploaded file', async () => {
  await uploadFile();

  const { uri } = await mediaStore.getUrl(STORAGE_KEY, 'full');

  expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe(readFileSync(__filename, 'utf8'));
});

it('fails only the next request', async () => {
  mediaStore.failNextRequest('UNREACHABLE');

  expect([await uploadFile(), await uploadFile()]).toEqual(['UNREACHABLE', 'OK']);
});

it('stores an upload whose response is dropped', async () => {
  mediaStore.dropNextResponse();

  expect(await uploadFile()).toBe('TIMEOUT');
  expect(mediaStore.listStorageKeys()).toEqual([STORAGE_KEY]);
});

it('stores an upload only after the delay of 500 ms', async () => {
  mediaStore.setDelay(500);
  void uploadFile();

  await jest.advanceTimersByTimeAsync(499);
  expect(mediaStore.listStorageKeys()).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(mediaStore.listStorageKeys()).toEqual([STORAGE_KEY]);
});
