import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, 'checkReleaseEnvironment.js');
const COMPLETE_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-tallystar',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:1:web:1',
  EXPO_PUBLIC_LINK_HOST: 'links.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_SUPPORT_URL: 'https://example.com/support',
};

let projectDirectory;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'tallystar-environment-'));
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

function runScript(env, ...args) {
  return spawnSync(process.execPath, [SCRIPT_PATH, ...args], {
    cwd: projectDirectory,
    env,
    encoding: 'utf8',
  });
}

it('passes when the environment has every variable', () => {
  expect(runScript(COMPLETE_ENVIRONMENT)).toMatchObject({ status: 0, stderr: '' });
});

it('reads a variable from .env', () => {
  writeFileSync(path.join(projectDirectory, '.env'), 'EXPO_PUBLIC_FIREBASE_API_KEY=api-key');

  const result = runScript({ ...COMPLETE_ENVIRONMENT, EXPO_PUBLIC_FIREBASE_API_KEY: undefined });

  expect(result.status).toBe(0);
});

it('names every variable when .env is an unedited copy of .env.example', () => {
  copyFileSync(path.join(__dirname, '../.env.example'), path.join(projectDirectory, '.env'));

  const result = runScript({});

  expect(result.status).toBe(1);
  expect(result.stderr.match(/\w+(?= is not set)/g)).toEqual(Object.keys(COMPLETE_ENVIRONMENT));
});

it('rejects a URL without a scheme', () => {
  const result = runScript({ ...COMPLETE_ENVIRONMENT, EXPO_PUBLIC_TERMS_URL: 'example.com/terms' });

  expect(result.status).toBe(1);
  expect(result.stderr).toContain('EXPO_PUBLIC_TERMS_URL=example.com/terms is not an https:// URL');
});

it.each([
  ['https://links.example.com', 'is not a lower-case host'],
  ['example.com/serveLinkPage', 'is not a lower-case host'],
  ['us-central1-demo.cloudfunctions.net', 'cannot serve /.well-known'],
])('rejects the link host %s', (linkHost, expectedMessage) => {
  const result = runScript({ ...COMPLETE_ENVIRONMENT, EXPO_PUBLIC_LINK_HOST: linkHost });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
});

it.each([
  ['links.example.com', 0],
  ['other.example.com', 1],
  ['', 1],
])("given Xcode's link host %j, exits with status %i", (entitlementHost, expectedStatus) => {
  expect(runScript(COMPLETE_ENVIRONMENT, entitlementHost).status).toBe(expectedStatus);
});
