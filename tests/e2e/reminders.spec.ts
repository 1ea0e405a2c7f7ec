import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tallystar/domain';
import { TASK_DEFAULTS } from '../support/scenarios';
import {
  backend,
  expect,
  getVisibleText,
  openScreen,
  setPermissionDenied,
  test,
} from './support/fixtures';
import { getButton } from './support/interactions';

const DEVICE_OPTIONS = { timezoneId: 'UTC' };
/** Tomorrow at 18:00 on the device. */
const DEADLINE = new Date(Date.now() + DAY_MS).setUTCHours(18, 0, 0, 0);

function listTriggerTimes(page) {
  return page.evaluate(async () => {
    const notifications = await globalThis.tallystar.services.notificationScheduler.listScheduled();
    return notifications.map(({ triggerAt }) => triggerAt);
  });
}

function listEventTimes(page) {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('preview/calendarEvents') ?? '[]').map(
      ({ startAt }) => startAt,
    ),
  );
}

/** Adds the device's first reminder from the open screen, and grants the permission. */
async function addReminder(page, offsetLabel) {
  await getButton(page, 'Add reminder').click();
  await page.getByRole('radio', { name: offsetLabel }).click();
  await getButton(page, 'Save reminder').click();
  await getButton(page, 'Continue').click();
  await expect.poll(() => listTriggerTimes(page)).toHaveLength(1);
  await expect(getVisibleText(page, 'New reminder')).toBeHidden();
}

async function openTaskAsMember(openApp) {
  const group = await backend.createTestGroup();
  const userId = await backend.addMember(group);
  const taskId = await backend.addTask(group, { deadline: DEADLINE });
  const page = await openApp(userId, DEVICE_OPTIONS);
  await openScreen(page, 'TaskDetail', { groupId: group.groupId, taskId });
  return { ...group, userId, taskId, page };
}

test('acceptance 9: marking a cash reward fulfilled removes the reminders of both admins', async ({
  openApp,
}) => {
  const group = await backend.createTestGroup();
  const { groupId } = group;
  const adminId = await backend.addMember(group, { displayName: 'Sam', role: 'admin' });
  const memberId = await backend.addMember(group, { starBalance: 30 });
  const rewardId = await backend.addReward(group, {
    cost: 30,
    isCash: true,
    cashAmount: '5.00',
    currency: 'EUR',
  });
  const { redemptionId } = await backend.runCommand(memberId, 'redeemReward', {
    groupId,
    rewardId,
    expectedCost: 30,
  });
  const creatorPage = await openApp(group.creatorId);
  const adminPage = await openApp(adminId);
  for (const page of [creatorPage, adminPage]) {
    await openScreen(page, 'Fulfillment', { groupId });
    await addReminder(page, '1 day');
  }

  await adminPage.getByRole('button', { name: 'Mark fulfilled' }).click();
  const sheet = adminPage.getByRole('dialog');
  await sheet.getByRole('textbox').fill('paid');
  await getButton(sheet, 'Mark fulfilled').click();

  await expect
    .poll(() => backend.getDocument('redemptions', redemptionId))
    .toMatchObject({ state: 'fulfilled', note: 'paid' });
  expect(await backend.listDocuments('reminders', { groupId })).toEqual([]);
  await expect.poll(() => listTriggerTimes(adminPage)).toEqual([]);
  await expect.poll(() => listTriggerTimes(creatorPage)).toEqual([]);
});

test('acceptance 10: a 1-hour reminder for a task due at 18:00 fires at 17:00', async ({
  openApp,
}) => {
  const { page } = await openTaskAsMember(openApp);
  await addReminder(page, '1 hour');
  await getButton(page, 'Back').click();
  const triggerAt = DEADLINE - HOUR_MS;
  const banner = page.getByTestId('toast').filter({ hasText: 'Home · Due today, 18:00' });

  await page.clock.setFixedTime(triggerAt - MINUTE_MS);
  await page.reload();
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await expect(getVisibleText(page, 'Today, 17:00')).toBeVisible();
  expect(await listTriggerTimes(page)).toEqual([triggerAt]);

  await page.clock.setFixedTime(triggerAt);
  await banner.click();

  await expect(page.getByRole('button', { name: 'Enroll' })).toBeVisible();
});

test('acceptance 11: a denied calendar permission is explained and creates no event', async ({
  openApp,
}) => {
  const { page, groupId } = await openTaskAsMember(openApp);
  await setPermissionDenied(page, 'calendar', true);

  await getButton(page, 'Add to calendar').click();

  const sheet = page.getByRole('dialog', { name: 'Calendar access is off' });
  await expect(sheet.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(await listEventTimes(page)).toEqual([]);
  expect(await backend.listDocuments('calendarExports', { groupId })).toEqual([]);
});

function setDeadline({ creatorId, groupId, taskId }, deadline) {
  return backend.runCommand(creatorId, 'editTask', { ...TASK_DEFAULTS, groupId, taskId, deadline });
}

test('moving a deadline moves its calendar event while another group is open', async ({
  openApp,
}) => {
  const { page, ...fixture } = await openTaskAsMember(openApp);
  await getButton(page, 'Add to calendar').click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'In your calendar')).toBeVisible();
  const otherGroup = await backend.runCommand(fixture.userId, 'createGroup', {
    name: 'Garden club',
  });
  // The reload closes the listeners that the task's screen left open.
  await page.reload();
  await openScreen(page, 'GroupHome', { groupId: otherGroup.groupId });
  // The emulator can lose a write that commits while a listener is being added.
  await expect(getButton(page, 'Fulfillment, 0 waiting')).toBeVisible();

  await setDeadline(fixture, DEADLINE + DAY_MS);

  await expect.poll(() => listEventTimes(page)).toEqual([DEADLINE + DAY_MS]);
});

test.describe('a background run while the app is closed', () => {
  let page, fixture;

  test.beforeEach(async ({ openApp }) => {
    ({ page, ...fixture } = await openTaskAsMember(openApp));
    await addReminder(page, '1 hour');
    await getButton(page, 'Dev menu').click();
    await page.getByRole('switch', { name: 'App closed' }).click();
  });

  test('moves a reminder to a changed deadline', async () => {
    await setDeadline(fixture, DEADLINE + DAY_MS);

    await getButton(page, 'Run background refresh').click();

    await expect.poll(() => listTriggerTimes(page)).toEqual([DEADLINE + DAY_MS - HOUR_MS]);
  });

  test('shows new activity as a notification that opens its task', async () => {
    await setDeadline(fixture, null);

    await getButton(page, 'Run background refresh').click();
    await page.waitForFunction(
      () => localStorage.getItem('preview/displayedNotifications') !== '[]',
    );
    await page.getByRole('switch', { name: 'App closed' }).click();
    await getButton(page, 'Close dev menu').click();
    await page.getByTestId('toast').filter({ hasText: "won't ring" }).click();

    await expect(page.getByRole('button', { name: 'Enroll' })).toBeVisible();
  });
});
