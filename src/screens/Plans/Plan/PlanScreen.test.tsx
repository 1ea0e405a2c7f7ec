import { DAY_MS, DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { buildTask } from '../../../../tests/support/buildTask';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl, pressText } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildGroupExportsQuery } from '../../../queries/groupQueries';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';
import { purchaseDelayed } from '../../../redux/plans/purchaseSlice';
import { PlanScreen } from './PlanScreen';

const SUBSCRIBE_LABEL = 'Subscribe · €3,99 a month';
const ENTITLEMENT = {
  id: 'user-1',
  active: true,
  billingStore: 'playStore',
  renewsAt: Date.parse('2099-02-10T12:00'),
  expiresAt: Date.parse('2099-02-13T12:00'),
};

/** A free group whose signed-in user has never subscribed. */
function createPlanServices(role = 'creator') {
  const services = createGroupServices({ role });
  services.database.setQueryResult({ collection: 'entitlements', documentId: 'user-1' }, []);
  services.database.setQueryResult(buildCurrentTasksQuery('group-1', 'user-1'), []);
  services.database.setQueryResult(buildCurrentRewardsQuery('group-1'), []);
  services.billing.getProduct.mockResolvedValue({
    billingStore: 'appStore',
    displayPrice: '€3,99',
    period: { count: 1, unit: 'month' },
  });
  return services;
}

function renderPlan(services = createPlanServices(), params = { groupId: 'group-1' }) {
  return renderScreen(PlanScreen, { services, params });
}

it('tells a member who can upgrade, in place of Subscribe', async () => {
  await renderPlan(createPlanServices('member'));

  expect(screen.getByText(/^Leo can upgrade this group/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Subscribe/)).toBeNull();
});

it('warns a user who has created no group before they subscribe', async () => {
  await renderPlan(createPlanServices('member'), {});

  expect(screen.getByText("You aren't the creator of any group")).toBeOnTheScreen();
});

it('does not count a finished item toward the calendar limit', async () => {
  const services = createPlanServices();
  const tasks = [
    buildTask({ id: 'open', deadline: 1000 }),
    buildTask({ id: 'closed', deadline: 1000, status: 'closed' }),
  ];
  tasks.forEach(task => services.database.setDocument('tasks', task));
  services.database.setQueryResult(
    buildGroupExportsQuery('group-1'),
    tasks.map(({ id }) => ({
      id,
      groupId: 'group-1',
      targetType: 'taskDeadline',
      targetId: id,
      userIds: ['user-1'],
    })),
  );

  await renderPlan(services);

  expect(
    screen.getByLabelText('Calendar items, 1 in this group, Free: 3, Premium: Unlimited'),
  ).toBeOnTheScreen();
});

it('lists joining, but not adding tasks, as paused after a lapse with 8 members and no tasks', async () => {
  const services = createPlanServices();
  const memberIds = Array.from({ length: 8 }, (_, index) => `user-${index + 1}`);
  services.database.setDocument(
    'groups',
    buildGroup({ memberIds, entitlement: { active: false, expiresAt: 0 } }),
  );

  await renderPlan(services);

  expect(screen.getByText('New members')).toBeOnTheScreen();
  expect(screen.queryByText('New tasks')).toBeNull();
});

it('shows the renewal date, not the expiry with its margin', async () => {
  const services = createPlanServices();
  services.database.setQueryResult({ collection: 'entitlements', documentId: 'user-1' }, [
    ENTITLEMENT,
  ]);

  await renderPlan(services);

  expect(screen.getByText('Renews on Feb 10, 2099 · Google Play')).toBeOnTheScreen();
});

it('manages a subscription in the store that sold it', async () => {
  const services = createPlanServices();
  services.database.setQueryResult({ collection: 'entitlements', documentId: 'user-1' }, [
    ENTITLEMENT,
  ]);
  services.billing.getManagementUrl.mockImplementation(store => `https://example.com/${store}`);
  await renderPlan(services);

  await pressText('Manage subscription');

  expect(services.openUrl).toHaveBeenCalledWith('https://example.com/playStore');
});

