import { HOUR_MS, MINUTE_MS } from '@tallystar/domain';
import { COMMAND_URL } from './support/dropResponses';
import { backend, expect, getVisibleText, openScreen, setOffline, test } from './support/fixtures';
import { getButton } from './support/interactions';

async function openGroupReward(openApp) {
  const group = await backend.createTestGroup({ isPremium: true });
  const memberId = await backend.addMember(group, { starBalance: 10 });
  await backend.addReward(group, { type: 'group', title: 'Zoo', cost: 100 });
  const page = await openApp(memberId);
  await openScreen(page, 'GroupHome', { groupId: group.groupId, screen: 'Rewards' });
  await page.getByLabel('Stars for Zoo').fill('4');
  await getButton(page, 'Contribute to Zoo').click();
  return { page, group, getBalance: () => backend.getStarBalance(group, memberId) };
}

function shiftDeviceClock(page, shiftMs) {
  return page.evaluate(offsetMs => {
    const getTime = Date.now;
    Date.now = () => getTime() + offsetMs;
  }, shiftMs);
}

test('an unconfirmed contribution shows its amount after a restart offline', async ({
  openApp,
}) => {
  const { page, group } = await openGroupReward(openApp);
  await page.route(COMMAND_URL, route => route.abort());
  await getButton(page, 'Contribute 4 stars').click();
  await expect(getVisibleText(page, '1 change not confirmed yet')).toBeVisible();
  await setOffline(page, true);

  await page.reload();
  await openScreen(page, 'GroupHome', { groupId: group.groupId, screen: 'Rewards' });

  await expect(getVisibleText(page, '4 stars are waiting to be confirmed')).toBeVisible();
});

test('a contribution that keeps getting status 500 fails at its deadline', async ({ openApp }) => {
  const { page, getBalance } = await openGroupReward(openApp);
  await page.route(COMMAND_URL, route => route.fulfill({ status: 500 }));
  await getButton(page, 'Contribute 4 stars').click();
  await expect(getVisibleText(page, '1 change not confirmed yet')).toBeVisible();

  await shiftDeviceClock(page, 2 * MINUTE_MS);

  await expect(getVisibleText(page, "of 4 stars to “Zoo” didn't go through")).toBeVisible();
  expect(await getBalance()).toBe(10);
});

test('a contribution is paid on a device whose clock is 5 hours behind', async ({ openApp }) => {
  const { page, getBalance } = await openGroupReward(openApp);
  await shiftDeviceClock(page, -5 * HOUR_MS);

  await getButton(page, 'Contribute 4 stars').click();

  await expect.poll(getBalance).toBe(6);
});
