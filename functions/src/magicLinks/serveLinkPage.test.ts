import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { serveLinkPage } from './serveLinkPage';

const server = createServer(serveLinkPage);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

async function fetchPage(query) {
  const response = await fetch(`http://127.0.0.1:${server.address().port}/${query}`);
  return { status: response.status, headers: response.headers, html: await response.text() };
}

it('links to the app with the code', async () => {
  const { html } = await fetchPage('?code=ABCD2345EFGH6789');

  expect(html).toContain('<a href="tallystar://sign-in?code=ABCD2345EFGH6789">Open Tallystar</a>');
});

it('shows the code to paste', async () => {
  const { html } = await fetchPage('?code=ABCD2345EFGH6789');

  expect(html).toContain('>ABCD-2345-EFGH-6789</code>');
});

it.each(['', '?code=ABCD2345', '?code=ABCD2345"><b>'])(
  'reports the malformed query %j without reflecting it',
  async query => {
    const { status, html } = await fetchPage(query);

    expect(status).toBe(400);
    expect(html).toContain('This link is incomplete');
    expect(html).not.toContain('ABCD');
  },
);

it.each([
  ['Cache-Control', 'no-store'],
  ['Referrer-Policy', 'no-referrer'],
])('sends %s: %s', async (name, expectedValue) => {
  const { headers } = await fetchPage('?code=ABCD2345EFGH6789');

  expect(headers.get(name)).toBe(expectedValue);
});

it('allows no resource but its own style sheet', async () => {
  const { headers, html } = await fetchPage('?code=ABCD2345EFGH6789');

  const [, styles] = /<style>(.*)<\/style>/s.exec(html);
  const expectedHash = createHash('sha256').update(styles).digest('base64');
  expect(headers.get('Content-Security-Policy')).toContain(
    `default-src 'none'; style-src 'sha256-${expectedHash}';`,
  );
});
