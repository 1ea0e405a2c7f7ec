import {
  TASK_TEMPLATE_CATALOG,
  type EditableTaskFields,
  type Group,
  type Task,
} from '@tallystar/domain';
import { useRef, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Screen } from '../../../components/common/Screen/Screen';
import { EditorSaveBar } from '../../../components/forms/Editor/EditorSaveBar';
import { useEditorExit } from '../../../components/forms/Editor/useEditorExit';
import { PlanLimitNotice } from '../../../components/plans/PlanLimitNotice/PlanLimitNotice';
import { TemplatePicker } from '../../../components/templates/TemplatePicker/TemplatePicker';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { Notice } from '../../../components/ui/Notice/Notice';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useNow } from '../../../hooks/common/useNow';
import { TaskFormFields } from './TaskFormFields';
import { buildTaskFormSchema, convertToFormValues } from './taskFormValues';
import { useEditConfirmation } from './useEditConfirmation';
import { useSubtaskArray } from './useSubtaskArray';
import { useTaskSave } from './useTaskSave';
import { useTaskTemplate } from './useTaskTemplate';

interface TaskFormProps {
  group: Group;
  /** The current state of the task being edited. Null for a new task. */
  task: Task | null;
  /** Read once, when the form mounts. */
  defaultFields: EditableTaskFields;
}

export function TaskForm({ group, task, defaultFields }: TaskFormProps): ReactElement {
  const groupId = group.id;
  const navigation = useAppNavigation();
  const now = useNow();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [initialFields] = useState(defaultFields);
  const storedSubtasks = task ? initialFields.subtasks : [];
  const form = useForm({
    mode: 'onChange',
    defaultValues: convertToFormValues(initialFields),
    resolver: createSchemaResolver(buildTaskFormSchema(task ? initialFields.deadline : null)),
  });
  const subtasks = useSubtaskArray(form, storedSubtasks);
  const applyTemplate = useTaskTemplate(form, group);
  const { saveTask, planLimitError, ...saveState } = useTaskSave({
    group,
    task,
    initialFields,
    form,
    now,
  });
  const { discardSheet, isSaved, saveAndExit } = useEditorExit({
    form,
    command: saveState.command,
    saveEdit: saveTask,
    openDetail: taskId =>
      task
        ? navigation.popTo('TaskDetail', { groupId, taskId })
        : navigation.replace('TaskDetail', { groupId, taskId, isNew: true }),
  });
  const { confirmEdit, confirmationSheet } = useEditConfirmation({
    task,
    initialFields,
    onRestoreSubtask: subtasks.restoreSubtask,
    onConfirm: saveAndExit,
  });

  function submitForm(): void {
    subtasks.removeUnusedSubtasks();
    void form.handleSubmit(confirmEdit, errors => {
      // The form scrolls to an invalid field by focusing it, and this one has no input.
      if (errors.assignment) {
        scrollViewRef.current?.scrollTo({ y: 0 });
      }
    })();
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
        <FormScrollView ref={scrollViewRef}>
          {planLimitError && <PlanLimitNotice groupId={groupId} error={planLimitError} />}
          {task?.status === 'closed' && (
            <Notice text="This task is closed, and saving does not reopen it." />
          )}
          <TaskFormFields
            form={form}
            group={group}
            task={task}
            subtasks={subtasks}
            storedSubtasks={storedSubtasks}
            now={now}
          />
        </FormScrollView>
        <EditorSaveBar
          groupId={groupId}
          subject="task"
          state={saveState}
          isSaved={isSaved}
          onSave={submitForm}
        />
      </FormProvider>
      {confirmationSheet}
      {discardSheet}
    </Screen>
  );
}
