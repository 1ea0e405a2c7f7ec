import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { APP_LINK_PATHS } from '@tallystar/domain';
import { FAKE_APP_IDENTITY } from '../../../dev/fakes/fakeAppIdentity';
import { renderLinkPage } from './renderLinkPage';
import { serveLinkPage } from './serveLinkPage';

// tests/e2e/linkPage.spec.ts runs the page's script in a browser.
const server = createServer((request, response) =>
  serveLinkPage(FAKE_APP_IDENTITY, request, response),
);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

function fetchPath(path) {
  return fetch(`http://127.0.0.1:${server.address().port}${path}`, { redirect: 'error' });
}

async function fetchPage(path = '/sign-in') {
  const response = await fetchPath(path);
  return { headers: response.headers, html: await response.text() };
}

it('reflects nothing from the query string', async () => {
  const { html } = await fetchPage('/sign-in?code=ABCD2345EFGH6789');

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

it('links an invitation to both store listings', async () => {
  const { html } = await fetchPage('/join?utm_source=chat');

  expect(html.match(/(?<=href=")https:[^"]+/g)).toEqual([
    'https://apps.apple.com/app/id1234567890',
    'https://play.google.com/store/apps/details?id=app.tallystar',
  ]);
});

it('omits the listing of a store without settings', () => {
  const { html } = renderLinkPage('invite', { ...FAKE_APP_IDENTITY, appStoreAppId: '' });

  expect(html).not.toContain('App Store');
});

describe('association files', () => {
  const APPLE_PATH = '/.well-known/apple-app-site-association';
  const ANDROID_PATH = '/.well-known/assetlinks.json';

  it.each([APPLE_PATH, ANDROID_PATH])('serves %s as JSON without a redirect', async path => {
    const { status, headers } = await fetchPath(path);

    expect([status, headers.get('Content-Type')]).toEqual([200, 'application/json']);
  });

  it('associates each link path with the iOS app', async () => {
    const { applinks } = await (await fetchPath(APPLE_PATH)).json();

    expect(applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.app.tallystar'],
        components: [{ '/': '/sign-in' }, { '/': '/pair' }, { '/': '/join' }],
      },
    ]);
  });

  it("names the Android app's package and certificates", async () => {
    const [{ target }] = await (await fetchPath(ANDROID_PATH)).json();

    expect(target).toMatchObject({
      package_name: 'app.tallystar',
      sha256_cert_fingerprints: FAKE_APP_IDENTITY.androidCertificateFingerprints,
    });
  });

  it('has the same link paths as AndroidManifest.xml', () => {
    const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');

    expect(manifest.match(/(?<=android:path=")[^"]+/g)).toEqual(Object.values(APP_LINK_PATHS));
  });
});
