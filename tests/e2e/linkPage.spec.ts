import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';
import { FAKE_APP_IDENTITY } from '../../dev/fakes/fakeAppIdentity';
import { serveLinkPage } from '../../functions/src/links/serveLinkPage';

const server = createServer((request, response) =>
  serveLinkPage(FAKE_APP_IDENTITY, request, response),
);

test.beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
test.afterAll(() => once(server.close(), 'close'));

function openLinkPage(page, path) {
  return page.goto(`http://127.0.0.1:${server.address().port}${path}`);
}

test("an invitation's page opens the app with the code of its fragment", async ({ page }) => {
  await openLinkPage(page, '/join#code=K7MPQ2XW');

  await expect(page.getByRole('link', { name: 'Open in Tallystar' })).toHaveAttribute(
    'href',
    'tallystar://join?code=K7MPQ2XW',
  );
});

for (const path of ['/sign-in#code=ABCD2345EFGH6789', '/pair#code=ABCD2345EFGH']) {
  test(`the page of ${path} shows its code without a tallystar:// link`, async ({ page }) => {
    await openLinkPage(page, path);

    await expect(page.getByRole('code')).toHaveText(/^ABCD-2345-EFGH/);
    await expect(page.locator('a[href^="tallystar:"]')).toHaveCount(0);
  });
}

test('the link page copies the code of a second link opened in the same tab', async ({ page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openLinkPage(page, '/sign-in#code=ABCD2345EFGH6789');
  await openLinkPage(page, '/sign-in#code=WXYZ2345WXYZ6789');

  await page.getByRole('button', { name: 'Copy code' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('WXYZ-2345-WXYZ-6789');
});

for (const fragment of ['', '#code=ABCD2345EFGH6789', '#code=K7MPQ2XW"><b>']) {
  test(`an invitation's page rejects the fragment '${fragment}'`, async ({ page }) => {
    await openLinkPage(page, `/join${fragment}`);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText("We couldn't read this link");
    await expect(page.locator('a[href^="tallystar:"]')).toHaveCount(0);
  });
}
