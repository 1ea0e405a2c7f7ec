import { DomainError } from '@tallystar/domain';
import BlobUtil from 'react-native-blob-util';
import { assertPhotoFileExists, stripFileScheme } from './localFiles';
import type { MediaRequest, MediaResponse } from './MediaTransport';

async function wrapFile(fileUri: string): Promise<string> {
  const path = stripFileScheme(fileUri);
  // blob-util would send a missing file as an empty body.
  await assertPhotoFileExists(path);
  return BlobUtil.wrap(path);
}

/** The phone's `MediaTransport`. Native code reads the file, so its bytes never enter JavaScript. */
export async function sendBlobUtilRequest({
  method,
  url,
  headers,
  fileUri,
  signal,
}: MediaRequest): Promise<MediaResponse> {
  const body = fileUri === undefined ? undefined : await wrapFile(fileUri);
  if (signal.aborted) {
    throw new DomainError('UNREACHABLE', `The request with method=${method} was aborted`);
  }
  const task = BlobUtil.fetch(method, url, headers, body);
  signal.addEventListener('abort', () => task.cancel());
  const response = await task;
  return { status: response.info().status, body: await response.text() };
}
