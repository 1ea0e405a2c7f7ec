import type { Message } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { MessagePhoto } from '../../../components/chat/MessageBubble/MessagePhoto';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { Card } from '../../../components/ui/Card/Card';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { formatDayAndTime } from '../../../format';
import { useNow } from '../../../hooks/common/useNow';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useStyles } from '../../../theme';
import { buildStyles } from './ReportedMessageCard.styles';

export function ReportedMessageCard({ message }: { message: Message }): ReactElement {
  const styles = useStyles(buildStyles);
  const now = useNow();
  const { name, colorIndex, avatarEmoji, label } = useMembers(message.groupId).getMember(
    message.senderId,
  );
  return (
    <Card>
      <ListRow
        isCompact
        title={label}
        subtitle={formatDayAndTime(message.sentAt, now)}
        leading={
          <Avatar name={name} colorIndex={colorIndex} avatarEmoji={avatarEmoji} size="large" />
        }
      />
      <MessagePhoto message={message} senderName={name} style={styles.photo} />
      {message.text !== '' && <AppText selectable>{message.text}</AppText>}
    </Card>
  );
}
