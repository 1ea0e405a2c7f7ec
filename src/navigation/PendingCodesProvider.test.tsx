import { DomainError, IDLE_LOCK_TIMEOUT_MS } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { buildMembership } from '../../tests/support/buildMembership';
import { listSentCommands, rejectNextCommand } from '../../tests/support/commandStubs';
import { fillFields, pressControl } from '../../tests/support/interactions';
import { createAccountServices, renderApp } from '../../tests/support/renderApp';
import { enterPin } from '../../tests/support/renderSharedDevice';
import { CHILD_USER, createSharedDeviceServices } from '../../tests/support/sharedDevice';
import { TEST_USER } from '../../tests/support/testServices';
import { buildMyMembershipsQuery } from '../queries/groupQueries';
import { rootNavigationRef } from '../routes/navigationRef';

const INVITE_URL = 'https://links.example.com/join#code=K7MPQ2XW';
const PAIRING_URL = 'https://links.example.com/pair#code=ABCD2345EFGH';
const PREVIEW_COMMAND = ['previewInvitation', { inviteCode: 'K7MPQ2XW' }];
const PREVIEW = {
  groupId: 'group-1',
  groupName: 'Flat 4',
  emoji: '🏡',
  creatorName: 'Sam',
  memberCount: 3,
};

function createInvitedServices(user) {
  const services = createAccountServices(user);
  services.commands.runCommand.mockResolvedValue(PREVIEW);
  return services;
}

function restartApp(services) {
  screen.unmount();
  return renderApp(services);
}

function addMembership({ database }) {
  return act(async () =>
    database.setQueryResult(buildMyMembershipsQuery(TEST_USER.id), [buildMembership()]),
  );
}

function getTopRoute() {
  return rootNavigationRef.getRootState().routes.at(-1);
}

async function createAccount() {
  await fillFields({ Name: 'Maya', Email: 'maya@example.com', Password: 'correct horse' });
  await pressControl('Create account');
}

describe('an invitation while signed out', () => {
  it('is announced on Welcome', async () => {
    await renderApp(createInvitedServices(null), { initialUrl: INVITE_URL });

    expect(screen.getByText('You’re invited to a group')).toBeOnTheScreen();
  });

  it('is kept through a restart and sign-up', async () => {
    const services = createInvitedServices(null);
    await renderApp(services, { initialUrl: INVITE_URL });
    await restartApp(services);

    await pressControl('Create an account');
    await createAccount();

    expect(screen.getByText('Flat 4')).toBeOnTheScreen();
  });

  it('is kept through sign-up when its code was typed', async () => {
    const services = createInvitedServices(null);
    await renderApp(services);
    await pressControl('I have a code');
    await fillFields({ Code: 'k7mp-q2xw' });
    await pressControl('Continue');

    await createAccount();

    expect(listSentCommands(services)).toEqual([PREVIEW_COMMAND]);
  });
});

describe('an invitation while signed in', () => {
  let services, emitUrl;

  beforeEach(async () => {
    services = createInvitedServices(TEST_USER);
    ({ emitUrl } = await renderApp(services));
  });

  it('sends no joinGroup before the answer', async () => {
    await emitUrl(INVITE_URL);

    expect(listSentCommands(services)).toEqual([PREVIEW_COMMAND]);
  });

  it('opens the group when the membership arrives without a reply', async () => {
    await emitUrl(INVITE_URL);
    services.commands.runCommand.mockRejectedValue(new DomainError('UNREACHABLE', 'no reply'));
    await pressControl('Join group');

    await addMembership(services);

    expect(getTopRoute()).toMatchObject({ name: 'GroupHome', params: { groupId: 'group-1' } });
  });

  it('opens the group for an existing member without asking', async () => {
    await addMembership(services);

    await emitUrl(INVITE_URL);

    expect(getTopRoute().name).toBe('GroupHome');
  });

  it('is not repeated after it was declined', async () => {
    await emitUrl(INVITE_URL);
    await pressControl('No thanks');

    await restartApp(services);

    expect(screen.queryByText('Join this group?')).toBeNull();
  });

  it('explains a replaced code', async () => {
    rejectNextCommand(services, 'INVALID_INVITE_CODE');

    await emitUrl(INVITE_URL);

    expect(screen.getByText('This invitation doesn’t work')).toBeOnTheScreen();
  });

  it('names the creator of a full group', async () => {
    await emitUrl(INVITE_URL);
    rejectNextCommand(services, 'GROUP_FULL');

    await pressControl('Join group');

    expect(screen.getByText(/^Ask Sam to make room/)).toBeOnTheScreen();
  });

  it('loads after a reconnect', async () => {
    await act(async () => services.connectivity.setOnline(false));
    await emitUrl(INVITE_URL);

    await act(async () => services.connectivity.setOnline(true));

    expect(screen.getByText('Flat 4')).toBeOnTheScreen();
  });
});

describe('on a shared device', () => {
  it('does not deliver an invitation to a locked account', async () => {
    const services = await createSharedDeviceServices({ lastUser: TEST_USER });

    await renderApp(services, { initialUrl: INVITE_URL });

    expect(screen.queryByText('Join this group?', { includeHiddenElements: true })).toBeNull();
    expect(listSentCommands(services)).toEqual([]);
  });

  it('holds an invitation that arrives after an idle lock until the PIN is entered', async () => {
    const services = await createSharedDeviceServices({ lastUser: TEST_USER });
    services.commands.runCommand.mockResolvedValue(PREVIEW);
    const { emitUrl } = await renderApp(services);
    await enterPin();
    await act(() => jest.advanceTimersByTimeAsync(IDLE_LOCK_TIMEOUT_MS));
    await emitUrl(INVITE_URL);
    expect(listSentCommands(services)).toEqual([]);

    await enterPin();

    expect(screen.getByText('Flat 4')).toBeOnTheScreen();
  });

  it('offers a managed member no invitation', async () => {
    const services = await createSharedDeviceServices({ lastUser: CHILD_USER });

    await renderApp(services, { initialUrl: INVITE_URL });

    expect(screen.getByText('That link is for a grown-up')).toBeOnTheScreen();
  });

  it('pairs another managed member only after a confirmation', async () => {
    const services = await createSharedDeviceServices({ users: [CHILD_USER] });
    const { signInWithPairingCode } = services.getSlotServices(1).auth;
    await renderApp(services, { initialUrl: PAIRING_URL });
    expect(signInWithPairingCode).not.toHaveBeenCalled();

    await pressControl('Add child');

    expect(signInWithPairingCode).toHaveBeenCalledWith('ABCD2345EFGH');
  });
});

describe('a pairing link while signed out', () => {
  let services;

  beforeEach(async () => {
    services = createAccountServices(null);
    await renderApp(services, { initialUrl: PAIRING_URL });
  });

  it('signs in once', () => {
    expect(services.auth.signInWithPairingCode.mock.calls).toEqual([['ABCD2345EFGH']]);
  });

  it('is not stored', () => {
    expect([...services.storage.items.values()].join()).not.toContain('ABCD2345EFGH');
  });
});
