import { DomainError, extractInviteCode } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { dropCommandReplies, listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillField, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildActiveMembersQuery, buildInviteCodeQuery } from '../../../queries/groupQueries';
import { MembersScreen } from './MembersScreen';

jest.useFakeTimers();

function renderMembers(services) {
  services.database.setQueryResult(buildInviteCodeQuery('group-1'), [
    { id: 'ABCD2345', groupId: 'group-1', createdAt: 0 },
  ]);
  return renderScreen(MembersScreen, { services, params: { groupId: 'group-1' } });
}

async function openConfirmation(actionLabel) {
  await pressControl('Manage Leo');
  fireEvent.press(screen.getByText(actionLabel));
}

it("opens Member detail from a member's row", async () => {
  const { navigationActions } = await renderMembers(createGroupServices());

  await pressControl('Leo, Creator, 0 stars');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'MemberDetail', params: { groupId: 'group-1', userId: 'user-2' } } },
  ]);
});

it('offers an ordinary member Leave, but not the invite code', async () => {
  await renderMembers(createGroupServices({ role: 'member' }));

  expect(screen.getByText('Leave group')).toBeOnTheScreen();
  expect(screen.queryByText('ABCD2345')).toBeNull();
});

it('shows an admin the invite code, but no member menu', async () => {
  await renderMembers(createGroupServices({ role: 'admin' }));

  expect(screen.getByText('ABCD2345')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Manage/)).toBeNull();
});

describe('with 10 members', () => {
  function renderLargeGroup() {
    const services = createGroupServices();
    const members = ['Zoë', 'Ben', 'Sam', 'Ada', 'Eve', 'Dev', 'Gus', 'Ida', 'Jo', 'Kim'].map(
      displayName =>
        buildMembership({
          userId: displayName,
          displayName,
          role: displayName === 'Sam' ? 'admin' : 'member',
        }),
    );
    services.database.setDocument(
      'groups',
      buildGroup({ memberIds: members.map(({ userId }) => userId) }),
    );
    services.database.setQueryResult(buildActiveMembersQuery('group-1'), members);
    return renderMembers(services);
  }

  function listMemberNames() {
    return screen
      .getAllByLabelText(/, 0 stars$/)
      .map(({ props }) => props.accessibilityLabel.split(',')[0]);
  }

  it('lists admins first, and then members by name', async () => {
    await renderLargeGroup();

    expect(listMemberNames().slice(0, 3)).toEqual(['Sam', 'Ada', 'Ben']);
  });

  it('finds Zoë by " zoe"', async () => {
    await renderLargeGroup();
    await pressControl('Search');

    await fillField('Search members', ' zoe');

    expect(listMemberNames()).toEqual(['Zoë']);
  });
});

describe('invite code', () => {
  it('copies the code alone', async () => {
    const { services } = await renderMembers(createGroupServices({ role: 'admin' }));

    await pressControl('Copy code');

    expect(services.clipboard.copyText).toHaveBeenCalledWith('ABCD2345');
  });

  it('shares an invitation that can be pasted into Join by code', async () => {
    const { services } = await renderMembers(createGroupServices({ role: 'admin' }));

    await pressControl('Share invite link');

    const [invitation] = services.share.shareText.mock.lastCall;
    expect(extractInviteCode(invitation)).toBe('ABCD2345');
  });

  it('hides the old code when the reply to regenerating precedes the listener update', async () => {
    await renderMembers(createGroupServices({ role: 'admin' }));
    await pressControl('Regenerate code');

    await pressControl('Regenerate');

    expect(screen.queryByText('ABCD2345')).toBeNull();
    expect(screen.getByLabelText('Copy code')).toBeDisabled();
  });

  it('says when the code does not load', async () => {
    const services = createGroupServices({ role: 'admin' });
    await renderScreen(MembersScreen, { services, params: { groupId: 'group-1' } });

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText("The invite code didn't load.")).toBeOnTheScreen();
  });

  it('offers Premium to the creator of a full free group', async () => {
    const services = createGroupServices({ role: 'creator' });
    const memberIds = ['user-1', 'user-2', 'user-3', 'user-4', 'user-5'];
    services.database.setDocument('groups', buildGroup({ memberIds }));

    await renderMembers(services);

    expect(screen.getByText('5 of 5 seats used')).toBeOnTheScreen();
    expect(screen.getByText('See Premium')).toBeOnTheScreen();
  });

  it('warns that nobody can join a full Premium group', async () => {
    const services = createGroupServices({ role: 'creator' });
    const memberIds = Array.from({ length: 50 }, (_, index) => `user-${index + 1}`);
    const entitlement = { active: true, expiresAt: Number.MAX_SAFE_INTEGER };
    services.database.setDocument('groups', buildGroup({ memberIds, entitlement }));

    await renderMembers(services);

    expect(screen.getByText(/^This group is full/)).toBeOnTheScreen();
  });
});

