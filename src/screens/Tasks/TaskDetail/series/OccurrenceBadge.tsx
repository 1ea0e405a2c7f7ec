import { isTaskMissed } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { Badge } from '../../../../components/ui/Badge/Badge';
import type { TaskProps } from '../TaskProps';

/** The result of a turn. Nothing while it is unfinished. */
export function OccurrenceBadge({ task, now }: TaskProps): ReactElement | null {
  if (task.hasSubmissions) {
    return <Badge label="Submitted" tone="info" />;
  }
  if (task.approvedUserIds.length > 0) {
    return <Badge label="Done" tone="success" />;
  }
  if (task.isSkipped) {
    return <Badge label="Skipped" />;
  }
  return isTaskMissed(task, now) ? <Badge label="Missed" tone="danger" /> : null;
}
