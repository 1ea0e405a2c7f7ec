const { format } = require('node:util');

const warnings = [];

for (const methodName of ['error', 'warn']) {
  console[methodName] = (...values) => warnings.push(format(...values));
}

// A new clock for each test drops the timers of the previous one.
beforeEach(() => jest.useFakeTimers());

afterEach(() => expect(warnings.splice(0)).toEqual([]));
