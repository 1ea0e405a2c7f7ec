import { getDay, getDayBounds, getEnrollmentId, IDLE_LOCK_TIMEOUT_MS } from '@tallystar/domain';
import { backend, expect, getVisibleText, openScreen, setOffline, test } from './support/fixtures';
import { getButton, getField } from './support/interactions';

async function enterPin(page, pin = '2580') {
  await expect(page.getByLabel('0 of 4 digits entered')).toBeVisible();
  for (const digit of pin) {
    await getButton(page, digit).click();
  }
}

/** Taps "Use on this device". The parent chooses their PIN with the first child. */
async function addChildToDevice(page, { groupId, userId }, { isFirst }) {
  await openScreen(page, 'ManagedDevices', { groupId, userId });
  await getButton(page, 'Use on this device').click();
  if (isFirst) {
    await enterPin(page);
    await enterPin(page);
  }
  await expect(page.getByRole('button', { name: /^Switch to/ })).toBeVisible();
  await getButton(page, 'Back').click();
}

async function openSwitcher(page) {
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('button', { name: /^Switch account/ }).click();
}

async function addChildWithTask(group, displayName, title) {
  const userId = await backend.addManagedMember(group, { displayName });
  const { timeZone } = await backend.getDocument('groups', group.groupId);
  const taskId = await backend.addTask(group, {
    title,
    deadline: getDayBounds(getDay(Date.now(), timeZone), timeZone).endAt - 1,
    assignment: { mode: 'all', userIds: [userId] },
  });
  return { userId, enrollmentId: getEnrollmentId(taskId, userId) };
}

/** A device with a parent in front, and two children who have one task each. */
async function openFamilyDevice(openApp) {
  const group = await backend.createTestGroup();
  const children = [
    await addChildWithTask(group, 'Leo', 'Feed the cat'),
    await addChildWithTask(group, 'Mia', 'Brush teeth'),
  ];
  const page = await openApp(group.creatorId);
  for (const [index, { userId }] of children.entries()) {
    await addChildToDevice(page, { groupId: group.groupId, userId }, { isFirst: index === 0 });
  }
  return { page, group, children };
}

async function readUserStorage(page, userId) {
  const items = await page.evaluate(() => Object.entries(localStorage));
  return items.filter(([key]) => key.includes(`/users/${userId}/`)).join();
}

async function getEnrollmentState({ enrollmentId }) {
  return (await backend.getDocument('enrollments', enrollmentId)).state;
}

test("a child's offline tick is sent while a sibling is in front", async ({ openApp }) => {
  const { page, children } = await openFamilyDevice(openApp);
  await expect.poll(() => readUserStorage(page, children[1].userId)).toContain('Brush teeth');
  await setOffline(page, true);
  await page.reload();

  await getButton(page, 'Someone else').click();
  await getButton(page, 'Leo, 1 to go').click();
  await page.getByRole('checkbox', { name: 'Finish Feed the cat' }).click();
  await openSwitcher(page);
  await getButton(page, 'Mia, 1 to go').click();
  await expect(getVisibleText(page, 'Brush teeth')).toBeVisible();
  await setOffline(page, false);

  await expect.poll(() => getEnrollmentState(children[0])).toBe('submitted');
});

test('a tick on the family board acts as the member of its column', async ({ openApp }) => {
  const { page, children } = await openFamilyDevice(openApp);
  await openSwitcher(page);
  await getButton(page, 'Family board').click();

  await page.getByRole('checkbox', { name: 'Finish Brush teeth' }).click();

  await expect.poll(() => getEnrollmentState(children[1])).toBe('submitted');
});

test('an idle lock hides a half-written task until the PIN is entered', async ({ openApp }) => {
  const { page, group } = await openFamilyDevice(openApp);
  await openScreen(page, 'TaskEditor', { groupId: group.groupId });
  await getField(page, 'Title').fill('Wash the car');

  await page.clock.setSystemTime(Date.now() + IDLE_LOCK_TIMEOUT_MS);
  await expect(getField(page, 'Title')).toBeHidden();
  await enterPin(page);

  await expect(getField(page, 'Title')).toHaveValue('Wash the car');
});
