import type { AgendaGroup, DaySummary } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { HeroPanel } from '../../../components/ui/Hero/HeroPanel';
import { ProgressRing } from '../../../components/ui/ProgressRing/ProgressRing';
import { formatCount } from '../../../format';
import { formatDayStatus, formatGroupLabel } from '../../../format/formatAgenda';
import { useStyles } from '../../../theme';
import { buildStyles } from './DayPanel.styles';
import { GroupBalance } from './GroupBalance';

interface DayPanelProps {
  groups: AgendaGroup[];
  summary: DaySummary | null;
}

/** The day's progress, and the balance and streak of each group. */
export function DayPanel({ groups, summary }: DayPanelProps): ReactElement {
  const styles = useStyles(buildStyles);
  const [firstGroup] = groups;
  const hasSeveralGroups = groups.length > 1;

  return (
    <HeroPanel>
      <View style={styles.progress}>
        <View style={styles.texts}>
          <AppText role="heading" variant="display" tone="onTint">
            {summary && firstGroup ? formatDayStatus(summary) : 'Today'}
          </AppText>
          {hasSeveralGroups ? (
            <AppText tone="onTint">{`across your ${formatCount(groups.length, 'group')}`}</AppText>
          ) : (
            firstGroup && <GroupBalance membership={firstGroup.membership} />
          )}
        </View>
        {summary && summary.totalCount > 0 && (
          <ProgressRing completedCount={summary.completedCount} totalCount={summary.totalCount} />
        )}
      </View>
      {hasSeveralGroups && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={groups}
          keyExtractor={({ group }) => group.id}
          renderItem={({ item: { group, membership } }) => (
            <GroupBalance membership={membership} groupLabel={formatGroupLabel(groups, group.id)} />
          )}
          style={styles.groupList}
          contentContainerStyle={styles.groupListContent}
        />
      )}
    </HeroPanel>
  );
}
