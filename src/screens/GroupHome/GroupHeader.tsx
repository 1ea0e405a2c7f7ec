import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { StarPill } from '../../components/StarPill/StarPill';
import { formatCount, formatStars } from '../../format';
import { ROLE_LABELS } from '../../format/roleLabels';
import { useGroup } from '../../hooks/groups/useGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { LapseLink } from './LapseLink';
import { QueueLinks } from './QueueLinks';

interface GroupHeaderProps {
  groupId: string;
  /** Shows only the top row. */
  isCompact: boolean;
}

export function GroupHeader({ groupId, isCompact }: GroupHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { group, membership, isAdmin } = useGroup(groupId);

  if (!group || !membership) {
    return <ScreenHeader variant="tinted" onBack={navigation.goBack} />;
  }
  return (
    <ScreenHeader
      variant="tinted"
      title={group.name}
      subtitle={`${ROLE_LABELS[membership.role]} · ${formatCount(group.memberIds.length, 'member')}`}
      onBack={navigation.goBack}
      actions={
        <>
          <StarPill
            size="large"
            stars={membership.starBalance}
            accessibilityLabel={`${formatStars(membership.starBalance)}, Star history`}
            onPress={() =>
              navigation.navigate('StarHistory', { groupId, userId: membership.userId })
            }
          />
          <IconButton
            icon={Users}
            label="Members"
            onPress={() => navigation.navigate('Members', { groupId })}
          />
        </>
      }
    >
      {!isCompact && isAdmin && <QueueLinks groupId={groupId} />}
      {!isCompact && <LapseLink group={group} />}
    </ScreenHeader>
  );
}
