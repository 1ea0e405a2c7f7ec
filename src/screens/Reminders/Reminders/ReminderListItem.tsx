import { getTargetStatus, isSeries } from '@tallystar/domain';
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
  joinDetails,
  prependGroupName,
} from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './ReminderListItem.styles';
import type { ReminderRow } from './useReminderRows';

interface ReminderListItemProps {
  row: ReminderRow;
  now: number;
  onDelete: (row: ReminderRow) => void;
}

const INACTIVE_BADGES = {
  pending: { label: 'Time passed', tone: 'neutral' },
  submitted: { label: 'Submitted', tone: 'info' },
  finished: { label: 'Finished', tone: 'neutral' },
} as const;

const INACTIVE_SERIES_LABELS = { running: 'Not your turn', paused: 'Paused', ended: 'Finished' };

function getBadgeProps(
  { reminder, document, nextTrigger }: ReminderRow,
  now: number,
): ComponentProps<typeof Badge> {
  switch (nextTrigger?.status) {
    case 'set':
      return { label: formatDayAndTime(nextTrigger.triggerAt, now), tone: 'success' };
    case 'off':
      return {
        label: `Off · ${formatDayAndTime(nextTrigger.triggerAt, now)}`,
        tone: 'warning',
        icon: BellOff,
      };
    case 'failed':
      return { label: 'Not set', tone: 'danger', icon: BellOff };
    case undefined:
      return isSeries(document)
        ? { label: INACTIVE_SERIES_LABELS[document.status], tone: 'neutral' }
        : INACTIVE_BADGES[getTargetStatus(document, reminder.userId, now)];
  }
}

export const ReminderListItem = memo(function ReminderListItem({
  row,
  now,
  onDelete,
}: ReminderListItemProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { reminder, document, groupName, isDefault } = row;

  const isInactive = row.nextTrigger === undefined;
  const isRepeating = reminder.repeat !== 'none';
  const TimingIcon = isRepeating ? Repeat : AlarmClock;
  const offset = describeReminderOffset(reminder);
  const timing = joinDetails(
    isRepeating ? `${offset}, then ${reminder.repeat}` : offset,
    isDefault && 'default',
  );
  const { id: reminderId, groupId, targetType, targetId } = reminder;
  const subtitle = prependGroupName(groupName, describeTargetTime(targetType, document, now));
  const badgeProps = getBadgeProps(row, now);

  return (
    <View>
      <Card
        variant={isInactive ? 'muted' : 'surface'}
        accessibilityLabel={[document.title, subtitle, timing, badgeProps.label].join(', ')}
        onPress={() =>
          navigation.navigate(
            'ReminderEditor',
            isDefault ? { groupId, targetType, targetId } : { reminderId },
          )
        }
      >
        <View style={!isDefault && styles.deleteButtonInset}>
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
      {!isDefault && (
        <IconButton
          icon={Trash}
          variant="plain"
          label={`Delete reminder for ${document.title}`}
          onPress={() => onDelete(row)}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
}, isDeepEqual);
