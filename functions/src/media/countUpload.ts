import { DAY_MS, DomainError, hasErrorCode, MINUTE_MS } from '@tallystar/domain';
import { countAttempt, type RateLimit } from '../rateLimits/rateLimits';
import type { MediaContext } from './mediaContext';

const BURST_LIMIT: RateLimit = { name: 'uploadPhoto', maxAttempts: 60, windowMs: 10 * MINUTE_MS };
export const DAILY_UPLOAD_LIMIT: RateLimit = {
  name: 'uploadPhotoDaily',
  maxAttempts: 500,
  windowMs: DAY_MS,
};

/** The app waits and retries after RATE_LIMITED, so the daily limit has a code of its own. */
export async function countUpload(context: MediaContext): Promise<void> {
  await countAttempt(context, BURST_LIMIT, context.userId);
  try {
    await countAttempt(context, DAILY_UPLOAD_LIMIT, context.userId);
  } catch (error) {
    const maxDailyUploads = DAILY_UPLOAD_LIMIT.maxAttempts;
    throw hasErrorCode(error, 'RATE_LIMITED')
      ? new DomainError('PHOTO_UPLOAD_LIMIT', error.message, { maxDailyUploads })
      : error;
  }
}
