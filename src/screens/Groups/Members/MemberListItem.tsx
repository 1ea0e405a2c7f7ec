import { findManageMemberError, hasRole, type Membership } from '@tallystar/domain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { MemberAvatar } from '../../../components/common/MemberAvatar/MemberAvatar';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { formatStars, joinDetails } from '../../../format';
import { formatRole } from '../../../format/roleLabels';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useStyles } from '../../../theme';
import { buildStyles } from './MemberListItem.styles';

interface MemberListItemProps {
  member: Membership;
  myMembership: Membership;
  isAbsent: boolean;
  onManage: (membershipId: string) => void;
}

export const MemberListItem = memo(function MemberListItem({
  member,
  myMembership,
  isAbsent,
  onManage,
}: MemberListItemProps): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow();
  const { groupId, userId, displayName, starBalance } = member;
  const subtitle = joinDetails(
    formatRole(member),
    userId === myMembership.userId && 'You',
    isAbsent && 'Away',
  );
  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={displayName}
      titleLineCount={2}
      subtitle={joinDetails(subtitle, isNarrow && formatStars(starBalance))}
      trailing={!isNarrow && <StarPill stars={starBalance} />}
      accessibilityLabel={`${displayName}, ${subtitle}, ${formatStars(starBalance)}`}
      onPress={() => navigation.navigate('MemberDetail', { groupId, userId })}
      action={
        hasRole(myMembership, 'creator') && (
          <View style={styles.menuSlot}>
            {!findManageMemberError(myMembership, member) && (
              <IconButton
                icon={EllipsisVertical}
                label={`Manage ${displayName}`}
                variant="plain"
                onPress={() => onManage(member.id)}
              />
            )}
          </View>
        )
      }
    />
  );
});
