import { fireEvent, screen } from '@testing-library/react-native';
import { buildChannelMessagesQuery } from '../../src/queries/chatQueries';
import { GroupChatScreen } from '../../src/screens/Chat/GroupChat/GroupChatScreen';
import { createGroupServices } from './createGroupServices';
import { pressControl } from './interactions';
import { renderScreen } from './renderScreen';

export const GROUP_CHANNEL_QUERY = buildChannelMessagesQuery('group-1', 'group-1');

/** `messages` are newest first. Without them, the channel's listener never answers. */
export function renderGroupChat(messages, services = createGroupServices()) {
  services.database.setQueryResult(GROUP_CHANNEL_QUERY, messages);
  return renderScreen(() => <GroupChatScreen groupId="group-1" />, { services });
}

export async function submitText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressControl('Send');
}
