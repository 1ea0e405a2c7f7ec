import { MINUTE_MS } from '@tallystar/domain';
import { screen } from '@testing-library/react-native';
import { buildApproval } from '../../../../tests/support/buildEnrollment';
import { buildLedgerEntry } from '../../../../tests/support/buildLedgerEntry';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildRedemption } from '../../../../tests/support/buildRedemption';
import { buildTask } from '../../../../tests/support/buildTask';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { getButton, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import {
  buildMemberLedgerQuery,
  buildMemberRedemptionsQuery,
} from '../../../queries/rewardQueries';
import { StarHistoryScreen } from './StarHistoryScreen';

const ENTRY = buildLedgerEntry({ subjectId: 'subject-1', title: 'Dishes', actorId: 'user-2' });

function renderHistory(entries, { userId = 'user-1', services = createGroupServices() } = {}) {
  services.database.setQueryResult(buildMemberLedgerQuery('group-1', userId), entries);
  return renderScreen(StarHistoryScreen, { params: { groupId: 'group-1', userId }, services });
}

describe('StarHistoryScreen', () => {
  it('shows the change and the running balance of a row', async () => {
    await renderHistory([{ ...ENTRY, delta: 20, balanceAfter: 45 }]);

    expect(getButton('Dishes, Approved by Leo, +20, balance 45 stars')).toBeOnTheScreen();
  });

  it('gives each day one title', async () => {
    const times = ['2020-03-02T18:00', '2020-03-02T09:00', '2020-03-01T23:59'];
    await renderHistory(times.map(time => ({ ...ENTRY, id: time, at: Date.parse(time) })));

    expect(screen.getAllByRole('heading', { name: /2020/ })).toHaveLength(2);
  });

  it.each([
    ['Marked done by Leo', { approval: buildApproval({ method: 'recorded' }) }],
    ['No approval needed', { approval: buildApproval({ method: 'automatic' }), actorId: null }],
    [/^Leo undid the approval from .*1970/, { reason: 'reversal' }],
    ['Bonus from Leo', { reason: 'adjustment', delta: 5 }],
    ['Taken by Leo', { reason: 'adjustment', delta: -5 }],
    ['“Helped Grandma”', { reason: 'adjustment', note: 'Helped Grandma' }],
    ['Refunded by Leo: “Sold out”', { reason: 'refund', note: 'Sold out' }],
    ['Chipped in', { reason: 'contribution' }],
    ['Refunded: it expired', { reason: 'refund', refundCause: 'expired' }],
    ['Redeemed · fulfilled', { reason: 'redeem', refId: 'redemption-1' }],
  ])('describes a row as "%s"', async (description, fields) => {
    const services = createGroupServices();
    services.database.setQueryResult(buildMemberRedemptionsQuery('group-1', 'user-1'), [
      buildRedemption({ state: 'fulfilled' }),
    ]);

    await renderHistory([{ ...ENTRY, ...fields }], { services });

    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  it.each([
    ['task', 'TaskDetail', { taskId: 'subject-1' }],
    ['groupReward', 'RewardDetail', { rewardId: 'subject-1' }],
  ])('links a row of subjectType %s to %s', async (subjectType, name, params) => {
    const { navigationActions } = await renderHistory([{ ...ENTRY, subjectType }]);

    await pressControl(/^Dishes/);

    expect(navigationActions).toMatchObject([{ payload: { name, params } }]);
  });

  it("shows a former member's totals without their name", async () => {
    const services = createGroupServices();
    services.database.setDocument(
      'memberships',
      buildMembership({
        userId: 'user-3',
        status: 'former',
        earnedStars: 235,
        spentStars: 80,
        contributedStars: 110,
      }),
    );

    await renderHistory([], { userId: 'user-3', services });

    expect(screen.getByText('Former member')).toBeOnTheScreen();
    expect(screen.getByLabelText('Earned: 235 stars')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spent: 80 stars')).toBeOnTheScreen();
    expect(screen.getByLabelText('Contributed: 110 stars')).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  it("revokes the row's approval after a confirmation", async () => {
    const services = createGroupServices({ role: 'admin', starBalance: 20 });
    await renderHistory([ENTRY], { services });
    await pressControl('Undo Dishes');

    await pressControl('Undo');

    expect(listSentCommands(services)).toEqual([
      [
        'revokeApproval',
        { groupId: 'group-1', taskId: 'subject-1', userId: 'user-1', submissionNumber: 1 },
      ],
    ]);
  });

  it('tells a member that their own automatic approval returns to their list', async () => {
    const approval = buildApproval({ method: 'automatic', at: Date.now() });
    await renderHistory([{ ...ENTRY, approval }]);

    await pressControl('Undo Dishes');

    expect(screen.getByText(/It goes back on your list\.$/)).toBeOnTheScreen();
  });

  it('is disabled once the stars are spent', async () => {
    const services = createGroupServices({ role: 'admin', starBalance: 19 });
    services.database.setDocument(
      'tasks',
      buildTask({ id: 'subject-1', approvals: [buildApproval({ userId: 'user-1' })] }),
    );
    await renderHistory([ENTRY], { services });

    await pressControl('Undo Dishes');

    expect(getButton('Undo')).toBeDisabled();
  });

  it('is replaced by "undone" on a reversed approval', async () => {
    const reversal = { ...ENTRY, id: 'entry-2', reason: 'reversal', delta: -20 };

    await renderHistory([reversal, ENTRY], { services: createGroupServices({ role: 'admin' }) });

    expect(screen.getByText('Approved by Leo · undone')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Undo Dishes')).toBeNull();
  });

  it.each([
    [9, 1],
    [11, 0],
  ])(
    "after %i minutes, a member's own automatic approval has %i Undo buttons",
    async (minuteCount, expectedCount) => {
      const approval = buildApproval({
        method: 'automatic',
        at: Date.now() - minuteCount * MINUTE_MS,
      });

      await renderHistory([{ ...ENTRY, approval }]);

      expect(screen.queryAllByLabelText('Undo Dishes')).toHaveLength(expectedCount);
    },
  );
});
