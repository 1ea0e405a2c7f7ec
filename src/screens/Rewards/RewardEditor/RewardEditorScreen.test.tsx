import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildReward } from '../../../../tests/support/buildReward';
import { listSentCommands, rejectNextCommand } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillField, getButton, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildActiveMembersQuery } from '../../../queries/groupQueries';
import { RewardEditorScreen } from './RewardEditorScreen';

const REWARD_INPUT = { groupId: 'group-1', rewardId: 'reward-1' };

function renderEditor({
  reward,
  params = { rewardId: reward?.id },
  role = 'admin',
  isPremium = true,
} = {}) {
  const services = createGroupServices({ role, isPremium });
  services.commands.runCommand.mockResolvedValue({ rewardId: 'reward-2' });
  if (reward) {
    services.database.setDocument('rewards', reward);
  }
  return renderScreen(RewardEditorScreen, { params: { groupId: 'group-1', ...params }, services });
}

function getLastInput(services) {
  return listSentCommands(services).at(-1)[1];
}

describe('a new reward', () => {
  it.each(['2,50', '2.50'])('saves cash typed as "%s" as 2.50', async amount => {
    const { services } = await renderEditor();

    await fillField('Title', 'Pocket money');
    await pressControl('Cash reward', 'switch');
    await fillField('Amount', amount);
    await pressControl('Save reward');

    expect(getLastInput(services)).toMatchObject({ isCash: true, cashAmount: '2.50' });
  });

  it('shows a field error for a cost of "abc", and sends nothing', async () => {
    const { services } = await renderEditor();

    await fillField('Title', 'Movie night');
    await fillField('Cost', 'abc');
    await pressControl('Save reward');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a whole number from 1 to/);
    expect(listSentCommands(services)).toEqual([]);
  });

  it('ignores an invalid amount once Cash reward is off again', async () => {
    const { services } = await renderEditor();

    await fillField('Title', 'Movie night');
    await pressControl('Cash reward', 'switch');
    await fillField('Amount', 'abc');
    await pressControl('Cash reward', 'switch');
    await pressControl('Save reward');

    expect(getLastInput(services)).toMatchObject({ cashAmount: null, currency: null });
  });

  it('accepts the unlisted currency "pen"', async () => {
    await renderEditor();

    await pressControl('Cash reward', 'switch');
    await pressControl(/^Currency/);
    await fillField('Search by name or code', 'pen');
    await pressControl(/PEN/, 'radio');

    expect(getButton('Currency: PEN')).toBeOnTheScreen();
  });

  it('expires at the end of the chosen day', async () => {
    const { services } = await renderEditor();

    await fillField('Title', 'Movie night');
    await pressControl(/^Expiry date/);
    fireEvent.changeText(screen.getAllByLabelText('Expiry date').at(-1), '2099-03-14T09:30');
    await pressControl('Done');
    await pressControl('Save reward');

    expect(getLastInput(services).expiresAt).toBe(Date.parse('2099-03-14T23:59:59.999'));
  });

  it('drops the stock when the type changes to Group', async () => {
    const { services } = await renderEditor();

    await fillField('Title', 'Zoo');
    await pressControl('Limited stock', 'switch');
    await pressControl('Group', 'radio');
    await pressControl('Save reward');

    expect(getLastInput(services)).toMatchObject({ type: 'group', stock: null });
  });

  it('cannot be a group reward in a free group, and names who can upgrade', async () => {
    await renderEditor({ isPremium: false });

    await pressControl('Group', 'radio');

    expect(getButton('Save reward')).toBeDisabled();
    expect(screen.getByText(/^Leo can upgrade/)).toBeOnTheScreen();
  });

  it('is added once when Save is pressed again during the exit transition', async () => {
    const { services } = await renderEditor();

    await fillField('Title', 'Movie night');
    await pressControl('Save reward');
    await pressControl('Save reward');

    expect(listSentCommands(services)).toHaveLength(1);
  });

  it('cannot be saved by a member', async () => {
    await renderEditor({ role: 'member' });

    expect(getButton('Save reward')).toBeDisabled();
    expect(screen.getByText('Only admins can save rewards.')).toBeOnTheScreen();
  });

  it('keeps the typed title after a failed save', async () => {
    const { services } = await renderEditor();
    rejectNextCommand(services, 'ACTIVE_REWARD_LIMIT', { maxActiveRewards: 500 });

    await fillField('Title', 'Movie night');
    await pressControl('Save reward');

    expect(screen.getByRole('alert')).toHaveTextContent(/500 rewards at a time/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Movie night');
  });

  it('is added once and then edited when a field changes after a lost reply', async () => {
    const { services } = await renderEditor();
    rejectNextCommand(services, 'TIMEOUT');
    await fillField('Title', 'Movie night');
    await pressControl('Save reward');
    await act(async () => services.connectivity.setOnline(false));

    await fillField('Cost', '45');
    await act(async () => services.connectivity.setOnline(true));
    await pressControl('Save reward');
    await act(() => jest.advanceTimersByTimeAsync(2000));

    const addCalls = services.commands.runCommand.mock.calls.filter(
      ([name]) => name === 'addReward',
    );
    expect(new Set(addCalls.map(([, , requestId]) => requestId)).size).toBe(1);
    expect(listSentCommands(services).at(-1)).toEqual([
      'editReward',
      { groupId: 'group-1', rewardId: 'reward-2', cost: 45 },
    ]);
  });

  it('is limited to the members chosen under For', async () => {
    const { services } = await renderEditor();

    await fillField('Title', 'Skateboard');
    await pressControl('Leo', 'checkbox');
    await pressControl('Save reward');

    expect(getLastInput(services).eligibleUserIds).toEqual(['user-2']);
  });

  it('is for everyone again when the type changes to Group', async () => {
    const { services } = await renderEditor();

    await fillField('Title', 'Zoo');
    await pressControl('Leo', 'checkbox');
    await pressControl('Group', 'radio');
    await pressControl('Save reward');

    expect(getLastInput(services).eligibleUserIds).toBeNull();
  });

  it('duplicates an expired, sold out reward as an available one', async () => {
    const reward = buildReward({ expiresAt: 1, stock: 0 });
    const { services } = await renderEditor({ reward, params: { sourceRewardId: reward.id } });

    await pressControl('Save reward');

    expect(listSentCommands(services)).toMatchObject([
      ['addReward', { title: 'Movie night', expiresAt: null, stock: 1 }],
    ]);
  });
});

