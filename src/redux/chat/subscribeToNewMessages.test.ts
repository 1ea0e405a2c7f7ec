import { buildMembership } from '../../../tests/support/buildMembership';
import { buildMessage, buildMessages, buildTombstone } from '../../../tests/support/buildMessage';
import { createGroupServices } from '../../../tests/support/createGroupServices';
import { setNewMessages } from '../../../tests/support/setNewMessages';
import { openTestSession } from '../../../tests/support/testSession';
import {
  buildNewMessagesQuery,
  buildReadMarksQuery,
  buildRemovedMessagesQuery,
} from '../../queries/chatQueries';
import { buildMyMembershipsQuery } from '../../queries/groupQueries';
import { selectQueryResults } from '../queryCache/queryCacheSelectors';
import { subscribeToQuery } from '../queryCache/querySubscriptions';
import { membershipLost } from '../session/sessionSlice';
import { selectReadTimes, selectUnreadMessages } from './chatSelectors';
import { markChannelRead } from './markChannelRead';
import { subscribeToNewMessages } from './subscribeToNewMessages';

const READ_MARKS_QUERY = buildReadMarksQuery('group-1', 'user-1');
const GROUP_MESSAGE = buildMessage({ text: 'Group', sentAt: 900 });
const TASK_MESSAGE = buildMessage({ text: 'Task', channelId: 'task-1', sentAt: 500 });

let services, session;

async function launchApp() {
  await session?.flushSlices();
  session?.close();
  services.database.listenToQuery.mockClear();
  session = await openTestSession(services);
  session.store.dispatch(subscribeToQuery(buildMyMembershipsQuery('user-1')));
  session.store.dispatch(subscribeToQuery(READ_MARKS_QUERY));
  session.store.dispatch(subscribeToNewMessages('group-1'));
}

function listMessageQueries() {
  return services.database.listenToQuery.mock.calls
    .map(([query]) => query)
    .filter(({ collection }) => collection === 'messages');
}

function listUnreadMessages() {
  return selectUnreadMessages(session.store.getState(), 'group-1');
}

beforeEach(() => {
  session = undefined;
  services = createGroupServices();
  setNewMessages(services, [GROUP_MESSAGE, TASK_MESSAGE]);
});

describe('a new device', () => {
  it("starts at the account's groupReadTime", async () => {
    services.database.setQueryResult(READ_MARKS_QUERY, [
      { id: 'user-1_group-1', groupReadTime: 900, channelReadTimes: {} },
    ]);

    await launchApp();

    expect(listMessageQueries()).toEqual([buildNewMessagesQuery('group-1', 900)]);
  });

  it('reads nothing from before the user joined', async () => {
    services.database.setQueryResult(buildMyMembershipsQuery('user-1'), [
      buildMembership({ joinedAt: 700 }),
    ]);

    await launchApp();

    expect(listMessageQueries()).toEqual([buildNewMessagesQuery('group-1', 700)]);
  });

  it('finds a task message behind 100 newer messages', async () => {
    setNewMessages(services, buildMessages(100));
    services.database.fetchNextPage.mockResolvedValueOnce([TASK_MESSAGE]);

    await launchApp();
    await jest.advanceTimersByTimeAsync(0);

    expect(listUnreadMessages().at(-1)).toEqual(TASK_MESSAGE);
  });
});

describe('the first launch', () => {
  beforeEach(launchApp);

  it('shares its listener with a later subscriber', () => {
    session.store.dispatch(subscribeToNewMessages('group-1'));

    expect(listMessageQueries()).toHaveLength(1);
  });

  it("keeps another channel's older message unread", async () => {
    await session.store.dispatch(markChannelRead(GROUP_MESSAGE));

    expect(listUnreadMessages()).toEqual([TASK_MESSAGE]);
  });

  it('advances groupReadTime to the newest message when every channel is read', async () => {
    await session.store.dispatch(markChannelRead(GROUP_MESSAGE));
    await session.store.dispatch(markChannelRead(TASK_MESSAGE));

    expect(selectReadTimes(session.store.getState(), 'group-1').groupReadTime).toBe(900);
  });

  it('drops the messages of a lost group', () => {
    session.store.dispatch(membershipLost('group-1'));

    expect(listUnreadMessages()).toEqual([]);
  });
});

describe('the second launch', () => {
  beforeEach(async () => {
    await launchApp();
    await launchApp();
  });

  it('listens only to changes after the newest received message', () => {
    expect(listMessageQueries()).toEqual([
      buildNewMessagesQuery('group-1', 900),
      buildRemovedMessagesQuery('group-1', 900),
    ]);
  });

  it('keeps the unread messages', () => {
    expect(listUnreadMessages()).toEqual([GROUP_MESSAGE, TASK_MESSAGE]);
  });

  it('erases the text of a message that was removed meanwhile', () => {
    services.database.setQueryResult(buildRemovedMessagesQuery('group-1', 900), [
      buildTombstone(GROUP_MESSAGE),
    ]);

    expect(listUnreadMessages().map(({ text }) => text)).toEqual(['', 'Task']);
  });
});

it("removes an earlier launch's result from the query cache", async () => {
  await launchApp();
  await jest.advanceTimersByTimeAsync(1000);
  services.database.setQueryResult(buildNewMessagesQuery('group-1', 900), []);

  await launchApp();

  const cachedQueries = selectQueryResults(session.store.getState()).map(({ query }) => query);
  expect(cachedQueries).not.toContainEqual(buildNewMessagesQuery('group-1', 0));
});
