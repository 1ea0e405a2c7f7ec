import { DomainError, MINUTE_MS, type ErrorCode } from '@tallystar/domain';
import { Image } from 'expo-image';
import * as z from 'zod/mini';
import { runWithErrorCode } from '../common/runWithErrorCode';
import { REQUEST_TIMEOUT_MS, withTimeout } from '../common/withTimeout';
import type { MediaStore } from './MediaStore';
import type { MediaRequest, MediaResponse, MediaTransport } from './MediaTransport';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
/** The longest that a cached image waits for a token refresh on a stalled connection. */
const URL_TOKEN_TIMEOUT_MS = 4_000;
const SUCCESS_STATUS = 204;

const errorBodySchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.catchall(z.object({ code: z.string() }), z.union([z.string(), z.number()])),
  }),
});

interface HttpMediaStoreOptions {
  /** The URL of the `handleMediaRequest` function, without a trailing slash. */
  baseUrl: string;
  getIdToken(): Promise<string>;
  transport: MediaTransport;
}

function parseErrorResponse({ status, body }: MediaResponse): DomainError {
  try {
    const { error } = errorBodySchema.parse(JSON.parse(body));
    const { code, ...details } = error.details;
    return new DomainError(code as ErrorCode, error.message, details);
  } catch {
    // Such a reply comes from a gateway or a crashed function, so a retry can succeed.
    return new DomainError('UNREACHABLE', `Response with status=${status} has no error code`);
  }
}

export function createHttpMediaStore({
  baseUrl,
  getIdToken,
  transport,
}: HttpMediaStoreOptions): MediaStore {
  async function getAuthHeaders(): Promise<Record<string, string>> {
    return { Authorization: `Bearer ${await getIdToken()}` };
  }

  async function sendRequest(
    request: Omit<MediaRequest, 'signal'>,
    timeoutMs: number,
    signal?: AbortSignal,
  ): Promise<void> {
    const controller = new AbortController();
    signal?.addEventListener('abort', () => controller.abort());
    const response = await runWithErrorCode('UNREACHABLE', async () => {
      const headers = { ...request.headers, ...(await withTimeout(getAuthHeaders())) };
      try {
        return await withTimeout(
          transport({ ...request, headers, signal: controller.signal }),
          timeoutMs,
        );
      } catch (error) {
        // A timed-out upload would otherwise keep competing with its own retry.
        controller.abort();
        throw error;
      }
    });
    if (response.status !== SUCCESS_STATUS) {
      throw parseErrorResponse(response);
    }
  }

  return {
    upload(localUri, storageKey, signal) {
      const url = `${baseUrl}/${storageKey}`;
      const headers = { 'Content-Type': 'image/jpeg' };
      return sendRequest(
        { method: 'PUT', url, headers, fileUri: localUri },
        UPLOAD_TIMEOUT_MS,
        signal,
      );
    },

    async getUrl(storageKey, size) {
      // An expired token cannot be refreshed offline, and a cached image needs none.
      const headers = await withTimeout(getAuthHeaders(), URL_TOKEN_TIMEOUT_MS).catch(() => ({}));
      return {
        uri: `${baseUrl}/${storageKey}?size=${size}`,
        headers,
        cacheKey: `${storageKey}.${size}`,
      };
    },

    delete(storageKey) {
      const url = `${baseUrl}/${storageKey}`;
      return sendRequest({ method: 'DELETE', url, headers: {} }, REQUEST_TIMEOUT_MS);
    },

    clearCache() {
      return runWithErrorCode('DEVICE_FAILURE', async () => {
        await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
      });
    },
  };
}
