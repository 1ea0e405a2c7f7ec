import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GroupGoalCard } from '../../../components/rewards/GoalCard/GroupGoalCard';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { formatLongDay } from '../../../format/formatAgenda';
import { useAccountActions } from '../../../hooks/session/useAccountActions';
import { useAgenda } from '../../../hooks/today/useAgenda';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './FamilyBoardScreen.styles';

/** Names the group of the account in front, which as a child's has only one. */
export function BoardHeader({ isWide }: { isWide: boolean }): ReactElement {
  const { spacing } = useAppTheme();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { openSwitcher } = useAccountActions();
  const { groups, today } = useAgenda();
  const group = groups[0]?.group;

  return (
    <View
      style={[styles.header, { paddingTop: Math.max(insets.top + spacing.sm, spacing.gutter) }]}
    >
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="caption" tone="onTint">
            {formatLongDay(today)}
          </AppText>
          <AppText role="heading" variant="display" tone="onTint" numberOfLines={1}>
            {group ? `${group.name} today` : 'Today'}
          </AppText>
        </View>
        {group && isWide && <GroupGoalCard groupId={group.id} style={styles.inlineGoal} />}
        <IconButton icon={Lock} label="Leave the board" onPress={openSwitcher} />
      </View>
      {group && !isWide && <GroupGoalCard groupId={group.id} />}
    </View>
  );
}
