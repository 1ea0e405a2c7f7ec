import { screen } from '@testing-library/react-native';
import { setAppState } from '../../../../tests/support/appState';
import { buildDueTask } from '../../../../tests/support/buildAgendaSource';
import { buildLedgerEntry } from '../../../../tests/support/buildLedgerEntry';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import {
  createAgendaServices,
  receiveMemberships,
  receiveResult,
  renderToday,
  restartOffline,
} from '../../../../tests/support/renderToday';
import { buildLedgerRangeQuery } from '../../../queries/todayQueries';
import { ComingUpScreen } from '../ComingUp/ComingUpScreen';

const queryCard = () => screen.queryByLabelText(/^You earned/);

function receiveTotals(services, earnedStars, ledgerEntryCount) {
  return receiveMemberships(services, [buildMembership({ earnedStars, ledgerEntryCount })]);
}

beforeEach(() => setAppState('active'));

it('ignores the stars from before the first sign-in on the device', async () => {
  await renderToday({ starBalance: 45 });

  expect(queryCard()).toBeNull();
});

it('shows the stars that were earned while the app was in the background', async () => {
  const { services } = await renderToday({ starBalance: 45 });
  await setAppState('background');
  await receiveTotals(services, 58, 4);

  await setAppState('active');

  expect(screen.getByText('+13')).toBeOnTheScreen();
});

it('shows the stars that were earned before the first visit to Today', async () => {
  const session = await renderScreen(ComingUpScreen, { services: createAgendaServices() });
  await receiveTotals(session.services, 20, 1);

  await restartOffline(session);

  expect(screen.getByText('+20')).toBeOnTheScreen();
});

it('does not show the same stars after a restart', async () => {
  const session = await renderToday();
  await receiveTotals(session.services, 13, 1);
  expect(queryCard()).toBeOnTheScreen();

  await restartOffline(session);

  expect(queryCard()).toBeNull();
});

it('names the tasks and the bonus', async () => {
  const { services } = await renderToday();
  await receiveTotals(services, 25, 2);

  await receiveResult(services, buildLedgerRangeQuery('group-1', 'user-1', 1, 2), [
    buildLedgerEntry({
      id: 'entry-2',
      reason: 'adjustment',
      delta: 5,
      actorId: 'user-2',
      note: 'You helped Grandma',
    }),
    buildLedgerEntry(),
  ]);

  expect(screen.getByText('1 task, and a bonus from Leo: “You helped Grandma”')).toBeOnTheScreen();
});

it.each([
  [-1000, 'since you were last here'],
  [1000, 'while you were here'],
])('captions stars earned %i ms after the start of the visit "%s"', async (offsetMs, caption) => {
  const { services } = await renderToday();
  await receiveTotals(services, 20, 1);

  await receiveResult(services, buildLedgerRangeQuery('group-1', 'user-1', 1, 1), [
    buildLedgerEntry({ at: Date.now() + offsetMs }),
  ]);

  expect(screen.getByText(caption)).toBeOnTheScreen();
});

it('ignores an approval that was reversed', async () => {
  const { services } = await renderToday();
  await receiveTotals(services, 20, 1);

  await receiveTotals(services, 0, 2);

  expect(queryCard()).toBeNull();
});

it('does not move the rows for the stars of a task that was just ticked', async () => {
  const { services } = await renderToday({ tasks: [buildDueTask('Bed')] });
  await pressControl('Finish Bed', 'checkbox');

  await receiveTotals(services, 20, 1);

  expect(queryCard()).toBeNull();
});
