import { buildMessage } from '../../../tests/support/buildMessage';
import { buildNotification } from '../../../tests/support/buildNotification';
import { buildTask } from '../../../tests/support/buildTask';
import { buildChannelMessagesQuery } from '../../queries/chatQueries';
import { buildActiveMembersQuery } from '../../queries/groupQueries';
import { buildNotificationsQuery } from '../../queries/notificationQueries';
import {
  buildCurrentTasksQuery,
  buildDoneTasksQuery,
  buildEnrolledTasksQuery,
} from '../../queries/taskQueries';
import { getQueryKey } from '../queryCache/queryCacheSlice';
import { listUnreadMessages } from './recentMessages';
import { upgradeQueryResults } from './upgradeQueryResults';

const CHANNEL_QUERY = buildChannelMessagesQuery('group-1', 'group-1');
const RECENT_QUERY = { collection: 'messages', groupId: 'group-1', orderBy: 'sentAt', limit: 100 };
const TOMBSTONE_QUERY = { ...RECENT_QUERY, orderBy: 'removedAt', limit: 50 };

function buildResult(query, documents, receivedAt = 0) {
  return { id: getQueryKey(query), query, documents, receivedAt };
}

function buildMessages(sentTimes, senderId = 'user-2') {
  return sentTimes.map(sentAt => buildMessage({ id: `message-${sentAt}`, sentAt, senderId }));
}

function upgradeResults(...results) {
  return upgradeQueryResults(results, 'user-1');
}

describe("a channel's page", () => {
  const page = buildResult(CHANNEL_QUERY, buildMessages([2, 1]));

  it("gains the group's recent messages", () => {
    expect(upgradeResults(page, buildResult(RECENT_QUERY, buildMessages([3, 2])))).toEqual([
      buildResult(CHANNEL_QUERY, buildMessages([3, 2, 1])),
    ]);
  });

  it('is replaced by the recent messages when some between the two are unknown', () => {
    const documents = buildMessages(Array.from({ length: 100 }, (_, index) => 200 - index));

    expect(upgradeResults(page, buildResult(RECENT_QUERY, documents))).toMatchObject([
      { documents, isPartial: true },
    ]);
  });

  it('shows a message that was removed after it was cached as removed', () => {
    const tombstone = { ...page.documents[0], text: '', removedAt: 5 };

    expect(upgradeResults(page, buildResult(TOMBSTONE_QUERY, [tombstone], 5))).toMatchObject([
      { documents: [tombstone, page.documents[1]] },
    ]);
  });
});

it("lists the recent messages after the user's own as unread", () => {
  const messages = [...buildMessages([3]), ...buildMessages([2], 'user-1'), ...buildMessages([1])];

  expect(listUnreadMessages([buildResult(RECENT_QUERY, messages)], 'user-1')).toEqual(
    buildMessages([3]),
  );
});

it("lists the user's own tasks as the partial current tasks of a group that was never opened", () => {
  const task = buildTask({ enrolledUserIds: ['user-1'] });

  const [, result] = upgradeResults(
    buildResult(buildEnrolledTasksQuery('group-1', 'user-1'), [task]),
  );

  expect(result).toMatchObject({
    query: buildCurrentTasksQuery('group-1', 'user-1'),
    documents: [{ id: task.id }],
    isPartial: true,
  });
});

it('estimates no payment for a task whose enrollment is not cached', () => {
  const task = buildTask({ approvedUserIds: ['user-1'] });

  expect(
    upgradeResults(buildResult(buildDoneTasksQuery('group-1', 'user-1'), [task])),
  ).toMatchObject([{ documents: [{ approvedUserIds: ['user-1'], approvals: [] }] }]);
});

it("gives a notification its current type and the user's id prefix", () => {
  const notification = buildNotification({ id: 'digest', userId: 'user-1', type: 'joinRefused' });

  expect(
    upgradeResults(buildResult(buildNotificationsQuery('user-1'), [notification])),
  ).toMatchObject([{ documents: [{ id: 'user-1_digest', type: 'joinDenied' }] }]);
});

it('marks a result that format 1 has truncated as partial', () => {
  const documents = [{ id: 'membership-1', displayName: 'x'.repeat(495_000) }];

  const [result] = upgradeResults(buildResult(buildActiveMembersQuery('group-1'), documents));

  expect(result.isPartial).toBe(true);
});
