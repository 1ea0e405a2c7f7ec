import { runWithErrorCode } from '../../../src/services/common/runWithErrorCode';
import type { MediaRequest, MediaResponse } from '../../../src/services/media/MediaTransport';

function readBlob(fileUri: string): Promise<Blob> {
  return runWithErrorCode('PHOTO_MISSING', async () => (await fetch(fileUri)).blob());
}

/** The browser's `MediaTransport`. `fileUri` is an object URL. */
export async function sendFetchRequest({
  url,
  fileUri,
  ...options
}: MediaRequest): Promise<MediaResponse> {
  const body = fileUri === undefined ? undefined : await readBlob(fileUri);
  const response = await fetch(url, { ...options, body });
  return { status: response.status, body: await response.text() };
}
