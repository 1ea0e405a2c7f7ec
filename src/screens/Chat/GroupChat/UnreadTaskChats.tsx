import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { appendBadgeCount, CountBadge } from '../../../components/ui/CountBadge/CountBadge';
import { useUnreadCounts } from '../../../hooks/chat/useUnreadCounts';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useDocument } from '../../../hooks/data/useDocument';
import { useStyles } from '../../../theme';
import { buildStyles } from './UnreadTaskChats.styles';

interface TaskChatLinkProps {
  groupId: string;
  taskId: string;
  unreadCount: number;
}

function TaskChatLink({ groupId, taskId, unreadCount }: TaskChatLinkProps): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { emoji = '💬', title = 'Task' } = useDocument('tasks', taskId, groupId).document ?? {};
  return (
    <AppPressable
      aria-label={appendBadgeCount(`${title} chat`, unreadCount)}
      onPress={() => navigation.navigate('TaskChat', { groupId, taskId })}
      style={styles.link}
    >
      <AppText>{emoji}</AppText>
      <AppText variant="label" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <CountBadge count={unreadCount} />
    </AppPressable>
  );
}

/** Links to each task chat with unread messages, including those of finished and archived tasks. */
export function UnreadTaskChats({ groupId }: { groupId: string }): ReactElement | null {
  const styles = useStyles(buildStyles);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const taskCounts = Object.entries(useUnreadCounts(groupId).countsByChannelId).filter(
    ([channelId]) => channelId !== groupId,
  );

  if (taskCounts.length === 0 || isKeyboardVisible) {
    return null;
  }
  return (
    <FlatList
      horizontal
      data={taskCounts}
      keyExtractor={([taskId]) => taskId}
      renderItem={({ item: [taskId, unreadCount] }) => (
        <TaskChatLink groupId={groupId} taskId={taskId} unreadCount={unreadCount} />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}
