import type { FlashListRef } from '@shopify/flash-list';
import type { Channel } from '@tallystar/domain';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useBlockedUserIds } from '../../../hooks/chat/useBlockedUserIds';
import { useChannelMessages } from '../../../hooks/chat/useChannelMessages';
import { useChatAnchor } from '../../../hooks/chat/useChatAnchor';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { selectEntriesOfType } from '../../../redux/outbox/outboxSelectors';
import { useStyles } from '../../../theme';
import { MessageActions } from '../MessageActions/MessageActions';
import { MessageComposer } from '../MessageComposer/MessageComposer';
import { buildChatRows, type ChatRow, type MessageRow } from './buildChatRows';
import { buildStyles } from './ChannelChat.styles';
import { EmptyChannel } from './EmptyChannel';
import { MessageList } from './MessageList';

interface ChannelChatProps extends Channel {
  hasTabBar?: boolean;
  /** Opens the chat at this message, in place of the first unread one. */
  reportedMessageId?: string;
}

/** A channel's messages and composer. Give it `channelId` as its key, since it holds the draft. */
export function ChannelChat({
  hasTabBar = false,
  reportedMessageId,
  ...channel
}: ChannelChatProps): ReactElement {
  const styles = useStyles(buildStyles);
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const [selectedMessageId, setSelectedMessageId] = useState<string | null>(null);
  const anchor = useChatAnchor(channel, reportedMessageId);
  const history = useChannelMessages(channel, anchor?.message);
  const outboxEntries = useAppSelector(
    state => selectEntriesOfType(state, 'message'),
    shallowEqual,
  );
  const blockedUserIds = useBlockedUserIds();
  useHeaderToasts();

  const { groupId, channelId, channelType } = channel;
  const { documents: messages, hasMore: hasOlderMessages } = history;
  const rows = useMemo(
    () =>
      buildChatRows({
        channelId,
        messages,
        hasOlderMessages,
        outboxEntries,
        blockedUserIds,
        anchor,
      }),
    [channelId, messages, hasOlderMessages, outboxEntries, blockedUserIds, anchor],
  );

  return (
    <View style={styles.fill}>
      {rows.length > 0 && !history.isAnchorLoading ? (
        <MessageList
          key={anchor?.message.id}
          listRef={listRef}
          groupId={groupId}
          channelId={channelId}
          rows={rows}
          history={history}
          onSelectMessage={setSelectedMessageId}
        />
      ) : (
        <EmptyChannel channelType={channelType} history={history} />
      )}
      <MessageComposer
        channel={channel}
        hasTabBar={hasTabBar}
        onSend={() => listRef.current?.scrollToEnd({ animated: false })}
      />
      <MessageActions
        groupId={groupId}
        entry={rows.find((row): row is MessageRow => row.key === selectedMessageId)}
        onClose={() => setSelectedMessageId(null)}
      />
    </View>
  );
}
