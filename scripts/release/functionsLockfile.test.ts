import { listUntestedPackages } from './functionsLockfile';

const FUNCTIONS_LOCKFILE = {
  packages: { '': { version: '1.0.0' }, 'node_modules/@grpc/grpc-js': { version: '1.14.0' } },
};

it('lists a package that the root lockfile has at another version', () => {
  const rootLockfile = { packages: { 'node_modules/@grpc/grpc-js': { version: '1.15.0' } } };

  expect(listUntestedPackages(FUNCTIONS_LOCKFILE, rootLockfile)).toEqual(['@grpc/grpc-js@1.14.0']);
});

it('accepts a version that the root lockfile nests in another package', () => {
  const rootLockfile = {
    packages: { 'node_modules/google-gax/node_modules/@grpc/grpc-js': { version: '1.14.0' } },
  };

  expect(listUntestedPackages(FUNCTIONS_LOCKFILE, rootLockfile)).toEqual([]);
});
