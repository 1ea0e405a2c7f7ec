import { hasPremiumEnded, hasPremiumLapsed, type Group } from '@tallystar/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/ui/AppText/AppText';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useNow } from '../../../hooks/common/useNow';
import { usePlanUsage } from '../../../hooks/plans/usePlanUsage';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './LapseLink.styles';

function EndedPlanLink({ group, now }: { group: Group; now: number }): ReactElement | null {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const usage = usePlanUsage(group, now);
  if (!usage || !hasPremiumLapsed(group, usage, now)) {
    return null;
  }
  return (
    <AppPressable
      onPress={() => navigation.navigate('Plan', { groupId: group.id })}
      style={styles.link}
    >
      <CirclePause size={sizes.iconSmall} color={colors.onWarning} />
      <AppText
        variant="captionStrong"
        tone="warning"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        Premium has ended. See what's paused
      </AppText>
      <ChevronRight size={sizes.iconSmall} color={colors.onWarning} />
    </AppPressable>
  );
}

/** Leads to Plan after Premium has lapsed. Before Premium has ended it renders and reads nothing. */
export function LapseLink({ group }: { group: Group }): ReactElement | null {
  const now = useNow();
  return hasPremiumEnded(group, now) ? <EndedPlanLink group={group} now={now} /> : null;
}