describe('a template', () => {
  it('fills an empty editor at once', async () => {
    await renderEditor();

    await pressControl('Templates');
    await pressControl(/Pick the movie/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pick the movie');
  });

  it('keeps a typed cost', async () => {
    await renderEditor();

    await fillField('Cost', '77');
    await pressControl('Templates');
    await pressControl(/Pick the movie/);

    expect(screen.getByLabelText('Cost')).toHaveDisplayValue('77');
  });

  it('asks before it replaces a typed title', async () => {
    await renderEditor();

    await fillField('Title', 'Zoo');
    await pressControl('Templates');
    await pressControl(/Pick the movie/);
    await pressControl('Keep mine');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Zoo');
  });
});

describe('an edit', () => {
  it('keeps the chip of the tenth member after it is deselected', async () => {
    const members = Array.from({ length: 10 }, (_, index) =>
      buildMembership({ userId: `member-${index}`, displayName: `Member ${index}` }),
    );
    const { services } = await renderEditor({
      reward: buildReward({ eligibleUserIds: ['member-9'] }),
    });
    await act(async () =>
      services.database.setQueryResult(buildActiveMembersQuery('group-1'), members),
    );

    await pressControl('Member 9', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Member 9' })).not.toBeChecked();
  });

  it('sends only the changed title, although a redemption lowered the stock', async () => {
    const { services } = await renderEditor({ reward: buildReward({ stock: 3 }) });

    await fillField('Title', 'Cinema');
    await act(async () => services.database.setDocument('rewards', buildReward({ stock: 2 })));
    await pressControl('Save reward');

    expect(listSentCommands(services)).toEqual([
      ['editReward', { ...REWARD_INPUT, title: 'Cinema' }],
    ]);
  });

  it('shows the current stock after STOCK_CHANGED', async () => {
    const { services } = await renderEditor({ reward: buildReward({ stock: 3 }) });
    rejectNextCommand(services, 'STOCK_CHANGED', { stock: 2 });

    await fillField('Stock', '5');
    await pressControl('Save reward');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The stock changed to 2/);
  });

  it('expects the current stock in the save that follows STOCK_CHANGED', async () => {
    const { services } = await renderEditor({ reward: buildReward({ stock: 3 }) });
    rejectNextCommand(services, 'STOCK_CHANGED', { stock: 2 });

    await fillField('Stock', '5');
    await pressControl('Save reward');
    await pressControl('Save reward');

    expect(getLastInput(services)).toEqual({ ...REWARD_INPUT, stock: 5, expectedStock: 2 });
  });

  it('restores and locks the cost at the first contribution, and says why', async () => {
    const reward = buildReward({ type: 'group', cost: 100 });
    const { services } = await renderEditor({ reward });

    await fillField('Cost', '50');
    await act(async () =>
      services.database.setDocument('rewards', { ...reward, contributedStars: 60 }),
    );

    expect(screen.getByLabelText('Cost')).toHaveDisplayValue('100');
    expect(screen.getByLabelText('Cost')).toBeDisabled();
    expect(screen.getByText(/now that someone has chipped in/)).toBeOnTheScreen();
  });
});
