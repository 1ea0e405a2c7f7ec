import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { NotificationOffer } from './NotificationOffer';
import { ReminderOffer } from './ReminderOffer';

function renderOffer(services) {
  return renderScreen(() => <NotificationOffer title="Title" reason="Reason" />, { services });
}

it('requests the permission only after the explanation', async () => {
  const { notificationScheduler } = (await renderOffer()).services;
  await pressControl('Turn on notifications');
  expect(notificationScheduler.requestAccess).not.toHaveBeenCalled();

  await pressControl('Continue');

  expect(notificationScheduler.requestAccess).toHaveBeenCalledTimes(1);
});

it('stays dismissed after a restart', async () => {
  const { services, flushSlices } = await renderOffer();
  await pressControl('Not now');
  await act(flushSlices);
  screen.unmount();

  await renderOffer(services);

  expect(screen.queryByText('Reason')).toBeNull();
});

it('makes no reminder offer to a user without reminders', async () => {
  await renderScreen(ReminderOffer);

  expect(screen.queryByText('Want a reminder?')).toBeNull();
});
