import { MAX_SUBTASKS } from '@tallystar/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { SortableList } from '../../../components/ui/SortableList/SortableList';
import { SubtaskInput } from './SubtaskInput';
import { SubtaskMoveSheet } from './SubtaskMoveSheet';
import type { TaskFormApi } from './taskFormValues';
import type { SubtaskArray } from './useSubtaskArray';

interface SubtaskFieldsProps {
  form: TaskFormApi;
  subtasks: SubtaskArray;
}

export function SubtaskFields({ form, subtasks }: SubtaskFieldsProps): ReactElement {
  const {
    rowKeys,
    isFull,
    appendSubtask,
    setSubtaskText,
    submitSubtask,
    moveSubtask,
    removeSubtask,
  } = subtasks;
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
