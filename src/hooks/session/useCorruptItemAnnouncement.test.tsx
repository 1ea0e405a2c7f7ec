import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestServices, TEST_USER } from '../../../tests/support/testServices';
import { useCorruptItemAnnouncement } from './useCorruptItemAnnouncement';

function AnnouncementHost() {
  useCorruptItemAnnouncement();
  return null;
}

it('tells the user about a queued item that could not be read back', async () => {
  const services = createTestServices();
  services.storage.items.set(`v2/users/${TEST_USER.id}/outbox/entry-1`, '{"id":');

  await renderScreen(AnnouncementHost, { services });

  expect(screen.getByText("1 unsent item couldn't be recovered")).toBeOnTheScreen();
});
