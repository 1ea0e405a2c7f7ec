import { MISSED_WRITE_TAG } from './support/emulatorQuirks';
import { expect, getVisibleText, test } from './support/fixtures';
import { createAccount, getButton, getField } from './support/interactions';

test(
  'two new users get from sign-up to a redeemed reward',
  { tag: MISSED_WRITE_TAG },
  async ({ openApp }) => {
    test.slow();
    const creatorPage = await openApp();
    const memberPage = await openApp();

    await test.step('both sign up', async () => {
      await createAccount(creatorPage, 'Maya');
      await createAccount(memberPage, 'Leo');
    });

    await test.step('the creator makes a group', async () => {
      await getButton(creatorPage, 'Create group').click();
      await getField(creatorPage, 'Group name').fill('Home');
      await getButton(creatorPage.getByRole('dialog'), 'Create group').click();
      await getButton(creatorPage, 'Skip setup').click();
    });

    await test.step('the creator adds a 20-star task with two subtasks', async () => {
      await getButton(creatorPage, 'New task').click();
      await getField(creatorPage, 'Title').fill('Paint the fence');
      await getField(creatorPage, 'Stars').fill('20');
      await getButton(creatorPage, 'Description and subtasks').click();
      await getButton(creatorPage, 'Add a subtask').click();
      await creatorPage.keyboard.type('Sand it\nPaint it');
      await getButton(creatorPage, 'Save task').click();
      await expect(creatorPage.getByRole('heading', { name: 'Paint the fence' })).toBeVisible();
      await getButton(creatorPage, 'Back').click();
    });

    await test.step('the creator adds a 15-star reward', async () => {
      await creatorPage.getByRole('tab', { name: 'Rewards' }).click();
      await getButton(creatorPage, 'New reward').click();
      await getField(creatorPage, 'Title').fill('Pancakes');
      await getField(creatorPage, 'Cost').fill('15');
      await getButton(creatorPage, 'Save reward').click();
      await expect(creatorPage.getByRole('heading', { name: 'Pancakes' })).toBeVisible();
      await getButton(creatorPage, 'Back').click();
    });

    await test.step('the member joins by code', async () => {
      await getButton(creatorPage, 'Members').click();
      const inviteCode = await getVisibleText(creatorPage, /^[A-Z\d]{4}\W?[A-Z\d]{4}$/).innerText();
      await getButton(memberPage, 'Join by code').click();
      await getField(memberPage, 'Invite code').fill(inviteCode);
      await getButton(memberPage, 'Join group').click();
    });

    await test.step('the member enrolls, ticks and submits', async () => {
      await getButton(memberPage, /^Paint the fence, /).click();
      await getButton(memberPage, 'Enroll').click();
      await memberPage.getByRole('checkbox', { name: 'Sand it' }).click();
      await memberPage.getByRole('checkbox', { name: 'Paint it' }).click();
      await getButton(memberPage, 'Submit').click();
      await getButton(memberPage, 'Back').click();
      await expect(
        getButton(memberPage, /^Paint the fence, 20 stars, waiting for approval/),
      ).toBeVisible();
      await expect(getButton(memberPage, '0 stars, Star history')).toBeVisible();
    });

    await test.step("the approval raises the member's balance without a reload", async () => {
      await getButton(creatorPage, 'Back').click();
      await getButton(creatorPage, 'Approvals, 1 waiting').click();
      await getButton(creatorPage, 'Approve Paint the fence for Leo').click();
      await expect(getButton(memberPage, '20 stars, Star history')).toBeVisible();
    });

    await test.step('the member redeems the reward', async () => {
      await memberPage.getByRole('tab', { name: 'Rewards' }).click();
      await getButton(memberPage, 'Redeem Pancakes').click();
      await getButton(memberPage, 'Redeem for 15 stars').click();
      await expect(getButton(memberPage, '5 stars, Star history')).toBeVisible();
    });
  },
);
