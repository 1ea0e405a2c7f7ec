import { getEnrollmentId } from '@tallystar/domain';
import sharp from 'sharp';
import { backend, expect, getVisibleText, openScreen, test } from './support/fixtures';
import { getButton } from './support/interactions';

const WIPE_SUBTASK = { id: 'wipe', title: 'Wipe the counters', photoRequired: false };
const MOP_PHOTO_SUBTASK = { id: 'mop', title: 'Mop the floor', photoRequired: true };

const getCheckbox = (page, { title }) => page.getByRole('checkbox', { name: title });

/** Leo has enrolled in a 20-star task of Maya's group, and has its screen open. */
async function openEnrolledTask(openApp, subtasks) {
  const group = await backend.createTestGroup({ creatorName: 'Maya' });
  const taskerId = await backend.addMember(group, { displayName: 'Leo' });
  const taskId = await backend.addTask(group, { stars: 20, subtasks });
  const taskerPage = await openApp(taskerId);
  await openScreen(taskerPage, 'TaskDetail', { groupId: group.groupId, taskId });
  await getButton(taskerPage, 'Enroll').click();
  return { group, taskId, taskerId, taskerPage };
}

/** Resolves when the server has stored the submission, which the screen shows earlier. */
async function submitWork(page, userId) {
  await getButton(page, 'Submit').click();
  await expect
    .poll(() => backend.listDocuments('enrollments', { userId }))
    .toMatchObject([{ state: 'submitted' }]);
}

async function openApprovals(openApp, { groupId, creatorId }) {
  const adminPage = await openApp(creatorId);
  await openScreen(adminPage, 'Approvals', { groupId });
  return adminPage;
}

async function chooseLibraryPhoto(page) {
  const image = sharp({ create: { width: 1200, height: 900, channels: 3, background: 'teal' } });
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (
    await fileChooser
  ).setFiles({ name: 'floor.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() });
}

test('acceptance 3: Submit stays disabled until the required photo is attached', async ({
  openApp,
}) => {
  const { taskerPage } = await openEnrolledTask(openApp, [WIPE_SUBTASK, MOP_PHOTO_SUBTASK]);

  await getCheckbox(taskerPage, WIPE_SUBTASK).click();
  await getCheckbox(taskerPage, MOP_PHOTO_SUBTASK).click();
  await getButton(taskerPage, 'Add photo later').click();

  await expect(getVisibleText(taskerPage, 'Add 1 photo to submit', { exact: true })).toBeVisible();
  await expect(getButton(taskerPage, 'Submit')).toBeDisabled();

  await getButton(taskerPage, 'Add a photo for Mop the floor').click();
  await chooseLibraryPhoto(taskerPage);

  await expect(getButton(taskerPage, 'Submit')).toBeEnabled();
});

test('acceptance 4: approving twice quickly pays 20 stars once', async ({ openApp }) => {
  const group = await backend.createTestGroup();
  const taskerId = await backend.addMember(group);
  await backend.enrollAndSubmit(group, await backend.addTask(group, { stars: 20 }), taskerId);
  await backend.enrollAndSubmit(
    group,
    await backend.addTask(group, { title: 'Bins', stars: 5 }),
    taskerId,
  );
  const adminPage = await openApprovals(openApp, group);

  await getButton(adminPage, 'Approve Clean the kitchen for Leo').dblclick();

  await expect(getVisibleText(adminPage, '1 waiting')).toBeVisible();
  await expect(getButton(adminPage, 'Approve Bins for Leo')).toBeEnabled();
  expect(await backend.getStarBalance(group, taskerId)).toBe(20);
  expect(await backend.listDocuments('ledger', { userId: taskerId })).toMatchObject([
    { delta: 20 },
  ]);
});

test('acceptance 5: a rejection keeps the ticks and shows its reason', async ({ openApp }) => {
  const { group, taskId, taskerId, taskerPage } = await openEnrolledTask(openApp, [WIPE_SUBTASK]);
  await getCheckbox(taskerPage, WIPE_SUBTASK).click();
  await submitWork(taskerPage, taskerId);
  const adminPage = await openApprovals(openApp, group);

  await getButton(adminPage, 'Reject Clean the kitchen for Leo').click();
  await adminPage.getByRole('textbox', { name: 'Reason' }).fill('blurry');
  await getButton(adminPage.getByRole('dialog'), 'Reject').click();

  await expect(
    taskerPage.getByRole('alert').filter({ hasText: 'Maya sent this back' }),
  ).toContainText('blurry');
  await expect(getCheckbox(taskerPage, WIPE_SUBTASK)).toBeChecked();
  const enrollment = await backend.getDocument('enrollments', getEnrollmentId(taskId, taskerId));
  expect(enrollment.state).toBe('enrolled');
});

/** Leo submits a photo that is 1200 pixels wide. Returns the page of Maya's Approvals. */
async function openPhotoSubmission(openApp) {
  const { group, taskerId, taskerPage } = await openEnrolledTask(openApp, [MOP_PHOTO_SUBTASK]);
  await getCheckbox(taskerPage, MOP_PHOTO_SUBTASK).click();
  await chooseLibraryPhoto(taskerPage);
  await submitWork(taskerPage, taskerId);
  return openApprovals(openApp, group);
}

test("an admin's Approvals shows the thumbnail of a submitted photo", async ({ openApp }) => {
  const adminPage = await openPhotoSubmission(openApp);

  const thumbnail = getButton(adminPage, 'Photo: Mop the floor').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 640);
});

test('an admin opens a submitted photo at full size', async ({ openApp }) => {
  const adminPage = await openPhotoSubmission(openApp);

  await getButton(adminPage, 'Photo: Mop the floor').click();

  await expect(adminPage.getByAltText('Photo: Mop the floor')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});
