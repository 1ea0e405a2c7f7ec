import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { dropCommandReplies } from '../../../../tests/support/commandStubs';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import {
  buildContributionCommand,
  buildMessageWrite,
  buildProofPhotoWrite,
} from '../../../../tests/support/writeContents';
import { enqueueEntry } from '../../../redux/outbox/enqueueEntry';
import { startCommand } from '../../../redux/outbox/startCommand';
import { OutboxScreen } from './OutboxScreen';

let services;
let store;

beforeEach(async () => {
  ({ services, store } = await renderScreen(OutboxScreen));
});

describe('a denied message', () => {
  beforeEach(async () => {
    services.database.createMessage.mockRejectedValueOnce(new DomainError('FORBIDDEN', 'denied'));
    await act(() => store.dispatch(enqueueEntry(buildMessageWrite('Hello'))));
  });

  it('has its reason', () => {
    expect(screen.getByText(/^You can't do that any more/)).toBeOnTheScreen();
  });

  it('is sent on Retry', async () => {
    await pressControl('Retry: Your message “Hello”');

    expect(services.database.createMessage).toHaveBeenCalledTimes(2);
  });

  it('is discarded after a confirmation', async () => {
    await pressControl('Discard: Your message “Hello”');
    await pressControl('Discard');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });
});

it('offers no Retry for a photo that is no longer on the device', async () => {
  services.photoPicker.getFileUri.mockRejectedValue(new DomainError('PHOTO_MISSING', 'no file'));

  await act(() => store.dispatch(enqueueEntry(buildProofPhotoWrite('photo-key'))));

  expect(screen.getByText(/^That photo is no longer on this device/)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

it('offers no Discard for a star command with an unknown outcome', async () => {
  dropCommandReplies(services);

  await act(() => store.dispatch(startCommand(buildContributionCommand(4))));

  expect(screen.getByText('Your contribution of 4 stars to “Theme park”')).toBeOnTheScreen();
  expect(screen.queryByText('Discard')).toBeNull();
});

it('omits a waiting read mark, which the unsent count also omits', async () => {
  act(() => services.connectivity.setOnline(false));
  const notifications = [{ id: 'notification-1', createdAt: 1 }];

  await act(() => store.dispatch(enqueueEntry({ type: 'notificationsRead', notifications })));

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});
