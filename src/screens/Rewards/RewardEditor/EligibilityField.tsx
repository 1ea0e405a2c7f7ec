import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { sortMembers } from '../../../components/groups/MemberSheets/sortMembers';
import { Button } from '../../../components/ui/Button/Button';
import { Chip } from '../../../components/ui/Chip/Chip';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useStyles } from '../../../theme';
import { buildStyles } from './RewardEditor.styles';
import type { RewardFormControl } from './rewardFormValues';

interface EligibilityFieldProps {
  control: RewardFormControl;
  groupId: string;
}

const COLLAPSED_MEMBER_COUNT = 8;

/** Who an individual reward is for. */
export function EligibilityField({ control, groupId }: EligibilityFieldProps): ReactElement | null {
  const styles = useStyles(buildStyles);
  const { members } = useMembers(groupId);
  const isIndividual = useWatch({ control, name: 'type' }) === 'individual';
  const { field, fieldState } = useController({ control, name: 'eligibleUserIds' });
  const [isExpanded, setIsExpanded] = useState(false);
  // These chips stay after they are deselected, so that no other moves under the finger.
  const [initialUserIds] = useState(field.value ?? []);
  if (!isIndividual) {
    return null;
  }

  const isForEveryone = field.value === null;
  const isSelected = (userId: string): boolean => field.value?.includes(userId) ?? false;
  const visibleMembers = sortMembers(members).filter(
    ({ userId }, index) =>
      isExpanded || index < COLLAPSED_MEMBER_COUNT || initialUserIds.includes(userId),
  );

  function toggleMember(toggledUserId: string): void {
    const userIds = members
      .map(({ userId }) => userId)
      .filter(userId => (userId === toggledUserId ? !isSelected(userId) : isSelected(userId)));
    field.onChange(userIds.length > 0 ? userIds : null);
  }

  return (
    <View style={styles.fieldGroup}>
      <SectionTitle variant="overline" title="For" />
      <View role="group" aria-label="For" style={styles.chips}>
        <Chip
          role="checkbox"
          label="Everyone"
          isSelected={isForEveryone}
          onPress={() => field.onChange(null)}
        />
        {visibleMembers.map(({ userId, displayName }) => (
          <Chip
            key={userId}
            role="checkbox"
            label={displayName}
            isSelected={isSelected(userId)}
            onPress={() => toggleMember(userId)}
          />
        ))}
        {visibleMembers.length < members.length && (
          <Button
            variant="text"
            label={`Show all ${members.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <FieldMessage
        error={fieldState.error?.message}
        hint={
          isForEveryone
            ? 'Anyone in the group can redeem it.'
            : 'Only they can redeem it. Admins still see it.'
        }
      />
    </View>
  );
}
