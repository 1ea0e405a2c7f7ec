import type { Membership } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { formatCalendarDate, formatStars, joinDetails } from '../../../format';
import { formatRole } from '../../../format/roleLabels';
import { MemberAvatar } from '../../common/MemberAvatar/MemberAvatar';
import { ListRow } from '../../ui/ListRow/ListRow';

interface MemberSummaryRowProps {
  member: Membership;
  now: number;
  onPress?: () => void;
}

/** Identifies a member by more than their name, which another member may share. */
export function MemberSummaryRow({ member, now, onPress }: MemberSummaryRowProps): ReactElement {
  const { displayName, starBalance, joinedAt } = member;
  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={displayName}
      subtitle={joinDetails(
        formatRole(member),
        formatStars(starBalance),
        `joined ${formatCalendarDate(joinedAt, now)}`,
      )}
      hasChevron={!!onPress}
      onPress={onPress}
    />
  );
}
