import { copyFileSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { DomainError, type ErrorCode } from '@tallystar/domain';
import type { MediaStore } from '../../src/services/media/MediaStore';

interface ScriptedFailure {
  code: ErrorCode;
  /** Whether the request takes effect before it fails. */
  isApplied: boolean;
}

/** Scripted failures apply in order, one to each later `upload` or `delete`. */
export interface FakeMediaStore extends MediaStore {
  failNextRequest(code: ErrorCode): void;
  /** The request takes effect and then rejects with TIMEOUT. */
  dropNextResponse(): void;
  setDelay(delayMs: number): void;
  listStorageKeys(): string[];
  removeDirectory(): void;
}

/** Stores photos in a temp directory. File access is synchronous, so fake timers control it. */
export function createFakeMediaStore(): FakeMediaStore {
  const directory = mkdtempSync(join(tmpdir(), 'tallystar-media-'));
  const failures: ScriptedFailure[] = [];
  let requestDelayMs = 0;

  async function simulateRequest(applyRequest: () => void): Promise<void> {
    const failure = failures.shift();
    if (requestDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, requestDelayMs));
    }
    if (!failure || failure.isApplied) {
      applyRequest();
    }
    if (failure) {
      throw new DomainError(failure.code, `Scripted failure with code=${failure.code}`);
    }
  }

  return {
    upload: (localUri, storageKey) =>
      simulateRequest(() => {
        const sourcePath = fileURLToPath(localUri);
        if (!existsSync(sourcePath)) {
          throw new DomainError('PHOTO_MISSING', `No file exists at localUri=${localUri}`);
        }
        copyFileSync(sourcePath, join(directory, storageKey));
      }),
    getUrl: async (storageKey, size) => ({
      uri: pathToFileURL(join(directory, storageKey)).href,
      headers: {},
      cacheKey: `${storageKey}.${size}`,
    }),
    delete: storageKey =>
      simulateRequest(() => rmSync(join(directory, storageKey), { force: true })),
    clearCache: async () => {},

    failNextRequest(code) {
      failures.push({ code, isApplied: false });
    },
    dropNextResponse() {
      failures.push({ code: 'TIMEOUT', isApplied: true });
    },
    setDelay(delayMs) {
      requestDelayMs = delayMs;
    },
    listStorageKeys: () => readdirSync(directory),
    removeDirectory: () => rmSync(directory, { recursive: true, force: true }),
  };
}
