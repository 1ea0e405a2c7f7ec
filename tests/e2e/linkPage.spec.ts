import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';
import { serveLinkPage } from '../../functions/src/magicLinks/serveLinkPage';

const server = createServer(serveLinkPage);

test.beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
test.afterAll(() => once(server.close(), 'close'));

function openLinkPage(page, fragment) {
  return page.goto(`http://127.0.0.1:${server.address().port}/${fragment}`);
}

test('the link page opens the app with the code of its fragment', async ({ page }) => {
  await openLinkPage(page, '#code=ABCD2345EFGH6789');

  await expect(page.getByRole('link', { name: 'Open Tallystar' })).toHaveAttribute(
    'href',
    'tallystar://sign-in?code=ABCD2345EFGH6789',
  );
});

test('the link page shows the code of a second link opened in the same tab', async ({ page }) => {
  await openLinkPage(page, '#code=ABCD2345EFGH6789');

  await openLinkPage(page, '#code=WXYZ2345WXYZ6789');

  await expect(page.getByRole('code')).toHaveText('WXYZ-2345-WXYZ-6789');
});

for (const fragment of ['', '#code=ABCD2345', '#code=ABCD2345EFGH6789"><b>']) {
  test(`the link page offers no link for the fragment '${fragment}'`, async ({ page }) => {
    await openLinkPage(page, fragment);

    await expect(page.getByRole('heading')).toHaveText("We couldn't read this link");
    await expect(page.getByRole('link')).toHaveCount(0);
  });
}
