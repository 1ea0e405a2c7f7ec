import isDeepEqual from 'fast-deep-equal';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Badge } from '../../../components/ui/Badge/Badge';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import {
  describeReminderOffset,
  describeTargetTime,
  formatDayAndTime,
  prependGroupName,
} from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useAppTheme, useStyles } from '../../../theme';
import type { ReminderRow } from './listReminderRows';
import { buildStyles } from './ReminderListItem.styles';

interface ReminderListItemProps {
  row: ReminderRow;
  isOff: boolean;
  now: number;
  onDelete: (row: ReminderRow) => void;
}

const INACTIVE_BADGES = {
  pending: { label: 'Time passed', tone: 'neutral' },
  submitted: { label: 'Submitted', tone: 'info' },
  finished: { label: 'Finished', tone: 'neutral' },
} as const;

function getBadgeProps(
  { nextAt, targetStatus }: ReminderRow,
  isOff: boolean,
  now: number,
): ComponentProps<typeof Badge> {
  if (nextAt === undefined) {
    return INACTIVE_BADGES[targetStatus];
  }
  const nextTime = formatDayAndTime(nextAt, now);
  return isOff
    ? { label: `Off · ${nextTime}`, tone: 'warning', icon: BellOff }
    : { label: nextTime, tone: 'success' };
}

export const ReminderListItem = memo(function ReminderListItem({
  row,
  isOff,
  now,
  onDelete,
}: ReminderListItemProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { reminder, document, groupName } = row;

  const isInactive = row.nextAt === undefined;
  const isRepeating = reminder.repeat !== 'none';
  const TimingIcon = isRepeating ? Repeat : AlarmClock;
  const offset = describeReminderOffset(reminder);
  const timing = isRepeating ? `${offset}, then ${reminder.repeat}` : offset;
  const subtitle = prependGroupName(
    groupName,
    describeTargetTime(reminder.targetType, document, now),
  );
  const badgeProps = getBadgeProps(row, isOff, now);

  return (
    <View>
      <Card
        variant={isInactive ? 'muted' : 'surface'}
        accessibilityLabel={[document.title, subtitle, timing, badgeProps.label].join(', ')}
        onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
      >
        <View style={styles.summary}>
          <ListRow
            isCompact
            leading={<EmojiTile emoji={document.emoji} isDimmed={isInactive} />}
            title={document.title}
            titleTone={isInactive ? 'secondary' : 'default'}
            titleLineCount={2}
            subtitle={subtitle}
          />
        </View>
        <View style={styles.statusRow}>
          <View style={styles.timing}>
            <TimingIcon size={sizes.iconSmall} color={colors.textSecondary} />
            <AppText variant="caption" tone="secondary" style={styles.timingText}>
              {timing}
            </AppText>
          </View>
          <Badge {...badgeProps} />
        </View>
      </Card>
      <IconButton
        icon={Trash}
        variant="plain"
        label={`Delete reminder for ${document.title}`}
        onPress={() => onDelete(row)}
        style={styles.deleteButton}
      />
    </View>
  );
}, isDeepEqual);
