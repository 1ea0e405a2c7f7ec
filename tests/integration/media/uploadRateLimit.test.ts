import { DAILY_UPLOAD_LIMIT } from '../../../functions/src/media/countUpload';
import { countAttempt } from '../../../functions/src/rateLimits/rateLimits';
import { database } from '../support/testBackend';
import { createJpeg } from './support/images';
import { putPhoto } from './support/mediaServer';
import { buildChatKey, createGroupWithMember, storePhoto } from './support/photoScenarios';

it("rejects a user's 61st upload within 10 minutes", async () => {
  const group = await createGroupWithMember();
  for (let uploadCount = 0; uploadCount < 60; uploadCount++) {
    await storePhoto(buildChatKey(group));
  }

  expect(await putPhoto(group.userId, buildChatKey(group), await createJpeg())).toBe(
    'RATE_LIMITED',
  );
});

it("accepts a user's 500th upload of a day, and rejects the next", async () => {
  const group = await createGroupWithMember();
  const { id } = await countAttempt(
    { database, now: Date.now() },
    DAILY_UPLOAD_LIMIT,
    group.userId,
  );
  await database.firestore.doc(`rateLimits/${id}`).update({ attemptCount: 499 });
  const jpeg = await createJpeg();

  expect(await putPhoto(group.userId, buildChatKey(group), jpeg)).toBe('OK');
  expect(await putPhoto(group.userId, buildChatKey(group), jpeg)).toBe('PHOTO_UPLOAD_LIMIT');
});
