import { pathToFileURL } from 'node:url';
import { createFakeMediaStore } from '../../../dev/fakes/fakeMediaStore';
import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { buildProofPhotoWrite, buildTickWrite } from '../../../tests/support/writeContents';
import { discardEntry } from './discardEntry';
import { enqueueEntry } from './enqueueEntry';
import { selectOutboxEntries } from './outboxSelectors';
import { retryEntry } from './retryEntry';

let mediaStore;
let services;
let session;

const enqueuePhoto = storageKey =>
  session.store.dispatch(enqueueEntry(buildProofPhotoWrite(storageKey)));
const getFirstEntry = () => selectOutboxEntries(session.store.getState())[0];
const listProgressChanges = () =>
  services.database.updateProgress.mock.calls.map(([, changes]) => changes);

beforeEach(async () => {
  mediaStore = createFakeMediaStore();
  services = createTestServices({ mediaStore });
  // The fake store copies any existing file.
  services.photoPicker.getFileUri.mockResolvedValue(pathToFileURL(__filename).href);
  session = await openTestSession(services);
});

afterEach(() => mediaStore.removeDirectory());

it('writes the photo key only after the upload has finished', async () => {
  mediaStore.setDelay(5000);
  await enqueuePhoto('key-1');

  await jest.advanceTimersByTimeAsync(4999);
  expect(listProgressChanges()).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(listProgressChanges()).toEqual([{ photoKey: 'key-1' }]);
});

it('uploads a photo that was queued offline before a restart', async () => {
  services.connectivity.setOnline(false);
  await enqueuePhoto('key-1');
  session.close();
  await openTestSession(services);

  services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(mediaStore.listStorageKeys()).toEqual(['key-1']);
});

it('resumes an interrupted upload on reconnect, without waiting for the backoff', async () => {
  mediaStore.failNextRequest('UNREACHABLE');
  await enqueuePhoto('key-1');
  await jest.advanceTimersByTimeAsync(0);

  services.connectivity.setOnline(false);
  services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(mediaStore.listStorageKeys()).toEqual(['key-1']);
});

it('attaches the photo once when the reply to its upload is lost', async () => {
  mediaStore.dropNextResponse();

  await enqueuePhoto('key-1');
  await jest.advanceTimersByTimeAsync(1000);

  expect(listProgressChanges()).toEqual([{ photoKey: 'key-1' }]);
});

it('retries a rate-limited upload by itself', async () => {
  mediaStore.failNextRequest('RATE_LIMITED');

  await enqueuePhoto('key-1');
  await jest.advanceTimersByTimeAsync(1000);

  expect(mediaStore.listStorageKeys()).toEqual(['key-1']);
});

it('sends a tick that follows a denied photo', async () => {
  mediaStore.failNextRequest('PHOTO_INVALID');

  await enqueuePhoto('key-1');
  await session.store.dispatch(enqueueEntry(buildTickWrite(true)));
  await jest.advanceTimersByTimeAsync(0);

  expect(getFirstEntry().error.code).toBe('PHOTO_INVALID');
  expect(listProgressChanges()).toEqual([{ done: true }]);
});

it('deletes the local file only after the photo is attached', async () => {
  mediaStore.failNextRequest('TIMEOUT');
  await enqueuePhoto('key-1');

  await jest.advanceTimersByTimeAsync(0);
  expect(services.photoPicker.deleteFile).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);
  expect(services.photoPicker.deleteFile).toHaveBeenCalledWith('photo.jpg');
});

it('deletes the stored photo that a new one replaces', async () => {
  await enqueuePhoto('key-1');
  await jest.advanceTimersByTimeAsync(0);
  services.database.updateProgress.mockResolvedValue({ done: false, photoKey: 'key-1' });

  await enqueuePhoto('key-2');
  await jest.advanceTimersByTimeAsync(0);

  expect(mediaStore.listStorageKeys()).toEqual(['key-2']);
});

it('never uploads a photo that was replaced while it was waiting', async () => {
  services.connectivity.setOnline(false);
  await enqueuePhoto('key-1');
  await enqueuePhoto('key-2');

  services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(mediaStore.listStorageKeys()).toEqual(['key-2']);
});

describe('an upload that takes 60 s', () => {
  beforeEach(async () => {
    mediaStore.setDelay(60_000);
    await enqueuePhoto('key-1');
    await jest.advanceTimersByTimeAsync(15_000);
  });

  it('has the error TIMEOUT after 15 s, and continues', () => {
    expect(getFirstEntry()).toMatchObject({ status: 'sending', error: { code: 'TIMEOUT' } });
  });

  it('is not attached after a discard', async () => {
    await session.store.dispatch(discardEntry(getFirstEntry().id));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listProgressChanges()).toEqual([]);
  });

  it('is attached once after a retry that overtakes it', async () => {
    mediaStore.setDelay(1000);

    await session.store.dispatch(retryEntry(getFirstEntry().id));
    await jest.advanceTimersByTimeAsync(1000);
    expect(listProgressChanges()).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(60_000);
    expect(listProgressChanges()).toHaveLength(1);
  });
});
