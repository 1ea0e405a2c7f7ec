import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { buildMembership } from '../../../../tests/support/buildMembership';
import {
  dropCommandReplies,
  listSentCommands,
  rejectNextCommand,
} from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillField, pressControl, pressText } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildActiveMembersQuery, buildPositiveBalancesQuery } from '../../../queries/groupQueries';
import {
  buildCurrentRewardsQuery,
  buildPendingRedemptionsQuery,
} from '../../../queries/rewardQueries';
import { GroupSettingsScreen } from './GroupSettingsScreen';

jest.useFakeTimers();

function renderSettings(services) {
  return renderScreen(GroupSettingsScreen, { services, params: { groupId: 'group-1' } });
}

it('lets an admin rename the group', async () => {
  const { services } = await renderSettings(createGroupServices({ role: 'admin' }));
  fireEvent.changeText(screen.getByLabelText('Group name'), ' Flat 4 ');

  await pressControl('Save changes');

  expect(listSentCommands(services)).toEqual([
    ['editGroup', { groupId: 'group-1', name: 'Flat 4', emoji: '🏡' }],
  ]);
});

it("shows another admin's rename", async () => {
  const { services } = await renderSettings(createGroupServices({ role: 'admin' }));

  await act(async () => services.database.setDocument('groups', buildGroup({ name: 'Flat 5' })));

  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Flat 5');
});

it("saves the typed name together with another admin's newer emoji", async () => {
  const { services } = await renderSettings(createGroupServices({ role: 'admin' }));
  await fillField('Group name', 'Flat 4');
  await act(async () => services.database.setDocument('groups', buildGroup({ emoji: '🌱' })));

  await pressControl('Save changes');

  expect(listSentCommands(services)).toEqual([
    ['editGroup', { groupId: 'group-1', name: 'Flat 4', emoji: '🌱' }],
  ]);
});

it('hides Save changes after saving', async () => {
  await renderSettings(createGroupServices({ role: 'admin' }));
  await fillField('Group name', ' Flat 4 ');

  await pressControl('Save changes');

  expect(screen.queryByText('Save changes')).toBeNull();
});

it('hides Save changes when the listener confirms a save without a reply', async () => {
  const { services } = await renderSettings(createGroupServices({ role: 'admin' }));
  dropCommandReplies(services);
  await fillField('Group name', 'Flat 4');
  await pressControl('Save changes');

  await act(async () => services.database.setDocument('groups', buildGroup({ name: 'Flat 4' })));

  expect(screen.queryByLabelText('Save changes')).toBeNull();
});

it('transfers the creator role to the chosen member', async () => {
  const { services } = await renderSettings(createGroupServices({ role: 'creator' }));
  await pressText('Transfer creator role');
  await pressText('Leo');

  await pressControl('Transfer creator role');

  expect(listSentCommands(services)).toEqual([
    ['transferCreatorRole', { groupId: 'group-1', userId: 'user-2' }],
  ]);
});

it('reports success when the reply to a transfer is lost', async () => {
  const { services } = await renderSettings(createGroupServices({ role: 'creator' }));
  rejectNextCommand(services, 'UNREACHABLE');
  await pressText('Transfer creator role');
  await pressText('Leo');
  await pressControl('Transfer creator role');

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.getByTestId('toast')).toHaveTextContent('Leo is now the creator');
});

it('distinguishes two members with one name in a transfer', async () => {
  const services = createGroupServices({ role: 'creator' });
  services.database.setQueryResult(buildActiveMembersQuery('group-1'), [
    buildMembership({ userId: 'user-2', displayName: 'Sam', colorIndex: 1 }),
    buildMembership({ userId: 'user-3', displayName: 'Sam', colorIndex: 2, starBalance: 45 }),
  ]);
  await renderSettings(services);
  await pressText('Transfer creator role');

  await pressText('Sam (2)');

  expect(screen.getByLabelText('Make Sam (2) the creator?')).toHaveTextContent(
    /45\sstars\s· joined/,
  );
});

it('saves the Needs approval default alone', async () => {
  const { services } = await renderSettings(createGroupServices({ role: 'admin' }));

  await pressText('Needs approval');

  expect(listSentCommands(services)).toEqual([
    ['editGroup', { groupId: 'group-1', isApprovalRequiredByDefault: false }],
  ]);
});

