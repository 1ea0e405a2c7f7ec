import { DAY_MS } from '@tallystar/domain';
import { deleteOrphanedPhotos } from '../../../functions/src/media/deleteOrphanedPhotos';
import { deleteGroupPhotos, deleteUserPhotos } from '../../../functions/src/media/deletePhotos';
import { openPhotos } from '../../../functions/src/media/photoCollections';
import { TASK_DEFAULTS } from '../../support/scenarios';
import { addMessage } from '../support/clientWrites';
import { database, runCommand } from '../support/testBackend';
import { createJpeg } from './support/images';
import { getPhoto, putPhoto } from './support/mediaServer';
import {
  attachProof,
  buildChatKey,
  buildProofKey,
  countPhotoDocuments,
  createEnrollment,
  createGroupWithMember,
  runDuringNextUpload,
  storePhoto,
  submitEnrollment,
} from './support/photoScenarios';

const NO_DOCUMENTS = { proofPhotos: 0, photos: 0, photoChunks: 0 };

let enrollment;

beforeEach(async () => {
  enrollment = await createEnrollment();
});

// The job examines every group of the project.
afterEach(() => deleteGroupPhotos(database, enrollment.groupId));

async function isServed(storageKey, { creatorId } = enrollment) {
  return (await getPhoto(creatorId, storageKey)).outcome === 'OK';
}

describe('deleteOrphanedPhotos', () => {
  function runJobAfterDays(dayCount) {
    return deleteOrphanedPhotos(database, Date.now() + dayCount * DAY_MS);
  }

  /** The member leaves between the upload's precheck and its commit, so only its chunk is written. */
  async function abandonUpload() {
    const { groupId, userId } = enrollment;
    runDuringNextUpload(() => runCommand(userId, 'leaveGroup', { groupId }));
    await putPhoto(userId, buildChatKey(enrollment), await createJpeg());
  }

  it('keeps an unreferenced photo for 29 days', async () => {
    const storageKey = await storePhoto(buildChatKey(enrollment));

    await runJobAfterDays(29);

    expect(await isServed(storageKey)).toBe(true);
  });

  it.each([
    ['chat', buildChatKey],
    ['proof', buildProofKey],
  ])('deletes an unreferenced %s photo after 30 days', async (_kind, buildKey) => {
    await storePhoto(buildKey(enrollment));

    await runJobAfterDays(30);

    expect(await countPhotoDocuments(enrollment)).toEqual(NO_DOCUMENTS);
  });

  it("keeps a message's photo", async () => {
    const imageKey = await storePhoto(buildChatKey(enrollment));
    await addMessage(enrollment, enrollment.userId, { imageKey });

    await runJobAfterDays(30);

    expect(await isServed(imageKey)).toBe(true);
  });

  it('deletes replaced proof and keeps its replacement', async () => {
    const replacedKey = await attachProof(enrollment);
    const currentKey = await attachProof(enrollment);

    await runJobAfterDays(30);

    expect(await isServed(replacedKey)).toBe(false);
    expect(await isServed(currentKey)).toBe(true);
  });

  it('deletes proof whose enrollment is withdrawn after its first check', async () => {
    const { groupId, taskId, userId } = enrollment;
    await attachProof(enrollment);
    await runJobAfterDays(30);
    await runCommand(userId, 'withdrawEnrollment', { groupId, taskId, userId });

    await runJobAfterDays(60);

    expect(await countPhotoDocuments(enrollment)).toEqual(NO_DOCUMENTS);
  });

  describe('with submitted proof', () => {
    let storageKey, decision;

    beforeEach(async () => {
      storageKey = await attachProof(enrollment);
      decision = { ...enrollment, ...(await submitEnrollment(enrollment)), reason: 'Blurry' };
    });

    it('keeps it while it is pending, even after its subtask is removed', async () => {
      await runCommand(enrollment.creatorId, 'editTask', { ...enrollment, ...TASK_DEFAULTS });

      await runJobAfterDays(30);

      expect(await isServed(storageKey)).toBe(true);
    });

    it('keeps it once it is approved', async () => {
      await runCommand(enrollment.creatorId, 'approveEnrollment', decision);

      await runJobAfterDays(30);

      expect(await isServed(storageKey)).toBe(true);
    });

    it('examines it only once after its approval', async () => {
      await runCommand(enrollment.creatorId, 'approveEnrollment', decision);
      await runJobAfterDays(30);

      expect(await runJobAfterDays(365)).toEqual({ processedCount: 0, failedCount: 0 });
    });

    it('deletes it once a later submission has replaced it', async () => {
      await runJobAfterDays(30);
      await runCommand(enrollment.creatorId, 'rejectEnrollment', decision);
      await attachProof(enrollment);
      await submitEnrollment(enrollment);

      await runJobAfterDays(60);

      expect(await isServed(storageKey)).toBe(false);
    });
  });

  it('keeps an uncommitted chunk whose upload could still be running', async () => {
    await abandonUpload();

    await runJobAfterDays(0);

    expect((await countPhotoDocuments(enrollment)).photoChunks).toBe(1);
  });

  it('deletes an uncommitted chunk after a day', async () => {
    await abandonUpload();

    await runJobAfterDays(1);

    expect(await countPhotoDocuments(enrollment)).toEqual(NO_DOCUMENTS);
  });
});

describe('deleteGroupPhotos', () => {
  it('deletes chat photos and submitted proof', async () => {
    await storePhoto(buildChatKey(enrollment));
    await attachProof(enrollment);
    await submitEnrollment(enrollment);

    await deleteGroupPhotos(database, enrollment.groupId);

    expect(await countPhotoDocuments(enrollment)).toEqual(NO_DOCUMENTS);
  });

  it('finishes a run that was interrupted after the metadata', async () => {
    const storageKey = await storePhoto(buildChatKey(enrollment));
    await openPhotos(database).doc(storageKey).delete();

    await deleteGroupPhotos(database, enrollment.groupId);

    expect(await countPhotoDocuments(enrollment)).toEqual(NO_DOCUMENTS);
  });

  it("keeps another group's photos", async () => {
    const otherGroup = await createGroupWithMember();
    const otherKey = await storePhoto(buildChatKey(otherGroup));

    await deleteGroupPhotos(database, enrollment.groupId);

    expect(await isServed(otherKey, otherGroup)).toBe(true);
  });
});

describe('deleteUserPhotos', () => {
  it('deletes chat photos and submitted proof', async () => {
    await storePhoto(buildChatKey(enrollment));
    await attachProof(enrollment);
    await submitEnrollment(enrollment);

    await deleteUserPhotos(database, enrollment.userId);

    expect(await countPhotoDocuments(enrollment)).toEqual(NO_DOCUMENTS);
  });

  it("keeps another member's photos", async () => {
    const creatorKey = await storePhoto(
      buildChatKey({ ...enrollment, userId: enrollment.creatorId }),
    );

    await deleteUserPhotos(database, enrollment.userId);

    expect(await isServed(creatorKey)).toBe(true);
  });
});
