import { DomainError, MINUTE_MS } from '@tallystar/domain';
import { Image } from 'expo-image';
import { createHttpMediaStore } from './createHttpMediaStore';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const STORAGE_KEY = 'chat.group.user.photo';
const FILE_URI = 'file:///documents/photo.jpg';

const transport = jest.fn();
const getIdToken = jest.fn();
const mediaStore = createHttpMediaStore({ baseUrl: 'https://media.test', getIdToken, transport });

beforeEach(() => {
  transport.mockReset().mockResolvedValue({ status: 204, body: '' });
  getIdToken.mockReset().mockResolvedValue('id-token');
});

describe('upload', () => {
  it('puts the file as a JPEG with the ID token', async () => {
    await mediaStore.upload(FILE_URI, STORAGE_KEY);

    expect(transport.mock.lastCall[0]).toMatchObject({
      method: 'PUT',
      url: 'https://media.test/chat.group.user.photo',
      headers: { Authorization: 'Bearer id-token', 'Content-Type': 'image/jpeg' },
      fileUri: FILE_URI,
    });
  });

  it("rejects with an error's code", async () => {
    const error = { message: 'userId=user is not enrolled', details: { code: 'NOT_ENROLLED' } };
    transport.mockResolvedValue({ status: 400, body: JSON.stringify({ error }) });

    await expect(mediaStore.upload(FILE_URI, STORAGE_KEY)).rejects.toHaveProperty(
      'code',
      'NOT_ENROLLED',
    );
  });

  it("rejects with an error's details", async () => {
    const error = { message: '', details: { code: 'PHOTO_TOO_LARGE', maxMegapixels: 100 } };
    transport.mockResolvedValue({ status: 400, body: JSON.stringify({ error }) });

    await expect(mediaStore.upload(FILE_URI, STORAGE_KEY)).rejects.toHaveProperty('details', {
      maxMegapixels: 100,
    });
  });

  it.each([
    { status: 500, body: 'Internal Server Error' },
    { status: 429, body: '{"error":"Rate exceeded"}' },
    { status: 200, body: '<html>Sign in to the Wi-Fi</html>' },
  ])('rejects with UNREACHABLE for an uncoded reply with status $status', async response => {
    transport.mockResolvedValue(response);

    await expect(mediaStore.upload(FILE_URI, STORAGE_KEY)).rejects.toHaveProperty(
      'code',
      'UNREACHABLE',
    );
  });

  it('rejects with UNREACHABLE when the connection fails', async () => {
    transport.mockRejectedValue(new Error('The network connection was lost'));

    await expect(mediaStore.upload(FILE_URI, STORAGE_KEY)).rejects.toHaveProperty(
      'code',
      'UNREACHABLE',
    );
  });

  it("passes on the transport's PHOTO_MISSING", async () => {
    transport.mockRejectedValue(new DomainError('PHOTO_MISSING', 'No file exists'));

    await expect(mediaStore.upload(FILE_URI, STORAGE_KEY)).rejects.toHaveProperty(
      'code',
      'PHOTO_MISSING',
    );
  });

  it('aborts the request with TIMEOUT after 3 minutes', async () => {
    transport.mockReturnValue(new Promise(() => {}));
    const outcome = mediaStore.upload(FILE_URI, STORAGE_KEY).catch(error => error.code);

    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS - 1);
    const { signal } = transport.mock.lastCall[0];
    expect(signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);

    expect(await outcome).toBe('TIMEOUT');
    expect(signal.aborted).toBe(true);
  });
});

describe('getUrl', () => {
  it.each(['thumbnail', 'full'])('gives size %s its own URI and cache key', async size => {
    expect(await mediaStore.getUrl(STORAGE_KEY, size)).toEqual({
      uri: `https://media.test/chat.group.user.photo?size=${size}`,
      headers: { Authorization: 'Bearer id-token' },
      cacheKey: `chat.group.user.photo.${size}`,
    });
  });

  it('resolves with the cache key when the token cannot be refreshed', async () => {
    getIdToken.mockRejectedValue(new DomainError('UNREACHABLE', 'Token refresh failed'));

    const { cacheKey } = await mediaStore.getUrl(STORAGE_KEY, 'full');

    expect(cacheKey).toBe('chat.group.user.photo.full');
  });

  it('resolves with the cache key after 4 s when the token refresh stalls', async () => {
    getIdToken.mockReturnValue(new Promise(() => {}));

    const photoUrl = mediaStore.getUrl(STORAGE_KEY, 'full');
    await jest.advanceTimersByTimeAsync(4000);

    expect((await photoUrl).cacheKey).toBe('chat.group.user.photo.full');
  });
});

it('sends a deletion with the ID token and no file', async () => {
  await mediaStore.delete(STORAGE_KEY);

  expect(transport).toHaveBeenCalledWith({
    method: 'DELETE',
    url: 'https://media.test/chat.group.user.photo',
    headers: { Authorization: 'Bearer id-token' },
    signal: expect.anything(),
  });
});

it('clears the disk cache and the memory cache', async () => {
  await mediaStore.clearCache();

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});
