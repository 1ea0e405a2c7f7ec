import { MAX_SUBTASKS, restoreRetypedIds } from '@tallystar/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/ui/Button/Button';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { SortableList } from '../../../components/ui/SortableList/SortableList';
import { SubtaskInput } from './SubtaskInput';
import { SubtaskMoveSheet } from './SubtaskMoveSheet';
import type { TaskFormApi, TaskFormValues } from './taskFormValues';
import type { SubtaskArray } from './useSubtaskArray';

interface SubtaskFieldsProps {
  form: TaskFormApi;
  subtasks: SubtaskArray;
  /** Removing one of these offers Undo. */
  storedSubtasks: TaskFormValues['subtasks'];
}

export function SubtaskFields({
  form,
  subtasks,
  storedSubtasks,
}: SubtaskFieldsProps): ReactElement {
  const {
    rowKeys,
    isFull,
    appendSubtask,
    setSubtaskText,
    submitSubtask,
    moveSubtask,
    removeSubtask,
    restoreSubtask,
  } = subtasks;
  const editedSubtasks = useWatch({ control: form.control, name: 'subtasks' });
  const retainedIds = restoreRetypedIds(storedSubtasks, editedSubtasks).map(({ id }) => id);
  const removedSubtasks = storedSubtasks.filter(({ id }) => !retainedIds.includes(id));
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const rows = rowKeys.map((key, index) => ({
    key,
    handleLabel: `Reorder subtask ${index + 1}`,
    content: (
      <SubtaskInput
        form={form}
        index={index}
        onChangeText={text => setSubtaskText(index, text)}
        onSubmit={() => submitSubtask(index)}
        onRemove={() => removeSubtask(index)}
      />
    ),
  }));

  return (
    <>
      <SectionTitle variant="overline" title="Subtasks" />
      <ListCard>
        {rows.length > 0 && (
          <SortableList rows={rows} onMove={moveSubtask} onHandlePress={setSelectedIndex} />
        )}
        <ListRow
          icon={Plus}
          title="Add a subtask"
          titleTone="primary"
          subtitle={isFull ? `A task can have up to ${MAX_SUBTASKS}.` : undefined}
          disabled={isFull}
          onPress={appendSubtask}
        />
        {removedSubtasks.map(subtask => (
          <ListRow
            key={subtask.id}
            title={subtask.title}
            subtitle="Removed"
            isStruckThrough
            action={
              <Button
                label="Undo"
                accessibilityLabel={`Undo removing ${subtask.title}`}
                variant="text"
                disabled={isFull}
                onPress={() => restoreSubtask(subtask)}
              />
            }
          />
        ))}
      </ListCard>
      {selectedIndex !== null && (
        <SubtaskMoveSheet
          subtaskTitle={form.getValues(`subtasks.${selectedIndex}.title`)}
          index={selectedIndex}
          rowCount={rows.length}
          onMove={moveSubtask}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </>
  );
}
