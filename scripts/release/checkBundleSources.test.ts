import { checkBundleSources } from './checkBundleSources';

it('rejects a bundle that contains a file from dev/', () => {
  expect(() => checkBundleSources('index.js', ['index.js', 'dev/seed/logins.ts'])).toThrow(
    'contains dev/seed/logins.ts',
  );
});

it("accepts a library's own dev directory", () => {
  expect(() =>
    checkBundleSources('index.js', ['index.js', 'node_modules/expo/dev/index.js']),
  ).not.toThrow();
});

it('rejects source paths that are not relative to the repository', () => {
  expect(() => checkBundleSources('index.js', ['/app/index.js', '/app/dev/index.ts'])).toThrow(
    'does not list entryPath=index.js',
  );
});
