import { DomainError } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildMyMembershipsQuery } from '../../../queries/groupQueries';
import { GroupsScreen } from './GroupsScreen';

jest.useFakeTimers();

let navigationActions;

function listSecondGroup({ database }) {
  return act(async () =>
    database.setQueryResult(buildMyMembershipsQuery('user-1'), [
      buildMembership({ groupId: 'group-1' }),
      buildMembership({ groupId: 'group-2' }),
    ]),
  );
}

async function fillSheet(buttonLabel, fieldLabel, text) {
  const services = createGroupServices();
  ({ navigationActions } = await renderScreen(GroupsScreen, { services }));
  services.commands.runCommand.mockResolvedValue({ groupId: 'group-2' });
  await pressControl(buttonLabel);
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  return services;
}

describe('Create group', () => {
  const enterName = name => fillSheet('Create group', 'Group name', name);

  it('rejects a blank name beside the field', async () => {
    const services = await enterName('  ');

    await pressControl('Create group');

    expect(screen.getByText('Give the group a name.')).toBeOnTheScreen();
    expect(services.commands.runCommand).not.toHaveBeenCalled();
  });

  it("sends the device's time zone", async () => {
    const services = await enterName('Flat 4');

    await pressControl('Create group');

    expect(listSentCommands(services)).toMatchObject([
      ['createGroup', { timeZone: 'Europe/Berlin' }],
    ]);
  });

  it('keeps the name after a failure', async () => {
    const services = await enterName('Flat 4');
    services.commands.runCommand.mockRejectedValue(
      new DomainError('GROUP_LIMIT', 'groupCount=50', { maxGroups: 50 }),
    );

    await pressControl('Create group');

    expect(screen.getByText(/You can be in up to 50 groups/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Flat 4')).toBeOnTheScreen();
  });

  it('ignores the return key between the reply and the listener update', async () => {
    const services = await enterName('Flat 4');
    await pressControl('Create group');

    await act(async () => fireEvent(screen.getByLabelText('Group name'), 'submitEditing'));

    expect(services.commands.runCommand).toHaveBeenCalledTimes(1);
  });

  it('closes when the new group is listed', async () => {
    const services = await enterName('Flat 4');
    await pressControl('Create group');
    expect(screen.getByLabelText('Create group')).toBeBusy();

    await listSecondGroup(services);

    expect(screen.queryByLabelText('Group name')).toBeNull();
  });

  it('opens the setup above the new group', async () => {
    const services = await enterName('Flat 4');
    await pressControl('Create group');

    await listSecondGroup(services);

    expect(navigationActions.map(({ payload }) => payload.name)).toEqual([
      'GroupHome',
      'GroupSetup',
    ]);
  });

  it('closes 5 seconds after the reply without a listener update', async () => {
    await enterName('Flat 4');
    await pressControl('Create group');

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.queryByLabelText('Group name')).toBeNull();
  });

  it('is disabled offline, and says why', async () => {
    const services = await enterName('Flat 4');

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByLabelText('Create group')).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
  });
});

describe('Join by code', () => {
  const enterCode = text => fillSheet('Join by code', 'Invite code', text);

  it('an unknown invite code shows an invalid-code message, not the Offline banner', async () => {
    const services = await enterCode('ABCD2345');
    services.commands.runCommand.mockRejectedValue(
      new DomainError('INVALID_INVITE_CODE', 'inviteCode matches no group'),
    );

    await pressControl('Join group');

    expect(screen.getByText(/That code isn't valid/)).toBeOnTheScreen();
    expect(screen.queryByText(/offline/i, { includeHiddenElements: true })).toBeNull();
  });

  it.each([
    ' abcd-2345 ',
    'Join “Home” on Tallystar! Enter ABCD2345',
    'https://links.example.com/join#code=ABCD2345',
  ])('sends %j as ABCD2345', async text => {
    const services = await enterCode(text);

    await pressControl('Join group');

    expect(listSentCommands(services)).toEqual([['joinGroup', { inviteCode: 'ABCD2345' }]]);
  });

  it('opens the joined group', async () => {
    const services = await enterCode('ABCD2345');
    await pressControl('Join group');

    await listSecondGroup(services);

    expect(navigationActions).toMatchObject([
      { payload: { name: 'GroupHome', params: { groupId: 'group-2' } } },
    ]);
  });

  it('rejects a code of 7 characters without a request', async () => {
    const services = await enterCode('ABCD234');

    await pressControl('Join group');

    expect(screen.getByText('An invite code has 8 characters.')).toBeOnTheScreen();
    expect(services.commands.runCommand).not.toHaveBeenCalled();
  });

  it('tells a member that they are already in the group', async () => {
    const services = await enterCode('ABCD2345');
    services.commands.runCommand.mockResolvedValue({ groupId: 'group-1' });

    await pressControl('Join group');

    expect(screen.getByText("You're already in that group")).toBeOnTheScreen();
  });
});
