import { waitFor } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import { sendBlobUtilRequest } from './sendBlobUtilRequest';

jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  wrap: path => `wrapped:${path}`,
  fs: { exists: async path => path === '/documents/photo.jpg' },
}));

const PHOTO_URL = 'https://media.test/chat.group.user.photo';
const HEADERS = { Authorization: 'Bearer id-token' };

function sendRequest(fields) {
  const { signal } = new AbortController();
  return sendBlobUtilRequest({ url: PHOTO_URL, headers: HEADERS, signal, ...fields });
}

function stubResponse(status, body) {
  BlobUtil.fetch.mockResolvedValue({ info: () => ({ status }), text: () => body });
}

beforeEach(() => {
  BlobUtil.fetch.mockReset();
  stubResponse(204, '');
});

it('sends a file by its wrapped bare path', async () => {
  await sendRequest({ method: 'PUT', fileUri: 'file:///documents/photo.jpg' });

  expect(BlobUtil.fetch).toHaveBeenCalledWith(
    'PUT',
    PHOTO_URL,
    HEADERS,
    'wrapped:/documents/photo.jpg',
  );
});

it('sends no body without a file', async () => {
  await sendRequest({ method: 'DELETE' });

  expect(BlobUtil.fetch).toHaveBeenCalledWith('DELETE', PHOTO_URL, HEADERS, undefined);
});

it('rejects a missing file with PHOTO_MISSING before any request', async () => {
  const request = sendRequest({ method: 'PUT', fileUri: 'file:///documents/deleted.jpg' });

  await expect(request).rejects.toHaveProperty('code', 'PHOTO_MISSING');
  expect(BlobUtil.fetch).not.toHaveBeenCalled();
});

it('resolves with the status and body of an error', async () => {
  stubResponse(403, 'Forbidden');

  expect(await sendRequest({ method: 'DELETE' })).toEqual({ status: 403, body: 'Forbidden' });
});

it('cancels the native task when the signal aborts', async () => {
  const task = Object.assign(new Promise(() => {}), { cancel: jest.fn() });
  BlobUtil.fetch.mockReturnValue(task);
  const controller = new AbortController();
  void sendRequest({ method: 'DELETE', signal: controller.signal });
  await waitFor(() => expect(BlobUtil.fetch).toHaveBeenCalled());

  controller.abort();

  expect(task.cancel).toHaveBeenCalled();
});

it('starts no native task for a signal that has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const request = sendRequest({ method: 'DELETE', signal: controller.signal });

  await expect(request).rejects.toHaveProperty('code', 'UNREACHABLE');
  expect(BlobUtil.fetch).not.toHaveBeenCalled();
});
