import { readFile } from 'node:fs/promises';
import { backend, expect, openScreen, test } from './support/fixtures';
import { getButton } from './support/interactions';

async function openInsights(openApp) {
  const group = await backend.createTestGroup();
  await backend.addMember(group, { displayName: 'Leo', starBalance: 12 });
  const page = await openApp(group.creatorId);
  await openScreen(page, 'GroupHome', { groupId: group.groupId });
  await getButton(page, 'Insights').click();
  return page;
}

test("Insights counts an approval in its member's share", async ({ openApp }) => {
  const page = await openInsights(openApp);

  await expect(getButton(page, 'Rank 1, Leo, 12 stars earned, 100%')).toBeVisible();
});

test('Export delivers the star history as a file', async ({ openApp }) => {
  const page = await openInsights(openApp);
  await getButton(page, 'Export').click();
  const download = page.waitForEvent('download');

  await getButton(page, 'Export CSV').click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/Leo.*Earlier work/);
});
