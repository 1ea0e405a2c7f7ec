import type { DayRange, Membership, Period } from '@tallystar/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MemberAvatar } from '../../../components/common/MemberAvatar/MemberAvatar';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { formatDay } from '../../../format/formatDays';
import { useAppTheme, useStyles } from '../../../theme';
import { DayBar, DayResultCell } from './DayResultCell';
import { summarizeDays, type GridDay } from './gridDays';
import { buildStyles } from './MemberGrid.styles';

interface GridRowProps {
  member: Membership;
  days: GridDay[];
  onOpen(range: DayRange): void;
}

/** A week in which each day opens its tasks. */
export function TableRow({
  member,
  days,
  today,
  isNameVisible,
  onOpen,
}: GridRowProps & { today: string; isNameVisible: boolean }): ReactElement {
  const { displayName } = member;
  const styles = useStyles(buildStyles);
  return (
    <>
      {isNameVisible && (
        <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
          {displayName}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.avatarColumn}>
          <MemberAvatar member={member} />
        </View>
        {days.map(gridDay => (
          <AppPressable
            key={gridDay.day}
            aria-label={`${displayName}, ${formatDay(gridDay.day, today)}: ${summarizeDays([gridDay])}`}
            disabled={gridDay.dueCount === 0}
            onPress={() => onOpen({ firstDay: gridDay.day, lastDay: gridDay.day })}
            style={styles.pressableCell}
          >
            <DayResultCell day={gridDay} />
          </AppPressable>
        ))}
      </View>
    </>
  );
}

/** A period whose days are too narrow to tap, so the whole row opens its tasks. */
export function SummaryRow({
  member,
  days,
  period: { type, ...range },
  onOpen,
}: GridRowProps & { period: Period }): ReactElement {
  const { displayName } = member;
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const summary = summarizeDays(days);
  const Day = type === 'week' ? DayResultCell : DayBar;
  return (
    <AppPressable
      aria-label={`${displayName}: ${summary}`}
      onPress={() => onOpen(range)}
      style={styles.summaryRow}
    >
      <View style={styles.summaryHeader}>
        <MemberAvatar member={member} />
        <View style={styles.summaryTexts}>
          <AppText variant="label" numberOfLines={1}>
            {displayName}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {summary}
          </AppText>
        </View>
        <ChevronRight size={sizes.icon} color={colors.textSecondary} />
      </View>
      <View style={styles.row}>
        {days.map(gridDay => (
          <View key={gridDay.day} style={styles[`${type}Cell`]}>
            <Day day={gridDay} />
          </View>
        ))}
      </View>
    </AppPressable>
  );
}
