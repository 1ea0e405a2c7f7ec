import { findAbsenceEndDay, type AgendaGroup } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { joinDetails } from '../../../format';
import { formatDay } from '../../../format/formatDays';

interface AbsenceNoticeProps {
  agendaGroup: AgendaGroup;
  groupLabel?: string;
  /** Renders a card, for a screen that has other content. */
  isCompact: boolean;
}

const EMOJI = '🏖️';
const TEXT = 'No new tasks, and your streak is safe.';

/** Renders nothing unless the user is absent from the group today. */
export function AbsenceNotice({
  agendaGroup,
  groupLabel,
  isCompact,
}: AbsenceNoticeProps): ReactElement | null {
  const { group, membership, today } = agendaGroup;
  const lastDay = findAbsenceEndDay(group, membership.userId, today);
  if (lastDay === null) {
    return null;
  }

  const title = lastDay === today ? 'Back tomorrow' : `Away until ${formatDay(lastDay, today)}`;
  return isCompact ? (
    <Card>
      <ListRow
        isCompact
        leading={<EmojiTile emoji={EMOJI} size="small" />}
        title={title}
        subtitle={joinDetails(groupLabel, TEXT)}
      />
    </Card>
  ) : (
    <EmptyState emoji={EMOJI} title={title} text={TEXT} />
  );
}
