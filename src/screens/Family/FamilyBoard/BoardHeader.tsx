import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GroupGoalCard } from '../../../components/rewards/GoalCard/GroupGoalCard';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { useHeaderInset } from '../../../components/ui/ScreenHeader/useHeaderInset';
import { formatLongDay } from '../../../format/formatAgenda';
import { useAccountActions } from '../../../hooks/session/useAccountActions';
import { useAgenda } from '../../../hooks/today/useAgenda';
import { useStyles } from '../../../theme';
import { buildStyles } from './FamilyBoardScreen.styles';

/** Names the group of the account in front, which as a child's has only one. */
export function BoardHeader({ isWide }: { isWide: boolean }): ReactElement {
  const styles = useStyles(buildStyles);
  const paddingTop = useHeaderInset();
  const { openSwitcher } = useAccountActions();
  const { groups, today } = useAgenda();
  const group = groups[0]?.group;

  return (
    <View style={[styles.header, { paddingTop }]}>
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
