import { DAY_MS } from '@tallystar/domain';
import { expireRewards } from '../../functions/src/rewards/expireRewards';
import { REWARD_DEFAULTS } from '../support/scenarios';
import { dropResponses } from './support/dropResponses';
import { backend, expect, getVisibleText, openScreen, test } from './support/fixtures';
import { getButton } from './support/interactions';

async function openRewards(openApp, { groupId }, userId) {
  const page = await openApp(userId);
  await openScreen(page, 'GroupHome', { groupId, screen: 'Rewards' });
  return page;
}

async function expectStarBalance(page, expectedBalance) {
  await expect(getButton(page, `${expectedBalance} stars, Star history`)).toBeVisible();
}

test('acceptance 6: redeeming a reward of 50 with 30 stars is rejected', async ({ openApp }) => {
  const group = await backend.createTestGroup();
  const memberId = await backend.addMember(group, { starBalance: 30 });
  const rewardId = await backend.addReward(group, { title: 'Movie night', cost: 50 });
  const page = await openRewards(openApp, group, memberId);

  await getButton(page, 'Redeem Movie night').click();

  await expect(getVisibleText(page, 'Not enough stars. You need 20 more.')).toBeVisible();
  expect(await backend.getStarBalance(group, memberId)).toBe(30);
  expect(await backend.listDocuments('redemptions', { rewardId })).toEqual([]);
});

test('acceptance 7: contributing 20 at 90 of 100 caps at 10 and funds the reward', async ({
  openApp,
}) => {
  const group = await backend.createTestGroup({ isPremium: true });
  const memberId = await backend.addMember(group, { starBalance: 40 });
  const otherMemberId = await backend.addMember(group, { displayName: 'Noor', starBalance: 90 });
  const rewardId = await backend.addReward(group, { type: 'group', title: 'Zoo', cost: 100 });
  await backend.runCommand(otherMemberId, 'contributeStars', {
    groupId: group.groupId,
    rewardId,
    stars: 90,
  });
  const page = await openRewards(openApp, group, memberId);

  await page.getByLabel('Stars for Zoo').clear();
  await page.getByLabel('Stars for Zoo').fill('20');
  await expect(page.getByLabel('Stars for Zoo')).toHaveValue('10');
  await getButton(page, 'Contribute to Zoo').click();
  await getButton(page, 'Contribute 10 stars').click();

  await expect(getVisibleText(page, 'Funded', { exact: true })).toBeVisible();
  await expectStarBalance(page, 30);
  const adminPage = await openRewards(openApp, group, group.creatorId);
  await getButton(adminPage, 'Fulfillment, 1 waiting').click();
  await expect(getButton(adminPage, 'Mark fulfilled')).toHaveCount(1);
  expect(await backend.listDocuments('redemptions', { rewardId })).toMatchObject([
    { userId: null, stars: 100 },
  ]);
});

test('acceptance 8: the job expires a reward and refunds its 40 stars', async ({ openApp }) => {
  const group = await backend.createTestGroup({ isPremium: true });
  const { groupId, creatorId } = group;
  const memberId = await backend.addMember(group, { starBalance: 50 });
  const otherMemberId = await backend.addMember(group, { displayName: 'Noor', starBalance: 15 });
  // The job runs as of this past time, so that it expires no reward of a concurrent test.
  const expiresAt = Date.UTC(2020, 0, 2);
  const beforeExpiry = { now: expiresAt - DAY_MS };
  const { rewardId } = await backend.runCommand(
    creatorId,
    'addReward',
    { ...REWARD_DEFAULTS, groupId, type: 'group', cost: 100, expiresAt },
    beforeExpiry,
  );
  for (const [userId, stars] of [
    [memberId, 25],
    [otherMemberId, 15],
  ]) {
    await backend.runCommand(userId, 'contributeStars', { groupId, rewardId, stars }, beforeExpiry);
  }
  const page = await openRewards(openApp, group, memberId);
  await expect(getVisibleText(page, 'Refund on the way')).toBeVisible();
  await expectStarBalance(page, 25);

  await expireRewards(backend.database, expiresAt);

  await expect(getVisibleText(page, 'Refunded', { exact: true })).toBeVisible();
  await expectStarBalance(page, 50);
  expect(await backend.getStarBalance(group, otherMemberId)).toBe(15);
  expect(await backend.getDocument('rewards', rewardId)).toMatchObject({ state: 'expired' });
});

test('a redemption of 10 whose first response is dropped is paid once, and the user is told', async ({
  openApp,
}) => {
  const group = await backend.createTestGroup();
  const memberId = await backend.addMember(group, { starBalance: 100 });
  const rewardId = await backend.addReward(group, { title: 'Movie night', cost: 10 });
  const page = await openRewards(openApp, group, memberId);
  const requestIds = await dropResponses(
    page,
    'redeemReward',
    attemptNumber => attemptNumber === 1,
  );

  await getButton(page, 'Redeem Movie night').click();
  await getButton(page, 'Redeem for 10 stars').click();

  // The second text appears when the repeated request outlasts the command timeout.
  await expect(
    getVisibleText(page, /You redeemed “Movie night”|for 10 stars went through/),
  ).toBeVisible();
  await expectStarBalance(page, 90);
  expect(requestIds).toEqual([requestIds[0], requestIds[0]]);
  expect(await backend.listDocuments('redemptions', { rewardId })).toHaveLength(1);
});
