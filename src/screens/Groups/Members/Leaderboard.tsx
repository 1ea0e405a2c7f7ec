import {
  buildLeaderboard,
  getLeaderboardPeriodStart,
  getLeaderboardQueryStart,
  type LeaderboardPeriod,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ListSkeleton } from '../../../components/ui/ListSkeleton/ListSkeleton';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery } from '../../../hooks/data/useQuery';
import { useMembers } from '../../../hooks/groups/useMembers';
import { buildLeaderboardQuery } from '../../../queries/groupQueries';
import { LeaderboardBar } from './LeaderboardBar';

interface LeaderboardProps {
  groupId: string;
  now: number;
}

const COLLAPSED_ROW_COUNT = 5;

const PERIOD_OPTIONS: ChipOption<LeaderboardPeriod>[] = [
  { value: 'week', label: 'This week' },
  { value: 'month', label: 'This month' },
];

/** While collapsed, it shows the top rows and the user's own. */
export function Leaderboard({ groupId, now }: LeaderboardProps): ReactElement {
  const userId = useUserId();
  const { members, getMember } = useMembers(groupId);
  const approvals = useQuery(buildLeaderboardQuery(groupId, getLeaderboardQueryStart(now)));
  const [period, setPeriod] = useState<LeaderboardPeriod>('week');
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = buildLeaderboard(
    members,
    approvals.documents,
    getLeaderboardPeriodStart(period, now),
  );
  const collapsedRows = rows.filter(
    ({ membership }, index) => index < COLLAPSED_ROW_COUNT || membership.userId === userId,
  );
  const maxStars = rows[0]?.stars ?? 0;

  // A full-screen state would push the cached member list out of view.
  if (approvals.status === 'offline') {
    return <Notice tone="neutral" text="The leaderboard will load when you're back online." />;
  }
  if (approvals.status === 'failed') {
    return (
      <Notice
        tone="danger"
        text="The leaderboard didn't load."
        action={{ label: 'Try again', onPress: approvals.retry }}
      />
    );
  }
  if (approvals.status === 'loading') {
    return <ListSkeleton rowCount={1} />;
  }
  return (
    <Card>
      <ChipGroup
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
        isOutlined
      />
      {maxStars === 0 ? (
        <ListRow
          leading={<EmojiTile emoji="🏆" />}
          title={`No stars yet this ${period}`}
          subtitle="The first approved task takes the lead."
        />
      ) : (
        <>
          {(isExpanded ? rows : collapsedRows).map(row => (
            <LeaderboardBar
              key={row.membership.id}
              row={row}
              label={getMember(row.membership.userId).label}
              maxStars={maxStars}
            />
          ))}
          {rows.length > collapsedRows.length && (
            <Button
              variant="text"
              label={isExpanded ? 'Show fewer' : `Show all ${rows.length}`}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </>
      )}
    </Card>
  );
}
