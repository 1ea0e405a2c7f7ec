import { buildAppLink } from '@tallystar/domain';
import { FUNCTIONS_EMULATOR_URL, PREVIEW_URL } from '../../dev/emulatorConfig';
import { MISSED_WRITE_TAG } from './support/emulatorQuirks';
import { backend, expect, test } from './support/fixtures';
import { createAccount, getButton } from './support/interactions';

const SETUP_TAP_BUDGET = 16;

function openInviteLink(page, code) {
  const link = buildAppLink(`${FUNCTIONS_EMULATOR_URL}/serveLinkPage`, { type: 'invite', code });
  return page.goto(`${PREVIEW_URL}#link=${link}`);
}

/** Fails unless a field has the focus, since focusing one would cost a tap. */
async function typeIntoFocusedField(page, text) {
  await expect(page.locator('input:focus')).toHaveValue('');
  await page.keyboard.type(text);
}

test('a parent sets up two children with three daily tasks each and a reward in 16 taps', async ({
  openApp,
}) => {
  test.slow();
  const userId = await backend.createUser('Maya');
  const page = await openApp(userId);
  let tapCount = 0;
  const tapControl = (name, role = 'button', scope = page) => {
    tapCount += 1;
    return scope.getByRole(role, { name }).click();
  };

  await tapControl('Create group');
  await typeIntoFocusedField(page, 'Home');
  await tapControl('Create group', 'button', page.getByRole('dialog'));
  await tapControl('A family');
  await tapControl('Add a child');
  await typeIntoFocusedField(page, 'Leo');
  await tapControl("I'm the parent", 'checkbox');
  await tapControl('Add child');
  await tapControl('Add a child');
  await typeIntoFocusedField(page, 'Mia');
  await tapControl('Add child');
  await tapControl('Next');
  for (const title of ['Make your bed', 'Put your toys away', 'Read for 15 minutes']) {
    await tapControl(title, 'checkbox');
  }
  await tapControl('Add 3 tasks');
  await tapControl('Pick the movie', 'checkbox');
  await tapControl('Add 1 reward');
  await tapControl('Open group');

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  const [{ id: groupId, memberIds }] = await backend.listDocuments('groups', { creatorId: userId });
  const expectedTask = {
    recurrence: { frequency: 'daily' },
    enrolledUserIds: [memberIds[1], memberIds[2]],
  };
  expect(await backend.listDocuments('tasks', { groupId })).toMatchObject(
    Array(3).fill(expectedTask),
  );
  expect(await backend.listDocuments('rewards', { groupId })).toHaveLength(1);
  expect(tapCount).toBeLessThanOrEqual(SETUP_TAP_BUDGET);
});

test(
  'an invitation link leads through a restart and sign-up into its group',
  { tag: MISSED_WRITE_TAG },
  async ({ openApp }) => {
    const { inviteCode } = await backend.createTestGroup({ name: 'Flat 4' });
    const page = await openApp();
    await openInviteLink(page, inviteCode);
    await expect(page.getByRole('heading', { name: 'You’re invited to a group' })).toBeVisible();
    await page.reload();
    await createAccount(page, 'Leo');
    await expect(page.getByRole('dialog')).toContainText('Flat 4');

    await getButton(page, 'Join group').click();

    await expect(page.getByRole('heading', { name: 'Flat 4' })).toBeVisible();
  },
);
