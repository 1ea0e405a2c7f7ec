import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Keyboard } from 'react-native';
import { buildMessage, buildMessages } from '../../../../tests/support/buildMessage';
import { buildTask } from '../../../../tests/support/buildTask';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { GROUP_CHANNEL_QUERY, renderGroupChat } from '../../../../tests/support/renderGroupChat';
import { setNewMessages } from '../../../../tests/support/setNewMessages';
import * as avatarModule from '../../../components/ui/Avatar/Avatar';

beforeEach(() => {
  AppState.currentState = 'active';
});

it('shows a message with its day, sender and time', async () => {
  await renderGroupChat([buildMessage({ text: 'Hi', sentAt: new Date().setHours(14, 52) })]);
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Leo: Hi, 2:52/)).toBeOnTheScreen();
});

it('names a sender who has left "Former member"', async () => {
  await renderGroupChat([buildMessage({ senderId: 'user-9' })]);

  expect(screen.getByText('Former member')).toBeOnTheScreen();
});

it('shows 900 line breaks as one blank line', async () => {
  await renderGroupChat([buildMessage({ text: `A${'\n'.repeat(900)}B` })]);

  expect(screen.getByText('A B').props.children).toBe('A\n\nB');
});

it('dismisses the keyboard when the messages are dragged', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await renderGroupChat([buildMessage()]);

  fireEvent(screen.getByTestId('message-list'), 'scrollBeginDrag');

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

it('invites the first message of an empty channel', async () => {
  await renderGroupChat([]);

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

it("hides a blocked sender's messages", async () => {
  const services = createGroupServices();
  services.database.setDocument('users', { id: 'user-1', blockedUserIds: ['user-2'] });

  await renderGroupChat([buildMessage({ text: 'Hi', senderId: 'user-2' })], services);

  expect(screen.queryByText('Hi')).toBeNull();
});

describe('offline in a channel that was never opened', () => {
  beforeEach(async () => {
    const services = createGroupServices();
    setNewMessages(services, [buildMessage({ text: 'Hi' })]);
    services.connectivity.setOnline(false);
    await renderGroupChat(undefined, services);
  });

  it("shows the group's new messages", () => {
    expect(screen.getByText('Hi')).toBeOnTheScreen();
  });

  it('says that the older messages are missing', () => {
    expect(screen.getByText(/^Only part of this list/)).toBeOnTheScreen();
  });
});

describe('60 latest messages from a blocked sender', () => {
  function renderBlockedChat(olderMessages) {
    const services = createGroupServices();
    services.database.setDocument('users', { id: 'user-1', blockedUserIds: ['user-9'] });
    return renderGroupChat(
      [...buildMessages(60, { senderId: 'user-9' }), ...olderMessages],
      services,
    );
  }

  it('do not hide the older messages', async () => {
    await renderBlockedChat([buildMessage({ text: 'Older', sentAt: 1 })]);

    expect(screen.getByText('Older')).toBeOnTheScreen();
  });

  it('are explained when the channel has no others', async () => {
    await renderBlockedChat([]);

    expect(screen.getByText('Messages are hidden')).toBeOnTheScreen();
  });
});

it('renders only the new row when a message arrives', async () => {
  const firstMessage = buildMessage({ text: 'First', senderId: 'user-9', sentAt: 1 });
  const avatarSpy = jest.spyOn(avatarModule, 'Avatar');
  const { services } = await renderGroupChat([firstMessage]);
  avatarSpy.mockClear();

  act(() =>
    services.database.setQueryResult(GROUP_CHANNEL_QUERY, [buildMessage(), { ...firstMessage }]),
  );

  expect(avatarSpy.mock.calls.map(([{ name }]) => name)).toEqual(['Leo']);
});

it('opens a photo at full size', async () => {
  const { navigationActions } = await renderGroupChat([buildMessage({ imageKey: 'key-1' })]);

  await pressControl('Photo from Leo');

  expect(navigationActions[0].payload).toMatchObject({
    name: 'PhotoViewer',
    params: { photos: [{ storageKey: 'key-1' }] },
  });
});

it('links to a task chat that has unread messages', async () => {
  const services = createGroupServices();
  services.database.setDocument('tasks', buildTask({ id: 'task-1', title: 'Dishes' }));
  setNewMessages(services, [buildMessage({ channelId: 'task-1' })]);
  const { navigationActions } = await renderGroupChat([], services);

  await pressControl('Dishes chat, 1 new');

  expect(navigationActions[0].payload).toMatchObject({
    name: 'TaskChat',
    params: { taskId: 'task-1' },
  });
});

it('marks the first of a backlog that arrives in the open chat', async () => {
  const { services } = await renderGroupChat([]);

  act(() => services.database.setQueryResult(GROUP_CHANNEL_QUERY, buildMessages(5)));
  await act(async () => setNewMessages(services, buildMessages(5)));

  expect(screen.getByText('New messages')).toBeOnTheScreen();
});

describe('the read mark', () => {
  function renderUnreadMessage(message) {
    const services = createGroupServices();
    setNewMessages(services, [message]);
    return renderGroupChat([message], services);
  }

  it("moves to the newest message's server time", async () => {
    const { services } = await renderUnreadMessage(buildMessage({ sentAt: 1234 }));

    expect(services.database.saveReadMark).toHaveBeenCalledWith(
      expect.objectContaining({ channelId: 'group-1', sentAt: 1234 }),
    );
  });

  it('stays while the app is in the background', async () => {
    AppState.currentState = 'background';

    const { services } = await renderUnreadMessage(buildMessage());

    expect(services.database.saveReadMark).not.toHaveBeenCalled();
  });

  it('stays while the user reads older messages', async () => {
    const { services } = await renderGroupChat(buildMessages(40));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    fireEvent.scroll(screen.getByTestId('message-list'), {
      nativeEvent: {
        contentOffset: { y: 0 },
        contentSize: { height: 5000 },
        layoutMeasurement: { height: 900 },
      },
    });

    act(() => setNewMessages(services, [buildMessage({ sentAt: 2000 })]));

    expect(screen.getByRole('button', { name: 'Latest messages, 1 new' })).toBeOnTheScreen();
  });
});
