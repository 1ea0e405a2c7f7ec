import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ChannelChat } from '../../../components/chat/ChannelChat/ChannelChat';
import type { GroupTabParams } from '../../../routes/routes';
import { UnreadTaskChats } from './UnreadTaskChats';

export function GroupChatScreen({ groupId }: { groupId: string }): ReactElement {
  const { params } = useRoute<RouteProp<GroupTabParams, 'Chat'>>();
  return (
    <>
      <UnreadTaskChats groupId={groupId} />
      <ChannelChat
        key={groupId}
        groupId={groupId}
        channelType="group"
        channelId={groupId}
        reportedMessageId={params?.reportedMessageId}
        hasTabBar
      />
    </>
  );
}
