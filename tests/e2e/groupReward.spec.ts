import { backend, expect, getVisibleText, openScreen, test } from './support/fixtures';
import { getButton, getField } from './support/interactions';

let group, groupId, memberId;

test.beforeEach(async () => {
  group = await backend.createTestGroup({ isPremium: true });
  ({ groupId } = group);
  memberId = await backend.addMember(group, { starBalance: 100 });
});

function addGroupReward() {
  return backend.addReward(group, { type: 'group', title: 'Bowling', cost: 100 });
}

test('an admin adds a group reward of 100 stars', async ({ openApp }) => {
  const page = await openApp(group.creatorId);
  await openScreen(page, 'GroupHome', { groupId, screen: 'Rewards' });

  await getButton(page, 'Add a group reward').click();
  await getField(page, 'Title').fill('Bowling');
  await getField(page, 'Cost').fill('100');
  await getButton(page, 'Save reward').click();

  await expect(getVisibleText(page, '100 stars to go')).toBeVisible();
});

test("an open reward shows another member's contribution of 60", async ({ openApp }) => {
  const rewardId = await addGroupReward();
  const page = await openApp(group.creatorId);
  await openScreen(page, 'RewardDetail', { groupId, rewardId });
  await expect(getVisibleText(page, '100 stars to go')).toBeVisible();

  await backend.runCommand(memberId, 'contributeStars', { groupId, rewardId, stars: 60 });

  await expect(getVisibleText(page, '40 stars to go')).toBeVisible();
});

test('a contributor sees the note with which an admin fulfills the reward', async ({ openApp }) => {
  const rewardId = await addGroupReward();
  await backend.runCommand(memberId, 'contributeStars', { groupId, rewardId, stars: 100 });
  const [adminPage, memberPage] = await Promise.all([openApp(group.creatorId), openApp(memberId)]);
  await openScreen(adminPage, 'Fulfillment', { groupId });
  await openScreen(memberPage, 'MyRedemptions', { groupId });

  await getButton(adminPage, 'Mark fulfilled').click();
  await getField(adminPage, 'Note (optional)').fill('Lane 4 on Saturday');
  await getButton(adminPage.getByRole('dialog'), 'Mark fulfilled').click();

  await expect(getVisibleText(memberPage, '“Lane 4 on Saturday”').first()).toBeVisible();
});
