import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, type ReactElement, type RefObject } from 'react';
import { Keyboard, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { formatDayLabel } from '../../../format';
import { useUnreadCounts } from '../../../hooks/chat/useUnreadCounts';
import { useNow } from '../../../hooks/common/useNow';
import type { PagingState } from '../../../hooks/data/usePagedQuery';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useStyles } from '../../../theme';
import { PagingIndicator } from '../../common/PagingIndicator/PagingIndicator';
import { Badge } from '../../ui/Badge/Badge';
import { IconButton } from '../../ui/IconButton/IconButton';
import { MessageBubble } from '../MessageBubble/MessageBubble';
import type { ChatRow } from './buildChatRows';
import { buildStyles } from './ChannelChat.styles';

/** The distance from the newest message, as a share of the list's height, that counts as the end. */
const END_THRESHOLD = 0.2;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  // The frames of an animated scroll would report that the user has left the end.
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  listRef: RefObject<FlashListRef<ChatRow> | null>;
  groupId: string;
  channelId: string;
  rows: ChatRow[];
  paging: PagingState;
  isAtEnd: boolean;
  onAtEndChange(isAtEnd: boolean): void;
  onSelectMessage(messageId: string): void;
}

export function MessageList({
  listRef,
  groupId,
  channelId,
  rows,
  paging,
  isAtEnd,
  onAtEndChange,
  onSelectMessage,
}: MessageListProps): ReactElement {
  const styles = useStyles(buildStyles);
  const now = useNow();
  const { getMember } = useMembers(groupId);
  const unreadCount = useUnreadCounts(groupId).countsByChannelId[channelId];

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<ChatRow>) => {
      if (row.type === 'day') {
        return (
          <View style={styles.dayRow}>
            <Badge label={formatDayLabel(row.time, now)} tone="neutral" />
          </View>
        );
      }
      const sender = getMember(row.message.senderId);
      return (
        <MessageBubble
          message={row.message}
          time={row.time}
          write={row.write}
          senderName={sender.name}
          senderColorIndex={sender.colorIndex}
          onSelect={onSelectMessage}
        />
      );
    },
    [getMember, now, onSelectMessage, styles],
  );

  function scrollToEnd(): void {
    listRef.current?.scrollToEnd({ animated: false });
    // A list that has become too short to scroll emits no scroll event.
    onAtEndChange(true);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    onAtEndChange(distanceToEnd <= END_THRESHOLD * layoutMeasurement.height);
  }

  return (
    // The keyboard and a growing composer shrink the list from below.
    <View style={styles.fill} onLayout={() => isAtEnd && scrollToEnd()}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={paging.loadMore}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        ListHeaderComponent={<PagingIndicator paging={paging} />}
        ListHeaderComponentStyle={styles.listHeader}
        contentContainerStyle={styles.listContent}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
      {!isAtEnd && (
        <IconButton
          icon={ArrowDown}
          label="Latest messages"
          variant="tint"
          badgeCount={unreadCount}
          onPress={scrollToEnd}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}