it('resets the Needs approval switch after a failure', async () => {
  const { services } = await renderSettings(createGroupServices({ role: 'admin' }));
  rejectNextCommand(services, 'FORBIDDEN');

  await pressText('Needs approval');

  expect(screen.getByRole('switch')).toBeChecked();
});

it('saves the time zone of a searched city', async () => {
  const { services } = await renderSettings(createGroupServices({ role: 'admin' }));
  await pressText('Time zone');
  await fillField('Search for a city', 'new york');
  await pressText('New York');

  await pressControl('Use New York time');

  expect(listSentCommands(services)).toEqual([
    ['editGroup', { groupId: 'group-1', timeZone: 'America/New_York' }],
  ]);
});

it('is read-only for an ordinary member', async () => {
  await renderSettings(createGroupServices({ role: 'member' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Group name')).toBeNull();
  expect(screen.queryByText('Delete group')).toBeNull();
});

it('names the balance before leaving', async () => {
  await renderSettings(createGroupServices({ starBalance: 45 }));

  await pressText('Leave group');

  expect(screen.getByText(/You get your 45 stars back if you join again/)).toBeOnTheScreen();
});

it('leaves after a confirmation', async () => {
  const { services } = await renderSettings(createGroupServices());
  await pressText('Leave group');

  await pressControl('Leave group');

  expect(listSentCommands(services)).toEqual([['leaveGroup', { groupId: 'group-1' }]]);
});

it('confirms leaving before the listener update closes the screen', async () => {
  await renderSettings(createGroupServices());
  await pressText('Leave group');

  await pressControl('Leave group');

  expect(screen.getByTestId('toast')).toHaveTextContent('You left Home');
});

it('tells the creator why they cannot leave', async () => {
  await renderSettings(createGroupServices({ role: 'creator' }));

  expect(screen.getByText('Leave group')).toBeDisabled();
  expect(screen.getByText(/Make someone else the creator first/)).toBeOnTheScreen();
});

describe('Delete group', () => {
  async function openDeleteSheet({ memberships = [], redemptions = [] } = {}) {
    const services = createGroupServices({ role: 'creator' });
    services.database.setQueryResult(buildPositiveBalancesQuery('group-1'), memberships);
    services.database.setQueryResult(buildPendingRedemptionsQuery('group-1'), redemptions);
    services.database.setQueryResult(buildCurrentRewardsQuery('group-1'), []);
    await renderSettings(services);
    fireEvent.press(screen.getByText('Delete group'));
    return services;
  }

  it("totals the balances, including a former member's", async () => {
    await openDeleteSheet({
      memberships: [
        buildMembership({ userId: 'user-2', starBalance: 45 }),
        buildMembership({ userId: 'user-3', starBalance: 5, status: 'former' }),
      ],
    });

    expect(screen.getByText('50 unspent stars')).toBeOnTheScreen();
    expect(screen.getByText('Leo (45), Former member (5)')).toBeOnTheScreen();
  });

  it('lists the redemptions that are still owed', async () => {
    await openDeleteSheet({ redemptions: [{ id: 'redemption-1', title: 'Movie night' }] });

    expect(screen.getByText('1 reward not yet fulfilled')).toBeOnTheScreen();
    expect(screen.getByText('Movie night')).toBeOnTheScreen();
  });

  it('offers a retry when the balances do not load', async () => {
    await renderSettings(createGroupServices({ role: 'creator' }));
    await pressText('Delete group');

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('stays disabled for another name', async () => {
    await openDeleteSheet();

    fireEvent.changeText(screen.getByLabelText('Type the group name to confirm'), 'House');

    expect(screen.getByLabelText('Delete group')).toBeDisabled();
  });

  it('reports success when the reply is lost', async () => {
    const services = await openDeleteSheet();
    rejectNextCommand(services, 'TIMEOUT');
    await fillField('Type the group name to confirm', 'Home');
    await pressControl('Delete group');

    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(screen.getByTestId('toast')).toHaveTextContent('Group deleted');
  });

  it('deletes the group once its name is typed', async () => {
    const services = await openDeleteSheet();
    fireEvent.changeText(screen.getByLabelText('Type the group name to confirm'), 'Home');

    await pressControl('Delete group');

    expect(listSentCommands(services)).toEqual([['deleteGroup', { groupId: 'group-1' }]]);
  });
});
