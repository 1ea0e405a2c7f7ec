import type { FlashListRef } from '@shopify/flash-list';
import type { Channel } from '@tallystar/domain';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useBlockedUserIds } from '../../../hooks/chat/useBlockedUserIds';
import { useChannelMessages } from '../../../hooks/chat/useChannelMessages';
import { useReadMark } from '../../../hooks/chat/useReadMark';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { selectQueuedWrites } from '../../../redux/writeQueue/writeQueueSelectors';
import { useStyles } from '../../../theme';
import { LoadFallback } from '../../common/LoadFallback/LoadFallback';
import { PagingIndicator } from '../../common/PagingIndicator/PagingIndicator';
import { EmptyState } from '../../ui/EmptyState/EmptyState';
import { MessageActions } from '../MessageActions/MessageActions';
import { MessageComposer } from '../MessageComposer/MessageComposer';
import { buildChatRows, type ChatRow, type MessageRow } from './buildChatRows';
import { buildStyles } from './ChannelChat.styles';
import { MessageList } from './MessageList';

const EMPTY_TEXTS: Record<Channel['channelType'], string> = {
  group: 'Say hello, or share a photo.',
  task: "Ask a question about this task, or show how it's going.",
};

interface ChannelChatProps extends Channel {
  hasTabBar?: boolean;
}

/** A channel's messages and composer. Give it `channelId` as its key, since it holds the draft. */
export function ChannelChat({ hasTabBar = false, ...channel }: ChannelChatProps): ReactElement {
  const styles = useStyles(buildStyles);
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [selectedMessageId, setSelectedMessageId] = useState<string | null>(null);
  const { documents: messages, ...history } = useChannelMessages(channel);
  const queuedWrites = useAppSelector(selectQueuedWrites);
  const blockedUserIds = useBlockedUserIds();
  useReadMark(isAtEnd ? messages[0] : undefined);

  const { groupId, channelId, channelType } = channel;
  const hasOlderMessages = history.hasMore;
  const rows = useMemo(
    () => buildChatRows({ channelId, messages, hasOlderMessages, queuedWrites, blockedUserIds }),
    [channelId, messages, hasOlderMessages, queuedWrites, blockedUserIds],
  );

  return (
    <View style={styles.fill}>
      {rows.length > 0 ? (
        <MessageList
          listRef={listRef}
          groupId={groupId}
          channelId={channelId}
          rows={rows}
          paging={history}
          isAtEnd={isAtEnd}
          onAtEndChange={setIsAtEnd}
          onSelectMessage={setSelectedMessageId}
        />
      ) : (
        <ScrollView
          contentContainerStyle={styles.emptyContent}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
        >
          <PagingIndicator paging={history} />
          <LoadFallback state={history}>
            <EmptyState emoji="💬" title="No messages yet" text={EMPTY_TEXTS[channelType]} />
          </LoadFallback>
        </ScrollView>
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
