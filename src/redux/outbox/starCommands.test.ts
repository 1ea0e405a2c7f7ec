import { DAY_MS, MINUTE_MS } from '@tallystar/domain';
import {
  dropCommandReplies,
  listRequestIds,
  rejectNextCommand,
} from '../../../tests/support/commandStubs';
import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { buildContributionCommand } from '../../../tests/support/writeContents';
import { membershipLost } from '../session/sessionSlice';
import { discardEntry } from './discardEntry';
import { selectOutboxEntries } from './outboxSelectors';
import { retryEntry } from './retryEntry';
import { startCommand } from './startCommand';

let services;
let session;

const contributeStars = () => session.store.dispatch(startCommand(buildContributionCommand(4)));
const listEntries = () => selectOutboxEntries(session.store.getState());

async function restartApp() {
  session.close();
  session = await openTestSession(services);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  services = createTestServices();
  session = await openTestSession(services);
});

it('does not start offline, nor later on reconnect', async () => {
  services.connectivity.setOnline(false);

  expect(await contributeStars()).toMatchObject({ status: 'failed', error: { code: 'OFFLINE' } });
  services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listRequestIds(services)).toEqual([]);
});

it('does not send a command that could not be stored', async () => {
  services.storage.setItem.mockRejectedValueOnce(new Error('disk full'));

  expect(await contributeStars()).toMatchObject({ error: { code: 'DEVICE_FAILURE' } });
  expect(listRequestIds(services)).toEqual([]);
});

it('reports the error of a command that could not be stored', async () => {
  const error = new Error('disk full');
  services.storage.setItem.mockRejectedValueOnce(error);

  await contributeStars();

  expect(services.errorReporter.reportError).toHaveBeenCalledWith('storeCommand', error);
});

it('repeats the requestId after a restart during the request', async () => {
  services.commands.runCommand.mockReturnValueOnce(new Promise(() => {}));
  contributeStars();
  await jest.advanceTimersByTimeAsync(0);

  await restartApp();

  const [requestId] = listRequestIds(services);
  expect(listRequestIds(services)).toEqual([requestId, requestId]);
});

it('keeps no entry for an error that its control has shown', async () => {
  rejectNextCommand(services, 'REWARD_FUNDED');
  await contributeStars();

  await restartApp();

  expect(listEntries()).toEqual([]);
});

it('uses a new requestId for a second contribution of the same amount', async () => {
  await contributeStars();
  await contributeStars();

  expect(new Set(listRequestIds(services)).size).toBe(2);
});

it('succeeds although its record cannot be deleted', async () => {
  services.storage.removeItem = () => Promise.reject(new Error('disk full'));

  expect(await contributeStars()).toMatchObject({ status: 'succeeded' });
});

it('waits and continues after RATE_LIMITED', async () => {
  rejectNextCommand(services, 'RATE_LIMITED', { retryAfterMinutes: 1 });
  await contributeStars();

  await jest.advanceTimersByTimeAsync(1000);

  expect(listEntries()).toMatchObject([{ status: 'succeeded' }]);
});

describe('after a lost reply', () => {
  let outcome;

  beforeEach(async () => {
    dropCommandReplies(services);
    outcome = await contributeStars();
  });

  it('is unconfirmed', () => {
    expect(outcome.status).toBe('unconfirmed');
  });

  it('repeats the same request, deadline included, after a restart', async () => {
    await jest.advanceTimersByTimeAsync(500);

    await restartApp();

    const [firstCall, secondCall] = services.commands.runCommand.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  it('cannot be discarded', async () => {
    await session.store.dispatch(discardEntry(outcome.entryId));

    expect(listEntries()).toHaveLength(1);
  });

  it('outlives the membership', () => {
    session.store.dispatch(membershipLost('group-1'));

    expect(listEntries()).toHaveLength(1);
  });

  it("keeps the retry's error through a restart", async () => {
    rejectNextCommand(services, 'REWARD_FUNDED');
    await jest.advanceTimersByTimeAsync(1000);

    await restartApp();

    expect(listEntries()).toMatchObject([{ status: 'failed', error: { code: 'REWARD_FUNDED' } }]);
  });

  it("succeeds when the first attempt commits after the retry's error", async () => {
    rejectNextCommand(services, 'INSUFFICIENT_STARS');
    services.commands.resolveCommand.mockResolvedValue({ isExecuted: true, result: null });

    await jest.advanceTimersByTimeAsync(1000);

    expect(listEntries()).toMatchObject([{ status: 'succeeded' }]);
  });

  it.each([
    [true, { status: 'succeeded' }],
    [false, { status: 'failed', error: { code: 'COMMAND_EXPIRED' } }],
  ])('takes isExecuted=%s from the receipt at the deadline', async (isExecuted, expectedEntry) => {
    services.commands.resolveCommand.mockResolvedValue({ isExecuted });

    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(listEntries()).toMatchObject([expectedEntry]);
  });

  it.each([
    [29, 'COMMAND_EXPIRED'],
    [30, 'RECEIPT_EXPIRED'],
  ])('reads a missing receipt after %d days as %s', async (dayCount, expectedCode) => {
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);

    await restartApp();

    expect(listEntries()).toMatchObject([{ error: { code: expectedCode } }]);
  });

  it.each([DAY_MS, -DAY_MS])(
    'is not sent again once the clock has moved by %d ms',
    async shiftMs => {
      jest.setSystemTime(Date.now() + shiftMs);

      await restartApp();

      expect(listRequestIds(services)).toHaveLength(1);
    },
  );

  it('gets a new requestId when the user retries it after its deadline', async () => {
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    await session.store.dispatch(retryEntry(outcome.entryId));
    await jest.advanceTimersByTimeAsync(0);

    expect(new Set(listRequestIds(services)).size).toBe(2);
  });
});
