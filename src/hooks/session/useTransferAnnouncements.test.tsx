import { act, screen } from '@testing-library/react-native';
import { setAppState } from '../../../tests/support/appState';
import { rejectNextCommand } from '../../../tests/support/commandStubs';
import { renderScreen } from '../../../tests/support/renderScreen';
import { startStarTransfer } from '../../redux/starTransfers/starTransferThunks';
import { useTransferAnnouncements } from './useTransferAnnouncements';

const SUCCESS_TEXT = 'Your redemption of “Movie night” went through';

function Announcer() {
  useTransferAnnouncements();
  return null;
}

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Sends a redemption that times out and succeeds on its first retry. */
async function renderRetriedTransfer() {
  const { store, services } = await renderScreen(Announcer);
  rejectNextCommand(services, 'TIMEOUT');
  await act(() =>
    store.dispatch(
      startStarTransfer({
        name: 'redeemReward',
        input: { groupId: 'group-1', rewardId: 'reward-1', expectedCost: 10 },
        subjectId: 'reward-1',
        title: 'Movie night',
      }),
    ),
  );
  await advanceTime(1000);
  return services;
}

beforeEach(async () => {
  await setAppState('active');
});

it('announces the outcome that a retry learns', async () => {
  await renderRetriedTransfer();

  expect(screen.getByText(SUCCESS_TEXT)).toBeOnTheScreen();
});

it('holds an outcome until the app returns from the background', async () => {
  await setAppState('background');
  await renderRetriedTransfer();
  await advanceTime(60_000);

  await setAppState('active');

  expect(screen.getByText(SUCCESS_TEXT)).toBeOnTheScreen();
});

it('deletes the stored transfer once it is announced', async () => {
  const { storage } = await renderRetriedTransfer();

  await advanceTime(6000);

  expect([...storage.items.keys()].filter(key => key.includes('starTransfers'))).toEqual([]);
});
