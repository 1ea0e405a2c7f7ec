import {
  createRefreshFixture,
  openAndCloseApp,
  runHeadlessRefresh,
} from '../../../tests/support/backgroundRefresh';
import { buildMembership } from '../../../tests/support/buildMembership';
import { buildMessage } from '../../../tests/support/buildMessage';
import { buildNotification } from '../../../tests/support/buildNotification';
import { NOW, setProfile, TASK } from '../../../tests/support/reminderFixtures';
import { buildReadMarksQuery } from '../../queries/chatQueries';
import { buildActiveMembersQuery } from '../../queries/groupQueries';
import { buildUnreadNotificationsQuery } from '../../queries/notificationQueries';
import { subscribeToQuery } from '../queryCache/querySubscriptions';

const APPROVAL = buildNotification();
const MESSAGE = buildMessage({ sentAt: NOW });

let services, server;

beforeEach(() => {
  ({ services, server } = createRefreshFixture());
});

function listDisplayedNotifications() {
  return services.notificationScheduler.display.mock.calls.map(([notification]) => notification);
}

it('shows one activity with its sentence and destination', async () => {
  server.documents.notifications = [APPROVAL];

  await runHeadlessRefresh(services);

  expect(listDisplayedNotifications()).toMatchObject([
    {
      title: 'Leo approved “Dishes”',
      route: { name: 'TaskDetail', params: { taskId: 'subject-1' } },
    },
  ]);
});

it('combines several activities in one notification that opens Activity', async () => {
  server.documents.notifications = [buildNotification({ id: 'other', createdAt: 2000 }), APPROVAL];

  await runHeadlessRefresh(services);

  expect(listDisplayedNotifications()).toMatchObject([
    { title: '2 updates', route: { params: { screen: 'Activity' } } },
  ]);
});

it('shows one notification for each chat', async () => {
  server.documents.messages = [
    buildMessage({ text: 'Done', channelType: 'task', channelId: TASK.id, sentAt: NOW + 2 }),
    buildMessage({ text: 'Anyone?', sentAt: NOW + 1 }),
    MESSAGE,
  ];

  await runHeadlessRefresh(services);

  expect(listDisplayedNotifications()).toMatchObject([
    { title: 'Clean the kitchen', body: 'Leo: Done', route: { name: 'TaskChat' } },
    {
      body: 'Leo: Hello\nLeo: Anyone?',
      route: { name: 'GroupHome', params: { screen: 'Chat' } },
    },
  ]);
});

it('omits activity that arrived while the app was open', async () => {
  server.documents.notifications = [APPROVAL];
  await openAndCloseApp(services, store =>
    store.dispatch(subscribeToQuery(buildUnreadNotificationsQuery('user-1'))),
  );

  await runHeadlessRefresh(services);

  expect(listDisplayedNotifications()).toEqual([]);
});

it('omits a message that was read on another device', async () => {
  server.documents.messages = [MESSAGE];
  services.database.setQueryResult(buildReadMarksQuery('group-1', 'user-1'), [
    { id: 'user-1_group-1', groupReadTime: NOW, channelReadTimes: {} },
  ]);

  await runHeadlessRefresh(services);

  expect(listDisplayedNotifications()).toEqual([]);
});

describe('with one activity and one message', () => {
  beforeEach(() => {
    server.documents = { notifications: [APPROVAL], messages: [MESSAGE] };
  });

  it('shows each once in two runs', async () => {
    await runHeadlessRefresh(services);
    await runHeadlessRefresh(services);

    expect(listDisplayedNotifications()).toHaveLength(2);
  });

  it.each([
    ['muted categories', { mutedCategories: ['approvals', 'chat'] }],
    ['a blocked member', { blockedUserIds: ['user-2'] }],
    ['quiet hours', { quietHours: { startMinute: 21 * 60, endMinute: 10 * 60 } }],
  ])('shows nothing for %s', async (_, settings) => {
    setProfile(services, settings);

    await runHeadlessRefresh(services);

    expect(listDisplayedNotifications()).toEqual([]);
  });

  it('shows both in the first run after quiet hours', async () => {
    setProfile(services, { quietHours: { startMinute: 21 * 60, endMinute: 10 * 60 } });
    await runHeadlessRefresh(services);
    jest.setSystemTime(Date.parse('2027-02-01T10:00'));

    await runHeadlessRefresh(services);

    expect(listDisplayedNotifications()).toHaveLength(2);
  });

  it('numbers a member whose name another member has', async () => {
    services.database.setQueryResult(buildActiveMembersQuery('group-1'), [
      buildMembership({ userId: 'user-1', displayName: 'Leo', colorIndex: 0 }),
      buildMembership({ userId: 'user-2', displayName: 'Leo', colorIndex: 1 }),
    ]);

    await runHeadlessRefresh(services);

    expect(listDisplayedNotifications()).toMatchObject([
      { title: 'Leo (2) approved “Dishes”' },
      { body: 'Leo (2): Hello' },
    ]);
  });

  it('hides the content of a locked account', async () => {
    await runHeadlessRefresh(services, { accountCount: 2, isLocked: true });

    const expectedContent = {
      accountName: 'Maya',
      title: 'Tallystar',
      body: 'Open the app to see this.',
    };
    expect(listDisplayedNotifications()).toMatchObject([expectedContent, expectedContent]);
  });
});
