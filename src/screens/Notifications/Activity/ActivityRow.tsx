import type { UserNotification } from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { formatClockTime, joinDetails } from '../../../format';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { NOTIFICATION_PRESENTATIONS } from '../../../hooks/notifications/notificationPresentations';
import { useStyles } from '../../../theme';
import { buildStyles } from './ActivityRow.styles';

interface ActivityRowProps {
  notification: UserNotification;
  isUnread: boolean;
  onOpen(notification: UserNotification): void;
}

export const ActivityRow = memo(function ActivityRow({
  notification,
  isUnread,
  onOpen,
}: ActivityRowProps): ReactElement {
  const { actorId, createdAt, groupId, type } = notification;
  const styles = useStyles(buildStyles);
  const { group } = useGroup(groupId);
  const actor = useMembers(groupId).getMember(actorId ?? '');
  const { icon, tone, getSentence, getDetail } = NOTIFICATION_PRESENTATIONS[type];
  const sentence = getSentence(actor.name, notification);
  const detail = getDetail?.(notification);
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
