import type { ReactElement } from 'react';
import { ChannelChat } from '../../../components/chat/ChannelChat/ChannelChat';
import { UnreadTaskChats } from './UnreadTaskChats';

export function GroupChatScreen({ groupId }: { groupId: string }): ReactElement {
  return (
    <>
      <UnreadTaskChats groupId={groupId} />
      <ChannelChat
        key={groupId}
        groupId={groupId}
        channelType="group"
        channelId={groupId}
        hasTabBar
      />
    </>
  );
}
