// The fixture is what release 1.0 leaves on a device. Never edit it: when a stored shape or a query
// changes, migrate the stored values so that these tests still pass.
import storageV1 from '../../tests/fixtures/storageV1.json';
import { createTestServices } from '../../tests/support/testServices';
import { buildChannelMessagesQuery } from '../queries/chatQueries';
import { buildMyEnrollmentsQuery } from '../queries/enrollmentQueries';
import { buildActiveMembersQuery, buildMyMembershipsQuery } from '../queries/groupQueries';
import { buildNotificationsQuery } from '../queries/notificationQueries';
import { buildMyRemindersQuery } from '../queries/reminderQueries';
import { buildCurrentRewardsQuery } from '../queries/rewardQueries';
import { buildCurrentTasksQuery } from '../queries/taskQueries';
import { selectAppearance } from './appearance/appearanceSlice';
import { selectDraftText } from './chat/channelsSlice';
import { startSessionManager } from './device/sessionManager';
import {
  selectEntriesOfType,
  selectQueuedReadMarks,
  selectUndismissedResults,
} from './outbox/outboxSelectors';
import { selectCachedDocument, selectQueryDocuments } from './queryCache/queryCacheSelectors';
import { getQueryKey } from './queryCache/queryCacheSlice';
import { selectCalendarLink } from './reminders/calendarLinksSlice';
import { selectNotificationPermission } from './reminders/reminderDeviceSlice';
import { selectCorruptItemCount, selectSessionUser } from './session/sessionSlice';

let services;
let manager;
let state;

beforeEach(async () => {
  services = createTestServices();
  Object.entries(storageV1).forEach(([key, value]) => services.storage.items.set(key, value));
  services.connectivity.setOnline(false);
  services.notificationScheduler.access.isGranted = false;
  services.calendar.events.set('event-1', {});
  const { activeSession } = await new Promise((resolve, reject) => {
    manager = startSessionManager(services, resolve, reject);
  });
  state = activeSession.store.getState();
});

afterEach(() => manager.stop());

it("opens the last user's session", () => {
  expect(selectSessionUser(state)).toEqual({ id: 'user-1', email: 'maya@example.com' });
});

it('finds no corrupt item', () => {
  expect(selectCorruptItemCount(state)).toBe(0);
});

it.each([
  ['memberships', buildMyMembershipsQuery('user-1'), [{ groupId: 'group-1' }]],
  [
    'members',
    buildActiveMembersQuery('group-1'),
    [{ displayName: 'Maya' }, { displayName: 'Leo' }],
  ],
  ['tasks', buildCurrentTasksQuery('group-1', 'user-1'), [{ title: 'Clean the kitchen' }]],
  ['enrollments', buildMyEnrollmentsQuery('group-1', 'user-1'), [{ taskId: 'task-1' }]],
  ['rewards', buildCurrentRewardsQuery('group-1'), [{ title: 'Movie night' }]],
  ['messages', buildChannelMessagesQuery('group-1', 'group-1'), [{ text: 'Hello' }]],
  ['notifications', buildNotificationsQuery('user-1'), [{ actorId: 'user-2' }]],
  ['reminders', buildMyRemindersQuery('user-1'), [{ offsetMinutes: 60 }]],
])('restores the cached %s', (_, query, expectedDocuments) => {
  expect(selectQueryDocuments(state, getQueryKey(query))).toMatchObject(expectedDocuments);
});

it.each([
  ['users', 'user-1', { displayName: 'Maya' }],
  ['groups', 'group-1', { name: 'Home' }],
])('restores the cached document %s/%s', (collection, documentId, expectedFields) => {
  expect(selectCachedDocument(state, collection, documentId)).toMatchObject(expectedFields);
});

it('restores the queued writes in order', () => {
  expect(selectEntriesOfType(state, 'message', 'tick', 'proofPhoto')).toMatchObject([
    { status: 'failed', error: { code: 'FORBIDDEN' }, content: { message: { text: 'refused' } } },
    { status: 'waiting', content: { message: { text: 'unsent' } } },
    { status: 'waiting', content: { type: 'tick' } },
    { status: 'waiting', content: { type: 'proofPhoto' } },
  ]);
});

it('restores the unannounced outcome of a star transfer', () => {
  expect(selectUndismissedResults(state)).toMatchObject([
    {
      content: { title: 'Theme park' },
      error: { code: 'INSUFFICIENT_STARS', details: { missingStars: 5 } },
    },
  ]);
});

it('restores a draft', () => {
  expect(selectDraftText(state, 'group-1')).toBe('See you at');
});

it('restores a read mark', () => {
  expect(selectQueuedReadMarks(state)).toMatchObject([{ channelId: 'group-1', sentAt: 1000 }]);
});

it('restores the appearance', () => {
  expect(selectAppearance(state)).toMatchObject({ mode: 'dark', accent: 'purple' });
});

it('restores the notification permission', () => {
  expect(selectNotificationPermission(state)).toBe('denied');
});

it('restores a calendar link', () => {
  const target = { groupId: 'group-1', targetType: 'taskDeadline', targetId: 'task-1' };

  expect(selectCalendarLink(state, target).events).toMatchObject([
    { id: 'event-1', startAt: Date.parse('2027-01-09T17:00Z') },
  ]);
});

describe('once online', () => {
  beforeEach(async () => {
    services.connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
  });

  it('sends the waiting message under its stored id', () => {
    expect(services.database.createMessage.mock.calls).toMatchObject([
      [{ id: 'id-unsent', channelId: 'task-1', text: 'unsent' }],
    ]);
  });

  it('moves the read mark to the account', () => {
    expect(services.database.saveReadMark.mock.calls).toEqual([
      [{ userId: 'user-1', groupId: 'group-1', channelId: 'group-1', sentAt: 1000 }],
    ]);
  });

  it('uploads the queued photo', () => {
    expect(services.mediaStore.upload).toHaveBeenCalledWith(
      'file:///photos/photo.jpg',
      'proof-key',
      expect.any(AbortSignal),
    );
  });

  it('saves the queued progress in order', () => {
    expect(services.database.updateProgress.mock.calls).toMatchObject([
      [{ subtaskId: 'subtask-1' }, { done: true }],
      [{ subtaskId: 'subtask-1' }, { photoKey: 'proof-key' }],
    ]);
  });

  it('retries the unconfirmed star transfer under its stored requestId', () => {
    expect(services.commands.runCommand.mock.calls).toEqual([
      [
        'approveEnrollment',
        { groupId: 'group-1', taskId: 'task-2', userId: 'user-2', submissionNumber: 1 },
        '7f12b177-8789-4985-8293-71b2e5ff6870',
        Date.now() + 120_000,
      ],
    ]);
  });
});
