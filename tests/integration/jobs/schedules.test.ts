import * as logger from 'firebase-functions/logger';
import { JOB_NAMES } from '../../../dev/app/menu/devActions';
import { createFunctions } from '../../../functions/src/createFunctions';
import { backend } from '../support/testBackend';

jest.mock('firebase-functions/logger');

const EVERY_15_MINUTES = '*/15 * * * *';
const EXPECTED_SCHEDULES = {
  closeOverdueTasks: EVERY_15_MINUTES,
  createTaskOccurrences: EVERY_15_MINUTES,
  markMissedEnrollments: EVERY_15_MINUTES,
  carryOverStreaks: EVERY_15_MINUTES,
  expireRewards: '0 * * * *',
  finishAccountDeletions: '30 * * * *',
  auditBalances: '0 3 * * *',
  refreshEntitlements: '0 4 * * *',
  deleteOrphanedPhotos: '0 5 * * *',
};

const functions = createFunctions(backend, { billing: ['STORE_KEY'], mail: ['SMTP_URL'] });

/** The configuration that the Firebase CLI deploys. The emulator runs no schedule. */
function getEndpoint(functionName) {
  return functions[functionName].__endpoint;
}

const jobNames = Object.keys(functions).filter(name => getEndpoint(name).scheduleTrigger);

describe.each(jobNames)('%s', jobName => {
  it('has its schedule, in UTC', () => {
    expect(getEndpoint(jobName).scheduleTrigger).toMatchObject({
      schedule: EXPECTED_SCHEDULES[jobName],
      timeZone: 'Etc/UTC',
    });
  });

  it('runs on one instance for up to 30 minutes', () => {
    expect(getEndpoint(jobName)).toMatchObject({ maxInstances: 1, timeoutSeconds: 1800 });
  });

  it('logs its summary when it is triggered', async () => {
    logger.info.mockClear();

    await functions[jobName].run({});

    expect(logger.info).toHaveBeenCalledWith('Job finished', { processedCount: 0, failedCount: 0 });
  });
});

it('binds the billing secrets to refreshEntitlements', () => {
  expect(getEndpoint('refreshEntitlements').secretEnvironmentVariables).toEqual([
    { key: 'STORE_KEY' },
  ]);
});

it('limits every other function to 10 instances', () => {
  const otherNames = Object.keys(functions).filter(name => !jobNames.includes(name));

  expect(new Set(otherNames.map(name => getEndpoint(name).maxInstances))).toEqual(new Set([10]));
});

it('offers every job in the dev menu', () => {
  expect(new Set(JOB_NAMES)).toEqual(new Set(jobNames));
});
