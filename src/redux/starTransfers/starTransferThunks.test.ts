import { DomainError } from '@tallystar/domain';
import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { selectStarTransfers } from './starTransfersSlice';
import { startStarTransfer } from './starTransferThunks';

const REDEEM_REQUEST = {
  name: 'redeemReward',
  input: { groupId: 'group-1', rewardId: 'reward-1', expectedCost: 10 },
  subjectId: 'reward-1',
  title: 'Movie night',
};
const TIMEOUT_ERROR = new DomainError('TIMEOUT', 'no reply');

let services;
let session;

const redeemReward = () => session.store.dispatch(startStarTransfer(REDEEM_REQUEST));
const listRequestIds = () =>
  services.commands.runCommand.mock.calls.map(([, , requestId]) => requestId);

async function restartApp() {
  session.close();
  session = await openTestSession(services);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  services = createTestServices();
  session = await openTestSession(services);
});

it('does not start a transfer while offline, nor later on reconnect', async () => {
  services.connectivity.setOnline(false);

  expect(await redeemReward()).toMatchObject({ status: 'failed', error: { code: 'OFFLINE' } });
  services.connectivity.setOnline(true);

  expect(listRequestIds()).toEqual([]);
});

it('does not send a transfer whose requestId could not be stored', async () => {
  services.storage.setItem.mockRejectedValueOnce(new Error('disk full'));

  expect(await redeemReward()).toMatchObject({ status: 'failed' });
  expect(listRequestIds()).toEqual([]);
});

it('retries with the same requestId after a timeout', async () => {
  services.commands.runCommand.mockRejectedValueOnce(TIMEOUT_ERROR);

  expect(await redeemReward()).toEqual({ status: 'unconfirmed' });
  await jest.advanceTimersByTimeAsync(1000);

  const [requestId] = listRequestIds();
  expect(listRequestIds()).toEqual([requestId, requestId]);
});

it('retries with the same requestId after a restart during the request', async () => {
  services.commands.runCommand.mockReturnValueOnce(new Promise(() => {}));
  redeemReward();
  await jest.advanceTimersByTimeAsync(0);

  await restartApp();

  const [requestId] = listRequestIds();
  expect(listRequestIds()).toEqual([requestId, requestId]);
});

it('ignores a new transfer for a subject whose last one is unconfirmed', async () => {
  services.commands.runCommand.mockRejectedValueOnce(TIMEOUT_ERROR);
  await redeemReward();

  expect(await redeemReward()).toEqual({ status: 'ignored' });
});

it('stores the error code of the retry', async () => {
  services.commands.runCommand
    .mockRejectedValueOnce(TIMEOUT_ERROR)
    .mockRejectedValueOnce(new DomainError('OUT_OF_STOCK', 'stock=0'));

  await redeemReward();
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectStarTransfers(session.store.getState())).toMatchObject([
    { status: 'resolved', error: { code: 'OUT_OF_STOCK' } },
  ]);
});

it('does not repeat a rejected transfer after a restart', async () => {
  services.commands.runCommand.mockRejectedValueOnce(new DomainError('OUT_OF_STOCK', 'stock=0'));
  await redeemReward();

  await restartApp();

  expect(listRequestIds()).toHaveLength(1);
});

it('uses a new requestId for a second purchase of the same reward', async () => {
  await redeemReward();
  await redeemReward();

  expect(new Set(listRequestIds()).size).toBe(2);
});

it('keeps an outcome that the user has not been told through a restart', async () => {
  services.commands.runCommand
    .mockRejectedValueOnce(TIMEOUT_ERROR)
    .mockRejectedValueOnce(new DomainError('OUT_OF_STOCK', 'stock=0'));
  await redeemReward();
  await jest.advanceTimersByTimeAsync(1000);

  await restartApp();

  expect(selectStarTransfers(session.store.getState())).toMatchObject([
    { status: 'resolved', error: { code: 'OUT_OF_STOCK' } },
  ]);
});

it('reports a success although its record cannot be deleted', async () => {
  services.storage.removeItem = () => Promise.reject(new Error('disk full'));

  expect(await redeemReward()).toEqual({ status: 'succeeded' });
});
