import type { Group, SubtaskInput, Task } from '@tallystar/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  EditorDescriptionField,
  EditorTitleField,
} from '../../../components/forms/Editor/EditorTextFields';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { AssignmentField } from './AssignmentField';
import { CapacityField } from './CapacityField';
import { DeadlineField } from './DeadlineField';
import { FrequencyField } from './FrequencyField';
import { StarsField } from './StarsField';
import { SubtaskFields } from './SubtaskFields';
import { SwitchField } from './SwitchField';
import type { TaskFormApi } from './taskFormValues';
import { useEmojiSuggestion } from './useEmojiSuggestion';
import { useScheduleFields } from './useScheduleFields';
import type { SubtaskArray } from './useSubtaskArray';

interface TaskFormFieldsProps {
  form: TaskFormApi;
  group: Group;
  /** Null for a new task. */
  task: Task | null;
  subtasks: SubtaskArray;
  storedSubtasks: SubtaskInput[];
  now: number;
}

export function TaskFormFields({
  form,
  group,
  task,
  subtasks,
  storedSubtasks,
  now,
}: TaskFormFieldsProps): ReactElement {
  const schedule = useScheduleFields(form, group, task);
  const [assignment, description] = useWatch({
    control: form.control,
    name: ['assignment', 'description'],
  });
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  if (!areDetailsVisible && (description !== '' || subtasks.rowKeys.length > 0)) {
    setAreDetailsVisible(true);
  }
  useEmojiSuggestion(form);

  return (
    <>
      <EditorTitleField subject="task" autoFocus={!task} />
      <AssignmentField groupId={group.id} form={form} schedule={schedule} />
      <FrequencyField schedule={schedule} now={now} />
      <ListCard>
        <DeadlineField form={form} schedule={schedule} now={now} />
        {schedule.deadline !== null && (
          <SwitchField
            form={form}
            name="isDueDayOnly"
            icon={CalendarClock}
            title="Only on the day"
          />
        )}
        <StarsField form={form} task={task} />
        {assignment === null && <CapacityField form={form} task={task} />}
        <SwitchField form={form} name="approvalRequired" icon={BadgeCheck} title="Needs approval" />
        <SwitchField form={form} name="photoRequired" icon={Camera} title="Photo proof required" />
        {!areDetailsVisible && (
          <ListRow
            icon={Plus}
            title="Description and subtasks"
            titleTone="primary"
            onPress={() => setAreDetailsVisible(true)}
          />
        )}
      </ListCard>
      {areDetailsVisible && (
        <>
          <EditorDescriptionField subject="task" />
          <SubtaskFields form={form} subtasks={subtasks} storedSubtasks={storedSubtasks} />
        </>
      )}
    </>
  );
}
