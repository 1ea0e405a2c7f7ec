import { isMembershipEndNotification, type UserNotification } from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { formatClockTime, joinDetails } from '../../../format';
import { NOTIFICATION_PRESENTATIONS } from '../../../format/notifications';
import { useDocument } from '../../../hooks/data/useDocument';
import { useActorName } from '../../../hooks/notifications/useActorName';
import { useStyles } from '../../../theme';
import { buildStyles } from './ActivityRow.styles';

interface ActivityRowProps {
  notification: UserNotification;
  onOpen(notification: UserNotification): void;
}

export const ActivityRow = memo(function ActivityRow({
  notification,
  onOpen,
}: ActivityRowProps): ReactElement {
  const { createdAt, type } = notification;
  const isUnread = !notification.read;
  const styles = useStyles(buildStyles);
  const groupId = isMembershipEndNotification(notification) ? null : notification.groupId;
  const { document: group } = useDocument('groups', groupId, groupId);
  const actorName = useActorName(notification) ?? '…';
  const { icon, tone, getSentence, getDetail } = NOTIFICATION_PRESENTATIONS[type];
  const sentence = getSentence(actorName, notification);
  const detail = getDetail?.(notification, actorName);
  const caption = joinDetails(formatClockTime(createdAt), group?.name);

  return (
    <AppPressable
      aria-label={[isUnread && 'Unread', sentence, detail, caption].filter(Boolean).join(', ')}
      onPress={() => onOpen(notification)}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{sentence}</AppText>
        {!!detail && (
          <AppText variant="caption" numberOfLines={2}>
            {detail}
          </AppText>
        )}
        <AppText variant="footnote" tone="secondary" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </AppPressable>
  );
});
