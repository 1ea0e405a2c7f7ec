import {
  TASK_TEMPLATE_CATALOG,
  type Task,
  type TaskFields,
  type TaskTemplateFields,
} from '@tallystar/domain';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { Screen } from '../../../components/common/Screen/Screen';
import { EditorSaveBar } from '../../../components/forms/Editor/EditorSaveBar';
import { EditorTextFields } from '../../../components/forms/Editor/EditorTextFields';
import { useEditorExit } from '../../../components/forms/Editor/useEditorExit';
import { PlanLimitNotice } from '../../../components/plans/PlanLimitNotice/PlanLimitNotice';
import { TemplatePicker } from '../../../components/templates/TemplatePicker/TemplatePicker';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { Notice } from '../../../components/ui/Notice/Notice';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SwitchRow } from '../../../components/ui/SwitchRow/SwitchRow';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useNow } from '../../../hooks/common/useNow';
import { CapacityField } from './CapacityField';
import { DeadlineField } from './DeadlineField';
import { RecurrenceField } from './RecurrenceField';
import { StarsField } from './StarsField';
import { SubtaskFields } from './SubtaskFields';
import {
  buildTaskFormSchema,
  convertToFormValues,
  type EditableTaskFields,
} from './taskFormValues';
import { useSubtaskArray } from './useSubtaskArray';
import { useTaskSave } from './useTaskSave';

interface TaskFormProps {
  groupId: string;
  /** The current state of the task being edited. Null for a new task. */
  task: Task | null;
  /** Read once, when the form mounts. */
  defaultFields: EditableTaskFields;
}

export function TaskForm({ groupId, task, defaultFields }: TaskFormProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const [initialFields] = useState(defaultFields);
  const form = useForm({
    mode: 'onChange',
    defaultValues: convertToFormValues(initialFields),
    resolver: createSchemaResolver(buildTaskFormSchema(task ? initialFields.deadline : null)),
  });
  const subtasks = useSubtaskArray(form, task?.subtasks.map(({ id }) => id) ?? []);
  const { saveFields, planLimitError, ...saveState } = useTaskSave({
    groupId,
    task,
    initialFields,
    form,
    now,
  });
  const { discardSheet, isSaved, exitAfterSave } = useEditorExit(
    form.formState.isDirty,
    saveState.isSaving,
  );

  function applyTemplate(fields: TaskTemplateFields): void {
    const { deadline, recurrence } = form.getValues();
    const values = convertToFormValues({ ...fields, deadline, recurrence });
    form.reset(values, { keepDefaultValues: true });
  }

  async function saveAndOpenTask(fields: TaskFields): Promise<void> {
    const taskId = await saveFields(fields);
    if (taskId !== null) {
      exitAfterSave(fields.title, () =>
        task
          ? navigation.popTo('TaskDetail', { groupId, taskId })
          : navigation.replace('TaskDetail', { groupId, taskId }),
      );
    }
  }

  function submitForm(): void {
    subtasks.removeUnusedSubtasks();
    void form.handleSubmit(saveAndOpenTask)();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={task ? 'Edit task' : 'New task'}
          onBack={navigation.goBack}
          actions={
            !task && (
              <TemplatePicker
                templates={TASK_TEMPLATE_CATALOG}
                getTexts={() => form.getValues()}
                onApply={applyTemplate}
              />
            )
          }
        />
      }
    >
      <FormProvider {...form}>
        <FormScrollView>
          {planLimitError && <PlanLimitNotice groupId={groupId} error={planLimitError} />}
          {task?.status === 'closed' && (
            <Notice text="This task is closed, and saving does not reopen it." />
          )}
          <EditorTextFields subject="task" />
          <ListCard>
            <StarsField form={form} task={task} />
            <CapacityField form={form} task={task} />
            <DeadlineField form={form} now={now} />
            <RecurrenceField form={form} task={task} now={now} />
            <Controller
              control={form.control}
              name="photoRequired"
              render={({ field }) => (
                <SwitchRow
                  icon={Camera}
                  title="Photo proof required"
                  value={field.value}
                  onValueChange={field.onChange}
                />
              )}
            />
          </ListCard>
          <SubtaskFields form={form} subtasks={subtasks} />
        </FormScrollView>
        <EditorSaveBar
          groupId={groupId}
          subject="task"
          state={saveState}
          isSaved={isSaved}
          onSave={submitForm}
        />
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}
