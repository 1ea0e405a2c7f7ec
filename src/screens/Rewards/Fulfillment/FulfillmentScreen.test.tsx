import { act, screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildRedemption } from '../../../../tests/support/buildRedemption';
import {
  dropCommandReplies,
  listSentCommands,
  rejectNextCommand,
} from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillField, getButton, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildPendingRedemptionsQuery } from '../../../queries/rewardQueries';
import { FulfillmentScreen } from './FulfillmentScreen';

const REDEMPTION_INPUT = { groupId: 'group-1', redemptionId: 'redemption-1' };

function renderFulfillment(redemptions, role = 'admin') {
  const services = createGroupServices({ role });
  services.database.setQueryResult(buildPendingRedemptionsQuery('group-1'), redemptions);
  return renderScreen(FulfillmentScreen, { params: { groupId: 'group-1' }, services });
}

function fulfillOnServer({ database }) {
  return act(async () => {
    database.setQueryResult(buildPendingRedemptionsQuery('group-1'), []);
    database.setDocument('redemptions', buildRedemption({ state: 'fulfilled' }));
  });
}

describe('FulfillmentScreen', () => {
  it('totals the cash owed per person and currency', async () => {
    await renderFulfillment([
      buildRedemption({ id: 'redemption-1', cashAmount: '2.50', currency: 'EUR' }),
      buildRedemption({ id: 'redemption-2', cashAmount: '5.00', currency: 'EUR' }),
      buildRedemption({ id: 'redemption-3', cashAmount: '1.00', currency: 'GBP' }),
    ]);

    expect(screen.getByLabelText('Leo: €7.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Leo: £1')).toBeOnTheScreen();
  });

  it('shows the fifth cash total only after Show all', async () => {
    await renderFulfillment(
      ['CHF', 'EUR', 'GBP', 'SEK', 'USD'].map(currency =>
        buildRedemption({ id: currency, cashAmount: '1.00', currency }),
      ),
    );
    expect(screen.getAllByLabelText(/^Leo: /)).toHaveLength(4);

    await pressControl('Show all 5');

    expect(screen.getAllByLabelText(/^Leo: /)).toHaveLength(5);
  });

  it('marks a redemption fulfilled with the trimmed note', async () => {
    const { services } = await renderFulfillment([buildRedemption()]);

    await pressControl('Mark fulfilled');
    await fillField('Note (optional)', ' paid ');
    await pressControl('Mark fulfilled');

    expect(listSentCommands(services)).toEqual([
      ['fulfillRedemption', { ...REDEMPTION_INPUT, note: 'paid' }],
    ]);
  });

  it('closes the sheet when a late reply confirms the fulfillment', async () => {
    const { services } = await renderFulfillment([buildRedemption()]);
    dropCommandReplies(services);
    await pressControl('Mark fulfilled');
    await pressControl('Mark fulfilled');
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    services.commands.runCommand.mockResolvedValue(null);
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.queryByText('Handed over?')).toBeNull();
  });

  it('keeps a settled redemption in the queue, with its outcome', async () => {
    const { services } = await renderFulfillment([buildRedemption()]);

    await fulfillOnServer(services);

    expect(screen.getByText('Handed over')).toBeOnTheScreen();
  });

  it('leaves a settled redemption out of the cash owed', async () => {
    const { services } = await renderFulfillment([
      buildRedemption({ cashAmount: '2.50', currency: 'EUR' }),
    ]);

    await fulfillOnServer(services);

    expect(screen.getByText('All settled')).toBeOnTheScreen();
  });

  it('rejects a note of 501 characters', async () => {
    await renderFulfillment([buildRedemption()]);

    await pressControl('Mark fulfilled');
    await fillField('Note (optional)', 'x'.repeat(501));
    await pressControl('Mark fulfilled');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 500 characters or fewer.');
  });

  it('keeps the note when its sheet is dismissed and reopened', async () => {
    await renderFulfillment([buildRedemption()]);

    await pressControl('Mark fulfilled');
    await fillField('Note (optional)', 'paid');
    await pressControl('Not yet');
    await pressControl('Mark fulfilled');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('paid');
  });

  it('cancels a redemption with the trimmed reason', async () => {
    const { services } = await renderFulfillment([buildRedemption()]);

    await pressControl('Cancel and refund');
    await fillField('Reason (optional)', ' Cinema is closed ');
    await pressControl('Cancel and refund');

    expect(listSentCommands(services)).toEqual([
      ['cancelRedemption', { ...REDEMPTION_INPUT, reason: 'Cinema is closed' }],
    ]);
  });

  it('reports success when the first reply to Mark fulfilled is lost', async () => {
    const { services } = await renderFulfillment([buildRedemption()]);
    rejectNextCommand(services, 'UNREACHABLE');

    await pressControl('Mark fulfilled');
    await pressControl('Mark fulfilled');
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(screen.getByTestId('toast')).toHaveTextContent('“Movie night” is fulfilled');
  });

  it.each([
    ['Noor', 'Noor (Former member): €9.50'],
    ['', 'Former member: €9.50'],
  ])('lists a former member with displayName "%s" as "%s"', async (displayName, expectedLabel) => {
    const { services } = await renderFulfillment([
      buildRedemption({ userId: 'user-3', cashAmount: '9.50', currency: 'EUR' }),
    ]);
    const membership = buildMembership({ userId: 'user-3', status: 'former', displayName });

    await act(async () => services.database.setDocument('memberships', membership));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('says that cancelling a funded reward refunds every share and archives it', async () => {
    const shares = [
      { userId: 'user-1', stars: 60 },
      { userId: 'user-2', stars: 40 },
    ];
    await renderFulfillment([buildRedemption({ userId: null, stars: 100, shares })]);

    await pressControl('Cancel and refund');

    expect(
      screen.getByText(/^100 stars return to 2 members, and “Movie night” is archived/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Mark fulfilled', 'cancelled'],
    ['Cancel and refund', 'fulfilled'],
  ])('disables an open %s sheet when another admin has %s the redemption', async (label, state) => {
    const { services } = await renderFulfillment([buildRedemption()]);
    await pressControl(label);

    await act(async () =>
      services.database.setDocument(
        'redemptions',
        buildRedemption({ state, settledAt: 1, settledBy: 'user-2' }),
      ),
    );

    expect(getButton(label)).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(`Leo has already ${state} this.`);
  });

  it('shows the error for a redemption that has left the list', async () => {
    const { services } = await renderFulfillment([buildRedemption()]);
    rejectNextCommand(services, 'REDEMPTION_SETTLED', { state: 'fulfilled' });

    await pressControl('Cancel and refund');
    await act(async () =>
      services.database.setQueryResult(buildPendingRedemptionsQuery('group-1'), []),
    );
    await pressControl('Cancel and refund');

    expect(screen.getByRole('alert')).toHaveTextContent('This was already fulfilled.');
  });

  it.each(['Cancel and refund', 'Mark fulfilled'])(
    'disables %s offline, with the reason',
    async label => {
      const { services } = await renderFulfillment([buildRedemption()]);

      await act(async () => services.connectivity.setOnline(false));

      expect(getButton(label)).toBeDisabled();
      expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
    },
  );

  it('offers a member no queue', async () => {
    await renderFulfillment([buildRedemption()], 'member');

    expect(screen.getByText('For admins only')).toBeOnTheScreen();
  });
});
