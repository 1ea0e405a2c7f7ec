import { isMessageRemoved } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatClockTime } from '../../../format';
import { useUserId } from '../../../hooks/common/useUserId';
import type { OutboxEntry } from '../../../redux/outbox/outboxEntry';
import type { OutgoingMessage } from '../../../services/database/DatabaseService';
import { useAppTheme, useStyles } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable/AppPressable';
import { AppText } from '../../ui/AppText/AppText';
import { Avatar } from '../../ui/Avatar/Avatar';
import { FailedMessageControls } from './FailedMessageControls';
import { buildStyles } from './MessageBubble.styles';
import { MessagePhoto } from './MessagePhoto';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message options' }];
/** Shown in full, the line breaks of one message could fill dozens of screens. */
const BLANK_LINES = /\n\s*\n/g;

export interface MessageEntry {
  message: OutgoingMessage;
  /** The server's time, or an estimate while the message is queued. */
  time: number;
  /** Null once the server's copy has arrived. */
  outboxEntry: OutboxEntry<'message'> | null;
}

interface MessageBubbleProps extends MessageEntry {
  senderName: string;
  senderColorIndex: number | null;
  senderAvatarEmoji: string | null;
  onSelect(messageId: string): void;
}

function getDeliveryStatus(
  time: number,
  outboxEntry: OutboxEntry<'message'> | null,
): { label: string; Icon?: LucideIcon } {
  if (!outboxEntry || outboxEntry.status === 'sent') {
    return { label: formatClockTime(time) };
  }
  return outboxEntry.status === 'failed'
    ? { label: 'Failed', Icon: CircleAlert }
    : { label: 'Waiting', Icon: Clock };
}

export const MessageBubble = memo(function MessageBubble({
  message,
  time,
  outboxEntry,
  senderName,
  senderColorIndex,
  senderAvatarEmoji,
  onSelect,
}: MessageBubbleProps): ReactElement {
  const { textColors, typography } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isOwn = useUserId() === message.senderId;
  const isRemoved = isMessageRemoved(message);
  const text = isRemoved ? 'Message removed' : message.text.replace(BLANK_LINES, '\n\n');
  const status = getDeliveryStatus(time, outboxEntry);
  const textTone = isOwn ? 'onPrimary' : 'default';
  const statusTone = isOwn && !isRemoved ? 'onPrimary' : 'secondary';
  const selectMessage = (): void => onSelect(message.id);

  return (
    <View style={styles.container}>
      <View style={[styles.row, isOwn && styles.ownRow]}>
        {!isOwn && (
          <Avatar name={senderName} colorIndex={senderColorIndex} avatarEmoji={senderAvatarEmoji} />
        )}
        <View
          style={[
            styles.bubble,
            isOwn ? styles.ownBubble : styles.otherBubble,
            isRemoved && styles.removedBubble,
            message.imageKey !== null && styles.photoBubble,
          ]}
        >
          <MessagePhoto
            message={message}
            senderName={senderName}
            style={styles.photo}
            onLongPress={selectMessage}
          />
          <AppPressable
            testID="message"
            aria-label={`${isOwn ? 'You' : senderName}: ${text || 'Photo'}, ${status.label}`}
            accessibilityActions={isRemoved ? [] : ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={selectMessage}
            onLongPress={selectMessage}
            disabled={isRemoved}
            style={styles.content}
          >
            {!isOwn && (
              <AppText variant="captionStrong" tone="primary" numberOfLines={1}>
                {senderName}
              </AppText>
            )}
            {text !== '' && (
              <AppText
                tone={isRemoved ? 'secondary' : textTone}
                style={isRemoved && styles.removedText}
              >
                {text}
              </AppText>
            )}
            <View style={styles.status}>
              {status.Icon && (
                <status.Icon size={typography.footnote.fontSize} color={textColors[statusTone]} />
              )}
              <AppText variant="footnote" tone={statusTone}>
                {status.label}
              </AppText>
            </View>
          </AppPressable>
        </View>
      </View>
      {outboxEntry?.error && <FailedMessageControls key={outboxEntry.id} entry={outboxEntry} />}
    </View>
  );
});
