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
