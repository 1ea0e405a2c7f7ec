import type { ReactElement } from 'react';
import { ChannelChat } from '../../../components/chat/ChannelChat/ChannelChat';
import { Screen } from '../../../components/common/Screen/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useDocument } from '../../../hooks/data/useDocument';
import type { RootScreenProps } from '../../../routes/routes';

export function TaskChatScreen({ navigation, route }: RootScreenProps<'TaskChat'>): ReactElement {
  const { groupId, taskId, reportedMessageId } = route.params;
  const { document: task } = useDocument('tasks', taskId, groupId);
  return (
    <Screen
      header={
        <ScreenHeader
          variant="tinted"
          title={task?.title ?? 'Task chat'}
          subtitle={task ? 'Task chat' : undefined}
          onBack={navigation.goBack}
        />
      }
    >
      <ChannelChat
        key={taskId}
        groupId={groupId}
        channelType="task"
        channelId={taskId}
        reportedMessageId={reportedMessageId}
      />
    </Screen>
  );
}
