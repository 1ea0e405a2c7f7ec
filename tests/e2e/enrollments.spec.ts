import { getEnrollmentId } from '@tallystar/domain';
import sharp from 'sharp';
import { backend, expect, getVisibleText, openScreen, setOffline, test } from './support/fixtures';
import { getButton } from './support/interactions';

const WIPE_SUBTASK = { id: 'wipe', title: 'Wipe the counters', photoRequired: false };
const MOP_PHOTO_SUBTASK = { id: 'mop', title: 'Mop the floor', photoRequired: true };
const MEDIA_URL_PATTERN = '**/handleMediaRequest/**';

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
  await getButton(taskerPage, 'Submit').click();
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

test("a submitted photo appears in an admin's Approvals, and opens at full size", async ({
  openApp,
}) => {
  const { group, taskerPage } = await openEnrolledTask(openApp, [MOP_PHOTO_SUBTASK]);
  await getCheckbox(taskerPage, MOP_PHOTO_SUBTASK).click();
  await chooseLibraryPhoto(taskerPage);
  await getButton(taskerPage, 'Submit').click();

  const adminPage = await openApprovals(openApp, group);

  const thumbnail = getButton(adminPage, 'Photo: Mop the floor');
  await expect(thumbnail.locator('img')).toHaveJSProperty('naturalWidth', 640);
  await thumbnail.click();
  await expect(adminPage.getByAltText('Photo: Mop the floor')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test('an upload resumes after a disconnect and a reload', async ({ openApp }) => {
  const { group, taskId, taskerId, taskerPage } = await openEnrolledTask(openApp, [
    MOP_PHOTO_SUBTASK,
  ]);
  // The handler never answers, so the upload is still in flight at the disconnect.
  await taskerPage.route(MEDIA_URL_PATTERN, () => {});
  await getCheckbox(taskerPage, MOP_PHOTO_SUBTASK).click();
  await chooseLibraryPhoto(taskerPage);
  await expect(getVisibleText(taskerPage, 'Uploading…')).toBeVisible();

  await setOffline(taskerPage, true);
  await taskerPage.reload();
  await openScreen(taskerPage, 'TaskDetail', { groupId: group.groupId, taskId });
  await expect(getVisibleText(taskerPage, 'Waiting to upload')).toBeVisible();
  await taskerPage.unroute(MEDIA_URL_PATTERN);
  await setOffline(taskerPage, false);

  await expect
    .poll(() => backend.listDocuments('proofPhotos', { userId: taskerId }))
    .toHaveLength(1);
});
