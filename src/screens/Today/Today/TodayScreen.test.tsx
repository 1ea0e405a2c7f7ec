import { MINUTE_MS } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import {
  buildDueTask,
  buildRotationSeries,
  getJanuaryTime,
} from '../../../../tests/support/buildAgendaSource';
import {
  buildEnrollment,
  buildSubmittedEnrollment,
} from '../../../../tests/support/buildEnrollment';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildRedemption } from '../../../../tests/support/buildRedemption';
import { buildReward } from '../../../../tests/support/buildReward';
import { buildStatistics } from '../../../../tests/support/buildStatistics';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { getButton, pressControl, pressText } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import {
  receiveMemberships,
  receiveResult,
  renderToday,
  restartOffline,
} from '../../../../tests/support/renderToday';
import {
  buildMyEnrollmentsQuery,
  buildPendingSubmissionsQuery,
} from '../../../queries/enrollmentQueries';
import { buildPendingRedemptionsQuery } from '../../../queries/rewardQueries';
import { buildRecentStatisticsQuery } from '../../../queries/statisticsQueries';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';
import { buildFinishedDayTasksQuery } from '../../../queries/todayQueries';
import { LAYOUT_LOCK_DURATION_MS, TodayScreen } from './TodayScreen';

const SUBMISSIONS_QUERY = buildPendingSubmissionsQuery('group-1');

function listCircleLabels() {
  return screen.queryAllByRole('checkbox').map(circle => circle.props.accessibilityLabel);
}

function receiveGroup({ database }, groupFields) {
  return act(async () => database.setDocument('groups', buildGroup(groupFields)));
}

describe('the state of the day', () => {
  it('is a skeleton while the tasks load', async () => {
    await renderScreen(TodayScreen, { services: createGroupServices() });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing due')).toBeNull();
  });

  it('links to Groups without a group', async () => {
    const { services, navigationActions } = await renderToday();
    await receiveMemberships(services, []);

    await pressControl('Start or join a group');

    expect(navigationActions).toMatchObject([{ payload: { params: { screen: 'Groups' } } }]);
  });

  it.each([
    ['member', 'mine', "See what's coming up"],
    ['admin', 'everyone', "See everyone's day"],
  ])(
    'links the role %s to the scope "%s" of Coming up on an empty day',
    async (role, scope, label) => {
      const { navigationActions } = await renderToday({ role });

      await pressControl(label);

      expect(navigationActions).toMatchObject([
        { payload: { name: 'ComingUp', params: { scope } } },
      ]);
    },
  );

  it('is finished when the only task was approved and closed', async () => {
    const { services } = await renderToday();

    await receiveResult(services, buildFinishedDayTasksQuery('group-1', 'user-1', '2027-01-08'), [
      buildDueTask('Bed', { status: 'closed', enrolledUserIds: [], approvedUserIds: ['user-1'] }),
    ]);

    expect(screen.getByText('All done!')).toBeOnTheScreen();
  });

  it('names the last day of an absence', async () => {
    const { services } = await renderToday();

    await receiveGroup(services, {
      absences: [{ userId: 'user-1', firstDay: '2027-01-08', lastDay: '2027-01-12' }],
    });

    expect(screen.getByText('Away until Jan 12')).toBeOnTheScreen();
  });
});

describe('a tap on a circle', () => {
  it('advances the progress without a connection', async () => {
    await restartOffline(await renderToday({ tasks: [buildDueTask('Bed'), buildDueTask('Cat')] }));

    await pressControl('Finish Bed', 'checkbox');

    expect(screen.getByLabelText('1 of 2 done')).toBeOnTheScreen();
  });

  it('keeps the row at its index', async () => {
    await renderToday({ tasks: [buildDueTask('Bed'), buildDueTask('Cat')] });

    await pressControl('Finish Bed', 'checkbox');

    expect(listCircleLabels()).toEqual(['Finish Bed', 'Finish Cat']);
  });

  it('keeps a rejected row at its index after the server has cleared the rejection', async () => {
    const { services } = await renderToday({
      tasks: [buildDueTask('Bed'), buildDueTask('Cat', { deadline: getJanuaryTime(10) })],
      enrollments: [buildEnrollment({ taskId: 'Cat', rejectReason: 'No water' })],
    });

    await pressControl('Finish Cat', 'checkbox');
    await receiveResult(services, buildMyEnrollmentsQuery('group-1', 'user-1'), []);

    expect(listCircleLabels()).toEqual(['Finish Cat', 'Finish Bed']);
  });
});

