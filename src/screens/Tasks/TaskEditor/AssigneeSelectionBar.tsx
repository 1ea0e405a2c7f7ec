import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useStyles } from '../../../theme';
import { buildStyles } from './AssigneeSelectionBar.styles';

interface AssigneeSelectionBarProps {
  groupId: string;
  /** In the order of selection. */
  userIds: string[];
  onChange(userIds: string[]): void;
}

/** How many members `AssigneePicker` shows without scrolling on a large phone. */
const MAX_VISIBLE_MEMBER_COUNT = 6;

/** The selection's size, and a button that selects all or none. Nothing for a small group. */
export function AssigneeSelectionBar({
  groupId,
  userIds,
  onChange,
}: AssigneeSelectionBarProps): ReactElement | null {
  const styles = useStyles(buildStyles);
  const { members } = useMembers(groupId);
  if (members.length <= MAX_VISIBLE_MEMBER_COUNT) {
    return null;
  }

  const unselectedIds = members.map(({ userId }) => userId).filter(id => !userIds.includes(id));
  return (
    <View style={styles.bar}>
      <AppText variant="caption" tone="secondary" style={styles.count}>
        {`${userIds.length} of ${members.length} chosen`}
      </AppText>
      {unselectedIds.length > 0 ? (
        <Button
          variant="text"
          label="Choose everyone"
          onPress={() => onChange([...userIds, ...unselectedIds])}
        />
      ) : (
        <Button variant="text" label="Clear" onPress={() => onChange([])} />
      )}
    </View>
  );
}
