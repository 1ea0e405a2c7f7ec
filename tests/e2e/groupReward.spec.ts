import { backend, expect, getVisibleText, openScreen, test } from './support/fixtures';
import { getButton, getField } from './support/interactions';

async function contributeStars(page, title, stars) {
  await getField(page, `Stars for ${title}`).fill(String(stars));
  await getButton(page, `Contribute to ${title}`).click();
  await getButton(page, `Contribute ${stars} stars`).click();
}

test('two members fund a new group reward, and an admin marks it fulfilled', async ({
  openApp,
}) => {
  test.slow();
  const group = await backend.createTestGroup({ isPremium: true });
  const firstMemberId = await backend.addMember(group, { displayName: 'Leo', starBalance: 70 });
  const secondMemberId = await backend.addMember(group, { displayName: 'Noor', starBalance: 45 });
  const [adminPage, firstMemberPage, secondMemberPage] = await Promise.all(
    [group.creatorId, firstMemberId, secondMemberId].map(async userId => {
      const page = await openApp(userId);
      await openScreen(page, 'GroupHome', { groupId: group.groupId, screen: 'Rewards' });
      return page;
    }),
  );

  await test.step('the admin adds a group reward of 100 stars', async () => {
    await getButton(adminPage, 'Add a group reward').click();
    await getField(adminPage, 'Title').fill('Bowling');
    await getField(adminPage, 'Cost').fill('100');
    await getButton(adminPage, 'Save reward').click();
    await expect(getVisibleText(adminPage, '100 stars to go')).toBeVisible();
  });

  await test.step('the first member contributes 60', async () => {
    await contributeStars(firstMemberPage, 'Bowling', 60);
    await expect(getButton(firstMemberPage, '10 stars, Star history')).toBeVisible();
    await expect(getVisibleText(adminPage, '40 stars to go')).toBeVisible();
  });

  await test.step('the second member contributes the remaining 40', async () => {
    await contributeStars(secondMemberPage, 'Bowling', 40);
    await expect(getButton(secondMemberPage, '5 stars, Star history')).toBeVisible();
    await expect(getVisibleText(firstMemberPage, 'Funded', { exact: true })).toBeVisible();
  });

  await test.step('the admin marks it fulfilled, and a contributor sees the note', async () => {
    await getButton(adminPage, 'Open Fulfillment').click();
    await getButton(adminPage, 'Mark fulfilled').click();
    await getField(adminPage, 'Note (optional)').fill('Lane 4 on Saturday');
    await getButton(adminPage.getByRole('dialog'), 'Mark fulfilled').click();
    await expect(getVisibleText(firstMemberPage, 'Fulfilled', { exact: true })).toBeVisible();
    await getButton(firstMemberPage, 'My redemptions').click();
    await expect(getVisibleText(firstMemberPage, '“Lane 4 on Saturday”').first()).toBeVisible();
  });
});
