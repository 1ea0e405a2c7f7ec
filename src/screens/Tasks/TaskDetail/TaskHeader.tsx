import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { HeroBar } from '../../../components/ui/Hero/HeroBar';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { useUnreadCounts } from '../../../hooks/chat/useUnreadCounts';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useGroup } from '../../../hooks/groups/useGroup';
import { TaskMenu } from './menu/TaskMenu';
import type { TaskProps } from './TaskProps';

export function TaskHeader({ task, now }: TaskProps): ReactElement {
  const { groupId, id: taskId } = task;
  const navigation = useAppNavigation();
  const { isAdmin } = useGroup(groupId);
  const { countsByChannelId } = useUnreadCounts(groupId);

  return (
    <HeroBar
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon={MessageCircle}
            label="Chat"
            badgeCount={countsByChannelId[taskId]}
            onPress={() => navigation.navigate('TaskChat', { groupId, taskId })}
          />
          {isAdmin && <TaskMenu task={task} now={now} />}
        </>
      }
    />
  );
}
