import { TASK_TEMPLATE_CATALOG, type TaskTemplateFields } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { TemplateSheet } from '../../components/TemplateSheet/TemplateSheet';
import { convertToFormValues, type TaskFormApi } from './taskFormValues';

function joinTexts({
  title,
  description,
  subtasks,
}: Pick<TaskTemplateFields, 'title' | 'description' | 'subtasks'>): string {
  return [title, description, ...subtasks.map(subtask => subtask.title)].join('').trim();
}

/** Fills the form from a template, and asks first if that would replace the user's own text. */
export function TemplateButton({ form }: { form: TaskFormApi }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [unconfirmedFields, setUnconfirmedFields] = useState<TaskTemplateFields | null>(null);

  function hasOwnText(): boolean {
    const text = joinTexts(form.getValues());
    return text !== '' && TASK_TEMPLATE_CATALOG.every(({ fields }) => joinTexts(fields) !== text);
  }

  function applyTemplate(fields: TaskTemplateFields): void {
    const { deadline, recurrence } = form.getValues();
    form.reset(convertToFormValues({ ...fields, deadline, recurrence }), {
      keepDefaultValues: true,
    });
    setUnconfirmedFields(null);
  }

  return (
    <>
      <Button
        variant="text"
        size="small"
        label="Templates"
        onPress={() => setIsSheetVisible(true)}
      />
      <TemplateSheet
        isVisible={isSheetVisible}
        templates={TASK_TEMPLATE_CATALOG}
        onSelect={fields => (hasOwnText() ? setUnconfirmedFields(fields) : applyTemplate(fields))}
        onClose={() => setIsSheetVisible(false)}
      />
      {unconfirmedFields && (
        <ConfirmSheet
          isVisible
          title={`Use “${unconfirmedFields.title}”?`}
          message="It replaces the title, description and subtasks you have here."
          confirmLabel="Use template"
          cancelLabel="Keep mine"
          onConfirm={() => applyTemplate(unconfirmedFields)}
          onClose={() => setUnconfirmedFields(null)}
        />
      )}
    </>
  );
}
