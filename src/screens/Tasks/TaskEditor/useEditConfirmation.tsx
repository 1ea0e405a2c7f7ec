import {
  alignRecurrence,
  type EditableTaskFields,
  type EditScope,
  type SubtaskInput,
  type Task,
} from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../../components/ui/ActionSheet/ActionSheet';
import { useQuery } from '../../../hooks/data/useQuery';
import { useSeries } from '../../../hooks/series/useSeries';
import { buildTaskProgressQuery } from '../../../queries/enrollmentQueries';
import { listSubtaskChanges, type SubtaskChange } from './listSubtaskChanges';
import { SubtaskChangesSheet } from './SubtaskChangesSheet';

export interface TaskEdit {
  fields: EditableTaskFields;
  scope?: EditScope;
  clearedSubtaskIds?: string[];
}

interface EditConfirmationOptions {
  /** Null for a new task, which needs no confirmation. */
  task: Task | null;
  initialFields: EditableTaskFields;
  onRestoreSubtask(subtask: SubtaskInput): void;
  onConfirm(edit: TaskEdit): Promise<void>;
}

interface EditConfirmation {
  /** Asks about affected work and then about the scope, where either applies. */
  confirmEdit(fields: EditableTaskFields): Promise<void>;
  /** The caller renders this. */
  confirmationSheet: ReactNode;
}

type Step =
  | { name: 'subtasks'; edit: TaskEdit; changes: SubtaskChange[] }
  | { name: 'scope'; edit: TaskEdit };

/** A weekday or a zone that only followed a moved deadline is no change to the recurrence. */
function hasRecurrenceChanged(
  initialFields: EditableTaskFields,
  { recurrence, deadline }: EditableTaskFields,
): boolean {
  if (!initialFields.recurrence || !recurrence) {
    return initialFields.recurrence !== recurrence;
  }
  const unchangedRecurrence = { ...initialFields.recurrence, timeZone: recurrence.timeZone };
  return (
    !isDeepEqual(recurrence, unchangedRecurrence) &&
    !isDeepEqual(recurrence, alignRecurrence(unchangedRecurrence, deadline))
  );
}

export function useEditConfirmation({
  task,
  initialFields,
  onRestoreSubtask,
  onConfirm,
}: EditConfirmationOptions): EditConfirmation {
  const series = useSeries(task);
  const { documents: progress } = useQuery(
    task?.subtasks.length ? buildTaskProgressQuery(task.groupId, task.id) : null,
  );
  const [step, setStep] = useState<Step | null>(null);
  const closeSheet = (): void => setStep(null);

  async function confirmScope(edit: TaskEdit): Promise<void> {
    if (task?.recurrence && series?.status !== 'ended') {
      setStep({ name: 'scope', edit });
    } else {
      closeSheet();
      await onConfirm(edit);
    }
  }

  async function confirmEdit(fields: EditableTaskFields): Promise<void> {
    const changes = task
      ? listSubtaskChanges(task, initialFields.subtasks, fields.subtasks, progress)
      : [];
    if (changes.length > 0) {
      setStep({ name: 'subtasks', edit: { fields }, changes });
    } else {
      await confirmScope({ fields });
    }
  }

  function renderSheet(): ReactNode {
    if (!task || !step) {
      return null;
    }
    if (step.name === 'subtasks') {
      return (
        <SubtaskChangesSheet
          task={task}
          changes={step.changes}
          onRestore={subtask => {
            closeSheet();
            onRestoreSubtask(subtask);
          }}
          onConfirm={clearedSubtaskIds => confirmScope({ ...step.edit, clearedSubtaskIds })}
          onClose={closeSheet}
        />
      );
    }
    const isSeriesOnly = hasRecurrenceChanged(initialFields, step.edit.fields);
    return (
      <ActionSheet
        isVisible
        title="Which ones should change?"
        actions={[
          {
            label: 'This one',
            description: 'Later ones stay as they are.',
            icon: Calendar,
            disabledReason: isSeriesOnly ? 'You changed how it repeats.' : undefined,
            onPress: () => onConfirm({ ...step.edit, scope: 'occurrence' }),
          },
          {
            label: 'This and future ones',
            description: step.edit.fields.recurrence
              ? 'Finished ones stay as they are.'
              : 'The task stops repeating.',
            icon: Repeat,
            onPress: () => onConfirm({ ...step.edit, scope: 'series' }),
          },
        ]}
        onClose={closeSheet}
      />
    );
  }

  return { confirmEdit, confirmationSheet: renderSheet() };
}
