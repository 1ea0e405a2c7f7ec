import { listLeadingShares, type Reward } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { Button } from '../../../components/ui/Button/Button';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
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
    <ListCard>
      {visibleShares.map(({ userId, stars }) => {
        const { name, colorIndex, avatarEmoji, label } = getMember(userId);
        return (
          <ListRow
            key={userId}
            leading={<Avatar name={name} colorIndex={colorIndex} avatarEmoji={avatarEmoji} />}
            title={label}
            titleLineCount={2}
            subtitle={refundCause ? 'Returned in full' : undefined}
            trailing={<StarPill stars={stars} />}
          />
        );
      })}
      {shares.length > COLLAPSED_SHARE_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${shares.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}
