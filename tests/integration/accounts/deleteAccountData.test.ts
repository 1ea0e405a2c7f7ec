import { TASK_PHOTO_SUBTASK_ID } from '@tallystar/domain';
import { buildProofKey, storePhoto } from '../media/support/photoScenarios';
import { addReminder } from '../support/clientWrites';
import {
  addMember,
  addTask,
  auth,
  backend,
  createTestGroup,
  database,
  runCommand,
  setSubscription,
} from '../support/testBackend';
import { createMagicLinkFixtures } from './accountFixtures';

const PERSONAL_COLLECTIONS = [
  'users',
  'entitlements',
  'accountTokens',
  'purchases',
  'proofPhotos',
  'photos',
  'photoChunks',
  'reminders',
  'notifications',
  'receipts',
  'magicLinks',
];

const { requestCode } = createMagicLinkFixtures(backend);

async function addMemberWithPersonalData(group, displayName) {
  const { groupId } = group;
  // The promotion writes a notification.
  const userId = await addMember(group, { displayName, role: 'admin' });
  const { email } = await auth.createUser({ uid: userId, email: `${userId}@example.com` });
  await requestCode(email);
  await runCommand(userId, 'getAccountToken', {});
  await setSubscription(userId);
  const taskId = await addTask(group);
  await runCommand(userId, 'enrollInTask', { groupId, taskId });
  await storePhoto(buildProofKey({ groupId, taskId, userId }, TASK_PHOTO_SUBTASK_ID));
  await addReminder({ groupId, userId }, 'taskDeadline', taskId);
  return userId;
}

/** Those of `collectionNames` that have `text` in the id or a field of a document. */
async function listCollectionsContaining(text, collectionNames) {
  const snapshots = await Promise.all(
    collectionNames.map(name => database.firestore.collection(name).get()),
  );
  return collectionNames.filter((_, index) =>
    snapshots[index].docs.some(document => {
      // Another member's notification may name the user as its actor.
      const { actorId, ...fields } = document.data();
      return JSON.stringify([document.id, fields]).includes(text);
    }),
  );
}

let deletedUserId;
let otherUserId;

beforeAll(async () => {
  const group = await createTestGroup();
  deletedUserId = await addMemberWithPersonalData(group, 'Deleted name');
  otherUserId = await addMemberWithPersonalData(group, 'Other name');
  await runCommand(deletedUserId, 'deleteAccount', {});
});

it("erases the user's personal data", async () => {
  expect(await listCollectionsContaining(deletedUserId, PERSONAL_COLLECTIONS)).toEqual([]);
});

it("keeps another member's personal data", async () => {
  expect(await listCollectionsContaining(otherUserId, PERSONAL_COLLECTIONS)).toEqual(
    PERSONAL_COLLECTIONS,
  );
});

it('leaves the display name in no collection', async () => {
  const collectionNames = (await database.firestore.listCollections()).map(({ id }) => id);

  expect(await listCollectionsContaining('Deleted name', collectionNames)).toEqual([]);
  expect(await listCollectionsContaining('Other name', collectionNames)).toEqual([
    'memberships',
    'users',
  ]);
});
