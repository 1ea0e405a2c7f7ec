import {
  MAX_TASK_DESCRIPTION_LENGTH,
  MAX_TASK_TITLE_LENGTH,
  TASK_TEMPLATE_CATALOG,
  type Task,
  type TaskFields,
  type TaskTemplateFields,
} from '@tallystar/domain';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { BottomActionBar } from '../../components/BottomActionBar/BottomActionBar';
import { Button } from '../../components/Button/Button';
import { useDiscardGuard } from '../../components/DiscardGuard/useDiscardGuard';
import { EmojiPicker } from '../../components/EmojiPicker/EmojiPicker';
import { FormScrollView } from '../../components/FormScrollView/FormScrollView';
import { ListCard } from '../../components/ListCard/ListCard';
import { Notice } from '../../components/Notice/Notice';
import { PlanLimitNotice } from '../../components/PlanLimitNotice/PlanLimitNotice';
import { SaveErrorNotice } from '../../components/SaveErrorNotice/SaveErrorNotice';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { TemplatePicker } from '../../components/TemplatePicker/TemplatePicker';
import { FormTextField } from '../../components/TextField/FormTextField';
import { showToast } from '../../components/Toast/showToast';
import { createSchemaResolver } from '../../forms/createSchemaResolver';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../theme';
import { CapacityField } from './CapacityField';
import { DeadlineField } from './DeadlineField';
import { RecurrenceField } from './RecurrenceField';
import { StarsField } from './StarsField';
import { SubtaskFields } from './SubtaskFields';
import { buildStyles } from './TaskForm.styles';
import {
  buildTaskFormSchema,
  convertToFormValues,
  type EditableTaskFields,
} from './taskFormValues';
import { useSubtaskArray } from './useSubtaskArray';
import { useTaskSave } from './useTaskSave';

interface TaskFormProps {
  title: string;
  groupId: string;
  /** The current state of the task being edited. Null for a new task. */
  task: Task | null;
  /** Read once, when the form mounts. */
  defaultFields: EditableTaskFields;
}

export function TaskForm({ title, groupId, task, defaultFields }: TaskFormProps): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const now = useNow();
  const [initialFields] = useState(defaultFields);
  // The editor stays on screen during the transition, where a tap would add the task again.
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    mode: 'onChange',
    defaultValues: convertToFormValues(initialFields),
    resolver: createSchemaResolver(buildTaskFormSchema(task ? initialFields.deadline : null)),
  });
  const {
    control,
    formState: { isDirty, isSubmitted, errors },
  } = form;
  const subtasks = useSubtaskArray(form, task?.subtasks.map(({ id }) => id) ?? []);
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);
  const { saveFields, isSaving, saveError, clearSaveError, planLimitError, disabledReason } =
    useTaskSave({ groupId, task, initialFields, form, now });
  const hasInvalidFields = isSubmitted && Object.keys(errors).length > 0;

  function applyTemplate(fields: TaskTemplateFields): void {
    const { deadline, recurrence } = form.getValues();
    const values = convertToFormValues({ ...fields, deadline, recurrence });
    form.reset(values, { keepDefaultValues: true });
  }

  async function saveAndOpenTask(fields: TaskFields): Promise<void> {
    const taskId = await saveFields(fields);
    if (taskId === null) {
      return;
    }
    setIsSaved(true);
    allowLeaving();
    if (!navigation.isFocused()) {
      // The user left the editor during the request.
      showToast({ tone: 'success', title: `“${fields.title}” was saved` });
    } else if (task) {
      navigation.popTo('TaskDetail', { groupId, taskId });
    } else {
      navigation.replace('TaskDetail', { groupId, taskId });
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
          title={title}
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
      <FormScrollView>
        {planLimitError && <PlanLimitNotice groupId={groupId} error={planLimitError} />}
        {task?.status === 'closed' && (
          <Notice text="This task is closed, and saving does not reopen it." />
        )}
        <View style={styles.titleRow}>
          <Controller
            control={control}
            name="emoji"
            render={({ field }) => (
              <EmojiPicker subject="task" value={field.value} onChange={field.onChange} />
            )}
          />
          <FormTextField
            control={control}
            name="title"
            label="Title"
            isLabelHidden
            characterLimit={MAX_TASK_TITLE_LENGTH}
            enterKeyHint="done"
            style={styles.titleField}
          />
        </View>
        <FormTextField
          control={control}
          name="description"
          label="Description (optional)"
          isLabelHidden
          multiline
          characterLimit={MAX_TASK_DESCRIPTION_LENGTH}
        />
        <ListCard>
          <StarsField form={form} task={task} />
          <CapacityField form={form} task={task} />
          <DeadlineField form={form} now={now} />
          <RecurrenceField form={form} task={task} now={now} />
          <Controller
            control={control}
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
      <BottomActionBar
        hint={hasInvalidFields ? 'Fix the marked fields to save.' : disabledReason}
        hintTone={hasInvalidFields ? 'danger' : 'secondary'}
      >
        {saveError && (
          <SaveErrorNotice groupId={groupId} error={saveError} onNavigate={clearSaveError} />
        )}
        <Button
          label="Save task"
          isLoading={isSaving}
          disabled={isSaved || !!disabledReason}
          onPress={submitForm}
        />
      </BottomActionBar>
      {discardSheet}
    </Screen>
  );
}
