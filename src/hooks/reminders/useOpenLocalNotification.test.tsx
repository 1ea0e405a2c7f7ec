import { act } from '@testing-library/react-native';
import {
  createReminderServices,
  renderWithReconciler,
} from '../../../tests/support/reminderFixtures';
import { useOpenLocalNotification } from './useOpenLocalNotification';

const ROUTE = { name: 'TaskDetail', params: { groupId: 'group-1', taskId: 'task-1' } };

async function openNotification(fields) {
  let openLocalNotification;
  function Opener() {
    openLocalNotification = useOpenLocalNotification();
    return null;
  }
  const session = await renderWithReconciler(Opener, { services: createReminderServices() });
  await act(async () => openLocalNotification({ userId: 'user-1', route: ROUTE, ...fields }));
  return session;
}

it("pushes the notification's route", async () => {
  const { navigationActions } = await openNotification();

  expect(navigationActions).toMatchObject([{ type: 'PUSH', payload: ROUTE }]);
});

it('returns to the existing main tabs', async () => {
  const route = { name: 'MainTabs', params: { screen: 'Today' } };

  const { navigationActions } = await openNotification({ route });

  expect(navigationActions).toMatchObject([{ type: 'POP_TO', payload: route }]);
});

it.each([
  ['of another account', { userId: 'user-2' }],
  [
    'in a group that the user has left',
    { route: { name: 'Fulfillment', params: { groupId: 'group-2' } } },
  ],
])('opens nothing for a notification %s', async (_, fields) => {
  expect((await openNotification(fields)).navigationActions).toEqual([]);
});

it('marks its activity as read', async () => {
  const activity = { id: 'notification-1', createdAt: 1000 };

  const { services } = await openNotification({ activity });

  expect(services.database.markNotificationsRead).toHaveBeenCalledWith([activity]);
});
