import type { Channel } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import type { ChannelMessages } from '../../../hooks/chat/useChannelMessages';
import { useStyles } from '../../../theme';
import { LoadFallback } from '../../common/LoadFallback/LoadFallback';
import { PagingIndicator } from '../../common/PagingIndicator/PagingIndicator';
import { EmptyState } from '../../ui/EmptyState/EmptyState';
import { buildStyles } from './ChannelChat.styles';

const EMPTY_TEXTS: Record<Channel['channelType'], string> = {
  group: 'Say hello, or share a photo.',
  task: "Ask a question about this task, or show how it's going.",
};

interface EmptyChannelProps extends Pick<Channel, 'channelType'> {
  history: ChannelMessages;
}

/** Says why a channel shows no messages. */
export function EmptyChannel({ channelType, history }: EmptyChannelProps): ReactElement {
  const styles = useStyles(buildStyles);
  const isLoading = history.isAnchorLoading || history.isLoadingMore;
  return (
    <ScrollView
      contentContainerStyle={styles.emptyContent}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    >
      <LoadFallback state={{ ...history, status: isLoading ? 'loading' : history.status }}>
        <PagingIndicator paging={history} />
        {history.documents.length > 0 ? (
          <EmptyState
            emoji="🙈"
            title="Messages are hidden"
            text="They're from someone you blocked. You can unblock them in Profile."
          />
        ) : (
          <EmptyState emoji="💬" title="No messages yet" text={EMPTY_TEXTS[channelType]} />
        )}
      </LoadFallback>
    </ScrollView>
  );
}
