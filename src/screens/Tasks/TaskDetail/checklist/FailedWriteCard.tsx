import { findNotEnrolledError, type Task } from '@tallystar/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { getTaskPhotoRequirement } from '../../../../components/tasks/Checklist/checklistItems';
import { Button } from '../../../../components/ui/Button/Button';
import { ButtonRow } from '../../../../components/ui/ButtonRow/ButtonRow';
import { Card } from '../../../../components/ui/Card/Card';
import { IconTile } from '../../../../components/ui/IconTile/IconTile';
import { ListRow } from '../../../../components/ui/ListRow/ListRow';
import { describeError } from '../../../../errors/errorMessages';
import { useUserId } from '../../../../hooks/common/useUserId';
import type { ProgressWrite } from '../../../../hooks/enrollments/progressWrites';
import { useEntryActions } from '../../../../hooks/outbox/useEntryActions';
import { useAnnouncement } from '../../../../hooks/ui/useAnnouncement';
import { hasUnusablePhoto } from '../../../../redux/outbox/outboxEntry';

interface FailedWriteCardProps {
  task: Task;
  write: ProgressWrite;
}

function describeFailure({ content }: ProgressWrite, task: Task): string {
  const requirement = [...task.subtasks, getTaskPhotoRequirement(task)].find(
    ({ id }) => id === content.target.subtaskId,
  );
  const subject = requirement ? `“${requirement.title}”` : 'a removed subtask';
  if (content.type === 'tick') {
    return `The tick for ${subject} wasn't ${content.done ? 'saved' : 'removed'}`;
  }
  return `The photo for ${subject} wasn't ${content.photo ? 'uploaded' : 'removed'}`;
}

export function FailedWriteCard({ task, write }: FailedWriteCardProps): ReactElement {
  const { retry, discard } = useEntryActions(write);
  const title = describeFailure(write, task);
  // The security rules deny with FORBIDDEN alone, so the task gives the more useful reason.
  const error = findNotEnrolledError(task, useUserId()) ?? write.error;
  useAnnouncement([title]);

  return (
    <Card>
      <ListRow
        isCompact
        title={title}
        subtitle={error ? describeError(error) : undefined}
        subtitleTone="danger"
        leading={<IconTile icon={CircleAlert} tone="danger" />}
      />
      <ButtonRow>
        <Button label="Discard" size="small" variant="dangerOutline" onPress={discard} />
        {!hasUnusablePhoto(write) && (
          <Button label="Retry" size="small" variant="tint" onPress={retry} />
        )}
      </ButtonRow>
    </Card>
  );
}