describe('after midnight', () => {
  it("replaces the finished rows with the new day's while open", async () => {
    await renderToday({
      tasks: [buildDueTask('Bed'), buildDueTask('Cat', { deadline: getJanuaryTime(9) })],
    });
    await pressControl('Finish Bed', 'checkbox');

    jest.setSystemTime(getJanuaryTime(9, 0) - MINUTE_MS);
    await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));

    expect(listCircleLabels()).toEqual(['Finish Cat']);
  });

  it('lists offline a turn whose task has not reached the device', async () => {
    const session = await renderToday({ seriesList: [buildRotationSeries({ 9: 'user-1' })] });

    jest.setSystemTime(getJanuaryTime(9, 7));
    await restartOffline(session);

    expect(getButton(/^Bins, .*not on this device yet$/)).toBeOnTheScreen();
  });
});

describe('with two groups', () => {
  async function renderTwoGroups(groupFields = {}) {
    const { services } = await renderToday();
    await receiveGroup(services, { id: 'group-2', name: 'Club', ...groupFields });
    await receiveMemberships(services, [
      buildMembership({ starBalance: 45 }),
      buildMembership({ groupId: 'group-2', starBalance: 10 }),
    ]);
    return services;
  }

  function receiveClubTask(services, taskFields = {}) {
    return receiveResult(services, buildCurrentTasksQuery('group-2', 'user-1'), [
      buildDueTask('Weeds', { groupId: 'group-2', ...taskFields }),
    ]);
  }

  it('names the group of a row', async () => {
    await receiveClubTask(await renderTwoGroups());

    expect(getButton(/^Weeds, 20 stars, Club/)).toBeOnTheScreen();
  });

  it('shows each balance separately', async () => {
    await renderTwoGroups();

    expect(getButton('Your stars in Home, 45 stars')).toBeOnTheScreen();
    expect(getButton('Your stars in Club, 10 stars')).toBeOnTheScreen();
  });

  it("uses each group's own day", async () => {
    const services = await renderTwoGroups({ timeZone: 'Pacific/Auckland' });

    await receiveClubTask(services, { dueDay: '2027-01-09' });

    expect(listCircleLabels()).toEqual(['Finish Weeds']);
  });

  it('reports no empty day while one group has not loaded', async () => {
    await renderTwoGroups();

    expect(screen.queryByText('Nothing due')).toBeNull();
  });
});

describe('for an admin', () => {
  it('links to the submissions that they may approve', async () => {
    const { services, navigationActions } = await renderToday({ role: 'admin' });
    await receiveResult(services, SUBMISSIONS_QUERY, [
      buildSubmittedEnrollment({ userId: 'user-1' }),
      buildSubmittedEnrollment({ userId: 'user-2' }),
    ]);

    await pressText('1 to approve');

    expect(navigationActions).toMatchObject([{ payload: { name: 'Approvals' } }]);
  });

  it('links to the pending redemptions', async () => {
    const { services, navigationActions } = await renderToday({ role: 'admin' });
    await receiveResult(services, buildPendingRedemptionsQuery('group-1'), [
      buildRedemption({ groupId: 'group-1' }),
    ]);

    await pressText('1 reward to hand out');

    expect(navigationActions).toMatchObject([{ payload: { name: 'Fulfillment' } }]);
  });

  it('adds the link to their own submission only after the layout lock', async () => {
    const { services } = await renderToday({ role: 'creator', tasks: [buildDueTask('Bed')] });
    await pressControl('Finish Bed', 'checkbox');

    await receiveResult(services, SUBMISSIONS_QUERY, [buildSubmittedEnrollment()]);
    expect(screen.queryByText('1 to approve')).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(LAYOUT_LOCK_DURATION_MS));
    expect(screen.getByText('1 to approve')).toBeOnTheScreen();
  });
});

it("omits the other enrollees' results from a row", async () => {
  const task = buildDueTask('Dishes', { stars: 3, enrolledUserIds: ['user-1', 'user-2'] });

  await renderToday({ tasks: [task] });

  expect(getButton(/^Dishes, 3 stars, by [^·]+$/)).toBeOnTheScreen();
});

it('opens the account switcher from the avatar', async () => {
  const { accountActions } = await renderToday();

  await pressControl(/^Switch account, Maya/);

  expect(accountActions.openSwitcher).toHaveBeenCalledTimes(1);
});

it('shows the streak', async () => {
  const { services } = await renderToday();

  await receiveResult(services, buildRecentStatisticsQuery('group-1', 'user-1', '2027-01'), [
    buildStatistics({ '2027-01-07': { dueCount: 1, doneCount: 1 } }),
  ]);

  expect(getButton('Your stars, 0 stars, streak of 1 day')).toBeOnTheScreen();
});

it('shows the pinned goal', async () => {
  const { services } = await renderToday();
  services.database.setDocument(
    'rewards',
    buildReward({ id: 'goal', title: 'Skateboard', cost: 120 }),
  );

  await receiveMemberships(services, [
    buildMembership({ pinnedRewardId: 'goal', starBalance: 45 }),
  ]);

  expect(getButton('Goal: Skateboard, 75 to go')).toBeOnTheScreen();
});
