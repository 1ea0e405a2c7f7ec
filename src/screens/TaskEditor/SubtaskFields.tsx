import { MAX_SUBTASKS } from '@tallystar/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard/ListCard';
import { ListRow } from '../../components/ListRow/ListRow';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { SortableList } from '../../components/SortableList/SortableList';
import { SubtaskHandle } from './SubtaskHandle';
import { SubtaskInput } from './SubtaskInput';
import type { TaskFormApi } from './taskFormValues';
import type { SubtaskArray } from './useSubtaskArray';

interface SubtaskFieldsProps {
  form: TaskFormApi;
  subtasks: SubtaskArray;
}

export function SubtaskFields({ form, subtasks }: SubtaskFieldsProps): ReactElement {
  const { rowKeys, isFull, insertSubtask, submitSubtask, moveSubtask, removeSubtask } = subtasks;
  const rows = rowKeys.map((key, index) => ({
    key,
    handle: (
      <SubtaskHandle
        form={form}
        index={index}
        rowCount={rowKeys.length}
        onMove={targetIndex => moveSubtask(index, targetIndex)}
      />
    ),
    content: (
      <SubtaskInput
        form={form}
        index={index}
        onSubmit={() => submitSubtask(index)}
        onRemove={() => removeSubtask(index)}
      />
    ),
  }));

  return (
    <>
      <SectionTitle variant="overline" title="Subtasks" />
      <ListCard>
        {rows.length > 0 && <SortableList rows={rows} onMove={moveSubtask} />}
        <ListRow
          icon={Plus}
          title="Add a subtask"
          titleTone="primary"
          subtitle={isFull ? `A task can have up to ${MAX_SUBTASKS}.` : undefined}
          disabled={isFull}
          onPress={() => insertSubtask(rows.length)}
        />
      </ListCard>
    </>
  );
}
