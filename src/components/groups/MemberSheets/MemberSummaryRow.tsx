import type { Membership } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { formatCalendarDate, formatStars, joinDetails } from '../../../format';
import { ROLE_LABELS } from '../../../format/roleLabels';
import { Avatar } from '../../ui/Avatar/Avatar';
import { ListRow } from '../../ui/ListRow/ListRow';

interface MemberSummaryRowProps {
  member: Membership;
  now: number;
  onPress?: () => void;
}

/** Identifies a member by more than their name, which another member may share. */
export function MemberSummaryRow({ member, now, onPress }: MemberSummaryRowProps): ReactElement {
  const { displayName, colorIndex, role, starBalance, joinedAt } = member;
  return (
    <ListRow
      leading={<Avatar name={displayName} colorIndex={colorIndex} />}
      title={displayName}
      subtitle={joinDetails(
        ROLE_LABELS[role],
        formatStars(starBalance),
        `joined ${formatCalendarDate(joinedAt, now)}`,
      )}
      hasChevron={!!onPress}
      onPress={onPress}
    />
  );
}