it('opens the configured terms link', async () => {
  const { services } = await renderPlan();

  await pressControl('Terms of use');

  expect(services.openUrl).toHaveBeenCalledWith('https://example.com/terms');
});

describe('Subscribe', () => {
  it('loads the price again after a store failure', async () => {
    const services = createPlanServices();
    services.billing.getProduct.mockRejectedValueOnce(
      new DomainError('STORE_UNAVAILABLE', 'No reply'),
    );
    await renderPlan(services);

    await pressControl('Try again');

    expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeEnabled();
  });

  it.each([
    ['purchased', 'Welcome to Premium!'],
    ['alreadySubscribed', 'You already have Premium'],
    ['pending', 'Your purchase is pending'],
    ['unconfirmed', "We're still confirming your payment"],
  ])('reports outcome=%s as "%s"', async (outcome, expectedText) => {
    const { services } = await renderPlan();
    services.billing.purchase.mockResolvedValue(outcome);

    await pressControl(SUBSCRIBE_LABEL);

    expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it.each(['purchased', 'unconfirmed'])(
    'offers no second payment after outcome=%s',
    async outcome => {
      const { services } = await renderPlan();
      services.billing.purchase.mockResolvedValue(outcome);

      await pressControl(SUBSCRIBE_LABEL);

      expect(screen.queryByRole('button', { name: SUBSCRIBE_LABEL, disabled: false })).toBeNull();
    },
  );

  it('checks an unconfirmed payment again by restoring it', async () => {
    const { services } = await renderPlan();
    services.billing.purchase.mockResolvedValue('unconfirmed');
    services.billing.restore.mockResolvedValue('restored');
    await pressControl(SUBSCRIBE_LABEL);

    await pressControl('Check again');

    expect(screen.getByText('Premium restored')).toBeOnTheScreen();
  });

  it.each(['pending', 'unconfirmed'])('remembers outcome=%s after a restart', async outcome => {
    const { services, flushSlices } = await renderPlan();
    services.billing.purchase.mockResolvedValue(outcome);
    await pressControl(SUBSCRIBE_LABEL);
    screen.unmount();
    await flushSlices();

    await renderPlan({ ...createPlanServices(), storage: services.storage });

    expect(screen.getByRole('button', { name: 'Check again' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(SUBSCRIBE_LABEL)).toBeNull();
  });

  it('is offered again when the user says that a pending purchase was declined', async () => {
    const { services } = await renderPlan();
    services.billing.purchase.mockResolvedValue('pending');
    await pressControl(SUBSCRIBE_LABEL);

    await pressControl('It was declined');

    expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeEnabled();
  });

  it('is offered again 4 days after a pending purchase', async () => {
    const { store } = await renderPlan();

    act(() =>
      store.dispatch(purchaseDelayed({ outcome: 'pending', purchasedAt: Date.now() - 4 * DAY_MS })),
    );

    expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeEnabled();
  });

  it('stays available after a cancelled purchase', async () => {
    const { services } = await renderPlan();
    services.billing.purchase.mockResolvedValue('cancelled');

    await pressControl(SUBSCRIBE_LABEL);

    expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeEnabled();
  });

  it('shows an error', async () => {
    const { services } = await renderPlan();
    services.billing.purchase.mockRejectedValue(
      new DomainError('PURCHASE_OWNED_BY_OTHER_USER', 'ownerId=user-2'),
    );

    await pressControl(SUBSCRIBE_LABEL);

    expect(screen.getByText(/belongs to another Tallystar account/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { services } = await renderPlan();

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeDisabled();
  });
});

it.each([
  ['restored', 'Premium restored'],
  ['nothingToRestore', 'Nothing to restore'],
  ['pending', 'Your purchase is pending'],
])('reports a restore with outcome=%s as "%s"', async (outcome, expectedText) => {
  const { services } = await renderPlan();
  services.billing.restore.mockResolvedValue(outcome);

  await pressText('Restore purchases');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
