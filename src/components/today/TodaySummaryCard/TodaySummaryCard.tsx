import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDayStatus } from '../../../format/formatAgenda';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useDaySummary } from '../../../hooks/today/useDaySummary';
import { useAppTheme, useStyles } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { Card } from '../../ui/Card/Card';
import { ProgressRing } from '../../ui/ProgressRing/ProgressRing';
import { buildStyles } from './TodaySummaryCard.styles';

/** The day's progress and next task, as a link to Today. Nothing for a user without work. */
export function TodaySummaryCard(): ReactElement | null {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const summary = useDaySummary();
  if (!summary || (summary.totalCount === 0 && summary.nextTitle === null)) {
    return null;
  }

  const { completedCount, totalCount, nextTitle } = summary;
  const title = formatDayStatus(summary);
  const caption = nextTitle === null ? 'Nice work today.' : `Up next: ${nextTitle}`;
  return (
    <Card
      variant="tint"
      accessibilityLabel={`Today, ${title}, ${caption}`}
      onPress={() => navigation.navigate('MainTabs', { screen: 'Today' })}
      contentStyle={styles.content}
    >
      <View style={styles.texts}>
        <AppText variant="overline" tone="onTint">
          Today
        </AppText>
        <AppText variant="title" tone="onTint">
          {title}
        </AppText>
        <AppText tone="onTint" numberOfLines={2}>
          {caption}
        </AppText>
      </View>
      {totalCount > 0 && <ProgressRing completedCount={completedCount} totalCount={totalCount} />}
      <ChevronRight size={sizes.icon} color={colors.onTint} />
    </Card>
  );
}
