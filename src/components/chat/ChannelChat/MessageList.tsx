import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useState, type ReactElement, type RefObject } from 'react';
import { Keyboard, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { formatDayLabel } from '../../../format';
import type { ChannelMessages } from '../../../hooks/chat/useChannelMessages';
import { useReadMark } from '../../../hooks/chat/useReadMark';
import { useUnreadCounts } from '../../../hooks/chat/useUnreadCounts';
import { useNow } from '../../../hooks/common/useNow';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useStyles } from '../../../theme';
import { PagingIndicator } from '../../common/PagingIndicator/PagingIndicator';
import { PartialListNotice } from '../../common/PartialListNotice/PartialListNotice';
import { Badge } from '../../ui/Badge/Badge';
import { IconButton } from '../../ui/IconButton/IconButton';
import { MessageBubble } from '../MessageBubble/MessageBubble';
import { AnchorDivider } from './AnchorDivider';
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
  history: ChannelMessages;
  onSelectMessage(messageId: string): void;
}

/** Opens at the anchor's row, or else at the end. At the end, it marks the channel as read. */
export function MessageList({
  listRef,
  groupId,
  channelId,
  rows,
  history,
  onSelectMessage,
}: MessageListProps): ReactElement {
  const styles = useStyles(buildStyles);
  const now = useNow();
  const { getMember } = useMembers(groupId);
  const unreadCount = useUnreadCounts(groupId).countsByChannelId[channelId];
  const [anchorIndex] = useState(() => rows.findIndex(row => row.type === 'anchor'));
  const [isAtEnd, setIsAtEnd] = useState(anchorIndex === -1);
  useReadMark(isAtEnd ? history.documents[0] : undefined);

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<ChatRow>) => {
      if (row.type === 'anchor') {
        return <AnchorDivider anchor={row.anchor} />;
      }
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
          outboxEntry={row.outboxEntry}
          senderName={sender.name}
          senderColorIndex={sender.colorIndex}
          senderAvatarEmoji={sender.avatarEmoji}
          onSelect={onSelectMessage}
        />
      );
    },
    [getMember, now, onSelectMessage, styles],
  );

  function scrollToEnd(): void {
    listRef.current?.scrollToEnd({ animated: false });
    // A list that has become too short to scroll emits no scroll event.
    setIsAtEnd(true);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAtEnd(distanceToEnd <= END_THRESHOLD * layoutMeasurement.height);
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
        initialScrollIndex={anchorIndex === -1 ? undefined : anchorIndex}
        // A list that opens with both the anchor and the end in view emits no scroll event.
        onEndReached={() => setIsAtEnd(true)}
        onEndReachedThreshold={END_THRESHOLD}
        onStartReached={history.loadMore}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        ListHeaderComponent={
          history.isHistoryMissing ? (
            <View style={styles.partialNotice}>
              <PartialListNotice isPartial />
            </View>
          ) : (
            <PagingIndicator paging={history} />
          )
        }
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
