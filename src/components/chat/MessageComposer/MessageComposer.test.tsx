import { DomainError } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardHandler } from 'react-native-keyboard-controller';
import { setUpTests } from 'react-native-reanimated';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderGroupChat, submitText } from '../../../../tests/support/renderGroupChat';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { TaskChatScreen } from '../../../screens/Chat/TaskChat/TaskChatScreen';

setUpTests();

function getInput() {
  return screen.getByLabelText('Message');
}

async function attachPhoto() {
  await pressControl('Add a photo');
  await pressControl('Choose from library');
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

it('sends the trimmed text and clears the field', async () => {
  const { services } = await renderGroupChat([]);

  await submitText('  On it!\n');

  expect(services.database.createMessage.mock.calls).toEqual([
    [
      {
        id: expect.any(String),
        groupId: 'group-1',
        channelType: 'group',
        channelId: 'group-1',
        senderId: 'user-1',
        text: 'On it!',
        imageKey: null,
      },
    ],
  ]);
  expect(getInput()).toHaveDisplayValue('');
});

it('sends one message for four quick taps', async () => {
  const { services } = await renderGroupChat([]);
  fireEvent.changeText(getInput(), 'On it!');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  await act(async () => {
    for (let tapCount = 0; tapCount < 4; tapCount++) {
      fireEvent.press(sendButton);
      await jest.advanceTimersByTimeAsync(1);
    }
  });

  expect(services.database.createMessage).toHaveBeenCalledTimes(1);
});

it('sends the same text again as a new message', async () => {
  await renderGroupChat([]);

  await submitText('Yes');
  await submitText('Yes');

  expect(screen.getAllByText('Yes')).toHaveLength(2);
});

it('does not send whitespace', async () => {
  const { services } = await renderGroupChat([]);

  await submitText(' \n ');

  expect(services.database.createMessage).not.toHaveBeenCalled();
});

it('sends 1,000 characters', async () => {
  const { services } = await renderGroupChat([]);

  await submitText('x'.repeat(1000));

  expect(services.database.createMessage).toHaveBeenCalledTimes(1);
});

it('rejects 1,001 characters and keeps them', async () => {
  const { services } = await renderGroupChat([]);

  await submitText('x'.repeat(1001));

  expect(screen.getByText('Too long by 1 character. The limit is 1,000.')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('x'.repeat(1001));
  expect(services.database.createMessage).not.toHaveBeenCalled();
});

it('keeps the text when the message cannot be stored', async () => {
  const { services } = await renderGroupChat([]);
  services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await submitText('On it!');

  expect(screen.getByTestId('toast')).toHaveTextContent(/free space/);
  expect(getInput()).toHaveDisplayValue('On it!');
});

it('shows a message as waiting while offline', async () => {
  const services = createGroupServices();
  services.connectivity.setOnline(false);
  await renderGroupChat([], services);

  await submitText('On it!');

  expect(screen.getByLabelText('You: On it!, Waiting')).toBeOnTheScreen();
});

it("rises by the keyboard's height", async () => {
  await renderGroupChat([]);
  const [keyboardHandlers] = jest.mocked(useKeyboardHandler).mock.lastCall;

  keyboardHandlers.onMove({ height: 300 });
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByTestId('keyboard-spacer')).toHaveAnimatedStyle({ height: 300 });
});

describe('a draft after a restart', () => {
  async function storeGroupDraft(text) {
    const { services } = await renderGroupChat([]);
    fireEvent.changeText(getInput(), text);
    await act(() => jest.advanceTimersByTimeAsync(100));
    screen.unmount();
    return services;
  }

  it('is restored in its channel', async () => {
    const services = await storeGroupDraft('Half a thought');

    await renderGroupChat([], services);

    expect(getInput()).toHaveDisplayValue('Half a thought');
  });

  it('is absent from another channel', async () => {
    const services = await storeGroupDraft('Half a thought');

    await renderScreen(TaskChatScreen, {
      services,
      params: { groupId: 'group-1', taskId: 'task-1' },
    });

    expect(getInput()).toHaveDisplayValue('');
  });
});

describe('an attached photo', () => {
  it("is uploaded under the message's imageKey", async () => {
    const { services } = await renderGroupChat([]);
    await attachPhoto();

    await pressControl('Send');

    const [{ imageKey }] = services.database.createMessage.mock.lastCall;
    expect(imageKey).toMatch(/^chat\.group-1\.user-1\./);
    expect(services.mediaStore.upload).toHaveBeenCalledWith(
      'file:///photos/photo.jpg',
      imageKey,
      expect.any(AbortSignal),
    );
  });

  it('is deleted from the device when it is removed', async () => {
    const { services } = await renderGroupChat([]);
    await attachPhoto();

    await pressControl('Remove photo');

    expect(services.photoPicker.deleteFile).toHaveBeenCalledWith('photo.jpg');
  });
});

describe.each([
  ['hangs', /taking a long time/, () => new Promise(() => {})],
  [
    'keeps failing',
    /can't reach Tallystar/,
    () => Promise.reject(new DomainError('UNREACHABLE', 'status=503')),
  ],
])('a photo whose upload %s', (_description, expectedReason, uploadPhoto) => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderGroupChat([]));
    services.mediaStore.upload.mockImplementation(uploadPhoto);
    await attachPhoto();
    await submitText('Look');
    await act(() => jest.advanceTimersByTimeAsync(20_000));
  });

  it('shows the reason', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(expectedReason);
  });

  it('does not block the next message', async () => {
    await submitText('Next');

    expect(services.database.createMessage.mock.calls).toMatchObject([[{ text: 'Next' }]]);
  });

  it('is sent by Retry', async () => {
    services.mediaStore.upload.mockResolvedValue(undefined);

    await pressControl('Retry');

    expect(services.database.createMessage.mock.calls).toMatchObject([[{ text: 'Look' }]]);
  });

  it("is dropped by Don't send", async () => {
    await pressControl("Don't send");

    expect(screen.queryByText('Look')).toBeNull();
  });
});

it('offers no Retry for a photo that the server cannot read', async () => {
  const { services } = await renderGroupChat([]);
  services.mediaStore.upload.mockRejectedValue(new DomainError('PHOTO_INVALID', 'not a JPEG'));
  await attachPhoto();

  await submitText('Look');

  expect(screen.getByText("Don't send")).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

describe('a denied message', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderGroupChat([]));
    services.database.createMessage.mockRejectedValueOnce(new DomainError('FORBIDDEN', 'Denied'));
    await submitText('On it!');
  });

  it('is shown as failed', () => {
    expect(screen.getByLabelText('You: On it!, Failed')).toBeOnTheScreen();
  });

  it('is sent again under its id by Retry', async () => {
    await pressControl('Retry');

    const [firstCall, secondCall] = services.database.createMessage.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  it("is dropped by Don't send", async () => {
    await pressControl("Don't send");

    expect(screen.queryByText('On it!')).toBeNull();
  });
});
