import type { Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { TaskPhotoRow } from '../../../../components/tasks/Checklist/TaskPhotoRow';
import { CheckIndicator } from '../../../../components/ui/Checkbox/CheckIndicator';
import { ListCard } from '../../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../../components/ui/ListRow/ListRow';

const PHOTO_HINT = 'Needs a photo';

/** What the task asks for, shown to a member who is not enrolled. */
export function ChecklistPreview({ task }: { task: Task }): ReactElement | null {
  if (task.subtasks.length === 0 && !task.photoRequired) {
    return null;
  }
  return (
    <ListCard>
      {task.subtasks.map(({ id, title, photoRequired }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={photoRequired ? PHOTO_HINT : undefined}
          leading={<CheckIndicator isChecked={false} isDimmed />}
        />
      ))}
      {task.photoRequired && <TaskPhotoRow subtitle={PHOTO_HINT} />}
    </ListCard>
  );
}