describe('member menu', () => {
  it.each([
    ['Promote to admin', 'member', 'setMemberRole', { role: 'admin' }],
    ['Demote to member', 'admin', 'setMemberRole', { role: 'member' }],
    ['Transfer creator role', 'member', 'transferCreatorRole', {}],
    ['Remove from group', 'member', 'removeMember', {}],
  ])(
    'confirming "%s" for role=%s runs %s',
    async (actionLabel, role, expectedCommand, expectedInput) => {
      const services = createGroupServices({ role: 'creator' });
      services.database.setQueryResult(buildActiveMembersQuery('group-1'), [
        buildMembership({ userId: 'user-2', displayName: 'Leo', role }),
      ]);
      await renderMembers(services);
      await openConfirmation(actionLabel);

      await pressControl(actionLabel);

      expect(listSentCommands(services)).toEqual([
        [expectedCommand, { groupId: 'group-1', userId: 'user-2', ...expectedInput }],
      ]);
    },
  );

  it('warns that a transfer may downgrade a premium group', async () => {
    await renderMembers(createGroupServices({ role: 'creator', isPremium: true }));

    await openConfirmation('Transfer creator role');

    expect(screen.getByText('This group may lose Premium')).toBeOnTheScreen();
  });

  it('closes a confirmation when its member leaves', async () => {
    const { services } = await renderMembers(createGroupServices({ role: 'creator' }));
    await openConfirmation('Promote to admin');

    await act(async () =>
      services.database.setQueryResult(buildActiveMembersQuery('group-1'), [
        buildMembership({ role: 'creator' }),
      ]),
    );

    expect(screen.queryByText('Make Leo an admin?')).toBeNull();
  });

  it('shows no toast for a lost reply once the removed member is unlisted', async () => {
    const { services } = await renderMembers(createGroupServices({ role: 'creator' }));
    dropCommandReplies(services);
    await openConfirmation('Remove from group');
    await pressControl('Remove from group');

    await act(async () => services.database.setQueryResult(buildActiveMembersQuery('group-1'), []));
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByText('1 change not confirmed yet')).toBeOnTheScreen();
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  it('shows an error in the confirmation', async () => {
    const { services } = await renderMembers(createGroupServices({ role: 'creator' }));
    services.commands.runCommand.mockRejectedValue(new DomainError('NOT_FOUND', 'status=former'));
    await openConfirmation('Promote to admin');

    await pressControl('Promote to admin');

    expect(screen.getByLabelText('Make Leo an admin?')).toHaveTextContent(/isn't here any more/);
  });

  it('disables a confirmation offline, and says why', async () => {
    const { services } = await renderMembers(createGroupServices({ role: 'creator' }));
    await act(async () => services.connectivity.setOnline(false));

    await openConfirmation('Remove from group');

    expect(screen.getByLabelText('Remove from group')).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
  });
});
