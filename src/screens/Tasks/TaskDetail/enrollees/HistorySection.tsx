import { listTaskHistory, type Enrollment, type TaskHistoryEvent } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactElement } from 'react';
import { IconTile } from '../../../../components/ui/IconTile/IconTile';
import { ListRow } from '../../../../components/ui/ListRow/ListRow';
import { formatDayAndTime } from '../../../../format';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useMembers } from '../../../../hooks/groups/useMembers';
import type { Tone } from '../../../../theme';
import { ListSection } from './ListSection';

const EVENT_TILES: Record<TaskHistoryEvent['type'], { icon: LucideIcon; tone: Tone }> = {
  submitted: { icon: Send, tone: 'info' },
  retracted: { icon: Undo2, tone: 'neutral' },
  approved: { icon: Check, tone: 'success' },
  autoApproved: { icon: Check, tone: 'success' },
  recorded: { icon: Check, tone: 'success' },
  revoked: { icon: Undo2, tone: 'neutral' },
  rejected: { icon: Undo2, tone: 'danger' },
};

interface HistorySectionProps {
  groupId: string;
  enrollments: Enrollment[];
  now: number;
}

export function HistorySection({
  groupId,
  enrollments,
  now,
}: HistorySectionProps): ReactElement | null {
  const myUserId = useUserId();
  const { getMember } = useMembers(groupId);
  const events = useMemo(() => listTaskHistory(enrollments), [enrollments]);

  function describeWork({ actorId, userId }: TaskHistoryEvent): string {
    if (actorId === userId) {
      return userId === myUserId ? 'your own work' : 'their own work';
    }
    return userId === myUserId ? 'your work' : `${getMember(userId).name}'s work`;
  }

  function describeEvent(event: TaskHistoryEvent): string {
    const actorLabel = getMember(event.actorId).label;
    switch (event.type) {
      case 'submitted':
        return `${actorLabel} submitted${event.submissionNumber > 1 ? ' again' : ''}`;
      case 'retracted':
        return `${actorLabel} retracted a submission`;
      case 'approved':
        return `${actorLabel} approved ${describeWork(event)}`;
      case 'autoApproved':
        return `${getMember(event.userId).label} earned the stars`;
      case 'recorded':
        return `${actorLabel} marked ${describeWork(event)} done`;
      case 'revoked':
        return `${actorLabel} undid the approval of ${describeWork(event)}`;
      case 'rejected':
        return `${actorLabel} sent back ${describeWork(event)}`;
    }
  }

  function renderEvent(event: TaskHistoryEvent): ReactElement {
    const time = formatDayAndTime(event.at, now);
    return (
      <ListRow
        title={describeEvent(event)}
        subtitle={event.reason ? `${time} · “${event.reason}”` : time}
        leading={<IconTile {...EVENT_TILES[event.type]} />}
      />
    );
  }

  return events.length > 0 ? (
    <ListSection title="History" items={events} renderRow={renderEvent} />
  ) : null;
}
