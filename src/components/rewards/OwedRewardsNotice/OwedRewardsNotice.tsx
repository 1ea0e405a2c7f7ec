import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { formatCount } from '../../../format';
import { formatRedemption, summarizeList } from '../../../format/formatRewards';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildOwedRedemptionsQuery } from '../../../queries/rewardQueries';
import { Notice } from '../../ui/Notice/Notice';

/** Warns a user who is about to leave `groupIds` of the rewards that they paid for and lack. */
export function OwedRewardsNotice({ groupIds }: { groupIds: string[] }): ReactElement | null {
  const userId = useUserId();
  const { documents } = useQuery(
    groupIds.map(groupId => buildOwedRedemptionsQuery(groupId, userId)),
  );
  if (documents.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Gift}
      title={`You're still owed ${formatCount(documents.length, 'reward')}`}
      text={`Ask an admin for ${summarizeList(documents.map(formatRedemption))} before you go.`}
    />
  );
}
