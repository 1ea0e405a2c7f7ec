import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildNotification } from '../../../../tests/support/buildNotification';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { rootNavigationRef } from '../../../routes/navigationRef';
import { TAP_THROUGH_MS } from '../../ui/Toast/ToastCard';
import { PushBanners } from './PushBanners';

let services;

beforeEach(() => {
  services = createGroupServices();
  services.database.setDocument(
    'memberships',
    buildMembership({ userId: 'user-2', displayName: 'Leo' }),
  );
});

async function renderBanner(overrides) {
  const result = await renderScreen(PushBanners, { services });
  await act(async () => services.push.emitMessage(buildNotification(overrides)));
  return result;
}

async function renderBanners(titles) {
  await renderScreen(PushBanners, { services });
  await act(async () =>
    titles.forEach(title => services.push.emitMessage(buildNotification({ id: title, title }))),
  );
}

function setTopRoute(name, params) {
  jest
    .spyOn(rootNavigationRef, 'getRootState')
    .mockReturnValueOnce({ routes: [{ name, params: { groupId: 'group-1', ...params } }] });
}

async function pressBanner() {
  act(() => jest.advanceTimersByTime(TAP_THROUGH_MS));
  await act(async () => fireEvent.press(screen.getByTestId('toast')));
}

it('shows a banner for a new notification', async () => {
  await renderBanner({ type: 'submissionApproved', title: 'Dishes', stars: 20 });

  expect(screen.getByTestId('toast')).toHaveTextContent(
    'Leo approved “Dishes”You earned 20 stars.',
  );
});

it('announces two notifications that arrive together, one after the other', async () => {
  await renderBanners(['Dishes', 'Bins']);
  expect(screen.getByText('Leo approved “Dishes”')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('Leo approved “Bins”')).toBeOnTheScreen();
});

it('shows one banner for four notifications that arrive together', async () => {
  await renderBanners(['Dishes', 'Bins', 'Bed', 'Cat']);
  expect(screen.getByText('More updates are waiting in Activity.')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.queryByTestId('toast')).toBeNull();
});

it('drops the banners that have waited for more than 7 seconds', async () => {
  await renderScreen(PushBanners, { services });
  for (const title of ['Dishes', 'Bins', 'Bed', 'Cat', 'Dog']) {
    await act(async () => services.push.emitMessage(buildNotification({ id: title, title })));
  }

  act(() => jest.advanceTimersByTime(9000));

  expect(screen.queryByTestId('toast')).toBeNull();
});

it('drops a waiting banner once its destination is open', async () => {
  await renderBanner();
  await act(async () =>
    services.push.emitMessage(buildNotification({ type: 'submissionReceived' })),
  );
  setTopRoute('Approvals');

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByTestId('toast')).toBeNull();
});

it.each(['Today', 'FamilyBoard'])('shows no banner for an approval on %s', async name => {
  await renderScreen(PushBanners, { services });
  jest.spyOn(rootNavigationRef, 'getCurrentRoute').mockReturnValueOnce({ name });

  await act(async () =>
    services.push.emitMessage(buildNotification({ type: 'submissionApproved' })),
  );

  expect(screen.queryByTestId('toast')).toBeNull();
});

it('shows no banner for a muted category', async () => {
  services.database.setDocument('users', { id: 'user-1', mutedCategories: ['approvals'] });

  await renderBanner({ type: 'submissionApproved' });

  expect(screen.queryByTestId('toast')).toBeNull();
});

it('shows no banner for the approval of the task on screen', async () => {
  await renderScreen(PushBanners, { services });
  setTopRoute('TaskDetail', { taskId: 'task-1' });

  await act(async () =>
    services.push.emitMessage(
      buildNotification({ type: 'submissionApproved', subjectId: 'task-1' }),
    ),
  );

  expect(screen.queryByTestId('toast')).toBeNull();
});

it.each([
  ['submissionReceived', 'Approvals'],
  ['redemptionRequested', 'Fulfillment'],
])('shows no banner for %s while %s is open', async (type, name) => {
  await renderScreen(PushBanners, { services });
  setTopRoute(name);

  await act(async () => services.push.emitMessage(buildNotification({ type })));

  expect(screen.queryByTestId('toast')).toBeNull();
});

it("waits for a new member's name", async () => {
  await renderBanner({ type: 'memberJoined', actorId: 'user-3', title: 'Home' });

  act(() =>
    services.database.setDocument(
      'memberships',
      buildMembership({ userId: 'user-3', displayName: 'Noor' }),
    ),
  );

  expect(screen.getByTestId('toast')).toHaveTextContent('Noor joined Home');
});

it('numbers a new member whose name another member has', async () => {
  services.database.setDocument(
    'memberships',
    buildMembership({ userId: 'user-3', displayName: 'Leo', colorIndex: 2 }),
  );

  await renderBanner({ type: 'memberJoined', actorId: 'user-3', title: 'Home' });

  expect(screen.getByTestId('toast')).toHaveTextContent('Leo (2) joined Home');
});

it('opens the subject of a tapped banner', async () => {
  const { navigationActions } = await renderBanner({ subjectId: 'task-1' });

  await pressBanner();

  expect(navigationActions[0].payload).toMatchObject({
    name: 'TaskDetail',
    params: { taskId: 'task-1' },
  });
});

it('marks a tapped banner as read', async () => {
  await renderBanner({ id: 'id-1' });

  await pressBanner();

  expect(services.database.markNotificationsRead).toHaveBeenCalledWith([
    { id: 'id-1', createdAt: 1000 },
  ]);
});

it('registers the device once an offline launch reconnects', async () => {
  services.connectivity.setOnline(false);
  await renderScreen(PushBanners, { services });

  await act(async () => services.connectivity.setOnline(true));

  expect(services.push.getToken()).not.toBeNull();
});
