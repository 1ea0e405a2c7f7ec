// Jest loads every module anew for each test file. These transport libraries of the Admin SDK are
// loaded by Node instead, so a worker parses and optimizes them once.
const SHARED_MODULE_NAMES = ['google-gax', 'google-auth-library', 'jwks-rsa'];

const requireOutsideJest = process.getBuiltinModule('node:module').createRequire(__filename);

for (const moduleName of SHARED_MODULE_NAMES) {
  jest.doMock(moduleName, () => requireOutsideJest(moduleName));
}
