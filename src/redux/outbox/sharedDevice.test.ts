import { DomainError } from '@tallystar/domain';
import { buildTask } from '../../../tests/support/buildTask';
import { listRequestIds, rejectNextCommand } from '../../../tests/support/commandStubs';
import {
  CHILD_USER,
  createSharedDeviceServices,
  SIBLING_USER,
  TEST_PIN,
} from '../../../tests/support/sharedDevice';
import { startTestDevice, waitForStorage } from '../../../tests/support/startTestDevice';
import { TEST_USER } from '../../../tests/support/testServices';
import { buildContributionCommand } from '../../../tests/support/writeContents';
import { enqueueEnrollmentCommand } from './enqueueEnrollmentCommand';
import { selectUndismissedResults } from './outboxSelectors';
import { startCommand } from './startCommand';

let services, device;

const getSession = user => device.getAccount(user).session;
const listResults = user => selectUndismissedResults(getSession(user).store.getState());

async function restoreConnection() {
  services.connectivity.setOnline(true);
  await waitForStorage();
}

describe('after two children have ticked a task offline, and a restart', () => {
  beforeEach(async () => {
    services = await createSharedDeviceServices();
    services.connectivity.setOnline(false);
    device = await startTestDevice(services);
    for (const user of [CHILD_USER, SIBLING_USER]) {
      await getSession(user).store.dispatch(enqueueEnrollmentCommand('completeTask', buildTask()));
    }
    await device.restartApp();
  });

  it("sends one completion with each child's login, also through another restart", async () => {
    await restoreConnection();
    await device.restartApp();

    const requestCounts = [TEST_USER, CHILD_USER, SIBLING_USER].map(
      user => listRequestIds(getSession(user).services).length,
    );
    expect(requestCounts).toEqual([0, 1, 1]);
  });

  it('repeats the requestId of the account behind after a restart during its request', async () => {
    const siblingServices = getSession(SIBLING_USER).services;
    siblingServices.commands.runCommand.mockReturnValueOnce(new Promise(() => {}));
    await restoreConnection();

    await device.restartApp();

    const [requestId] = listRequestIds(siblingServices);
    expect(listRequestIds(siblingServices)).toEqual([requestId, requestId]);
  });

  it('keeps TASK_FULL through a restart, for its own account only', async () => {
    rejectNextCommand(getSession(SIBLING_USER).services, 'TASK_FULL');
    await restoreConnection();

    await device.restartApp();

    expect([CHILD_USER, SIBLING_USER].map(listResults)).toMatchObject([
      [],
      [{ error: { code: 'TASK_FULL' } }],
    ]);
  });
});

describe.each([
  ['a switch', () => device.switchAccount(CHILD_USER.id)],
  ['an idle lock', () => device.lockIdleAccount()],
])("a parent's command that fails after %s", (_name, leaveAccount) => {
  let outcome;

  beforeEach(async () => {
    services = await createSharedDeviceServices({ lastUser: TEST_USER });
    device = await startTestDevice(services);
    await device.verifyPin(TEST_PIN);
    let rejectRequest;
    services.commands.runCommand.mockReturnValueOnce(
      new Promise((_resolve, reject) => (rejectRequest = reject)),
    );
    outcome = getSession(TEST_USER).store.dispatch(startCommand(buildContributionCommand(4)));
    await waitForStorage();

    await leaveAccount();
    rejectRequest(new DomainError('REWARD_FUNDED', 'remainingCost=0'));
    await waitForStorage();
  });

  it('gives its control no outcome to show to the next user', async () => {
    expect((await outcome).status).toBe('unconfirmed');
  });

  it("keeps the error for the parent's return", () => {
    expect(listResults(TEST_USER)).toMatchObject([{ error: { code: 'REWARD_FUNDED' } }]);
  });
});
