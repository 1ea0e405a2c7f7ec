import type { Message } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Avatar } from '../../components/Avatar/Avatar';
import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/ListRow/ListRow';
import { MessagePhoto } from '../../components/MessageBubble/MessagePhoto';
import { formatDayAndTime } from '../../format';
import { useMembers } from '../../hooks/groups/useMembers';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../theme';
import { buildStyles } from './ReportedMessageCard.styles';

export function ReportedMessageCard({ message }: { message: Message }): ReactElement {
  const styles = useStyles(buildStyles);
  const now = useNow();
  const { name, colorIndex, label } = useMembers(message.groupId).getMember(message.senderId);
  return (
    <Card>
      <ListRow
        isCompact
        title={label}
        subtitle={formatDayAndTime(message.sentAt, now)}
        leading={<Avatar name={name} colorIndex={colorIndex} size="large" />}
      />
      <MessagePhoto message={message} senderName={name} style={styles.photo} />
      {message.text !== '' && <AppText selectable>{message.text}</AppText>}
    </Card>
  );
}
