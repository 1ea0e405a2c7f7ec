import { getDay, getDayBounds, getEnrollmentId } from '@tallystar/domain';
import { MISSED_WRITE_TAG } from './support/emulatorQuirks';
import { backend, expect, getVisibleText, setOffline, test } from './support/fixtures';
import { getButton, readDeviceStorage } from './support/interactions';

const TITLE = 'Feed the cat';

function getCircle(page) {
  return page.getByRole('checkbox', { name: `Finish ${TITLE}` });
}

/** Signs a member in, and relaunches the app once a task that is due today is on the device. */
async function launchWithTask(openApp, { isAssigned = true, ...taskFields } = {}) {
  const group = await backend.createTestGroup();
  const memberId = await backend.addMember(group);
  const { timeZone } = await backend.getDocument('groups', group.groupId);
  const taskId = await backend.addTask(group, {
    title: TITLE,
    deadline: getDayBounds(getDay(Date.now(), timeZone), timeZone).endAt - 1,
    assignment: isAssigned ? { mode: 'all', userIds: [memberId] } : null,
    ...taskFields,
  });
  const page = await openApp(memberId);
  await expect.poll(() => readDeviceStorage(page)).toContain('dueDayEndAt');
  await page.reload();
  return { page, group, memberId, taskId };
}

async function finishOfflineAndRestart(page) {
  await setOffline(page, true);
  await getCircle(page).click();
  await expect(getCircle(page)).toBeChecked();
  await page.reload();
  await expect(getVisibleText(page, 'waiting to send')).toBeVisible();
}

test(
  'one tap after a launch finishes and pays a task',
  { tag: MISSED_WRITE_TAG },
  async ({ openApp }) => {
    const { page } = await launchWithTask(openApp, { stars: 3, approvalRequired: false });

    await getCircle(page).click();

    await expect(getButton(page, 'Your stars, 3 stars, streak of 1 day')).toBeVisible();
  },
);

test(
  'a task that is ticked offline is submitted once after a restart',
  { tag: MISSED_WRITE_TAG },
  async ({ openApp }) => {
    const { page, memberId, taskId } = await launchWithTask(openApp);
    await finishOfflineAndRestart(page);

    await setOffline(page, false);

    await expect(getVisibleText(page, 'waiting for approval')).toBeVisible();
    const enrollment = await backend.getDocument('enrollments', getEnrollmentId(taskId, memberId));
    expect(enrollment.history).toMatchObject([{ type: 'submitted' }]);
  },
);

test('an offline tick that fails with TASK_FULL is reported on reconnecting', async ({
  openApp,
}) => {
  const { page, group, taskId } = await launchWithTask(openApp, { isAssigned: false });
  const notice = page.getByRole('alert').filter({ hasText: TITLE });
  await finishOfflineAndRestart(page);
  await backend.runCommand(group.creatorId, 'enrollInTask', { groupId: group.groupId, taskId });

  await setOffline(page, false);

  await expect(notice).toContainText('All spots are taken.');
  await expect(getCircle(page)).toBeHidden();
});
