import { listLeadingShares, type Reward } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { ShowAllButton } from '../../../components/ui/ShowAllButton/ShowAllButton';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMembers } from '../../../hooks/groups/useMembers';

const COLLAPSED_SHARE_COUNT = 6;

/** Each member's total. The group's size bounds the list. */
export function ShareList({ reward }: { reward: Reward }): ReactElement {
  const { groupId, shares, refundCause } = reward;
  const { getMember } = useMembers(groupId);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCount = isExpanded ? shares.length : COLLAPSED_SHARE_COUNT;
  const visibleShares = listLeadingShares(shares, useUserId(), visibleCount);
  return (
    <>
      <SectionTitle variant="overline" title="Who chipped in" />
      <ListCard>
        {visibleShares.map(({ userId, stars }) => {
          const member = getMember(userId);
          return (
            <ListRow
              key={userId}
              leading={<Avatar {...member} />}
              title={member.label}
              titleLineCount={2}
              subtitle={refundCause ? 'Returned in full' : undefined}
              trailing={<StarPill stars={stars} />}
            />
          );
        })}
        {shares.length > COLLAPSED_SHARE_COUNT && (
          <ShowAllButton
            rowCount={shares.length}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        )}
      </ListCard>
    </>
  );
}
