import { DomainError } from '@tallystar/domain';
import { reportFailures } from './reportFailures';

it('reports each rejected operation', async () => {
  const reportError = jest.fn();
  const error = new Error('Disk full');

  await reportFailures({ reportError }, 'saveCache', [Promise.resolve(), Promise.reject(error)]);

  expect(reportError.mock.calls).toEqual([['saveCache', error]]);
});

it('does not report a lost connection', async () => {
  const reportError = jest.fn();

  await reportFailures({ reportError }, 'saveCache', [
    Promise.reject(new DomainError('OFFLINE', '')),
  ]);

  expect(reportError).not.toHaveBeenCalled();
});
