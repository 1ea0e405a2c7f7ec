import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useAddManagedMemberFlow } from '../../../components/managedMembers/AddManagedMemberSheet/useAddManagedMemberFlow';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/ui/AppText/AppText';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './AssigneePicker.styles';

interface AssigneePickerProps {
  groupId: string;
  /** In the order of selection. */
  userIds: string[];
  /** Numbers the selected members, for a rotation. */
  isOrdered: boolean;
  onChange(userIds: string[]): void;
}

const CHECK_ICON_SIZE = 12;

export function AssigneePicker({
  groupId,
  userIds,
  isOrdered,
  onChange,
}: AssigneePickerProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { members, getMember } = useMembers(groupId);
  const { openAddSheet, addSheet } = useAddManagedMemberFlow(groupId, userId =>
    onChange([...userIds, userId]),
  );
  // Most tasks go to members, so the admins are the ones that a narrow window scrolls to.
  const sortedMembers = [
    ...members.filter(({ role }) => role === 'member'),
    ...members.filter(({ role }) => role !== 'member'),
  ];

  function renderOption(userId: string): ReactElement {
    const member = getMember(userId);
    const isSelected = userIds.includes(userId);
    const position = userIds.indexOf(userId) + 1;
    return (
      <AppPressable
        key={userId}
        role="checkbox"
        aria-label={isSelected && isOrdered ? `${member.name}, turn ${position}` : member.name}
        aria-checked={isSelected}
        onPress={() =>
          onChange(isSelected ? userIds.filter(id => id !== userId) : [...userIds, userId])
        }
        style={styles.option}
      >
        <View style={[styles.ring, !isSelected && styles.unselectedRing]}>
          <Avatar {...member} size="large" />
        </View>
        <AppText
          variant="caption"
          tone={isSelected ? 'default' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {member.name}
        </AppText>
        {isSelected && (
          <View style={styles.marker}>
            {isOrdered ? (
              <AppText variant="captionStrong" tone="onPrimary" allowFontScaling={false}>
                {position}
              </AppText>
            ) : (
              <Check size={CHECK_ICON_SIZE} strokeWidth={3} color={colors.onPrimary} />
            )}
          </View>
        )}
      </AppPressable>
    );
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.options}
    >
      {sortedMembers.map(({ userId }) => renderOption(userId))}
      <AppPressable aria-label="Add a child" onPress={openAddSheet} style={styles.option}>
        <View style={styles.addCircle}>
          <Plus size={sizes.icon} color={colors.primary} />
        </View>
        <AppText
          variant="caption"
          tone="primary"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          Add child
        </AppText>
      </AppPressable>
      {addSheet}
    </ScrollView>
  );
}
