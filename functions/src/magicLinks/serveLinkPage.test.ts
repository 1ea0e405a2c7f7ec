import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { serveLinkPage } from './serveLinkPage';

// tests/e2e/linkPage.spec.ts runs the page's script in a browser.
const server = createServer(serveLinkPage);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

async function fetchPage(query = '') {
  const response = await fetch(`http://127.0.0.1:${server.address().port}/${query}`);
  return { headers: response.headers, html: await response.text() };
}

it('reflects nothing from the query string', async () => {
  const { html } = await fetchPage('?code=ABCD2345EFGH6789');

  expect(html).toBe((await fetchPage()).html);
});

it.each([
  ['Cache-Control', 'no-store'],
  ['Referrer-Policy', 'no-referrer'],
])('sends %s: %s', async (name, expectedValue) => {
  const { headers } = await fetchPage();

  expect(headers.get(name)).toBe(expectedValue);
});

it('allows no resource or connection by default', async () => {
  const { headers } = await fetchPage();

  expect(headers.get('Content-Security-Policy')).toContain("default-src 'none';");
});

it.each(['script', 'style'])('allows only its own inline %s, by hash', async tagName => {
  const { headers, html } = await fetchPage();

  const [, content] = new RegExp(`<${tagName}>(.*)</${tagName}>`, 's').exec(html);
  const expectedHash = createHash('sha256').update(content).digest('base64');
  expect(headers.get('Content-Security-Policy')).toContain(
    `${tagName}-src 'sha256-${expectedHash}';`,
  );
});
