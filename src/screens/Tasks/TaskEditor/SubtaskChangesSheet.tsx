import type { SubtaskInput, Task } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui/Button/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet/ConfirmSheet';
import { DividedList } from '../../../components/ui/DividedList/DividedList';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SwitchRow } from '../../../components/ui/SwitchRow/SwitchRow';
import { formatNames } from '../../../format/formatEnrollees';
import { useMembers } from '../../../hooks/groups/useMembers';
import type { SubtaskChange } from './listSubtaskChanges';

interface SubtaskChangesSheetProps {
  task: Task;
  changes: SubtaskChange[];
  onRestore(subtask: SubtaskInput): void;
  onConfirm(clearedSubtaskIds: string[]): void;
  onClose(): void;
}

/** Names the work that an edit affects. It is open for as long as it is mounted. */
export function SubtaskChangesSheet({
  task,
  changes,
  onRestore,
  onConfirm,
  onClose,
}: SubtaskChangesSheetProps): ReactElement {
  const { getMember } = useMembers(task.groupId);
  const [clearedIds, setClearedIds] = useState<string[]>([]);

  function renderChange({ subtask, newTitle, userIds }: SubtaskChange): ReactElement {
    const { id, title } = subtask;
    const names = formatNames(userIds, userId => getMember(userId).name);
    if (newTitle === null) {
      return (
        <ListRow
          key={id}
          title={`“${title}” is removed`}
          subtitle={`${names} already worked on it.`}
          action={
            <Button
              label="Undo"
              accessibilityLabel={`Undo removing ${title}`}
              size="small"
              variant="tint"
              onPress={() => onRestore(subtask)}
            />
          }
        />
      );
    }
    return (
      <SwitchRow
        key={id}
        title={`Keep the ticks for “${newTitle}”`}
        subtitle={`${names} worked on it as “${title}”.`}
        value={!clearedIds.includes(id)}
        onValueChange={isKept =>
          setClearedIds(isKept ? clearedIds.filter(other => other !== id) : [...clearedIds, id])
        }
      />
    );
  }

  return (
    <ConfirmSheet
      isVisible
      title="This changes work that has started"
      message={`Everyone on this task will be told.${task.hasSubmissions ? ' Work that is waiting for approval stays as it was submitted.' : ''}`}
      confirmLabel="Save changes"
      cancelLabel="Keep editing"
      onConfirm={() => onConfirm(clearedIds)}
      onClose={onClose}
    >
      <DividedList>{changes.map(renderChange)}</DividedList>
    </ConfirmSheet>
  );
}
